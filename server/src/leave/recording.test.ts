import { expect, test } from 'vitest';

import { approve, giveBack, idsOf, startTeam } from '../testing/organisation';
import { ok, outcome, START } from '../testing/server';

test('recorded by the superior, leave is approved at once', async () => {
  const { employee, superior, record } = await startTeam();
  const [request] = (await ok(record(superior, employee, '2027-02-26'))).items;
  expect(await employee.read(`/leave-requests/${request.id}`)).toMatchObject({
    userId: employee.id,
    status: 'Approved',
    approverId: superior.id,
    recordedById: superior.id,
    timeline: [
      { kind: 'recorded', actorName: 'Sam Superior', at: START },
      { kind: 'approved', actorName: 'Sam Superior', at: START },
    ],
  });
  expect(await employee.read('/balance')).toMatchObject({ remaining: 11, reserved: 0 });
});

test('recorded by another admin, it waits for the superior', async () => {
  const { admin, employee, superior, record } = await startTeam();
  const [request] = (await ok(record(admin, employee, '2027-02-26'))).items;
  expect(request).toMatchObject({ status: 'Pending', approverId: null });
  expect(idsOf(await superior.read('/approvals'))).toEqual([request.id]);
  expect((await ok(approve(superior, request))).timeline).toMatchObject([
    { kind: 'recorded', actorName: 'Ada Admin' },
    { kind: 'approved', actorName: 'Sam Superior' },
  ]);
});

test("one's own id makes an ordinary request, with its date limits", async () => {
  const { admin, superior, change, allow, record } = await startTeam();
  await ok(change(admin, { superiorId: superior.id }));
  await allow(admin, 2027, 5);
  expect(await outcome(record(admin, admin, '2027-02-26'))).toBe('422 date_out_of_range startDate');
  expect((await ok(record(admin, admin, '2027-03-08'))).items).toMatchObject([
    { status: 'Pending', recordedById: null, unseen: false },
  ]);
});

test('it goes back to 1 January of last year, and is split at New Year', async () => {
  const { employee, superior, allow, record } = await startTeam();
  const attempt = (...dates) => record(superior, employee, ...dates);
  expect((await attempt('2026-01-01')).body.message).toBe(
    'Insufficient balance: Eve Employee has no allowance for 2026',
  );
  await allow(employee, 2026, 3);
  expect(await outcome(attempt('2025-12-31'))).toBe('422 date_out_of_range startDate');
  expect(await outcome(attempt('2026-01-01'))).toBe('201');
  expect((await ok(attempt('2026-12-30', '2027-01-04'))).items).toMatchObject([
    { days: 2, status: 'Approved' },
    { days: 2, status: 'Approved' },
  ]);
  expect(await outcome(attempt('2026-06-01'))).toBe('422 insufficient_balance');
  expect((await attempt('2027-01-04')).body.message).toBe(
    "These dates overlap Eve Employee's approved request for 1 – 4 Jan 2027. Give those days back first",
  );
});

test("the person's own week, superior and handover count, not the recorder's", async () => {
  const { admin, employee, colleague, superior, sick, change, record } = await startTeam();
  await ok(change(employee, { weekendDays: [1, 2, 3] }));
  const weekend = (rest) => record(superior, employee, '2027-02-26', '2027-02-28', rest);
  expect(await outcome(weekend({ handoverUserId: employee.id }))).toBe(
    '400 invalid handoverUserId',
  );
  expect((await ok(weekend({ handoverUserId: superior.id }))).items[0].days).toBe(3);

  const ill = record(admin, superior, '2027-02-26', '2027-02-26', { leaveTypeId: sick.id });
  expect(await outcome(ill)).toBe('422 no_approver');
  await ok(change(colleague, { active: false }));
  expect(await outcome(record(superior, colleague, '2027-02-26'))).toBe('400 invalid userId');
});

test('a key belongs to whoever sends it, and gives the recorded request as it is now', async () => {
  const { server, employee, colleague, superior, leaveForm } = await startTeam();
  const send = (by, owner, date) =>
    by.post('/leave-requests', leaveForm(date, date, { userId: owner.id }), {
      headers: { 'idempotency-key': 'one' },
    });
  const [recorded] = (await ok(send(superior, employee, '2027-03-08'))).items;
  expect(await outcome(send(employee, employee, '2027-03-09'))).toBe('201');
  expect(await outcome(send(superior, colleague, '2027-03-08'))).toBe('409 duplicate');

  await ok(giveBack(superior, recorded, '2027-03-08'));
  server.setTime('2027-03-29T09:00:00Z');
  expect((await ok(send(superior, employee, '2027-03-08'))).items).toMatchObject([
    { id: recorded.id, givenBack: true },
  ]);
  expect((await employee.read('/leave-requests')).total).toBe(2);
});
