import { chmodSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { DatabaseUnavailable } from './engine';
import { migrate, NewerDatabase } from './migrate';
import { openSqlite, requireDriver } from './sqlite';
import type { Db } from './tables';

export interface DatabaseLocation {
  dataDir: string;
  databaseUrl?: string;
}

export function sqlitePath(dataDir: string): string {
  return join(dataDir, 'employee-leave.db');
}

/** For commands that would only mislead if they made an empty database in the wrong folder. */
export function requireExistingDatabase({ dataDir, databaseUrl }: DatabaseLocation): void {
  if (databaseUrl) return;
  try {
    statSync(sqlitePath(dataDir));
  } catch (cause) {
    const failure =
      (cause as NodeJS.ErrnoException).code === 'EACCES'
        ? `This user may not read the database in ${dataDir}. Run the command as the server's user.`
        : `There is no database in ${dataDir}. Set DATA_DIR to the server's data folder.`;
    throw new Error(failure, { cause });
  }
}

async function openInFolder(dataDir: string): Promise<Db> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // A folder that holds other things is not ours to close.
  if (readdirSync(dataDir).length === 0) chmodSync(dataDir, 0o700);
  const db = await openSqlite(sqlitePath(dataDir));
  await migrate(db).catch(async (error) => {
    await db.destroy();
    throw error;
  });
  return db;
}

async function openAtUrl(databaseUrl: string): Promise<Db> {
  const { openPostgres, requireUnicode } = await import('./postgres');
  // A migration, or the wait for another process's, may take far longer than any call.
  const unhurried = openPostgres(databaseUrl, { timeLimits: false });
  try {
    await requireUnicode(unhurried);
    await migrate(unhurried);
  } finally {
    await unhurried.destroy();
  }
  return openPostgres(databaseUrl);
}

/** Opens the database and brings its schema up to date. A failure names the setting to look at. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseLocation): Promise<Db> {
  if (!databaseUrl) requireDriver();
  try {
    return await (databaseUrl ? openAtUrl(databaseUrl) : openInFolder(dataDir));
  } catch (cause) {
    if (!(cause instanceof Error) || cause instanceof NewerDatabase) throw cause;
    const failure = databaseUrl
      ? `${cause instanceof DatabaseUnavailable ? 'reach' : 'use'} the database in DATABASE_URL`
      : `keep data in DATA_DIR ${dataDir}`;
    throw new Error(`Cannot ${failure}: ${cause.message}`, { cause });
  }
}
