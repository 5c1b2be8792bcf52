import { chmodSync, existsSync, mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { DatabaseUnavailable } from './engine';
import { migrate } from './migrate';
import { openSqlite } from './sqlite';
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
  if (databaseUrl || existsSync(sqlitePath(dataDir))) return;
  throw new Error(`There is no database in ${dataDir}. Set DATA_DIR to the server's data folder.`);
}

async function openInFolder(dataDir: string): Promise<Db> {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    // A folder that holds other things is not ours to close.
    if (readdirSync(dataDir).length === 0) chmodSync(dataDir, 0o700);
    return await openSqlite(sqlitePath(dataDir));
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`Cannot keep data in DATA_DIR ${dataDir}: ${reason}`, { cause });
  }
}

/** Opens the database and brings its schema up to date. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseLocation): Promise<Db> {
  const db = databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : await openInFolder(dataDir);
  try {
    await migrate(db);
    return db;
  } catch (cause) {
    await db.destroy();
    if (!(cause instanceof DatabaseUnavailable)) throw cause;
    throw new Error(`Cannot reach the database in DATABASE_URL: ${cause.message}`, { cause });
  }
}
