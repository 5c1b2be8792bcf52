import { addDays } from '@employee-leave/core/calendar-date';
import { expect, test, vi } from 'vitest';

import { answer, approve, cancel, idsOf, offer, reject, startTeam } from '../testing/organisation';
import { ok, outcome, readAll } from '../testing/server';

test('approving compares with the remaining days alone; rejecting checks nothing', async () => {
  const { employee, superior, allow, file } = await startTeam();
  const first = await file(employee, '2027-03-08', '2027-03-12');
  const second = await file(employee, '2027-03-15', '2027-03-19');
  await allow(employee, 2027, 5);
  await ok(approve(superior, first));
  expect(await approve(superior, second)).toMatchObject({
    status: 422,
    body: { code: 'insufficient_balance', message: 'Insufficient balance' },
  });
  expect(await outcome(reject(superior, second))).toBe('200');
});

test('open items follow a reassignment, and the decider is recorded', async () => {
  const { admin, employee, superior, change, file } = await startTeam();
  const request = await file(employee, '2027-03-08');
  expect(await outcome(approve(admin, request))).toBe('403 forbidden');
  await ok(change(employee, { superiorId: admin.id }));
  expect((await superior.read('/approvals')).total).toBe(0);
  expect(await outcome(approve(superior, request))).toBe('404 not_found');
  expect(idsOf(await admin.read('/approvals'))).toEqual([request.id]);
  await ok(approve(admin, request));

  await ok(change(employee, { superiorId: superior.id }));
  expect(await superior.read(`/approvals/${request.id}`)).toMatchObject({
    status: 'Approved',
    approverId: admin.id,
  });
});

test("a superior's superior neither sees nor decides", async () => {
  const { employee, superior, invite, change, file } = await startTeam();
  const head = await invite({ role: 'superior' });
  await ok(change(superior, { superiorId: head.id }));
  const request = await file(employee, '2027-03-08');
  expect((await head.read('/approvals')).items).toEqual([]);
  expect(await outcome(approve(head, request))).toBe('404 not_found');
});

test("an item has the requester, its year's balance and the team's approved leave", async () => {
  const { admin, employee, colleague, superior, invite, allow, file } = await startTeam();
  const outsider = await invite({ superiorId: admin.id });
  for (const member of [employee, colleague, outsider]) await allow(member, 2028, 20);
  const away = await ok(approve(superior, await file(colleague, '2028-03-02', '2028-03-06')));
  await ok(approve(superior, await file(colleague, '2028-03-13')));
  await ok(approve(admin, await file(outsider, '2028-03-07')));
  await file(colleague, '2028-03-08');
  await ok(employee.patch('/me', { phone: '020 7946 0123' }));
  const request = await file(employee, '2028-03-06', '2028-03-10', {
    handoverUserId: colleague.id,
  });

  const item = await superior.read(`/approvals/${request.id}`);
  expect(item).toMatchObject((await superior.read('/approvals')).items[1]);
  expect(item).toMatchObject({
    ...request,
    kind: 'leave',
    requester: { id: employee.id, phone: '+442079460123', employeeNo: expect.any(String) },
    balance: { year: 2028, remaining: 20, reserved: 5 },
    teamOverlaps: [{ id: away.id, fullName: 'Col League', startDate: '2028-03-02' }],
    teamOverlapCount: 1,
  });
  expect(item.handover).not.toHaveProperty('phone');
});

test("the approver sees the shifts on the leave's dates, in the organisation's zone", async () => {
  const { employee, colleague, superior, addShift, file } = await startTeam({
    timeZone: 'Asia/Tokyo',
  });
  await addShift(employee, '2027-03-07T16:00:00+09:00');
  const early = await addShift(employee, '2027-03-08T00:00:00+09:00');
  const night = await addShift(employee, '2027-03-09T22:00:00+09:00');
  await addShift(employee, '2027-03-10T06:00:00+09:00');
  await addShift(colleague, '2027-03-08T09:00:00+09:00');
  const request = await file(employee, '2027-03-08', '2027-03-09');
  const { shifts } = await superior.read(`/approvals/${request.id}`);
  expect(idsOf({ items: shifts })).toEqual([early.id, night.id]);
  expect(await outcome(approve(superior, request))).toBe('200');
});

test('the inbox mixes both kinds, oldest first, in a fixed number of queries', async () => {
  const { server, employee, colleague, superior, addShift, file } = await startTeam();
  const waiting = [];
  for (let week = 0; week < 6; week += 1) {
    const day = (offset) => addDays('2027-03-08', week * 7 + offset);
    const given = await addShift(employee, `${day(1)}T08:00:00Z`);
    const exchange = await ok(
      offer(employee, given, await addShift(colleague, `${day(2)}T08:00:00Z`)),
    );
    if (week > 0) waiting.push((await ok(answer(colleague, exchange))).id);
    waiting.push((await file(week % 2 ? employee : colleague, day(0))).id);
    server.advance(week % 2);
  }
  await ok(cancel(employee, await file(employee, '2027-09-01')));

  const items = await readAll(superior, '/approvals', 3);
  expect(idsOf({ items })).toEqual(waiting);
  expect(await superior.read('/approvals/count')).toEqual({ total: 11 });

  const queries = vi.spyOn(server.db.getExecutor(), 'executeQuery');
  async function queriesFor(limit) {
    queries.mockClear();
    expect((await superior.read(`/approvals?limit=${limit}`)).total).toBe(11);
    return queries.mock.calls.length;
  }
  const forTwo = await queriesFor(2);
  expect(forTwo).toBeGreaterThan(0);
  expect(await queriesFor(10)).toBe(forTwo);
});

test("an exchange shows both shifts, and the team's leave on the dates of either", async () => {
  const { employee, colleague, superior, invite, addShift, file } = await startTeam();
  const third = await invite({ superiorId: superior.id, entitledDays: 12 });
  const away = await ok(approve(superior, await file(third, '2027-03-12')));
  await ok(approve(superior, await file(third, '2027-03-10')));
  const given = await addShift(employee, '2027-03-08T08:00:00Z');
  const night = await addShift(colleague, '2027-03-11T22:00:00Z');
  await ok(answer(colleague, await ok(offer(employee, given, night))));

  const [item] = (await superior.read('/approvals')).items;
  expect(item).toMatchObject({
    requesterShift: { id: given.id, startsAt: given.startsAt },
    colleagueShift: { id: night.id, endsAt: night.endsAt },
    balance: { year: 2027, remaining: 12 },
    teamOverlaps: [{ id: away.id }],
  });
  expect(item.colleague).not.toHaveProperty('phone');
});
