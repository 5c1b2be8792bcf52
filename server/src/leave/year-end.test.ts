import { expect, test } from 'vitest';

import { openTestDatabase } from '../testing/database';
import { approve, giveBack, reject, startTeam } from '../testing/organisation';
import { ok, outcome, startServer } from '../testing/server';

/** It is mid-December 2027. Eve has 12 days a year, and up to 5 come into 2028. */
async function startInDecember(details = {}, options = {}) {
  const server = await startServer(options);
  server.setTime('2027-12-13T09:00:00Z');
  const team = await startTeam(details, server);
  await team.limitCarry(2028, 5);
  return {
    ...team,
    passNewYear: () => server.setTime('2028-01-03T09:00:00Z'),
    carried: async () => (await team.employee.read('/balance?year=2028')).carriedDays,
  };
}

test("nothing is carried until midnight on New Year's Eve in the organisation's zone", async () => {
  const { server, employee, ask, carried } = await startInDecember({ timeZone: 'Asia/Tokyo' });
  const carryOut = async () => (await employee.read('/balance/statement?year=2027')).carryOut;
  const thirteenDays = () => outcome(ask(employee, '2028-02-01', '2028-02-17'));
  server.setTime('2027-12-31T14:59:59Z');
  expect([await carried(), await thirteenDays()]).toEqual([0, '422 insufficient_balance']);
  expect(await carryOut()).toMatchObject({ limit: 5, carries: 5, lapses: 7, yearEnded: false });
  server.advance(1000);
  expect([await carried(), await thirteenDays()]).toEqual([5, '201']);
  expect(await carryOut()).toMatchObject({ carries: 5, lapses: 7, yearEnded: true });
});

test("without a limit nothing is carried, whatever another organisation's is", async () => {
  const { server, passNewYear } = await startInDecember();
  const { employee } = await startTeam({}, server);
  passNewYear();
  expect(await employee.read('/balance')).toMatchObject({
    year: 2028,
    entitledDays: 12,
    carriedDays: 0,
  });
});

test('what is carried follows every later change to the old year', async () => {
  const team = await startInDecember();
  const { admin, employee, superior, allow, file, record, carried } = team;
  const taken = await ok(approve(superior, await file(employee, '2027-12-13', '2027-12-22')));
  const pending = await file(employee, '2027-12-28', '2027-12-30');
  team.passNewYear();
  expect(await carried()).toBe(1);

  for (const [change, expected] of [
    [() => ok(reject(superior, pending)), 4],
    [() => ok(record(superior, employee, '2027-11-01', '2027-11-03')), 1],
    [() => ok(giveBack(superior, taken, '2027-12-22')), 2],
    [() => team.addHoliday('2027-12-14'), 3],
    [() => allow(employee, 2027, 12.8), 3.8],
    [() => allow(employee, 2027, 2), 0],
    [() => allow(employee, 2027, 30), 5],
    [() => ok(admin.put('/admin/carry-limits/2028', { days: 2.5 })), 2.5],
  ]) {
    await change();
    expect(await carried(), String(change)).toBe(expected);
  }
});

test('days that were carried and spent cannot be spent again in the old year', async () => {
  const { employee, superior, file, record, passNewYear } = await startInDecember();
  passNewYear();
  await file(employee, '2028-02-01', '2028-02-21');
  // Of 2027's 12 days, 7 lapsed, and 2 of the 5 that were carried are still unspent.
  expect((await record(superior, employee, '2027-11-01', '2027-11-12')).body).toEqual({
    code: 'insufficient_balance',
    message:
      'Insufficient balance: this needs 1 day already carried into 2028 and taken or requested there',
  });
  await ok(record(superior, employee, '2027-11-01', '2027-11-11'));
  expect((await employee.read('/balance/statement')).available).toBe(0);
});

test('leave recorded over New Year cannot use the same days on both sides', async () => {
  const { employee, superior, allow, record, passNewYear } = await startInDecember();
  await allow(employee, 2027, 2);
  await allow(employee, 2028, 0);
  passNewYear();
  const from = (startDate) => outcome(record(superior, employee, startDate, '2028-01-03'));
  expect([await from('2027-12-30'), await from('2027-12-31')]).toEqual([
    '422 insufficient_balance',
    '201',
  ]);
});

test('a typed figure overrides the automatic one, and is flagged above what is left', async () => {
  const { admin, employee, file, passNewYear } = await startInDecember();
  const type = (carriedDays) =>
    ok(admin.put(`/admin/users/${employee.id}/allowances/2028`, { carriedDays }));
  expect(await type(12)).toMatchObject({ carriedDays: 12, carriedTooHigh: false });
  await file(employee, '2027-12-20', '2027-12-30');
  passNewYear();
  const [{ allowance }] = (await admin.read('/admin/allowances?year=2028&q=eve')).items;
  expect(allowance).toMatchObject({
    carriedDays: 12,
    carriedIsTyped: true,
    carriedTooHigh: true,
    previousYearLeft: 3,
    automaticCarriedDays: 3,
  });
  expect(await type(0)).toMatchObject({ carriedDays: 0, carriedIsTyped: true });
  expect(await type(null)).toMatchObject({ carriedDays: 3, carriedIsTyped: false });
});

test('the statement tells taken from booked, and lists the annual leave behind it', async () => {
  const { server, employee, superior, sick, file } = await startInDecember();
  const pending = await file(employee, '2027-12-23', '2027-12-23', { halfDay: true });
  const running = await ok(approve(superior, await file(employee, '2027-12-13', '2027-12-17')));
  await ok(reject(superior, await file(employee, '2027-12-20')));
  await ok(
    approve(superior, await file(employee, '2027-12-06', '2027-12-06', { leaveTypeId: sick.id })),
  );
  server.setTime('2027-12-14T09:00:00Z');
  expect(await employee.read('/balance/statement')).toMatchObject({
    entitledDays: 12,
    taken: 2,
    booked: 3,
    remaining: 7,
    reserved: 0.5,
    available: 6.5,
    carryOut: { carries: 5, lapses: 1.5 },
    requests: [{ id: running.id }, { id: pending.id }],
  });
});

test('a balance takes as many queries after ten years as after one', async () => {
  let queries = 0;
  const db = (await openTestDatabase()).withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      queries += 1;
      return result;
    },
  });
  const { employee, allow, limitCarry } = await startInDecember({}, { db });
  async function readCounting() {
    queries = 0;
    const { carriedDays } = await employee.read('/balance');
    return { carriedDays, queries };
  }
  const young = await readCounting();
  await allow(employee, 2017, 2);
  await limitCarry(2018, 100);
  expect(await readCounting()).toEqual({ carriedDays: 20, queries: young.queries });
  expect(young.queries).toBeGreaterThan(0);
});
