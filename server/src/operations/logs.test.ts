import { expect, test } from 'vitest';

import { breakTable, emptyLocation, openTestDatabase } from '../testing/database';
import { PASSWORD, reject } from '../testing/organisation';
import { ok, outcome } from '../testing/server';
import { serve } from './testing/processes';
import { startSite, through } from './testing/site';

test('the log names the calls that failed, and holds nothing that was sent or stored', async () => {
  const { admin, employee, superior, ask, file, server, servers, location } = await startSite();
  const signIn = (form) => outcome(server.nobody.post('/auth/sign-in', form));
  const reason = 'Seeing a cardiologist\n    at the clinic';
  const request = await file(employee, '2027-03-08', '2027-03-08', { reason });
  const { code } = await ok(admin.post(`/admin/users/${superior.id}/code`));
  expect(await signIn({ email: admin.email, password: 'mistyped password' })).toMatch(/^401/);
  expect(await outcome(employee.get(`/nowhere?token=${employee.token}`))).toMatch(/^404/);
  expect(await outcome(employee.patch('/me', Buffer.from(`{"${reason}`)))).toMatch(/^400/);

  const db = await openTestDatabase(location);
  await breakTable(db, 'leaveRequests', { quoted: 'new.reason' });
  await breakTable(db, 'sessions', { quoted: 'new."tokenHash"' });
  expect([
    await outcome(ask(employee, '2027-03-09', '2027-03-09', { reason })),
    await outcome(reject(superior, request, 'A private note')),
    await signIn({ email: admin.email, password: PASSWORD }),
    await signIn({ email: superior.email, code }),
  ]).toEqual(Array(4).fill('500 internal'));

  const { stdout, stderr } = await servers[0].end('SIGTERM');
  expect(stdout).toMatch(/^Employee Leave is running at \S+\nSet-up code: \S+\n$/);
  expect(stderr.match(/^\S.* failed/gm)).toEqual([
    'POST /leave-requests failed',
    'POST /approvals/:id/decision failed',
    'POST /auth/sign-in failed',
    'POST /auth/sign-in failed',
  ]);
  const tokens = [admin, employee, superior].map(({ token }) => token);
  const sent = ['cardiologist', 'clinic', 'private', 'mistyped', 'Broken', '@example.org'];
  for (const secret of [...tokens, ...sent, code, PASSWORD]) expect(stderr).not.toContain(secret);
});

test.for([
  ['off', 2, /^Calls arrive through a proxy, but TRUST_PROXY is off.*\n$/],
  ['off', 0, /^$/],
  ['on', 2, /^$/],
])('with TRUST_PROXY %s, %i forwarded calls log %s', async ([TRUST_PROXY, calls, logged]) => {
  const server = await serve(await emptyLocation(), { settings: { TRUST_PROXY } });
  const headers = { 'x-forwarded-for': '203.0.113.7' };
  await through(server).read('/health');
  for (let i = 0; i < calls; i++) await ok(through(server).get('/health', undefined, { headers }));
  expect((await server.end('SIGTERM')).stderr).toMatch(logged);
});
