import { expect, test } from 'vitest';

import { approve, giveBack, reject, startTeam } from '../testing/organisation';
import { ok, outcome, START } from '../testing/server';

/** Eve has approved leave from Monday 8 to Tuesday 16 March, which is 7 days. */
async function startWithLeave() {
  const team = await startTeam();
  const request = await team.file(team.employee, '2027-03-08', '2027-03-16');
  await ok(approve(team.superior, request));
  return { ...team, request, detail: () => team.employee.read(`/leave-requests/${request.id}`) };
}

test('the request stays approved, its days drop, and its timeline says who, when and why', async () => {
  const { employee, superior, request, detail } = await startWithLeave();
  await ok(giveBack(superior, request, '2027-03-11', '2027-03-15'));
  const after = await detail();
  expect(after).toMatchObject({
    status: 'Approved',
    days: 4,
    givenBack: false,
    givenBackDays: 3,
    givenBackDates: [{ startDate: '2027-03-11', endDate: '2027-03-15' }],
    chargedDates: ['2027-03-08', '2027-03-09', '2027-03-10', '2027-03-16'],
  });
  expect(after.timeline.at(-1)).toEqual({
    kind: 'given_back',
    at: START,
    actorName: 'Sam Superior',
    note: 'Came back early',
    summary: '11 – 15 Mar 2027, 3 days',
  });
  expect(await employee.read('/balance')).toMatchObject({ used: 4, remaining: 8 });
});

test('given-back dates are free for other leave and for shifts, and the rest are not', async () => {
  const { admin, employee, superior, sick, request, ask, shiftForm } = await startWithLeave();
  const fallIll = (date) => ask(employee, date, date, { leaveTypeId: sick.id });
  const assign = (date) =>
    admin.post('/admin/guard-shifts', shiftForm(employee, `${date}T08:00:00Z`));
  await ok(giveBack(superior, request, '2027-03-10', '2027-03-11'));
  expect(await outcome(fallIll('2027-03-10'))).toBe('201');
  expect(await outcome(assign('2027-03-11'))).toBe('201');
  expect(await outcome(assign('2027-03-09'))).toBe('409 shift_clash');
  expect((await fallIll('2027-03-12')).body).toEqual({
    code: 'overlap',
    message:
      'These dates overlap your approved request for 12 – 16 Mar 2027. Ask Sam Superior to give those days back',
  });
});

test('no date comes back twice', async () => {
  const { admin, superior, request } = await startWithLeave();
  await ok(giveBack(superior, request, '2027-03-09', '2027-03-10'));
  expect(await outcome(giveBack(admin, request, '2027-03-10'))).toBe('409 already_decided');
  const after = await ok(giveBack(admin, request, '2027-03-08', '2027-03-11'));
  expect(after).toMatchObject({ days: 3, givenBackDays: 4 });
  expect(after.timeline.at(-1).summary).toBe('8 Mar 2027 and 11 Mar 2027, 2 days');
});

test('the last working day takes the weekend with it, and Home no longer counts the request', async () => {
  const { employee, superior, request, file } = await startWithLeave();
  await ok(giveBack(superior, request, '2027-03-08', '2027-03-12'));
  expect((await employee.read('/balance')).counts.approved).toBe(1);
  expect(await ok(giveBack(superior, request, '2027-03-15', '2027-03-16'))).toMatchObject({
    status: 'Approved',
    days: 0,
    givenBack: true,
    canGiveBack: false,
  });
  expect(await employee.read('/balance')).toMatchObject({ used: 0, counts: { approved: 0 } });
  expect((await file(employee, '2027-03-08', '2027-03-16')).days).toBe(7);
});

test('a half day comes back as a half, also after it has passed', async () => {
  const { server, employee, superior, file } = await startTeam();
  const half = await file(employee, '2027-03-02', '2027-03-02', { halfDay: true });
  await ok(approve(superior, half));
  server.setTime('2027-03-20T09:00:00Z');
  const after = await ok(giveBack(superior, half, '2027-03-02'));
  expect(after).toMatchObject({ days: 0, givenBackDays: 0.5, givenBack: true });
});

test('a recount neither charges a given-back date nor returns it again', async () => {
  const { admin, employee, superior, request, detail, change, addHoliday } = await startWithLeave();
  const holiday = await addHoliday('2027-03-11');
  await ok(giveBack(superior, request, '2027-03-11', '2027-03-13'));
  const { timeline } = await detail();
  await ok(admin.delete(`/admin/holidays/${holiday.id}`));
  await addHoliday('2027-03-12');
  expect(await detail()).toMatchObject({ days: 5, timeline });
  await ok(change(employee, { weekendDays: [] }));
  expect((await detail()).days).toBe(6);
});

test('it needs approved leave, dates within it, and a note', async () => {
  const { employee, superior, request, file } = await startWithLeave();
  const send = (changes) => {
    const body = { startDate: '2027-03-09', endDate: '2027-03-10', note: 'Ill', ...changes };
    return outcome(superior.post(`/leave-requests/${request.id}/give-back`, body));
  };
  expect(await send({ note: ' ' })).toBe('400 note_required note');
  expect(await send({ note: undefined })).toBe('400 note_required note');
  expect(await send({ endDate: '2027-03-08' })).toBe('400 invalid endDate');
  expect(await send({ startDate: '2027-03-07' })).toBe('422 date_out_of_range startDate');
  expect(await send({ endDate: '2027-03-17' })).toBe('422 date_out_of_range endDate');

  const other = await file(employee, '2027-04-01');
  expect(await outcome(giveBack(superior, other, '2027-04-01'))).toBe('400 invalid');
  await ok(reject(superior, other));
  expect(await outcome(giveBack(superior, other, '2027-04-01'))).toBe('409 already_decided');
});

test('an admin cannot give back their own days, and is told whom to ask', async () => {
  const { admin, superior, sick, change, file } = await startTeam();
  await ok(change(admin, { superiorId: superior.id }));
  const request = await file(admin, '2027-03-08', '2027-03-08', { leaveTypeId: sick.id });
  expect((await ok(approve(superior, request))).canGiveBack).toBe(true);
  expect(await admin.read(`/leave-requests/${request.id}`)).toMatchObject({
    canGiveBack: false,
    superiorName: 'Sam Superior',
  });
  expect(await outcome(giveBack(admin, request, '2027-03-08'))).toBe('403 forbidden');
});
