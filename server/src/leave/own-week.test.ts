import { expect, test } from 'vitest';

import { approve, cancel, startTeam } from '../testing/organisation';
import { ok, outcome } from '../testing/server';

const thursdayToSunday = { weekendDays: [1, 2, 3] };
const detailOf = (owner, { id }) => owner.read(`/leave-requests/${id}`);
const daysOf = async (owner, ...requests) =>
  Promise.all(requests.map(async (request) => (await detailOf(owner, request)).days));

test('a guard who works Thursday to Sunday pays for those days alone', async () => {
  const { employee, change, ask, file } = await startTeam();
  await ok(change(employee, thursdayToSunday));
  expect((await file(employee, '2027-03-06', '2027-03-07')).days).toBe(2);
  expect((await file(employee, '2027-03-12', '2027-03-14')).days).toBe(3);
  expect(await outcome(ask(employee, '2027-03-15', '2027-03-17'))).toBe('422 no_working_days');
});

test('a holiday is an ordinary day for someone who works holidays', async () => {
  const { employee, change, file, addHoliday } = await startTeam();
  await addHoliday('2027-03-09');
  const request = await file(employee, '2027-03-08', '2027-03-12');
  await ok(change(employee, { worksHolidays: true }));
  await addHoliday('2027-03-10');
  expect([request.days, ...(await daysOf(employee, request))]).toEqual([4, 5]);
});

test("a person's new week recounts their live requests that start after today", async () => {
  const { server, employee, colleague, superior, change, file } = await startTeam();
  const past = await ok(approve(superior, await file(employee, '2027-03-02')));
  const started = await file(employee, '2027-03-08', '2027-03-09');
  const cancelled = await ok(cancel(employee, await file(employee, '2027-03-10')));
  const coming = await ok(approve(superior, await file(employee, '2027-03-12', '2027-03-14')));
  const another = await file(colleague, '2027-03-12', '2027-03-14');

  server.setTime('2027-03-08T09:00:00Z');
  await ok(change(employee, thursdayToSunday));
  expect(await daysOf(employee, past, started, cancelled, coming)).toEqual([1, 2, 1, 3]);
  expect(await daysOf(colleague, another)).toEqual([1]);
  expect((await detailOf(employee, coming)).timeline.at(-1)).toMatchObject({
    kind: 'recounted',
    actorName: 'Ada Admin',
    note: 'Working week changed. Now 3 days instead of 1 day.',
  });

  await ok(change(employee, { weekendDays: null }));
  expect(await daysOf(employee, coming)).toEqual([1]);
});

test("the organisation's new weekend recounts only those who follow it", async () => {
  const { server, admin, employee, colleague, change, file } = await startTeam();
  const elsewhere = await startTeam({}, server);
  await ok(change(colleague, { weekendDays: [6, 0] }));
  const week = ['2027-03-08', '2027-03-14'];
  const [follows, own] = [await file(employee, ...week), await file(colleague, ...week)];
  const foreign = await elsewhere.file(elsewhere.employee, ...week);
  await ok(admin.patch('/admin/org', { weekendDays: [0] }));
  expect(await daysOf(admin, follows, own)).toEqual([6, 5]);
  expect(await daysOf(elsewhere.admin, foreign)).toEqual([5]);
});

test('a holiday recounts started leave under the week that it started with', async () => {
  const { server, employee, change, file, addHoliday } = await startTeam();
  const started = await file(employee, '2027-03-01', '2027-03-07');
  const coming = await file(employee, '2027-03-08', '2027-03-14');
  server.setTime('2027-03-02T09:00:00Z');
  await ok(change(employee, thursdayToSunday));
  for (const wednesday of ['2027-03-03', '2027-03-10']) await addHoliday(wednesday);
  expect(await daysOf(employee, started, coming)).toEqual([4, 4]);
});

test('a new week moves the charged dates even where the count stays', async () => {
  const { admin, employee, file } = await startTeam();
  const request = await file(employee, '2027-03-12', '2027-03-14');
  await ok(admin.patch('/admin/org', { weekendDays: [5, 6] }));
  expect(await detailOf(employee, request)).toMatchObject({
    chargedDates: ['2027-03-14'],
    timeline: [{ kind: 'submitted' }],
  });
});
