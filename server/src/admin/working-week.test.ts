import { expect, test } from 'vitest';

import { approve, startTeam } from '../testing/organisation';
import { ok } from '../testing/server';

const THURSDAY_TO_SUNDAY = [1, 2, 3];

async function startWithLeave() {
  const team = await startTeam();
  const { admin, superior, employee, colleague, file } = team;
  const started = await file(employee, '2027-03-01', '2027-03-02');
  const fridayToSunday = await file(employee, '2027-03-12', '2027-03-14');
  await ok(approve(superior, fridayToSunday));
  const colleagues = await file(colleague, '2027-03-12', '2027-03-14');
  const read = ({ id }) => admin.read(`/leave-requests/${id}`);
  const days = () =>
    Promise.all([started, fridayToSunday, colleagues].map(async (one) => (await read(one)).days));
  return { ...team, fridayToSunday, read, days };
}

test("changing a person's week recounts only their leave that has not started", async () => {
  const { employee, fridayToSunday, change, addHoliday, read, days } = await startWithLeave();
  await ok(change(employee, { weekendDays: THURSDAY_TO_SUNDAY }));
  expect(await days()).toEqual([2, 3, 1]);
  expect((await read(fridayToSunday)).timeline.at(-1).kind).toBe('recounted');

  await addHoliday('2027-03-13');
  expect(await days()).toEqual([2, 2, 1]);
  await ok(change(employee, { worksHolidays: true }));
  expect(await days()).toEqual([2, 3, 1]);
  await ok(change(employee, { weekendDays: null }));
  expect(await days()).toEqual([2, 1, 1]);
});

test("changing the organisation's week spares those with a week of their own", async () => {
  const { admin, employee, change, days } = await startWithLeave();
  await ok(change(employee, { weekendDays: THURSDAY_TO_SUNDAY }));
  await ok(admin.patch('/admin/org', { weekendDays: [0] }));
  expect(await days()).toEqual([2, 3, 2]);
});

test('an invitation can give a part of a year now, and a whole one from January', async () => {
  const { invite } = await startTeam();
  const joiner = await invite({ entitledDays: 12.5, laterYearsDays: 25 });
  expect((await joiner.read('/balance?year=2027')).entitledDays).toBe(12.5);
  expect((await joiner.read('/balance?year=2028')).entitledDays).toBe(25);
});
