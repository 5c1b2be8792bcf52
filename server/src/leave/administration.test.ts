import { expect, test } from 'vitest';

import { addOrganisation, approve, cancel, idsOf, startTeam } from '../testing/organisation';
import { ok, outcome, readAll } from '../testing/server';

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

test('a request keeps the weekend that it was filed under', async () => {
  const { admin, employee, colleague, file, addHoliday } = await startTeam();
  const before = await file(employee, '2027-03-08', '2027-03-14');
  await ok(admin.patch('/admin/org', { weekendDays: [0] }));
  const after = await file(colleague, '2027-03-08', '2027-03-14');
  await addHoliday('2027-03-09');
  expect((await detailOf(employee, before)).days).toBe(4);
  expect((await detailOf(colleague, after)).days).toBe(5);
});

test('an allowance is 0 to 366 days in halves, and may be cut below the days used', async () => {
  const { admin, employee, superior, allow, file } = await startTeam();
  for (const entitledDays of [-0.5, 366.5, 1.25, '12']) {
    const url = `/admin/users/${employee.id}/allowances/2027`;
    const refused = admin.put(url, { entitledDays, carriedDays: 0 });
    expect(await outcome(refused)).toBe('400 invalid entitledDays');
  }
  await ok(approve(superior, await file(employee, '2027-03-08', '2027-03-12')));
  await allow(employee, 2027, 2.5, 1);
  expect(await admin.read(`/balance?userId=${employee.id}`)).toMatchObject({
    entitledDays: 2.5,
    carriedDays: 1,
    remaining: -1.5,
  });
  expect(await employee.read('/balance?year=2028')).toMatchObject({ year: 2028, remaining: 0 });
});

test("the allowance list has each active user's days for one year, or none", async () => {
  const { admin, employee, colleague, superior, change, allow } = await startTeam();
  await ok(change(colleague, { active: false }));
  await allow(employee, 2028, 12.5, 3);
  await allow(superior, 2028, 0);
  const list = async (query) =>
    (await readAll(admin, `/admin/allowances?${query}`, 2)).map((r) => [r.fullName, r.allowance]);

  expect(await list('year=2028')).toEqual([
    ['Ada Admin', null],
    ['Eve Employee', { entitledDays: 12.5, carriedDays: 3 }],
    ['Sam Superior', { entitledDays: 0, carriedDays: 0 }],
  ]);
  expect(await list('year=2027&q=eve')).toEqual([
    ['Eve Employee', { entitledDays: 12, carriedDays: 0 }],
  ]);
  expect(await outcome(admin.get('/admin/allowances'))).toBe('400 invalid year');
});

test('copying gives entitled days to active users who have none for next year', async () => {
  const { server, admin, employee, colleague, invite, change, allow } = await startTeam();
  const foreign = await (await addOrganisation(server)).invite({ entitledDays: 9 });
  const gone = await invite({ entitledDays: 9 });
  await ok(change(gone, { active: false }));
  await allow(employee, 2027, 12.5, 3);
  await allow(colleague, 2028, 0);
  const copy = () => ok(admin.post('/admin/allowances/copy', { fromYear: 2027 }));
  expect([await copy(), await copy()]).toEqual([{ created: 1 }, { created: 0 }]);

  const nextYear = async ({ id }, by = admin) =>
    (await by.read(`/balance?year=2028&userId=${id}`)).remaining;
  expect(await nextYear(employee)).toBe(12.5);
  expect([await nextYear(colleague), await nextYear(gone)]).toEqual([0, 0]);
  expect(await nextYear(foreign, foreign)).toBe(0);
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
