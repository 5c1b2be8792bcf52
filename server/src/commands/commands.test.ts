import { chmodSync, existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';

import { openDatabase } from '../db/connection';
import { emptyLocation, openTestDatabase, temporaryFolder } from '../testing/database';
import { organisationForm } from '../testing/organisation';
import { ok, outcome, startServer } from '../testing/server';
import { backup } from './backup';
import { newSetupCode, newSignInCode } from './codes';

const modeOf = (path) => statSync(path).mode & 0o777;

const startAt = async (location) => startServer({ db: await openTestDatabase(location) });

test('setup-code and code work beside a running server', async () => {
  const location = await emptyLocation();
  const server = await startAt(location);
  server.setTime(new Date().toISOString());
  const form = organisationForm(await newSetupCode(location));
  const { email } = (await ok(server.nobody.post('/orgs', form))).user;
  const code = await newSignInCode(location, ` ${email.toUpperCase()}`);
  expect(await outcome(server.nobody.post('/auth/sign-in', { email, code }))).toBe('200');
  await expect(newSignInCode(location, 'no@example.org')).rejects.toThrow(/No user has/);
});

test('code and backup make no database in a wrong folder', async () => {
  const dataDir = join(temporaryFolder(), 'typo');
  await expect(backup({ dataDir }, `${dataDir}.db`)).rejects.toThrow(/no database in/);
  await expect(newSignInCode({ dataDir }, 'a@example.org')).rejects.toThrow(/no database in/);
  expect(existsSync(dataDir)).toBe(false);
});

test('a folder that is closed to this user is not called empty', async () => {
  const dataDir = temporaryFolder();
  chmodSync(dataDir, 0);
  // Nothing is closed to root.
  const isRoot = process.geteuid() === 0;
  if (isRoot) process.seteuid('nobody');
  try {
    await expect(newSignInCode({ dataDir }, 'a@example.org')).rejects.toThrow(/server's user/);
  } finally {
    if (isRoot) process.seteuid(0);
    chmodSync(dataDir, 0o700);
  }
});

test('setup-code says when it makes a database, which is then not worth a backup', async () => {
  const said = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  onTestFinished(() => said.mockRestore());
  const dataDir = join(temporaryFolder(), 'typo');
  await newSetupCode({ dataDir });
  await newSetupCode({ dataDir });
  expect(said.mock.calls).toEqual([[expect.stringContaining(`new database in ${dataDir}`)]]);
  await expect(backup({ dataDir }, `${dataDir}.db`)).rejects.toThrow(/has no organisation/);
  expect(existsSync(`${dataDir}.db`)).toBe(false);
});

test('data files are private, and an unusable folder is named', async () => {
  const dataDir = join(temporaryFolder(), 'data');
  await openTestDatabase({ dataDir });
  expect(modeOf(dataDir)).toBe(0o700);
  expect(readdirSync(dataDir).map((name) => modeOf(join(dataDir, name)))).toEqual(
    Array(3).fill(0o600),
  );

  const file = join(dataDir, 'file');
  writeFileSync(file, '');
  await expect(openDatabase({ dataDir: file })).rejects.toThrow(/^Cannot keep data in DATA_DIR/);
});
