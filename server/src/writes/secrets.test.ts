import { readCode } from '@employee-leave/core/one-time-code';
import { hash } from 'node:crypto';
import { expect, test } from 'vitest';

import { DAY_MS } from '../services';
import { issueSetupCode } from '../setup/create-organisation';
import { allRows, takingTurns } from '../testing/database';
import {
  addOrganisation,
  invitationForm,
  organisationForm,
  PASSWORD,
} from '../testing/organisation';
import { ok, outcome, startServer, tally } from '../testing/server';

const keyed = (key) => ({ headers: { 'idempotency-key': key } });
const NEW_PASSWORD = 'a new phrase';

async function start() {
  const server = await startServer(await takingTurns());
  const { admin, change } = await addOrganisation(server);
  const form = invitationForm();
  const invite = (by = admin) => ok(by.post('/admin/users', form, keyed('invite')));
  const { user, code } = await invite();
  const signIn = (key, { query = '', ...body } = {}) =>
    server.nobody.post(
      `/auth/sign-in${query}`,
      { email: user.email, code, ...body },
      key && keyed(key),
    );
  const device = async (call) => server.client((await ok(call)).token);
  return { server, admin, change, user, code, invite, signIn, device };
}

test('a code works again under its own key alone, and every token that it gave works', async () => {
  const { signIn, device } = await start();
  const devices = await Promise.all([signIn('a'), signIn('a')].map(device));
  for (const each of [...devices, await device(signIn('a'))]) await each.read('/me');
  expect(await tally([signIn(), signIn('b'), signIn('a', { code: 'AAAA-AAAA-AAAA' })])).toEqual({
    '401 bad_credentials': 3,
  });
});

test.for([
  [
    'a password is chosen',
    ({ first }) => ok(first.put('/me/password', { password: NEW_PASSWORD })),
  ],
  ['signing out', ({ first }) => ok(first.post('/auth/sign-out'))],
  ['a new code', ({ admin, user }) => ok(admin.post(`/admin/users/${user.id}/code`))],
  ['a deactivation', ({ change, user }) => ok(change(user, { active: false }))],
  ['a day', ({ server }) => server.advance(DAY_MS)],
])('a used code stops working under its key after %s', async ([, event]) => {
  const world = await start();
  await event({ ...world, first: await world.device(world.signIn('a')) });
  expect(await outcome(world.signIn('a'))).toBe('401 bad_credentials');
});

test('asking about a sign-in gives a token if it arrived, and else keeps the code unused', async () => {
  const { signIn, device } = await start();
  const asking = { query: '?settle=true' };
  expect(await outcome(signIn('lost', asking))).toBe('409 not_saved');
  expect(await outcome(signIn('lost'))).toBe('409 not_saved');
  await ok(signIn('arrived'));
  await (await device(signIn('arrived', asking))).read('/me');
});

test('asking about a new organisation does the same, and needs its password', async () => {
  const server = await startServer();
  const form = organisationForm(await issueSetupCode(server));
  const create = (key, query = '', body = form) =>
    server.nobody.post(`/orgs${query}`, body, keyed(key));
  expect(await outcome(create('lost', '?settle=true'))).toBe('409 not_saved');
  expect(await outcome(create('lost'))).toBe('409 not_saved');
  await ok(create('arrived'));
  await server.client((await ok(create('arrived', '?settle=true'))).token).read('/me');

  const guess = { ...form, admin: { ...form.admin, password: NEW_PASSWORD } };
  expect(await outcome(create('arrived', '', guess))).toBe('401 bad_credentials');
  expect(await outcome(create('another'))).toBe('403 bad_setup_code setupCode');
});

test('a repeated invitation gives its code again, or a new one in another session', async () => {
  const { server, admin, user, code, invite, signIn, device } = await start();
  expect((await invite()).code).toBe(code);
  const credentials = { email: admin.email, password: PASSWORD };
  const again = await invite(await device(server.nobody.post('/auth/sign-in', credentials)));
  expect(again.user.id).toBe(user.id);
  expect(await outcome(signIn(undefined, { code: again.code }))).toBe('200');
});

test('a repeated password change succeeds, and counts as no failure', async () => {
  const { server, admin } = await start();
  const change = (password) =>
    admin.put('/me/password', { password, currentPassword: PASSWORD }, keyed('a'));
  await ok(change(NEW_PASSWORD));
  expect(await outcome(change(NEW_PASSWORD))).toBe('204');
  expect(await server.db.selectFrom('signInFailures').selectAll().execute()).toEqual([]);
  expect(await outcome(change('another phrase'))).toBe('409 duplicate');
});

test('no secret can be read or quickly guessed from a receipt', async () => {
  const { server, admin, code, signIn, device } = await start();
  const invited = await device(signIn('a'));
  await ok(invited.put('/me/password', { password: NEW_PASSWORD }, keyed('b')));
  const setupCode = await issueSetupCode(server);
  await ok(server.nobody.post('/orgs', organisationForm(setupCode), keyed('c')));

  const stored = JSON.stringify(await allRows(server.db));
  for (const token of [admin.token, invited.token]) expect(stored).not.toContain(token);
  for (const secret of [code, readCode(code), readCode(setupCode), PASSWORD, NEW_PASSWORD]) {
    expect(stored).not.toContain(secret);
    expect(stored).not.toContain(hash('sha256', secret, 'base64url'));
  }
});

test('the receipt of a write with a secret in it does not depend on the secret', async () => {
  const fingerprints = await Promise.all(
    [PASSWORD, NEW_PASSWORD].map(async (password) => {
      const server = await startServer();
      const admin = { fullName: 'Ada', email: 'ada@example.org', password };
      const form = organisationForm(await issueSetupCode(server), { admin });
      const { token } = await ok(server.nobody.post('/orgs', form, keyed('a')));
      const change = { password: `${password}!`, currentPassword: password };
      await ok(server.client(token).put('/me/password', change, keyed('b')));
      return server.db.selectFrom('receipts').select('fingerprint').orderBy('key').execute();
    }),
  );
  expect(fingerprints[0]).toHaveLength(2);
  expect(fingerprints[0]).toEqual(fingerprints[1]);
});
