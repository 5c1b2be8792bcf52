import { expect, test } from 'vitest';

import { approve, giveBack, idsOf, startTeam } from '../testing/organisation';
import { ok, readAll } from '../testing/server';

test('an item names three overlaps of each status, and the rest come page by page', async () => {
  const { employee, superior, invite, file } = await startTeam();
  const byStatus = { Approved: [], Pending: [] };
  for (let number = 0; number < 9; number += 1) {
    const member = await invite({ superiorId: superior.id, entitledDays: 12 });
    const request = await file(member, number < 4 ? '2027-03-08' : '2027-03-09', '2027-03-10');
    if (number % 2 === 0) await ok(approve(superior, request));
    byStatus[number % 2 === 0 ? 'Approved' : 'Pending'].push(request.id);
  }
  const { id } = await file(employee, '2027-03-10', '2027-03-12');

  const listed = (await superior.read('/approvals')).items.at(-1);
  expect(idsOf({ items: listed.teamOverlaps })).toEqual(byStatus.Approved.slice(0, 3));
  expect(listed.teamOverlapCount).toBe(5);
  const detail = await superior.read(`/approvals/${id}`);
  expect(idsOf({ items: detail.pendingOverlaps })).toEqual(byStatus.Pending.slice(0, 3));
  expect(detail.pendingOverlapCount).toBe(4);
  for (const [status, ids] of Object.entries(byStatus)) {
    const items = await readAll(superior, `/approvals/${id}/overlaps?status=${status}`, 2);
    expect(idsOf({ items })).toEqual(ids);
  }
});

test('the handover colleague is reported as pending, as away, and as back again', async () => {
  const { employee, colleague, superior, file } = await startTeam();
  const { id } = await file(employee, '2027-03-10', '2027-03-11', { handoverUserId: colleague.id });
  const read = () => superior.read(`/approvals/${id}`);
  expect((await read()).handoverLeave).toBeNull();
  const theirs = await file(colleague, '2027-03-08', '2027-03-12');
  expect((await read()).handoverLeave).toBe('Pending');
  await ok(approve(superior, theirs));
  await ok(giveBack(superior, theirs, '2027-03-10'));
  expect(await read()).toMatchObject({
    handoverLeave: 'Approved',
    teamOverlapCount: 1,
    teamOverlaps: [{ startDate: '2027-03-11', endDate: '2027-03-12' }],
  });
  await ok(giveBack(superior, theirs, '2027-03-11'));
  expect(await read()).toMatchObject({ handoverLeave: null, teamOverlapCount: 0 });
});

test('a deactivated requester is marked, and is not away for others', async () => {
  const { employee, colleague, superior, change, file } = await startTeam();
  await ok(approve(superior, await file(colleague, '2027-03-08')));
  const left = await file(colleague, '2027-03-09');
  const { id } = await file(employee, '2027-03-08', '2027-03-09');
  const counts = (count) => ({ teamOverlapCount: count, pendingOverlapCount: count });
  expect(await superior.read(`/approvals/${id}`)).toMatchObject(counts(1));
  await ok(change(colleague, { active: false }));
  expect(await superior.read(`/approvals/${id}`)).toMatchObject(counts(0));
  expect((await superior.read('/approvals')).items).toMatchObject([
    { id: left.id, requester: { active: false } },
    { id, requester: { active: true } },
  ]);
});

test('the inbox counts the shifts that leave falls on, and the detail lists them all', async () => {
  const { employee, superior, addShift, file } = await startTeam();
  for (const day of ['08', '09', '10', '11']) await addShift(employee, `2027-03-${day}T08:00:00Z`);
  const { id } = await file(employee, '2027-03-08', '2027-03-12');
  const [listed] = (await superior.read('/approvals')).items;
  expect([listed.shifts.length, listed.shiftCount]).toEqual([3, 4]);
  expect((await superior.read(`/approvals/${id}`)).shifts).toHaveLength(4);
});
