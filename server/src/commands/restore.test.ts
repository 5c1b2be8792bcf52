import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, expect, test, vi } from 'vitest';

import { openDatabase } from '../db/connection';
import { sqlitePath } from '../db/data-folder';
import known from '../db/testing/release-0.1.0.json';
import {
  allRows,
  breakTable,
  emptyLocation,
  openTestDatabase,
  postgresUrl,
  runOnPostgres,
  temporaryFolder,
} from '../testing/database';
import { quartersOf } from '../testing/photos';
import { startServer } from '../testing/server';
import { backup } from './backup';
import { restore } from './restore';

beforeEach(() => {
  const progress = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  return () => progress.mockRestore();
});

const dump = readFileSync(new URL('../db/testing/release-0.1.0.sql', import.meta.url), 'utf8');
const newFile = () => join(temporaryFolder(), 'backup.db');

/** A backup of the first release's data, made as that release made them. */
function firstReleaseBackup(edits = '') {
  const file = newFile();
  const database = new Sqlite(':memory:').exec(`${dump}; pragma foreign_keys = OFF; ${edits}`);
  database.prepare('vacuum into ?').run(file);
  database.close();
  return file;
}

async function restored(file, location) {
  location ??= await emptyLocation();
  await restore(location, file);
  return location;
}

async function backedUp(location) {
  const file = newFile();
  await backup(location, file);
  return file;
}

/** Every row of every table, in a form that compares equal across engines. */
async function contentsOf(location) {
  const db = await openDatabase(location);
  const rows = await allRows(db).finally(() => db.destroy());
  return rows.map((table) => table.map((row) => JSON.stringify(row)).sort());
}

/** What DATA_DIR holds besides the database. */
const filesIn = ({ dataDir }) =>
  existsSync(dataDir) ? readdirSync(dataDir).filter((name) => !name.startsWith('employee')) : [];

test("the first release's backup restores, with its sessions and photos", async () => {
  const { client } = await startServer({
    db: await openTestDatabase(await restored(firstReleaseBackup())),
  });
  const employee = client(known.employeeToken);
  expect((await employee.read('/me')).photoUrl).toBe(known.photoUrl);
  expect(await quartersOf((await employee.get(known.photoUrl)).bytes)).toEqual(
    Array(4).fill('red'),
  );
});

test('every row survives the way from SQLite to this database and back', async () => {
  // More rows than one batch holds, and users who come before their superior.
  const file = firstReleaseBackup(`
    update users set "superiorId" = (select id from users order by rowid desc limit 1)
      where role = 'employee' and rowid < (select max(rowid) from users);
    with recursive n(i) as (select 1 union all select i + 1 from n where i < 1200)
      insert into "signInFailures" select 'Żółć ''' || i || ' 😀\\', '2027-03-01' from n`);
  const start = await restored(file, { dataDir: temporaryFolder() });
  const there = await restored(await backedUp(start));
  const back = await restored(await backedUp(there), { dataDir: temporaryFolder() });

  const expected = await contentsOf(start);
  expect(expected.flat().length).toBeGreaterThan(1200);
  expect(await contentsOf(there)).toEqual(expected);
  expect(await contentsOf(back)).toEqual(expected);
  const orphan = sql`update sessions set "userId" = 'nobody'`.execute(
    await openTestDatabase(there),
  );
  await expect(orphan).rejects.toThrow(/foreign key/i);
});

test('a backup is one private file, and never replaces another', async () => {
  const location = await restored(firstReleaseBackup());
  const file = await backedUp(location);
  await restored(file);
  expect(readdirSync(join(file, '..'))).toEqual(['backup.db']);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  await expect(backup(location, file)).rejects.toThrow(/already exists/);
  await expect(backup(location, join(file, '../typo/a.db'))).rejects.toThrow(/no folder/);
});

test('existing data needs --replace, which saves it aside each time', async () => {
  const renamed = (name) => firstReleaseBackup(`update organisations set name = '${name}'`);
  const location = await restored(renamed('First'));
  const first = await contentsOf(location);
  await expect(restore(location, renamed('Second'))).rejects.toThrow(/Add --replace/);
  expect([await contentsOf(location), filesIn(location)]).toEqual([first, []]);

  await restore(location, renamed('Second'), { replace: true });
  await restore(location, renamed('Third'), { replace: true });
  expect(JSON.stringify(await contentsOf(location))).toContain('Third');
  const asides = filesIn(location).sort();
  expect(asides).toHaveLength(2);
  expect(await contentsOf(await restored(join(location.dataDir, asides[0])))).toEqual(first);
});

test('a database that was started but never set up needs no --replace', async () => {
  const location = await emptyLocation();
  await (await openDatabase(location)).destroy();
  await expect(backup(location, newFile())).rejects.toThrow(/no organisation/);
  await restored(firstReleaseBackup(), location);
  expect(filesIn(location)).toEqual([]);
});

test('a file that is no sound backup is named, and changes nothing', async () => {
  const location = await restored(firstReleaseBackup());
  const before = await contentsOf(location);
  const good = readFileSync(firstReleaseBackup());
  function holding(bytes) {
    const file = newFile();
    writeFileSync(file, bytes);
    return file;
  }
  const newer = 'insert into migrations select rowid + 100 from sqlite_schema';

  for (const [file, message] of [
    [newFile(), /There is no file/],
    [holding(''), /holds no organisation/],
    [holding('PGDMP'.repeat(200)), /as a backup: file is not a database/],
    [holding(good.subarray(0, good.length / 2)), /damaged/],
    [holding(Buffer.from(good).fill(0, good.length - 4096)), /damaged/],
    [firstReleaseBackup('delete from users'), /damaged/],
    [firstReleaseBackup(newer), /newer release/],
  ]) {
    await expect(restore(location, file, { replace: true })).rejects.toThrow(message);
  }
  expect([await contentsOf(location), filesIn(location)]).toEqual([before, []]);
});

test.skipIf(postgresUrl)('a damaged database gives no backup, and can be replaced', async () => {
  for (const damage of [(bytes) => bytes.fill(0, 0, 100), (bytes) => bytes.fill(0, 65_536)]) {
    const location = await restored(firstReleaseBackup());
    const damaged = damage(readFileSync(sqlitePath(location.dataDir)));
    writeFileSync(sqlitePath(location.dataDir), damaged);
    await expect(backup(location, newFile())).rejects.toThrow(/damaged|not a database/);
    await expect(restore(location, firstReleaseBackup())).rejects.toThrow(/Add --replace/);

    await restore(location, firstReleaseBackup(), { replace: true });
    expect(JSON.stringify(await contentsOf(location))).toContain('@example.org');
    expect(readFileSync(join(location.dataDir, filesIn(location)[0])).equals(damaged)).toBe(true);
  }
});

test.runIf(postgresUrl)('a restore that fails part of the way changes nothing', async () => {
  const location = await restored(firstReleaseBackup(`update organisations set name = 'Kept'`));
  const before = await contentsOf(location);
  await breakTable(await openTestDatabase(location), 'leaveRequests');
  await expect(restore(location, firstReleaseBackup(), { replace: true })).rejects.toThrow(
    /^Cannot restore into the database in DATABASE_URL: Broken/,
  );
  expect([await contentsOf(location), filesIn(location)]).toEqual([before, []]);
});

test.runIf(postgresUrl)("the first release's PostgreSQL is backed up, not migrated", async () => {
  const location = await emptyLocation();
  const translated = dump.replace(/ blob\b/g, ' bytea').replace(/ x'(?=[\da-f]+')/g, " '\\x");
  await runOnPostgres(translated, location.databaseUrl);
  const file = await backedUp(location);

  const copy = new Sqlite(file);
  expect(copy.prepare('select version from migrations').pluck().all()).toEqual([1]);
  copy.close();
  expect(await contentsOf(await restored(file))).toEqual(await contentsOf(location));
});
