import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import {
  emptyLocation,
  openTestDatabase,
  postgresUrl,
  runOnPostgres,
  temporaryFolder,
} from '../testing/database';
import { approve, organisationForm } from '../testing/organisation';
import { quartersOf } from '../testing/photos';
import { ok, startServer } from '../testing/server';
import { sqlitePath } from './connection';
import known from './testing/release-0.1.0.json';

const dump = readFileSync(new URL('testing/release-0.1.0.sql', import.meta.url), 'utf8');

async function openDump() {
  if (!postgresUrl) {
    const dataDir = temporaryFolder();
    new Sqlite(sqlitePath(dataDir)).exec(dump).close();
    return openTestDatabase({ dataDir });
  }
  const location = await emptyLocation();
  const translated = dump
    .replace(/ text\b/g, ' text collate "C"')
    .replace(/ blob\b/g, ' bytea')
    .replace(/ x'(?=[\da-f]+')/g, " '\\x");
  await runOnPostgres(translated, location.databaseUrl);
  return openTestDatabase(location);
}

test('what the first release stored reads back whole, and can be worked on', async () => {
  const { client, nobody } = await startServer({ db: await openDump() });
  const [employee, superior] = [client(known.employeeToken), client(known.superiorToken)];

  for (const { token, url, body } of known.reads)
    expect(await client(token).read(url), url).toMatchObject(body);
  for (const url of [known.photoUrl, `${known.photoUrl}?size=small`]) {
    expect(await quartersOf((await employee.get(url)).bytes)).toEqual(Array(4).fill('red'));
  }

  const { key, form, body } = known.retry;
  const headers = { 'idempotency-key': key };
  expect(await ok(employee.post('/leave-requests', form, { headers }))).toMatchObject(body);
  for (const credentials of known.signIns) await ok(nobody.post('/auth/sign-in', credentials));
  await ok(
    nobody.post('/orgs', {
      ...organisationForm(known.setupCode),
      admin: { ...known.signIns[0], fullName: 'New', email: 'new@example.org' },
    }),
  );

  const { items } = await superior.read('/approvals');
  expect(items.map(({ kind }) => kind).sort()).toEqual(['exchange', 'leave', 'leave']);
  for (const item of items) await ok(approve(superior, item));
  expect(await employee.read('/balance?year=2027')).toMatchObject({ used: 6, remaining: 6 });
  expect(await employee.read('/balance?year=2028')).toMatchObject({ used: 2, remaining: 12.5 });
});

test('a shift from the first release stays on the roster while it runs', async () => {
  const { client, setTime } = await startServer({ db: await openDump() });
  const { token, url, body } = known.reads.find(({ url }) => url === '/admin/guard-shifts');
  // The first call keeps the session alive until the second.
  for (const now of ['2027-03-20T09:00:00Z', '2027-04-01T22:00:01Z']) {
    setTime(now);
    expect(await client(token).read(url), now).toMatchObject(body);
  }
});

test.skipIf(postgresUrl)(
  'a change to the schema is a new migration, which the first release gets too',
  async () => {
    async function schemaOf(db) {
      const { rows } =
        await sql`select sql from sqlite_master where sql is not null order by name`.execute(db);
      return rows.map((row) => row.sql.replace(/\s+/g, ' '));
    }
    expect(await schemaOf(await openDump())).toEqual(await schemaOf(await openTestDatabase()));
  },
);
