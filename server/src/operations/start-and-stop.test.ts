import { once } from 'node:events';
import { mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { sqlitePath } from '../db/data-folder';
import {
  emptyLocation,
  openTestDatabase,
  postgresUrl,
  runOnPostgres,
  temporaryFolder,
} from '../testing/database';
import { freePort } from './testing/cluster';
import { run, serve } from './testing/processes';
import { startSite, through } from './testing/site';

const SECRET = 'hunter2';

async function expectRefusal(ended, line) {
  const { code, stdout, stderr } = await ended;
  expect({ code, stdout, lines: stderr.trimEnd().split('\n') }).toEqual({
    code: 1,
    stdout: '',
    lines: [expect.stringMatching(line)],
  });
  expect(stderr).not.toContain(SECRET);
}

async function open({ url }) {
  const socket = connect(new URL(url).port, '127.0.0.1');
  await once(socket, 'connect');
  return socket;
}

test('SIGTERM answers the call in flight, and waits for no idle connection', async () => {
  const { employee, leaveForm, location, servers } = await startSite();
  const [server] = servers;
  const [unused, keptAlive, busy] = [await open(server), await open(server), await open(server)];
  keptAlive.write('GET /health HTTP/1.1\r\nHost: test\r\n\r\n');
  await once(keptAlive, 'data');
  const body = JSON.stringify(leaveForm('2027-03-08'));
  busy.write(
    `POST /leave-requests HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer ${employee.token}\r\n` +
      `Content-Type: application/json\r\nContent-Length: ${body.length}\r\nExpect: 100-continue\r\n\r\n`,
  );
  await once(busy, 'readable');

  const ended = server.end('SIGTERM');
  await Promise.all([text(unused), text(keptAlive)]);
  await vi.waitFor(() => expect(open(server)).rejects.toThrow('ECONNREFUSED'), 30_000);
  busy.write(body);
  expect(await text(busy)).toMatch(/HTTP\/1.1 201 /);
  // A server that had to be cut short at its deadline says so, and exits with 1.
  expect(await ended).toMatchObject({ code: 0, stderr: '' });
  expect((await through(await serve(location), employee).read('/leave-requests')).total).toBe(1);
});

test('a taken port is named in one line', async () => {
  const location = await emptyLocation();
  const { port } = new URL((await serve(location)).url);
  await expectRefusal(
    run(['serve'], location, { settings: { PORT: port } }),
    `Port ${port} is already in use`,
  );
});

test('an SQLite driver that does not load is named in one line by each command', async () => {
  const breakDriver = `const load = process.dlopen;
    process.dlopen = (module, file) => load(module, file.replace('better_sqlite3', 'missing'));`;
  const NODE_OPTIONS = `--import=data:text/javascript;base64,${btoa(breakDriver)}`;
  const dataDir = temporaryFolder();
  await openTestDatabase({ dataDir });
  const commands = [
    ['serve'],
    ['setup-code'],
    ['code', 'ada@example.org'],
    ['backup', join(dataDir, 'copy')],
    ['restore', sqlitePath(dataDir)],
  ];
  for (const command of commands) {
    await expectRefusal(
      run(command, { dataDir }, { settings: { NODE_OPTIONS } }),
      'npm rebuild better-sqlite3',
    );
  }
});

test("a newer release's database is refused in one line by each command that would write", async () => {
  const location = await emptyLocation();
  const db = await openTestDatabase(location);
  const known = await db.selectFrom('migrations').selectAll().execute();
  await db
    .insertInto('migrations')
    .values({ version: known.length + 1 })
    .execute();
  for (const command of [['serve'], ['setup-code'], ['code', 'ada@example.org']]) {
    await expectRefusal(run(command, location), /newer release.*Upgrade the server/);
  }
});

describe.skipIf(postgresUrl)('on SQLite', () => {
  test('a crash in native code ends the process, so that it can be restarted', async () => {
    const server = await serve(await emptyLocation(), { shell: 'ulimit -c 0' });
    expect(await server.end('SIGSEGV')).toMatchObject({ signal: 'SIGSEGV' });
  });

  // Permissions do not stop root, so these are obstacles that stop everyone.
  test.for([
    ['is a file', (dataDir) => writeFileSync(dataDir, '')],
    [
      'has a folder for its database',
      (dataDir) => mkdirSync(sqlitePath(dataDir), { recursive: true }),
    ],
    [
      'holds something else as its database',
      (dataDir) => (mkdirSync(dataDir), writeFileSync(sqlitePath(dataDir), 'Notes\n'.repeat(200))),
    ],
    ['takes no bytes', () => undefined, 'ulimit -f 0'],
    ['fills up during the migration', () => undefined, 'ulimit -f 128'],
  ])('a data folder that %s is named in one line', async ([, prepare, shell]) => {
    const location = await emptyLocation();
    prepare(location.dataDir);
    await expectRefusal(
      run(['serve'], location, { shell }),
      `Cannot keep data in DATA_DIR ${location.dataDir}`,
    );
  });

  test('data and backups are for their owner alone, whatever the umask', async () => {
    const { location } = await startSite({ shell: 'umask 0' });
    const backup = join(temporaryFolder(), 'backup.db');
    await run(['backup', backup], location, { shell: 'umask 0' });
    const files = readdirSync(location.dataDir).map((name) => join(location.dataDir, name));
    const modes = [location.dataDir, ...files, backup].map((path) => statSync(path).mode & 0o777);
    expect(modes).toEqual([0o700, 0o600, 0o600, 0o600, 0o600]);
  });

  test.for([
    [
      'is not running',
      (port) => `${SECRET}@127.0.0.1:${port}`,
      /^Cannot reach the database in DATABASE_URL: .*ECONNREFUSED/,
    ],
    [
      'has a bare # in its password',
      (port) => `${SECRET}#1@127.0.0.1:${port}`,
      /^DATABASE_URL .*percent-encode/,
    ],
    [
      'has a bare / in its password',
      (port) => `${port}/${SECRET}@127.0.0.1:${port}`,
      /^DATABASE_URL .*percent-encode/,
    ],
  ])('a PostgreSQL that %s is named in one line, without the password', async ([, rest, line]) => {
    const databaseUrl = `postgres://localhost:${rest(await freePort())}/leave`;
    await expectRefusal(run(['serve'], { dataDir: temporaryFolder(), databaseUrl }), line);
  });
});

describe.runIf(postgresUrl)('on PostgreSQL', () => {
  const serveAt = (url) => run(['serve'], { dataDir: temporaryFolder(), databaseUrl: url.href });

  test('an unknown user is named in one line, without the password', async () => {
    const url = Object.assign(new URL(postgresUrl), { username: 'stranger', password: SECRET });
    await expectRefusal(serveAt(url), /DATABASE_URL: .*"stranger"/);
  });

  test('a database that takes no tables is named in one line', async () => {
    const url = new URL(postgresUrl);
    url.searchParams.set('options', '-csearch_path=missing');
    await expectRefusal(serveAt(url), /DATABASE_URL: .*schema/);
  });

  test('a database that cannot hold every script is refused at the start', async () => {
    const name = `latin_${process.pid}`;
    await runOnPostgres(`create database ${name} template template0 encoding 'LATIN1' locale 'C'`);
    onTestFinished(() => runOnPostgres(`drop database ${name} with (force)`));
    await expectRefusal(
      serveAt(Object.assign(new URL(postgresUrl), { pathname: name })),
      /DATABASE_URL: .*LATIN1.*UTF8/,
    );
  });
});
