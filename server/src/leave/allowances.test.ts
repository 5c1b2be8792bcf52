import { expect, test } from 'vitest';

import { approve, startTeam } from '../testing/organisation';
import { ok, outcome, readAll, START } from '../testing/server';

const put = (admin, { id }, year, body) => admin.put(`/admin/users/${id}/allowances/${year}`, body);
const entitledIn = (member, ...years) =>
  Promise.all(years.map(async (year) => (await member.read(`/balance?year=${year}`)).entitledDays));

test('an allowance is 0 to 366 days in exact tenths, and may be cut below the days used', async () => {
  const { admin, employee, superior, allow, file } = await startTeam();
  for (const entitledDays of [-0.1, 366.1, 1.25, '12', null]) {
    expect(await outcome(put(admin, employee, 2027, { entitledDays }))).toBe(
      '400 invalid entitledDays',
    );
  }
  await allow(employee, 2027, 16.8);
  await ok(approve(superior, await file(employee, '2027-03-08', '2027-03-08', { halfDay: true })));
  expect((await employee.read('/balance')).remaining).toBe(16.3);
  await allow(employee, 2027, 0.1, 0.2);
  expect((await employee.read('/balance')).remaining).toBe(-0.2);
});

test('a year without an allowance takes the later days of the latest earlier one', async () => {
  const { admin, employee } = await startTeam();
  expect(await entitledIn(employee, 2026, 2027, 2028)).toEqual([0, 12, 12]);
  await ok(put(admin, employee, 2027, { entitledDays: 12.5, laterYearsDays: 25 }));
  await ok(put(admin, employee, 2030, { entitledDays: 28 }));
  expect(await entitledIn(employee, 2027, 2028, 2029, 2030, 2031)).toEqual([12.5, 25, 25, 28, 28]);
  await ok(put(admin, employee, 2027, { laterYearsDays: null }));
  expect(await entitledIn(employee, 2028)).toEqual([12.5]);
});

test('carried days typed for a year leave its entitled days to follow the earlier year', async () => {
  const { admin, employee, allow } = await startTeam();
  expect(await ok(put(admin, employee, 2028, { carriedDays: 3 }))).toMatchObject({
    entitledDays: 12,
    entitledFromYear: 2027,
    remaining: 15,
  });
  await allow(employee, 2027, 20);
  expect(await entitledIn(employee, 2028, 2029)).toEqual([20, 20]);
});

test('two admins who change different figures do not undo each other', async () => {
  const { admin, employee, invite } = await startTeam();
  const second = await invite({ role: 'admin' });
  await Promise.all([
    ok(put(admin, employee, 2027, { entitledDays: 20 })),
    ok(put(second, employee, 2027, { carriedDays: 2 })),
  ]);
  expect(await admin.read(`/admin/users/${employee.id}/allowances/2027`)).toMatchObject({
    entitledDays: 20,
    laterYearsDays: 20,
    carriedDays: 2,
  });
});

test('each change to an allowance or limit is kept with who, when, old, new and the note', async () => {
  const { server, admin, employee, colleague, allow, limitCarry } = await startTeam();
  await allow(colleague, 2027, 30);
  await allow(employee, 2027, 12, 1);
  server.setTime('2027-03-02T09:00:00Z');
  await ok(put(admin, employee, 2027, { entitledDays: 14, carriedDays: null, note: ' Promoted ' }));
  await ok(admin.put('/admin/carry-limits/2027', { days: 5, note: 'New policy' }));
  await limitCarry(2027, 5);
  await allow(employee, 2028, 15);

  const changesIn = async (year) =>
    (await employee.read(`/balance/statement?year=${year}`)).changes;
  const by = { actorName: 'Ada Admin', at: '2027-03-02T09:00:00.000Z' };
  const limit = { ...by, field: 'carryLimit', year: 2027, from: 0, to: 5, note: 'New policy' };
  expect(await changesIn(2027)).toMatchObject([
    limit,
    { ...by, field: 'carriedDays', from: 1, to: null, note: 'Promoted' },
    { ...by, field: 'entitledDays', from: 12, to: 14, note: 'Promoted' },
    { at: START, field: 'carriedDays', from: null, to: 1, note: null },
    { at: START, field: 'entitledDays', from: null, to: 12 },
  ]);
  expect(await changesIn(2028)).toMatchObject([{ year: 2028, from: 14, to: 15 }, limit]);
  // A year without figures of its own shows where its figures come from.
  expect(await changesIn(2029)).toEqual(await changesIn(2028));
  expect(await admin.read('/admin/carry-limits/2029')).toMatchObject({
    days: 5,
    fromYear: 2027,
    changes: [limit],
  });
});

test("the list has each active user's days left for one year, or no allowance", async () => {
  const { admin, employee, colleague, superior, change, allow, file } = await startTeam();
  await ok(change(colleague, { active: false }));
  await allow(superior, 2028, 0);
  await ok(approve(superior, await file(employee, '2028-03-06', '2028-03-10')));
  const list = async (query) =>
    (await readAll(admin, `/admin/allowances?${query}`, 2)).map((r) => [r.fullName, r.allowance]);

  expect(await list('year=2028')).toMatchObject([
    ['Ada Admin', null],
    ['Eve Employee', { entitledDays: 12, remaining: 7 }],
    ['Sam Superior', { entitledDays: 0, remaining: 0 }],
  ]);
  expect(await list('year=2027&q=sam')).toEqual([['Sam Superior', null]]);
  expect(await list('year=2027&q=nobody')).toEqual([]);
  expect(await outcome(admin.get('/admin/allowances'))).toBe('400 invalid year');
});
