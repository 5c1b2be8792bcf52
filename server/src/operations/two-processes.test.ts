import { addDays } from '@employee-leave/core/calendar-date';
import { describe, expect, test } from 'vitest';

import { approve, organisationForm, PASSWORD } from '../testing/organisation';
import { emptyLocation, postgresUrl } from '../testing/database';
import { ok, outcome, tally } from '../testing/server';
import { interleave } from './testing/hold';
import { run, serve } from './testing/processes';
import { startSite, through } from './testing/site';

const times = (count, call) => Array.from({ length: count }, (_, index) => call(index));
const monday = (week) => addDays('2027-03-08', week * 7);

test('processes that start together on an empty database let one organisation be claimed', async () => {
  const location = await emptyLocation();
  const servers = await Promise.all(times(3, () => serve(location)));
  const claims = servers.map((server) => {
    const [, code] = /Set-up code: (\S+)/.exec(server.printed.stdout);
    return through(server).post('/orgs', organisationForm(code));
  });
  expect(await tally(claims)).toEqual({ 201: 1, '403 bad_setup_code setupCode': 2 });
  for (const server of servers) {
    expect(await through(server).read('/health')).toEqual({ ok: true, needsSetup: false });
  }
});

test('a retry, a code, a deactivation and the limit on guesses hold across processes', async () => {
  const site = await startSite({ processes: 2 });
  const { admin, employee, colleague, servers } = site;
  const signIn = (form) => site.server.nobody.post('/auth/sign-in', form);

  const headers = { 'idempotency-key': 'once' };
  const retry = () => employee.post('/leave-requests', site.leaveForm(monday(0)), { headers });
  expect(await tally(times(10, retry))).toEqual({ 201: 10 });
  expect((await employee.read('/leave-requests')).total).toBe(1);

  const { code } = await ok(admin.post(`/admin/users/${employee.id}/code`));
  const uses = times(6, () => signIn({ email: employee.email, code }));
  expect(await tally(uses)).toEqual({ 200: 1, '401 bad_credentials': 5 });

  await through(servers[1], colleague).read('/me');
  await ok(through(servers[0], admin).patch(`/admin/users/${colleague.id}`, { active: false }));
  expect(await outcome(through(servers[1], colleague).get('/me'))).toBe('401 unauthenticated');

  const guesses = times(24, (index) => signIn({ email: admin.email, password: `guess ${index}` }));
  expect(await tally(guesses)).toEqual({ '401 bad_credentials': 10, '429 too_many_attempts': 14 });
  const right = times(2, () => signIn({ email: admin.email, password: PASSWORD }));
  expect(await tally(right)).toEqual({ '429 too_many_attempts': 2 });
});

describe.runIf(postgresUrl)('on PostgreSQL, with one call stopped just before its write', () => {
  test('a request is counted by the holidays that remain, whichever comes first', async () => {
    const site = await startSite({ processes: 2 });
    const { admin, employee, colleague, allow, file, addHoliday, location } = site;
    await allow(employee, 2027, 20);
    const submit = (week) => () => file(employee, monday(week), addDays(monday(week), 4));
    const add = (week) => () => addHoliday(monday(week));
    const remove =
      ({ id }) =>
      () =>
        ok(admin.delete(`/admin/holidays/${id}`));

    await interleave(location, 'leaveRequests', submit(0), add(0));
    await interleave(location, 'leaveRequests', submit(1), remove(await add(1)()));
    // A colleague's request gives the holiday something to recount, and so a place to be stopped.
    await file(colleague, monday(2));
    await interleave(location, 'leaveEvents', add(2), submit(2));

    const { items } = await employee.read('/leave-requests');
    expect(items.map(({ days }) => days).reverse()).toEqual([4, 5, 4]);
    expect(await employee.read('/balance')).toMatchObject({ reserved: 13 });
  });

  test('the old superior never decides after a reassignment, whichever comes first', async () => {
    const { employee, superior, invite, change, file, location } = await startSite({
      processes: 2,
    });
    const successor = await invite({ role: 'superior' });
    const [early, late] = [await file(employee, monday(0)), await file(employee, monday(1))];
    const read = ({ id }) => employee.read(`/leave-requests/${id}`);
    const moveTo = ({ id }) => ok(change(employee, { superiorId: id }));

    const [decision, onceMoved] = await interleave(
      location,
      'leaveRequests',
      () => outcome(approve(superior, early)),
      () => moveTo(successor).then(() => read(early)),
    );
    expect([decision, onceMoved.approverId]).toEqual(['200', superior.id]);

    const [, tooLate] = await interleave(
      location,
      'users',
      () => moveTo(superior),
      () => outcome(approve(successor, late)),
    );
    expect([tooLate, (await read(late)).status]).toEqual(['404 not_found', 'Pending']);
  });

  test('a set-up code makes one organisation', async () => {
    const { server, location } = await startSite({ processes: 2 });
    const code = (await run(['setup-code'], location)).stdout.trim();
    const claim = () => outcome(server.nobody.post('/orgs', organisationForm(code)));
    const claims = await interleave(location, 'setupCodes', claim, claim);
    expect(claims).toEqual(['201', '403 bad_setup_code setupCode']);
  });
});
