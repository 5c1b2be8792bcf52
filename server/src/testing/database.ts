import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import pg from 'pg';
import { onTestFinished } from 'vitest';

import { openDatabase, type DatabaseLocation } from '../db/connection';
import { engineOf } from '../db/engine';
import { tablesAt } from '../db/schema';

export const postgresUrl = process.env.DATABASE_UNDER_TEST || undefined;

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'employee-leave-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function runOnPostgres(statement: string, url = postgresUrl) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty folder, or an empty schema on PostgreSQL, that goes when the test ends. */
export async function emptyLocation(): Promise<DatabaseLocation> {
  const dataDir = join(temporaryFolder(), 'data');
  if (!postgresUrl) return { dataDir };
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(`create schema ${schema}`);
  onTestFinished(() => runOnPostgres(`drop schema ${schema} cascade`));
  const url = new URL(postgresUrl);
  url.searchParams.set('options', `-csearch_path=${schema}`);
  return { dataDir, databaseUrl: url.href };
}

export async function openTestDatabase(location?: DatabaseLocation) {
  const db = await openDatabase(location ?? (await emptyLocation()));
  onTestFinished(() => db.destroy());
  return db;
}

/**
 * Options for a race test's server: other calls get a turn after every query. On SQLite each call
 * would otherwise run to its end, and the test would pass without any lock.
 */
export async function takingTurns() {
  const db = (await openTestDatabase()).withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: ({ result }) => setImmediate(result),
  });
  return { db };
}

/** Every table of today's schema, each after those that it refers to. */
export const tables = (await tablesAt()).map(({ name }) => name);

export const allRows = (db) =>
  Promise.all(tables.map((name) => db.selectFrom(name).selectAll().execute()));

/** Makes each write to a table fail, or those that meet `when`, with an error that quotes `quoted`. */
export async function breakTable(db, table: string, { when = 'true', quoted = "''" } = {}) {
  const statements =
    engineOf(db) === 'sqlite'
      ? ['insert', 'update'].map(
          (write) =>
            `create trigger "${write} ${table}" before ${write} on "${table}" when ${when} begin select raise(abort, 'Broken: ' || ${quoted}); end`,
        )
      : [
          `create or replace function "break ${table}"() returns trigger language plpgsql as $$ begin raise 'Broken: %', ${quoted}; end $$`,
          `create trigger broken before insert or update on "${table}" for each row when (${when}) execute function "break ${table}"()`,
        ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}
