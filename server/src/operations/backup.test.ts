import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';

import { emptyLocation, postgresUrl, temporaryFolder } from '../testing/database';
import { PASSWORD } from '../testing/organisation';
import { quarters, upload } from '../testing/photos';
import { ok, outcome } from '../testing/server';
import { run, serve } from './testing/processes';
import { startSite, through } from './testing/site';
import { startWriters } from './testing/writers';

const newFile = () => join(temporaryFolder(), 'backup.db');
const failure = (lastLine) => ({ code: 1, stdout: '', stderr: expect.stringMatching(lastLine) });

async function backUp(location) {
  const file = newFile();
  expect(await run(['backup', file], location)).toMatchObject({ code: 0 });
  return file;
}

test('a backup made under load restores all that came before it, photos included', async () => {
  const site = await startSite();
  const { admin, employee } = site;
  const { photoUrl } = await ok(upload(employee, await quarters().png().toBuffer()));
  const writers = await startWriters(site);
  expect(await writers.work(() => writers.count() >= 20)).toEqual([]);

  const [check, before, file] = [writers.checkpoint(), writers.count(), newFile()];
  let result;
  void run(['backup', file], site.location).then((ended) => (result = ended));
  expect(await writers.work(() => result)).toEqual([]);
  expect(result).toMatchObject({ code: 0, stdout: `Saved ${file}\n` });
  expect(result.stderr).toMatch(/^Copying/);
  expect(writers.count()).toBeGreaterThan(before);

  const location = await emptyLocation();
  expect(await run(['restore', file], location)).toMatchObject({ code: 0 });
  const restored = await serve(location);
  await check((token) => through(restored, { token }));
  for (const url of [photoUrl, `${photoUrl}?size=small`]) {
    const { bytes } = await employee.get(url);
    expect(await through(restored, employee).get(url)).toMatchObject({ status: 200, bytes });
  }
  await ok(through(restored).post('/auth/sign-in', { email: admin.email, password: PASSWORD }));
});

test('restore refuses a running server, and after a crash undoes just what came later', async () => {
  const { employee, file: fileLeave, location, servers } = await startSite();
  const kept = await fileLeave(employee, '2027-03-08');
  const file = await backUp(location);
  const later = await fileLeave(employee, '2027-03-09');
  const idsAt = async (place) => {
    const { items } = await through(await serve(place), employee).read('/leave-requests');
    return items.map(({ id }) => id);
  };

  const restore = () => run(['restore', file, '--replace'], location);
  expect(await restore()).toMatchObject(failure(/^A server .* is using this database.*\n$/));
  await servers[0].end('SIGKILL');
  const [, aside] = /^Saved the replaced data as (.*)\nRestored /.exec((await restore()).stdout);
  expect(await idsAt(location)).toEqual([kept.id]);

  const elsewhere = { dataDir: temporaryFolder() };
  await run(['restore', aside], elsewhere);
  expect(await idsAt(elsewhere)).toEqual([later.id, kept.id]);
});

test('backup and restore name a full disk, and leave nothing behind', async () => {
  const { location } = await startSite();
  const [folder, full] = [temporaryFolder(), { shell: 'ulimit -f 128' }];
  expect(await run(['backup', join(folder, 'backup.db')], location, full)).toMatchObject(
    failure(/Cannot write the backup.*the disk is full.*\n$/),
  );
  expect(readdirSync(folder)).toEqual([]);

  const empty = await emptyLocation();
  expect(await run(['restore', await backUp(location)], empty, full)).toMatchObject(
    failure(/Cannot .*the disk is full.*\n$/),
  );
  expect(existsSync(empty.dataDir)).toBe(false);
});

test('an interrupted backup or restore leaves nothing, at the latest after the next run', async () => {
  const { location } = await startSite();
  const folder = temporaryFolder();
  // The command sends the signal to itself as it names its first step.
  const interruptedBy = (signal) => {
    const script = `console.error = () => process.kill(process.pid, '${signal}')`;
    return { settings: { NODE_OPTIONS: `--import=data:text/javascript;base64,${btoa(script)}` } };
  };
  const file = join(folder, 'backup.db');

  expect((await run(['backup', file], location, interruptedBy('SIGINT'))).code).toBe(130);
  expect(readdirSync(folder)).toEqual([]);
  await run(['backup', file], location, interruptedBy('SIGKILL'));
  expect(readdirSync(folder)).toEqual([expect.stringContaining('draft')]);
  await run(['backup', file], location);
  expect(readdirSync(folder)).toEqual(['backup.db']);

  const empty = await emptyLocation();
  expect((await run(['restore', file], empty, interruptedBy('SIGTERM'))).code).toBe(143);
  expect(existsSync(empty.dataDir)).toBe(false);
});

describe.runIf(postgresUrl)('on PostgreSQL', () => {
  test('adding DATABASE_URL leads through the move, and the old file is then refused', async () => {
    const onSqlite = { dataDir: temporaryFolder() };
    const { employee, servers } = await startSite({ location: onSqlite });
    await servers[0].end('SIGTERM');
    const onPostgres = { ...(await emptyLocation()), ...onSqlite };

    expect(await run(['serve'], onPostgres)).toMatchObject(
      failure(/^The database in DATABASE_URL is empty, but .*backup FILE.*restore FILE.*\n$/),
    );
    await run(['restore', await backUp(onSqlite)], onPostgres);
    await through(await serve(onPostgres), employee).read('/me');
    for (const command of [['backup', newFile()], ['serve']]) {
      expect(await run(command, onSqlite)).toMatchObject(failure(/has moved to PostgreSQL/));
    }

    await run(['restore', await backUp(onPostgres), '--replace'], onSqlite);
    await through(await serve(onSqlite), employee).read('/me');
  });
});

describe.skipIf(postgresUrl)('on SQLite', () => {
  test('a full disk refuses writes with 503, goes on reading, and loses nothing', async () => {
    const site = await startSite();
    const writers = await startWriters(site);
    await site.servers[0].end('SIGTERM');
    site.servers[0] = await serve(site.location, { shell: 'ulimit -f 1024' });
    for (const refusal of await writers.work()) expect(refusal).toContain('"code":"unavailable"');
    await writers.checkpoint()(site.server.client);
    expect((await site.servers[0].end('SIGKILL')).stderr).toMatch(/SQLITE_(IOERR|FULL)/);

    site.servers[0] = await serve(site.location);
    await writers.checkpoint()(site.server.client);
    expect(await outcome(site.ask(site.employee, '2027-03-08'))).toBe('201');
  });
});
