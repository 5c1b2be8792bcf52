import { expect, test } from 'vitest';

import { answer, approve, cancel, idsOf, offer, reject, startTeam } from './testing/organisation';
import { ok, outcome } from './testing/server';

// Checks 8 and 9 concern the device alone.

test('acceptance 1: Monday to Friday is 5 pending days, reserved out of 12', async () => {
  const { employee, file } = await startTeam();
  const request = await file(employee, '2027-03-08', '2027-03-12');
  expect(request).toMatchObject({ status: 'Pending', days: 5 });
  expect(await employee.read('/balance')).toMatchObject({ remaining: 12, reserved: 5 });
});

test('acceptance 2: approval leaves 7 remaining and none reserved', async () => {
  const { employee, superior, file } = await startTeam();
  const request = await file(employee, '2027-03-08', '2027-03-12');
  expect(idsOf(await superior.read('/approvals'))).toEqual([request.id]);
  expect(await ok(approve(superior, request))).toMatchObject({
    status: 'Approved',
    approverId: superior.id,
  });
  expect(await employee.read('/balance')).toMatchObject({ remaining: 7, reserved: 0, used: 5 });
});

test('acceptance 3: rejecting without a note is blocked', async () => {
  const { employee, superior, file } = await startTeam();
  const request = await file(employee, '2027-03-08');
  for (const note of ['', ' \n ', null, undefined]) {
    const refused = await superior.post(`/approvals/${request.id}/decision`, {
      approve: false,
      note,
    });
    expect(refused).toMatchObject({
      status: 400,
      body: { code: 'note_required', message: 'Note required' },
    });
  }
  expect(await ok(reject(superior, request))).toMatchObject({ status: 'Rejected' });
});

test('acceptance 4: 3 days are refused when 2 remain', async () => {
  const { employee, allow, ask } = await startTeam();
  await allow(employee, 2027, 2);
  const { status, body } = await ask(employee, '2027-03-08', '2027-03-10');
  expect([status, body.code]).toEqual([422, 'insufficient_balance']);
  expect(body.message).toMatch(/^Insufficient balance/);
});

test('acceptance 5: a day inside approved leave overlaps', async () => {
  const { employee, superior, ask, file } = await startTeam();
  await ok(approve(superior, await file(employee, '2027-03-10', '2027-03-12')));
  expect(await outcome(ask(employee, '2027-03-11'))).toBe('409 overlap');
});

test('acceptance 6: cancelling releases the reserved days', async () => {
  const { employee, file } = await startTeam();
  const request = await file(employee, '2027-03-08', '2027-03-12');
  expect(await ok(cancel(employee, request))).toMatchObject({ status: 'Cancelled' });
  expect(await employee.read('/balance')).toMatchObject({ remaining: 12, reserved: 0 });
});

test('acceptance 7: an accepted and approved exchange swaps the shifts', async () => {
  const { employee, colleague, superior, addShift } = await startTeam();
  const a = await addShift(employee, '2027-03-08T08:00:00Z');
  const b = await addShift(colleague, '2027-03-09T08:00:00Z');
  const exchange = await ok(offer(employee, a, b));
  expect(exchange.status).toBe('AwaitingColleague');
  expect((await ok(answer(colleague, exchange))).status).toBe('AwaitingApproval');
  expect((await superior.read('/approvals')).items).toMatchObject([{ kind: 'exchange' }]);
  expect((await ok(approve(superior, exchange))).status).toBe('Approved');
  expect(idsOf(await employee.read('/guard-shifts'))).toEqual([b.id]);
  expect(idsOf(await colleague.read('/guard-shifts'))).toEqual([a.id]);
});

test('acceptance 10: a new user has an empty history', async () => {
  const { employee } = await startTeam();
  expect(await employee.read('/leave-requests')).toEqual({ items: [], nextCursor: null, total: 0 });
});

test("acceptance 11: another superior gets none of an employee's requests", async () => {
  const { employee, superior, invite, file } = await startTeam();
  const request = await file(employee, '2027-03-08');
  const other = await invite({ role: 'superior' });
  const list = `/leave-requests?userId=${employee.id}`;
  expect(idsOf(await superior.read(list))).toEqual([request.id]);
  expect(await other.read(list)).toEqual({ items: [], nextCursor: null, total: 0 });
  expect(await outcome(other.get(`/leave-requests/${request.id}`))).toBe('404 not_found');
  expect(await outcome(other.get(`/balance?userId=${employee.id}`))).toBe('404 not_found');
});
