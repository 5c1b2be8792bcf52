import { addDays } from '@employee-leave/core/calendar-date';
import { expect, test } from 'vitest';

import { approve, organisationForm, PASSWORD } from '../testing/organisation';
import { emptyLocation } from '../testing/database';
import { ok, outcome, readAll, tally } from '../testing/server';
import { serve } from './testing/processes';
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

test('a request that races a holiday is counted by the holidays that remain', async () => {
  const { admin, employee, allow, file, addHoliday } = await startSite({ processes: 2 });
  await allow(employee, 2027, 200);
  for (let week = 0; week < 20; week += 1) {
    const holiday = week % 2 && (await addHoliday(monday(week)));
    await Promise.all([
      file(employee, monday(week), addDays(monday(week), 4)),
      holiday ? ok(admin.delete(`/admin/holidays/${holiday.id}`)) : addHoliday(monday(week)),
    ]);
  }
  const days = (await readAll(employee, '/leave-requests', 50)).map((r) => [r.startDate, r.days]);
  expect(days.sort()).toEqual(times(20, (week) => [monday(week), week % 2 ? 5 : 4]));
  expect(await employee.read('/balance')).toMatchObject({ reserved: 90 });
});

test('a decision that races a reassignment is made once, and never after it by the old superior', async () => {
  const { employee, superior, invite, allow, change, file } = await startSite({ processes: 2 });
  await allow(employee, 2027, 200);
  let [before, after] = [superior, await invite({ role: 'superior' })];

  for (let week = 0; week < 20; week += 1, [before, after] = [after, before]) {
    const request = await file(employee, monday(week));
    const read = () => employee.read(`/leave-requests/${request.id}`);
    const [onceMoved, ...decisions] = await Promise.all([
      ok(change(employee, { superiorId: after.id })).then(read),
      outcome(approve(before, request)),
      outcome(approve(after, request)),
    ]);
    decisions.push(await outcome(approve(after, request)));

    expect(decisions.filter((decision) => decision === '200')).toHaveLength(1);
    const oldOneDecided = decisions[0] === '200';
    expect(decisions[0]).toBe(onceMoved.approverId === before.id ? '200' : '404 not_found');
    expect((await read()).approverId).toBe((oldOneDecided ? before : after).id);
  }
  expect(await employee.read('/balance')).toMatchObject({ used: 20, reserved: 0 });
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
