import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';

import { openDatabase, type DatabaseLocation } from '../db/connection';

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
