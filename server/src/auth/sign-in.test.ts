import { expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../services';
import { breakTable, takingTurns } from '../testing/database';
import { addOrganisation, invitationForm, PASSWORD } from '../testing/organisation';
import { ok, outcome, outcomeOf, startServer, tally } from '../testing/server';

async function start(options = {}) {
  const server = await startServer(options);
  const org = await addOrganisation(server);
  const signIn = (body, extra?) => server.nobody.post('/auth/sign-in', body, extra);
  const device = async (body) => server.client((await ok(signIn(body))).token);
  const newCode = async ({ id }) => (await ok(org.admin.post(`/admin/users/${id}/code`))).code;
  const right = { email: org.admin.email, password: PASSWORD };
  return { server, ...org, signIn, device, newCode, right, wrong: { ...right, password: 'nope' } };
}

const times = (count, call) => Array.from({ length: count }, (_, index) => call(index));

test('an e-mail and a code are read however they are typed, and the code works once', async () => {
  const { admin, signIn } = await start();
  const { code } = await ok(
    admin.post('/admin/users', invitationForm({ email: 'Bo@Example.org' })),
  );
  expect(code).toMatch(/^\w{4}-\w{4}-\w{4}$/);
  const typed = { email: ' BO@example.ORG ', code: ` ${code.toLowerCase().replace('-', ' ')}` };
  const { user } = await ok(signIn(typed));
  expect(user).toMatchObject({ email: 'bo@example.org', needsPassword: true, authId: user.id });
  expect(await outcome(signIn(typed))).toBe('401 bad_credentials');
});

test('of simultaneous sign-ins with one code, one succeeds', async () => {
  const { admin, signIn, newCode } = await start(await takingTurns());
  const body = { email: admin.email, code: await newCode(admin) };
  expect(await tally(times(8, () => signIn(body)))).toEqual({ 200: 1, '401 bad_credentials': 7 });
});

test('a code lasts 7 days, belongs to one user, and is replaced by the next', async () => {
  const { server, admin, invite, signIn, newCode } = await start();
  const [bo, cy] = [await invite(), await invite()];
  const replaced = await newCode(bo);
  const [bos, cys] = [await newCode(bo), await newCode(cy)];
  expect(await outcome(signIn({ email: bo.email, code: replaced }))).toBe('401 bad_credentials');
  expect(await outcome(signIn({ email: admin.email, code: bos }))).toBe('401 bad_credentials');
  server.advance(7 * DAY_MS - 1);
  expect(await outcome(signIn({ email: bo.email, code: bos }))).toBe('200');
  server.advance(1);
  expect(await outcome(signIn({ email: cy.email, code: cys }))).toBe('401 bad_credentials');
});

test('using a code, but not issuing it, voids the password and other sessions', async () => {
  const { admin, signIn, device, newCode, right } = await start();
  const code = await newCode(admin);
  const other = await device(right);
  const fresh = await device({ email: admin.email, code });
  expect(await outcome(other.get('/me'))).toBe('401 unauthenticated');
  expect(await outcome(signIn(right))).toBe('401 bad_credentials');
  expect(await outcome(fresh.put('/me/password', { password: 'a new phrase' }))).toBe('204');
  expect((await ok(signIn({ ...right, password: 'a new phrase' }))).user.needsPassword).toBe(false);
});

test('a password change needs the current one and ends the other sessions', async () => {
  const { admin, device, signIn, right } = await start();
  const other = await device(right);
  const change = (rest) =>
    outcome(admin.put('/me/password', { password: 'a new phrase', ...rest }));
  expect(await change({})).toBe('403 wrong_password currentPassword');
  expect(await change({ currentPassword: 'nope' })).toBe('403 wrong_password currentPassword');
  expect(await outcome(other.get('/me'))).toBe('200');
  expect(await change({ currentPassword: PASSWORD })).toBe('204');
  expect(await outcome(other.get('/me'))).toBe('401 unauthenticated');
  expect(await outcome(admin.get('/me'))).toBe('200');
  expect(await outcome(signIn(right))).toBe('401 bad_credentials');
});

test('a password has 8 to 128 characters and is not a common one', async () => {
  const { invite } = await start();
  const user = await invite();
  const set = (password) => outcome(user.put('/me/password', { password }));
  const common = ['password', 'PassWord1', '12345678', '١٢٣٤٥٦٧٨', 'password ', ' '.repeat(8)];
  for (const password of ['k3#vq9z', 'k'.repeat(129), ...common]) {
    expect(await set(password), password).toBe('400 invalid password');
  }
  expect(await set('🌙'.repeat(128))).toBe('204');
});

test('a wrong password, an unknown e-mail and a deactivated user look the same', async () => {
  const { invite, change, signIn, wrong } = await start();
  const [gone, passwordless] = [await invite(), await invite()];
  await ok(gone.put('/me/password', { password: PASSWORD }));
  await ok(change(gone, { active: false }));
  const expected = await signIn(wrong);
  expect(outcomeOf(expected)).toBe('401 bad_credentials');
  for (const email of ['nobody@example.org', gone.email, passwordless.email]) {
    const { status, body } = await signIn({ email, password: PASSWORD });
    expect([status, body]).toEqual([expected.status, expected.body]);
  }
});

test('ten failures lock an e-mail for 15 minutes, even when they come at once', async () => {
  const { server, signIn, right, wrong } = await start(await takingTurns());
  // Codes need no slow hashing, so their guesses really do arrive together.
  const guess = (index) => signIn(index % 5 ? { email: wrong.email, code: 'A' } : wrong);
  expect(await tally(times(25, guess))).toEqual({
    '401 bad_credentials': 10,
    '429 too_many_attempts': 15,
  });
  server.advance(14 * MINUTE_MS);
  expect(await signIn(right)).toMatchObject({ status: 429, headers: { 'retry-after': '60' } });
  const secondProcess = await startServer({ db: server.db });
  expect(await outcome(secondProcess.nobody.post('/auth/sign-in', right))).toMatch(/^429/);
  server.advance(MINUTE_MS);
  expect(await outcome(signIn(right))).toBe('200');
});

test('wrong current passwords count as failures, and a new code lifts the lock', async () => {
  const { admin, signIn, newCode, right } = await start();
  const guess = () =>
    admin.put('/me/password', { password: 'a new phrase', currentPassword: 'no' });
  await tally(times(10, guess));
  expect(await outcome(signIn(right))).toBe('429 too_many_attempts');
  expect(await outcome(signIn({ email: admin.email, code: await newCode(admin) }))).toBe('200');
});

test.each([
  [false, '429 too_many_attempts'],
  [['127.0.0.1'], '200'],
])('an address is limited by failures alone (trusted proxies: %j)', async (trustProxy, other) => {
  const { signIn, right } = await start({ trustProxy });
  const from = (address) => ({ headers: { 'x-forwarded-for': address } });
  const office = from('192.0.2.1');
  const fail = (index) => signIn({ email: `x${index}@example.org`, code: 'nope' }, office);
  expect(await tally(times(99, fail))).toEqual({ '401 bad_credentials': 99 });
  expect(await tally(times(12, () => signIn(right, office)))).toEqual({ 200: 12 });
  await fail(99);
  expect(await outcome(signIn(right, office))).toBe('429 too_many_attempts');
  expect(await outcome(signIn(right, from('192.0.2.2')))).toBe(other);
});

test('a successful sign-in clears the failures of its e-mail', async () => {
  const { signIn, right, wrong } = await start();
  const typo = () => signIn({ email: wrong.email, code: 'A' });
  await tally(times(9, typo));
  await ok(signIn(right));
  expect(await outcome(typo())).toBe('401 bad_credentials');
  expect(await outcome(signIn(right))).toBe('200');
});

test('at a throttled address, a right code and a first password still get someone in', async () => {
  const { admin, signIn, device, newCode, right } = await start();
  await tally(times(100, (index) => signIn({ email: `x${index}@example.org`, code: 'nope' })));
  const code = await newCode(admin);
  expect(await outcome(signIn(right))).toBe('429 too_many_attempts');
  expect(await outcome(signIn({ email: admin.email, code: 'nope' }))).toBe('429 too_many_attempts');
  const rescued = await device({ email: admin.email, code });
  expect(await outcome(rescued.put('/me/password', { password: 'a new phrase' }))).toBe('204');
});

test('failures from before the clock was set back do not lengthen the wait', async () => {
  const { server, signIn, right } = await start();
  await tally(times(10, () => signIn({ email: right.email, code: 'A' })));
  server.advance(-DAY_MS);
  expect(await outcome(signIn(right))).toBe('200');
});

test('the current password is refused as the new one, and a change voids an unused code', async () => {
  const { admin, signIn, newCode } = await start();
  const code = await newCode(admin);
  const change = (password) => admin.put('/me/password', { password, currentPassword: PASSWORD });
  expect(await outcome(change(PASSWORD))).toBe('400 invalid password');
  await ok(change('a new phrase'));
  expect(await outcome(signIn({ email: admin.email, code }))).toBe('401 bad_credentials');
});

test('reading works when the use of a session cannot be recorded', async () => {
  const { server, admin } = await start();
  await breakTable(server.db, 'sessions');
  server.advance(2 * DAY_MS);
  expect(await outcome(admin.get('/me'))).toBe('200');
});

test('a session ends after 30 days unused, and its use is recorded at most daily', async () => {
  const { server, admin } = await start();
  const sessions = () => server.db.selectFrom('sessions').selectAll().execute();
  const before = await sessions();
  server.advance(DAY_MS - 1);
  await admin.read('/me');
  expect(await sessions()).toEqual(before);
  for (const days of [29, 29]) {
    server.advance(days * DAY_MS);
    await admin.read('/me');
  }
  server.advance(30 * DAY_MS);
  expect(await outcome(admin.get('/me'))).toBe('401 unauthenticated');
});

test('signing out ends that session alone', async () => {
  const { admin, device, right } = await start();
  const other = await device(right);
  expect(await outcome(admin.post('/auth/sign-out'))).toBe('204');
  expect(await outcome(admin.get('/me'))).toBe('401 unauthenticated');
  expect(await outcome(other.get('/me'))).toBe('200');
});

test('tokens, codes and passwords are stored only as hashes', async () => {
  const { server, admin, newCode } = await start();
  const code = await newCode(admin);
  const rows = (table) => server.db.selectFrom(table).selectAll().execute();
  const stored = JSON.stringify([await rows('users'), await rows('sessions')]);
  expect(Buffer.from(admin.token, 'base64url')).toHaveLength(32);
  expect(stored).toContain('$argon2id$');
  for (const secret of [admin.token, code, code.replaceAll('-', ''), PASSWORD]) {
    expect(stored).not.toContain(secret);
  }
});
