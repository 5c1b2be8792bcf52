import { expect, test } from 'vitest';

import { addOrganisation, approve, startTeam } from '../testing/organisation';
import { ok, outcome } from '../testing/server';

async function startMove() {
  const team = await startTeam();
  const { admin, superior } = team;
  return {
    ...team,
    moveTo: ({ id }) => admin.post(`/admin/users/${superior.id}/move-reports`, { superiorId: id }),
    superiorOf: async ({ id }) => (await admin.read(`/admin/users/${id}`)).superiorId,
  };
}

test('all reports move at once, deactivated ones too, and their open requests follow', async () => {
  const { admin, superior, employee, colleague, invite, change, file, moveTo, superiorOf } =
    await startMove();
  const successor = await invite({ role: 'superior' });
  const bystander = await invite({ superiorId: admin.id });
  const request = await file(employee, '2027-03-08');
  await ok(change(colleague, { active: false }));
  await ok(change(superior, { active: false }));

  expect(await ok(moveTo(successor))).toEqual({ moved: 2 });
  expect(await superiorOf(colleague)).toBe(successor.id);
  expect(await superiorOf(bystander)).toBe(admin.id);
  expect(await outcome(approve(successor, request))).toBe('200');
  expect(await ok(moveTo(successor))).toEqual({ moved: 0 });
});

test('a report who takes over the team does not become their own superior', async () => {
  const { superior, employee, colleague, change, moveTo, superiorOf } = await startMove();
  await ok(change(colleague, { role: 'superior' }));
  expect(await ok(moveTo(colleague))).toEqual({ moved: 1 });
  expect(await superiorOf(employee)).toBe(colleague.id);
  expect(await superiorOf(colleague)).toBe(superior.id);
});

test('nobody moves to someone who cannot be their superior', async () => {
  const { server, superior, employee, colleague, invite, change, moveTo, superiorOf } =
    await startMove();
  const { admin: elsewhere } = await addOrganisation(server);
  const gone = await invite({ role: 'superior' });
  await ok(change(gone, { active: false }));
  for (const unfit of [superior, colleague, elsewhere, gone]) {
    expect(await outcome(moveTo(unfit))).toBe('400 invalid superiorId');
  }
  expect(await superiorOf(employee)).toBe(superior.id);
});
