import { sql } from 'kysely';

import { engineOf, type Engine } from './engine';
import { initialSchema } from './migrations/001-initial-schema';
import { fasterLists } from './migrations/002-faster-lists';
import { widerMatching } from './migrations/003-wider-matching';
import { receipts } from './migrations/004-receipts';
import { realYear } from './migrations/005-real-year';
import { guardDuty } from './migrations/006-guard-duty';
import { tracking } from './migrations/007-tracking';
import type { Db } from './tables';

export type Migration = (db: Db, engine: Engine) => Promise<void>;

/** Append only: a database's version is the number of these that it has run. */
export const migrations: readonly Migration[] = [
  initialSchema,
  fasterLists,
  widerMatching,
  receipts,
  realYear,
  guardDuty,
  tracking,
];

export class NewerDatabase extends Error {}

const POSTGRES_LOCK_KEY = 4_120_771;

/** The number of migrations that the database has run. Throws if that is more than are known. */
export async function versionOf(db: Db, known = migrations): Promise<number> {
  const { length: version } = await db.selectFrom('migrations').select('version').execute();
  if (version <= known.length) return version;
  throw new NewerDatabase(
    `This database belongs to a newer release of Employee Leave (schema ${version}; this one knows ${known.length}). Upgrade the server.`,
  );
}

/** Runs what is pending, as part of the caller's transaction. */
export async function migrateWithin(db: Db, known = migrations): Promise<void> {
  const engine = engineOf(db);
  if (engine === 'postgres') {
    await sql`select pg_advisory_xact_lock(${POSTGRES_LOCK_KEY}, hashtext(current_schema))`.execute(
      db,
    );
  }
  await sql`create table if not exists migrations (version integer primary key)`.execute(db);
  const done = await versionOf(db, known);
  for (const [index, migration] of known.entries()) {
    if (index < done) continue;
    await migration(db, engine);
    await db
      .insertInto('migrations')
      .values({ version: index + 1 })
      .execute();
  }
}

/**
 * Runs what is pending in one transaction. Kysely's migrator uses none on SQLite, and creates its
 * own tables before it takes its lock.
 */
export const migrate = (db: Db, known = migrations) =>
  db.transaction().execute((transaction) => migrateWithin(transaction, known));
