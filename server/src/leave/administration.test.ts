import { expect, test } from 'vitest';

import { approve, cancel, idsOf, startTeam } from '../testing/organisation';
import { ok, outcome } from '../testing/server';

const detailOf = (owner, { id }) => owner.read(`/leave-requests/${id}`);

test('a holiday recounts the live requests that cover it, with a line in each timeline', async () => {
  const { server, admin, employee, colleague, superior, file, addHoliday } = await startTeam();
  const elsewhere = await startTeam({}, server);
  const foreign = await elsewhere.file(elsewhere.employee, '2027-03-10');
  const ended = await ok(cancel(colleague, await file(colleague, '2027-03-08', '2027-03-12')));
  const single = await file(colleague, '2027-03-10', '2027-03-10', { halfDay: true });
  const week = await file(employee, '2027-03-08', '2027-03-12');

  const holiday = await addHoliday('2027-03-10');
  expect(await detailOf(colleague, single)).toMatchObject({ days: 0, status: 'Pending' });
  expect(await detailOf(colleague, ended)).toEqual(ended);
  expect((await detailOf(elsewhere.employee, foreign)).days).toBe(1);
  expect((await ok(approve(superior, week))).days).toBe(4);

  await ok(admin.delete(`/admin/holidays/${holiday.id}`));
  expect((await detailOf(colleague, single)).days).toBe(0.5);
  expect((await detailOf(employee, week)).timeline).toMatchObject([
    { kind: 'submitted' },
    { kind: 'recounted', actorName: 'Ada Admin', note: expect.stringMatching(/added.*4 days/) },
    { kind: 'approved' },
    { kind: 'recounted', note: expect.stringMatching(/removed.*Now 5 days/) },
  ]);
  expect((await employee.read('/balance')).remaining).toBe(7);
});

test('a recount may overdraw the balance, and does not bring back a dropped part', async () => {
  const { admin, employee, superior, allow, file, addHoliday } = await startTeam();
  await allow(employee, 2027, 1);
  const holidays = [await addHoliday('2027-12-31'), await addHoliday('2028-01-03')];
  await ok(approve(superior, await file(employee, '2027-12-30', '2028-01-03')));
  for (const { id } of holidays) await ok(admin.delete(`/admin/holidays/${id}`));
  expect((await employee.read('/leave-requests')).items).toMatchObject([
    { status: 'Approved', days: 2, endDate: '2027-12-31' },
  ]);
  expect((await employee.read('/balance')).remaining).toBe(-1);
});

test('a leave type has a name of its own, and a used one keeps how it deducts', async () => {
  const { admin, employee, annual, sick, file } = await startTeam();
  const patch = ({ id }, changes) => outcome(admin.patch(`/admin/leave-types/${id}`, changes));
  const create = (name) => admin.post('/admin/leave-types', { name, deductsAnnual: false });
  expect(await outcome(create(' sick  LEAVE'))).toBe('409 duplicate name');
  expect(await create('Study')).toMatchObject({ status: 201, body: { active: true } });
  expect(await patch(sick, { name: 'study' })).toBe('409 duplicate name');
  expect(await patch(sick, { name: 'Sick Leave', deductsAnnual: true })).toBe('200');
  await ok(cancel(employee, await file(employee, '2027-03-08')));
  expect(await patch(annual, { deductsAnnual: false })).toBe('409 type_in_use deductsAnnual');
  expect(await patch(annual, { name: 'Holiday', deductsAnnual: true })).toBe('200');
});

test('a deactivated type leaves the picker, but its requests can be decided', async () => {
  const { admin, employee, superior, annual, ask, file } = await startTeam();
  const request = await file(employee, '2027-03-08');
  await ok(admin.patch(`/admin/leave-types/${annual.id}`, { active: false }));
  expect(idsOf(await employee.read('/leave-types'))).not.toContain(annual.id);
  expect(idsOf(await admin.read('/admin/leave-types'))).toContain(annual.id);
  expect(await outcome(ask(employee, '2027-03-09'))).toBe('400 invalid leaveTypeId');
  expect(await outcome(approve(superior, request))).toBe('200');
});
