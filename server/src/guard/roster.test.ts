import fc from 'fast-check';
import { expect, test } from 'vitest';

import { approve, idsOf, startTeam } from '../testing/organisation';
import { ok, outcome, readAll, START } from '../testing/server';

const ROSTER = '/admin/guard-shifts';
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const minutesOn = (minutes) => new Date(Date.parse(START) + minutes * 60_000).toISOString();

async function start(details = {}) {
  const team = await startTeam(details);
  const { admin, employee, superior, shiftForm, file } = team;
  return {
    ...team,
    repeat: (startsAt, weekdays, until, hours = 8) =>
      admin.post(ROSTER, { ...shiftForm(employee, startsAt, hours), repeat: { weekdays, until } }),
    grantLeave: async (...args) => ok(approve(superior, await file(...args))),
    roster: (query = '', pageSize = 200) => readAll(admin, ROSTER + query, pageSize),
  };
}

test('at any moment the roster holds every shift that has not ended', async () => {
  const { server, admin, invite, roster } = await start();
  const anySpan = fc.tuple(fc.nat(5000), fc.integer({ min: 1, max: 72 * 60 }));
  const spans = fc.sample(anySpan, { seed: 2027, numRuns: 8 });
  const shifts = [];
  for (const [from, length] of spans) {
    const span = { startsAt: minutesOn(from), endsAt: minutesOn(from + length) };
    shifts.push(
      await ok(admin.post(ROSTER, { ...span, userId: (await invite()).id, post: 'Gate' })),
    );
  }
  shifts.sort((a, b) => (a.startsAt + a.id < b.startsAt + b.id ? -1 : 1));

  for (const now of spans.flatMap(([from, length]) => [from, from + length]).map(minutesOn)) {
    server.setTime(now);
    const items = shifts.filter(({ endsAt }) => endsAt > now);
    expect(idsOf({ items: await roster('', 3) }), now).toEqual(idsOf({ items }));
  }
});

test('a shift that is over, or longer than 72 hours, is refused', async () => {
  const { admin, employee, shiftForm } = await start();
  const assign = (...span) => outcome(admin.post(ROSTER, shiftForm(employee, ...span)));
  expect(await assign(minutesOn(-60), 1)).toBe('422 date_out_of_range endsAt');
  expect(await assign(minutesOn(60), 72.5)).toBe('400 invalid endsAt');
  expect(await assign(minutesOn(-60), 72)).toBe('201');
});

test('a stored shift of 45 years still lists, clashes and can be deleted', async () => {
  const { server, admin, employee, addShift, shiftForm, roster } = await start();
  const { id } = await addShift(employee, START);
  const span = { startsAt: '2000-01-01T00:00:00.000Z', endsAt: '2045-01-01T00:00:00.000Z' };
  await server.db.updateTable('guardShifts').set(span).where('id', '=', id).execute();

  expect(await roster()).toMatchObject([{ id, ...span }]);
  expect((await employee.read('/guard-duty')).nextShift).toMatchObject({ id });
  const another = () => outcome(admin.post(ROSTER, shiftForm(employee, '2027-06-01T08:00:00Z')));
  expect(await another()).toBe('409 shift_clash');
  await ok(admin.delete(`${ROSTER}/${id}`));
  expect(await another()).toBe('201');
});

test('a repeated night shift keeps its clock times when the clocks change', async () => {
  const { repeat, roster } = await start();
  const added = await ok(repeat('2027-03-24T22:00:00Z', [5, 6, 0], '2027-03-28'));
  expect(added).toMatchObject({ count: 3, startsAt: '2027-03-26T22:00:00.000Z' });
  expect((await roster()).map(({ startsAt, endsAt }) => [startsAt, endsAt])).toEqual([
    ['2027-03-26T22:00:00.000Z', '2027-03-27T06:00:00.000Z'],
    ['2027-03-27T22:00:00.000Z', '2027-03-28T05:00:00.000Z'],
    ['2027-03-28T21:00:00.000Z', '2027-03-29T05:00:00.000Z'],
  ]);
});

test('a shift repeats up to a year ahead', async () => {
  const { repeat } = await start();
  const until = (date) => repeat('2027-03-02T08:00:00Z', EVERY_DAY, date);
  expect(await outcome(until('2028-03-02'))).toBe('422 date_out_of_range repeat.until');
  expect(await outcome(until('2027-03-01'))).toBe('400 invalid repeat.until');
  expect(await ok(until('2028-03-01'))).toMatchObject({ count: 366 });
});

test('repeats are all or nothing, and the refusal names the dates', async () => {
  const { employee, addShift, grantLeave, repeat, roster } = await start();
  await addShift(employee, '2027-03-09T12:00:00Z');
  await grantLeave(employee, '2027-03-15', '2027-03-16');
  const refusal = async (...args) => (await repeat(...args)).body.message;

  expect(await refusal('2027-03-08T08:00:00Z', [1, 2], '2027-03-31')).toBe(
    'Eve Employee has another shift during the shift on 9 Mar 2027. ' +
      'Eve Employee has approved leave during the shifts on 15 Mar 2027, 16 Mar 2027',
  );
  expect(await refusal('2027-03-21T01:30:00Z', [0], '2027-04-30')).toBe(
    'The clocks skip the start or end of the shift on 28 Mar 2027',
  );
  expect(await refusal('2027-04-05T08:00:00Z', [1, 2], '2027-04-07', 48)).toBe(
    'The shift before would still be running on 6 Apr 2027',
  );
  expect(await roster()).toHaveLength(1);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'in %s, shifts need cover on approved leave or when their guard is deactivated',
  async (timeZone) => {
    const { admin, employee, colleague, file, change, addShift, grantLeave, roster } = await start({
      timeZone,
    });
    const offset = timeZone === 'Pacific/Kiritimati' ? '+14:00' : '-11:00';
    const add = (member, time) => addShift(member, `2027-03-${time}:00:00${offset}`, 1);
    await add(employee, '08T23');
    const early = await add(employee, '09T00');
    const late = await add(employee, '09T23');
    await add(employee, '10T00');
    await add(employee, '11T08');
    const leavers = await add(colleague, '12T08');
    await grantLeave(employee, '2027-03-09');
    await file(employee, '2027-03-10');
    await grantLeave(employee, '2027-03-11', '2027-03-11', { halfDay: true });
    await ok(change(colleague, { active: false }));

    const needs = (await roster()).map(({ needsCover }) => needsCover);
    expect(needs).toEqual([null, 'leave', 'leave', null, null, 'deactivated']);
    expect(idsOf({ items: await roster('?only=needsCover', 1) })).toEqual([
      early.id,
      late.id,
      leavers.id,
    ]);
    const ofLeaver = await admin.read(`${ROSTER}?only=needsCover&userId=${colleague.id}`);
    expect(idsOf(ofLeaver)).toEqual([leavers.id]);
  },
);

test('dates that were given back need no cover, and take shifts again', async () => {
  const { admin, employee, superior, addShift, shiftForm, grantLeave, roster } = await start();
  const monday = await addShift(employee, '2027-03-08T08:00:00Z');
  await addShift(employee, '2027-03-09T08:00:00Z');
  const { id } = await grantLeave(employee, '2027-03-08', '2027-03-12');
  const dates = { startDate: '2027-03-09', endDate: '2027-03-10' };
  await ok(superior.post(`/leave-requests/${id}/give-back`, { ...dates, note: 'Back early' }));

  expect((await roster()).map(({ needsCover }) => needsCover)).toEqual(['leave', null]);
  expect(idsOf({ items: await roster('?only=needsCover') })).toEqual([monday.id]);
  const assign = (startsAt) => outcome(admin.post(ROSTER, shiftForm(employee, startsAt)));
  expect(await assign('2027-03-10T08:00:00Z')).toBe('201');
  expect(await assign('2027-03-11T08:00:00Z')).toBe('409 shift_clash');
});
