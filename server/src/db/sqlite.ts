import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { chmodSync, existsSync, writeFileSync } from 'node:fs';

import { PatientSqliteDriver } from './sqlite-driver';
import { withStatementCache } from './statements';
import type { Db, Tables } from './tables';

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

export function holdsOrganisation(file: Sqlite.Database): boolean {
  const finds = (query: string) => file.prepare(query).get() !== undefined;
  return (
    finds(`select 1 from sqlite_schema where name = 'organisations'`) &&
    finds('select 1 from organisations')
  );
}

export function queriesOver(file: Sqlite.Database): Db {
  const database = withStatementCache(file);
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new PatientSqliteDriver(database);
  return new Kysely<Tables>({ dialect });
}

export async function openSqlite(path: string): Promise<Db> {
  // SQLite gives the files beside the database the same mode.
  if (!existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: 0o600 });
  chmodSync(path, 0o600);

  // No busy timeout, since the driver does the waiting.
  const db = queriesOver(new Sqlite(path, { timeout: 0 }));
  await sql`pragma journal_mode = WAL`.execute(db);
  await sql`pragma synchronous = FULL`.execute(db);
  await sql`pragma foreign_keys = ON`.execute(db);
  // Zeroes freed pages, so that a removed photo does not linger in the file.
  await sql`pragma secure_delete = ON`.execute(db);
  return db;
}
