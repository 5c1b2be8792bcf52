import { expect, test } from 'vitest';

import {
  addOrganisation,
  answer,
  approve,
  idsOf,
  offer,
  reject,
  startTeam,
} from '../testing/organisation';
import { ok, outcome, readAll } from '../testing/server';

async function start() {
  const team = await startTeam();
  const { employee, colleague, superior } = team;
  const given = await team.addShift(employee, '2027-03-08T08:00:00Z');
  const taken = await team.addShift(colleague, '2027-03-10T22:00:00Z');
  return {
    ...team,
    given,
    taken,
    open: () => ok(offer(employee, given, taken)),
    withdraw: ({ id }) => employee.post(`/guard-exchanges/${id}/cancel`),
    sent: async () => (await employee.read('/guard-exchanges?box=sent')).items,
    grantLeave: async (member, date, rest = {}) =>
      ok(approve(superior, await team.file(member, date, date, rest))),
  };
}

test('an exchange needs a future shift of mine and one of a colleague', async () => {
  const { server, admin, employee, colleague, given, taken, addShift, change } = await start();
  const elsewhere = await addOrganisation(server);
  const foreign = await elsewhere.addShift(elsewhere.admin, '2027-03-09T08:00:00Z');
  const running = await addShift(colleague, '2027-03-01T09:00:00Z');
  const admins = await addShift(admin, '2027-03-20T08:00:00Z');
  const tried = (...args) => outcome(offer(...args));
  expect(await tried(employee, taken, given)).toBe('403 forbidden requesterShiftId');
  expect(await tried(employee, given, given)).toBe('400 invalid colleagueShiftId');
  expect(await tried(employee, given, foreign)).toBe('404 not_found colleagueShiftId');
  expect(await tried(employee, given, running)).toBe('422 shift_started colleagueShiftId');
  expect(await tried(colleague, running, given)).toBe('422 shift_started requesterShiftId');
  expect(await tried(admin, admins, given)).toBe('422 no_approver');
  await ok(change(colleague, { active: false }));
  expect(await tried(employee, given, taken)).toBe('404 not_found colleagueShiftId');
});

test('declining, cancelling in either state and rejecting free both shifts unswapped', async () => {
  const { employee, colleague, superior, given, taken, open, withdraw, sent } = await start();
  const accepted = async () => ok(answer(colleague, await open()));
  await ok(answer(colleague, await open(), false));
  await ok(withdraw(await open()));
  await ok(withdraw(await accepted()));
  const last = await accepted();
  expect(await outcome(offer(colleague, taken, given))).toMatch(/^409 shift_in_exchange/);
  expect(await outcome(reject(superior, last, ' '))).toBe('400 note_required note');
  await ok(reject(superior, last, 'Not now'));

  expect(await sent()).toMatchObject([
    { status: 'Rejected', decisionNote: 'Not now', approverId: superior.id },
    { status: 'Cancelled' },
    { status: 'Cancelled' },
    { status: 'ColleagueDeclined' },
  ]);
  expect(await readAll(colleague, '/guard-exchanges?box=received', 3)).toMatchObject(
    (await sent()).map(({ id, status }) => ({ id, status })),
  );
  expect((await colleague.read('/guard-exchanges?box=sent')).items).toEqual([]);
  expect(idsOf(await employee.read('/guard-shifts'))).toEqual([given.id]);
});

test('each step happens once, and only in its turn', async () => {
  const { colleague, superior, open, withdraw } = await start();
  const exchange = await open();
  const badge = async () => (await colleague.read('/guard-exchanges')).awaitingMyAnswer;
  expect([await badge(), (await superior.read('/approvals')).total]).toEqual([1, 0]);
  expect(await outcome(approve(superior, exchange))).toBe('409 already_decided');
  await ok(answer(colleague, exchange));
  expect([await badge(), (await superior.read('/approvals')).total]).toEqual([0, 1]);
  expect(await outcome(answer(colleague, exchange, false))).toBe('409 already_decided');
  await ok(approve(superior, exchange));
  expect(await outcome(withdraw(exchange))).toBe('409 already_decided');
});

test("the requester's superior decides, even as the colleague; the colleague's does not", async () => {
  const { employee, superior, given, invite, change, addShift } = await start();
  const head = await invite({ role: 'superior' });
  await ok(change(superior, { superiorId: head.id }));
  const exchange = await ok(
    offer(employee, given, await addShift(superior, '2027-03-12T08:00:00Z')),
  );
  await ok(answer(superior, exchange));
  expect(await outcome(approve(head, exchange))).toBe('403 forbidden');
  expect(await outcome(approve(superior, exchange))).toBe('200');
});

test('two posts at the same hours swap, as do shifts that touch another', async () => {
  const { employee, colleague, superior, given, addShift } = await start();
  const sameHours = await addShift(colleague, given.startsAt);
  await addShift(colleague, given.endsAt);
  const exchange = await ok(offer(employee, given, sameHours));
  await ok(answer(colleague, exchange));
  expect(await outcome(approve(superior, exchange))).toBe('200');
});

test('an overlapping shift is caught at request, acceptance and approval', async () => {
  const { admin, employee, colleague, superior, given, taken, open, addShift } = await start();
  async function expectClash(member, shift, call) {
    const { id } = await addShift(member, shift.startsAt, 1);
    expect(await outcome(call())).toBe('409 shift_clash');
    await ok(admin.delete(`/admin/guard-shifts/${id}`));
  }
  async function expectClashOnEitherSide(call) {
    await expectClash(employee, taken, call);
    await expectClash(colleague, given, call);
  }
  await expectClashOnEitherSide(() => offer(employee, given, taken));
  const exchange = await open();
  await expectClashOnEitherSide(() => answer(colleague, exchange));
  await ok(answer(colleague, exchange));
  await expectClashOnEitherSide(() => approve(superior, exchange));
  expect(idsOf(await employee.read('/guard-shifts'))).toEqual([given.id]);
});

test('approved full-day leave on either date of a night shift clashes', async () => {
  const { employee, colleague, superior, given, taken, open, withdraw, file, grantLeave } =
    await start();
  await grantLeave(employee, '2027-03-10', { halfDay: true });
  const pending = await file(employee, '2027-03-11');
  const exchange = await ok(answer(colleague, await open()));
  await ok(approve(superior, pending));
  expect(await outcome(approve(superior, exchange))).toBe('409 shift_clash');
  await ok(withdraw(exchange));
  expect(await outcome(offer(employee, given, taken))).toBe('409 shift_clash');
});

test("one party's leave is never revealed to the other", async () => {
  const { employee, colleague, open, grantLeave } = await start();
  await grantLeave(colleague, '2027-03-08');
  const exchange = await open();
  expect((await answer(colleague, exchange)).body.message).toMatch(/^You have approved leave/);
  await grantLeave(employee, '2027-03-10');
  const { body } = await answer(colleague, exchange);
  expect(body.message).toMatch(/^Eve Employee is not available/);
});

test('an open exchange is cancelled when a shift starts, and frees the other', async () => {
  const { server, employee, colleague, superior, given, taken, open, withdraw, sent, addShift } =
    await start();
  const accepted = await ok(answer(colleague, await open()));
  const later = await addShift(employee, '2027-03-20T08:00:00Z');
  const unanswered = await ok(
    offer(employee, later, await addShift(colleague, '2027-03-05T08:00:00Z')),
  );
  server.setTime(given.startsAt);

  const lapsed = { status: 'Cancelled', decisionNote: expect.stringMatching(/started/) };
  expect(await sent()).toMatchObject([lapsed, { ...lapsed, decidedAt: given.startsAt }]);
  expect((await colleague.read('/guard-exchanges')).awaitingMyAnswer).toBe(0);
  expect(await superior.read('/approvals')).toMatchObject({ items: [], total: 0 });
  expect(await superior.read(`/approvals/${accepted.id}`)).toMatchObject(lapsed);
  expect(await outcome(approve(superior, accepted))).toBe('422 shift_started');
  expect(await outcome(answer(colleague, unanswered))).toBe('422 shift_started');
  expect(await outcome(withdraw(accepted))).toBe('409 already_decided');
  expect(await outcome(offer(employee, later, taken))).toBe('201');
});

test('deleting a shift cancels its open exchange and keeps past ones readable', async () => {
  const { admin, employee, colleague, given, taken, open, sent, addShift } = await start();
  await ok(answer(colleague, await open(), false));
  await open();
  const remove = () => outcome(admin.delete(`/admin/guard-shifts/${taken.id}`));
  expect([await remove(), await remove()]).toEqual(['204', '404 not_found']);
  const colleagueShift = { startsAt: taken.startsAt, post: taken.post };
  expect(await sent()).toMatchObject([
    { status: 'Cancelled', decisionNote: expect.stringMatching(/deleted/), colleagueShift },
    { status: 'ColleagueDeclined', colleagueShift },
  ]);
  expect(await outcome(offer(employee, given, taken))).toMatch(/^404/);
  await ok(offer(employee, given, await addShift(colleague, taken.startsAt)));
});

test.each(['employee', 'colleague'])('deactivating the %s cancels the exchange', async (side) => {
  const team = await start();
  const exchange = await ok(answer(team.colleague, await team.open()));
  await ok(team.change(team[side], { active: false }));
  expect(await team.superior.read(`/approvals/${exchange.id}`)).toMatchObject({
    status: 'Cancelled',
    decisionNote: expect.stringMatching(/deactivated/),
  });
});

test('an assignment is refused on approved leave, or for someone who is not active', async () => {
  const { admin, employee, colleague, shiftForm, change, grantLeave } = await start();
  const assign = (...args) => outcome(admin.post('/admin/guard-shifts', shiftForm(...args)));
  await grantLeave(employee, '2027-03-16');
  expect(await assign(employee, '2027-03-15T16:00:01Z')).toBe('409 shift_clash');
  expect(await assign(employee, '2027-03-15T16:00:00Z')).toBe('201');
  expect(await assign(employee, '2027-03-20T16:00:00Z', 0)).toBe('400 invalid endsAt');
  await ok(change(colleague, { active: false }));
  expect(await assign(colleague, '2027-03-20T16:00:00Z')).toBe('400 invalid userId');
});

test('colleagues see upcoming shifts; the guard and the admin see running ones too', async () => {
  const { admin, employee, colleague, given, taken, addShift, change } = await start();
  const running = await addShift(employee, '2027-03-01T08:00:00Z');
  const listed = async (by, url) => idsOf({ items: await readAll(by, url, 1) });
  const employees = `guard-shifts?userId=${employee.id}`;
  expect(await listed(colleague, `/${employees}`)).toEqual([given.id]);
  expect(await listed(admin, `/admin/${employees}`)).toEqual([running.id, given.id]);
  expect(await listed(admin, '/admin/guard-shifts')).toEqual([running.id, given.id, taken.id]);
  expect(await listed(colleague, `/${employees}&include=running`)).toEqual([given.id]);
  expect(await listed(employee, '/guard-shifts?include=running')).toEqual([running.id, given.id]);
  expect((await employee.read('/guard-duty')).nextShift.id).toBe(running.id);
  expect((await admin.read('/guard-duty')).nextShift).toBeNull();
  await ok(change(employee, { active: false }));
  expect(await listed(colleague, `/${employees}`)).toEqual([]);
});

test('a shift says when it is part of an open exchange', async () => {
  const { employee, colleague, open, withdraw, addShift } = await start();
  await addShift(colleague, '2027-03-20T08:00:00Z');
  const marks = async ({ id }) =>
    (await employee.read(`/guard-shifts?userId=${id}`)).items.map((shift) => shift.inExchange);
  const exchange = await open();
  expect([await marks(employee), await marks(colleague)]).toEqual([[true], [true, false]]);
  await ok(withdraw(exchange));
  expect([await marks(employee), await marks(colleague)]).toEqual([[false], [false, false]]);
});

test('an approved exchange says which shift was removed afterwards', async () => {
  const { admin, colleague, superior, taken, open, sent } = await start();
  await ok(approve(superior, await ok(answer(colleague, await open()))));
  await ok(admin.delete(`/admin/guard-shifts/${taken.id}`));
  expect(await sent()).toMatchObject([
    { status: 'Approved', requesterShift: { removed: false }, colleagueShift: { removed: true } },
  ]);
});

test('a decided exchange is marked for each of the two until they have seen it', async () => {
  const { employee, colleague, superior, open, sent } = await start();
  const exchange = await ok(answer(colleague, await open()));
  const see = (member) => ok(member.post('/guard-exchanges/seen', { ids: [exchange.id] }));
  const unseen = async () => [
    (await employee.read('/guard-duty')).unseen.sent,
    (await colleague.read('/guard-duty')).unseen.received,
  ];
  await see(employee);
  expect(await unseen()).toEqual([0, 0]);
  await ok(approve(superior, exchange));
  await see(superior);
  expect(await unseen()).toEqual([1, 1]);
  await see(colleague);
  expect(await unseen()).toEqual([1, 0]);
  expect(await sent()).toMatchObject([{ unseen: true }]);
  await see(employee);
  expect(await sent()).toMatchObject([{ unseen: false }]);
});

test('an exchange that ends in another way is marked for whoever did not end it', async () => {
  const { server, employee, colleague, given, open, withdraw, sent } = await start();
  await ok(answer(colleague, await open(), false));
  await ok(withdraw(await open()));
  await open();
  expect(await colleague.read('/guard-duty')).toMatchObject({ awaitingMyAnswer: 1 });
  server.setTime(given.startsAt);

  const received = (await colleague.read('/guard-exchanges?box=received')).items;
  expect(received.map(({ unseen }) => unseen)).toEqual([true, true, false]);
  expect((await sent()).map(({ unseen }) => unseen)).toEqual([true, false, true]);
  expect(await employee.read('/guard-duty')).toMatchObject({ unseen: { sent: 2, received: 0 } });
});
