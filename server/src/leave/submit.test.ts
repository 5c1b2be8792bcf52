import { expect, test } from 'vitest';

import { DAY_MS } from '../services';
import {
  addOrganisation,
  approve,
  cancel,
  idsOf,
  reject,
  startTeam,
} from '../testing/organisation';
import { ok, outcome, readAll, START, startServer } from '../testing/server';

test('annual leave starts today at the earliest, other leave 30 days back', async () => {
  const { admin, employee, sick, ask } = await startTeam();
  await ok(admin.patch('/admin/org', { weekendDays: [] }));
  const askSick = (date) => outcome(ask(employee, date, date, { leaveTypeId: sick.id }));
  expect(await outcome(ask(employee, '2027-02-28'))).toBe('422 date_out_of_range startDate');
  expect(await outcome(ask(employee, '2027-03-01'))).toBe('201');
  expect(await askSick('2027-01-29')).toBe('422 date_out_of_range startDate');
  expect(await askSick('2027-01-30')).toBe('201');
  expect(await askSick('2028-12-31')).toBe('201');
  expect(await askSick('2029-01-01')).toBe('422 date_out_of_range endDate');
});

test('each faulty field is named', async () => {
  const { server, employee, colleague, change, ask } = await startTeam();
  const elsewhere = await addOrganisation(server);
  await ok(change(colleague, { active: false }));
  for (const fault of [
    { endDate: '2027-03-07' },
    { startDate: '2027-02-30' },
    { halfDay: true },
    { reason: ' ' },
    { reason: '🌴'.repeat(501) },
    { leaveTypeId: elsewhere.annual.id },
    { handoverUserId: employee.id },
    { handoverUserId: colleague.id },
    { handoverUserId: elsewhere.admin.id },
    { days: 1 },
  ]) {
    const refused = ask(employee, '2027-03-08', '2027-03-09', fault);
    expect(await outcome(refused)).toBe(`400 invalid ${Object.keys(fault)}`);
  }
  const longest = { reason: '🌴'.repeat(500) };
  expect((await ok(ask(employee, '2027-03-08', '2027-03-09', longest))).items).toMatchObject([
    longest,
  ]);
});

test('live requests overlap across half days and types; ended ones free the date', async () => {
  const { employee, colleague, superior, sick, ask, file } = await startTeam();
  const half = ['2027-03-08', '2027-03-08', { halfDay: true }];
  const first = await file(employee, ...half);
  expect(await outcome(ask(employee, ...half))).toBe('409 overlap');
  const ill = ask(employee, '2027-03-05', '2027-03-08', { leaveTypeId: sick.id });
  expect(await outcome(ill)).toBe('409 overlap');
  await file(colleague, ...half);
  await ok(cancel(employee, first));
  await ok(reject(superior, await file(employee, ...half)));
  expect(await outcome(ask(employee, ...half))).toBe('201');
});

test('submitting counts reserved and carried days, but only for annual leave', async () => {
  const { employee, sick, allow, ask, file } = await startTeam();
  await allow(employee, 2027, 4, 1.5);
  await file(employee, '2027-03-08', '2027-03-12');
  await file(employee, '2027-04-01', '2027-04-30', { leaveTypeId: sick.id });
  expect(await outcome(ask(employee, '2027-03-15'))).toBe('422 insufficient_balance');
  await file(employee, '2027-03-15', '2027-03-15', { halfDay: true });
  expect(await employee.read('/balance')).toMatchObject({ remaining: 5.5, reserved: 5.5 });
});

test('a request over New Year is stored whole or not at all, in linked parts', async () => {
  const { employee, superior, allow, ask } = await startTeam();
  await allow(employee, 2028, 0);
  const overNewYear = () => ask(employee, '2027-12-27', '2028-01-04');
  expect((await overNewYear()).body.message).toMatch(/^Insufficient balance.*2028/);
  expect((await employee.read('/leave-requests')).total).toBe(0);

  await allow(employee, 2028, 2);
  const [first, second] = (await ok(overNewYear())).items;
  const approved = await ok(approve(superior, first));
  expect(approved.otherParts).toMatchObject([{ id: second.id, status: 'Pending', days: 2 }]);
  const cancelled = await ok(cancel(employee, second));
  expect(cancelled.otherParts).toMatchObject([{ id: first.id, status: 'Approved', days: 5 }]);
  expect(idsOf(await employee.read('/leave-requests?year=2028'))).toEqual([second.id]);
  expect((await employee.read('/balance')).counts).toEqual({
    pending: 0,
    approved: 1,
    rejected: 0,
  });
});

test('backdated leave in January can fall in three years', async () => {
  const server = await startServer();
  server.setTime('2027-01-04T09:00:00Z');
  const { employee, sick, ask } = await startTeam({}, server);
  const { items } = await ok(ask(employee, '2026-12-30', '2028-01-03', { leaveTypeId: sick.id }));
  expect(items.map(({ days }) => days)).toEqual([2, 261, 1]);
  expect((await employee.read(`/leave-requests/${items[1].id}`)).otherParts).toHaveLength(2);
});

test('a retry with the same key returns the first result, and another body is refused', async () => {
  const { server, employee, colleague, allow, leaveForm } = await startTeam();
  await allow(employee, 2028, 5);
  const send = (by, form, key = 'key-1') =>
    by.post('/leave-requests', form, { headers: { 'idempotency-key': key } });
  const form = leaveForm('2027-12-30', '2028-01-04');
  const answers = await Promise.all(Array.from({ length: 10 }, () => ok(send(employee, form))));
  expect(answers).toEqual(Array(10).fill(answers[0]));
  expect((await employee.read('/leave-requests')).total).toBe(2);

  server.advance(DAY_MS);
  const reordered = Object.fromEntries(Object.entries({ ...form, halfDay: false }).reverse());
  expect(await send(employee, reordered)).toMatchObject({ status: 201, body: answers[0] });
  expect(await outcome(send(employee, { ...form, reason: 'Edited' }))).toBe('409 duplicate');
  expect(await outcome(send(employee, form, 'key-2'))).toBe('409 overlap');
  expect((await ok(send(colleague, leaveForm('2027-03-08')))).items[0].userId).toBe(colleague.id);
  expect(await outcome(send(employee, form, 'k'.repeat(256)))).toBe('400 invalid idempotency-key');
});

test('a refused submit does not use up its key', async () => {
  const { employee, allow, leaveForm } = await startTeam();
  await allow(employee, 2028, 0);
  const headers = { 'idempotency-key': 'key' };
  const send = () => employee.post('/leave-requests', leaveForm('2028-03-06'), { headers });
  expect(await outcome(send())).toBe('422 insufficient_balance');
  await allow(employee, 2028, 1);
  expect(await outcome(send())).toBe('201');
});

test('history is newest first by submission, filtered, and paged without gaps', async () => {
  const { server, employee, superior, file } = await startTeam();
  const filed = [];
  for (const date of ['2027-06-01', '2027-03-08', '2027-09-01', '2027-04-01', '2027-03-09']) {
    filed.unshift((await file(employee, date)).id);
    if (filed.length % 2 === 0) server.advance(1000);
  }
  await ok(approve(superior, { id: filed[1] }));
  const listed = async (query) =>
    idsOf({ items: await readAll(employee, `/leave-requests${query}`, 2) });
  expect(await listed('')).toEqual(filed);
  expect(await listed('?status=Approved&year=2027')).toEqual([filed[1]]);
  expect(await listed('?year=2028')).toEqual([]);
  expect((await employee.read('/leave-requests?status=Pending&limit=1')).total).toBe(4);
});

test('the detail has the handover colleague and the timeline', async () => {
  const { server, employee, colleague, superior, file } = await startTeam();
  const request = await file(employee, '2027-03-08', '2027-03-08', {
    handoverUserId: colleague.id,
  });
  server.setTime('2027-03-02T10:00:00.000Z');
  const decided = await ok(reject(superior, request, ' Not that week '));
  expect(await employee.read(`/leave-requests/${request.id}`)).toEqual({
    ...decided,
    unseen: true,
  });
  expect(decided.handover).toMatchObject({ fullName: 'Col League' });
  expect(decided.timeline).toMatchObject([
    { kind: 'submitted', at: START, actorName: 'Eve Employee', note: null },
    { kind: 'rejected', at: decided.decidedAt, actorName: 'Sam Superior', note: 'Not that week' },
  ]);
  expect(decided.decidedAt).toBe('2027-03-02T10:00:00.000Z');
  expect(await outcome(cancel(employee, request))).toBe('409 already_decided');
});
