import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
} from 'kysely';
import { chmodSync, existsSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { withStatementCache } from './statements';
import type { Db, Tables } from './tables';

const BUSY_TIMEOUT_MS = 5000;

export function isSqliteUnavailable(error: unknown): boolean {
  return (
    error instanceof Sqlite.SqliteError &&
    /^SQLITE_(BUSY|IOERR|FULL|CANTOPEN|READONLY)/.test(error.code)
  );
}

/** The driver's compiled part is missing where npm skipped its install script, or Node has changed. */
export function requireDriver(): void {
  try {
    new Sqlite(':memory:').close();
  } catch (cause) {
    const remedy = 'Run "npm rebuild better-sqlite3" where the server is installed';
    throw new Error(`The SQLite driver is not built for this Node. ${remedy}.`, { cause });
  }
}

// A deferred transaction that has read fails at once when another process writes; this one waits.
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

// SQLite skips the busy timeout when two processes switch a new file to WAL together.
async function useWriteAheadLog(file: Sqlite.Database, triesLeft = 20): Promise<void> {
  try {
    file.pragma('journal_mode = WAL');
  } catch (error) {
    if (triesLeft === 0 || !isSqliteUnavailable(error)) throw error;
    await sleep(50);
    await useWriteAheadLog(file, triesLeft - 1);
  }
}

export async function openSqlite(path: string): Promise<Db> {
  // SQLite gives the files beside the database the same mode.
  if (!existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: 0o600 });
  chmodSync(path, 0o600);

  const file = new Sqlite(path, { timeout: BUSY_TIMEOUT_MS });
  await useWriteAheadLog(file);
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  // Zeroes freed pages, so that a removed photo does not linger in the file.
  file.pragma('secure_delete = ON');

  const config = { database: withStatementCache(file) };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new ImmediateDriver(config);
  return new Kysely<Tables>({ dialect });
}
