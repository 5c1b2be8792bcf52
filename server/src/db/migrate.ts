import { sql } from 'kysely';

import { engineOf, type Engine } from './engine';
import { initialSchema } from './migrations/001-initial-schema';
import { fasterLists } from './migrations/002-faster-lists';
import { widerMatching } from './migrations/003-wider-matching';
import type { Db } from './tables';

export type Migration = (db: Db, engine: Engine) => Promise<void>;

/** Append only: a database's version is the number of these that it has run. */
export const migrations: readonly Migration[] = [initialSchema, fasterLists, widerMatching];

export class NewerDatabase extends Error {}

const POSTGRES_LOCK_KEY = 4_120_771;

/**
 * Runs what is pending in one transaction. Kysely's migrator uses none on SQLite, and creates its
 * own tables before it takes its lock.
 */
export async function migrate(database: Db, known = migrations): Promise<void> {
  const engine = engineOf(database);
  await database.transaction().execute(async (db) => {
    if (engine === 'postgres') {
      await sql`select pg_advisory_xact_lock(${POSTGRES_LOCK_KEY})`.execute(db);
    }
    await sql`create table if not exists migrations (version integer primary key)`.execute(db);
    const done = (await db.selectFrom('migrations').select('version').execute()).length;
    if (done > known.length) {
      throw new NewerDatabase(
        `This database belongs to a newer release of Employee Leave (schema ${done}; this one knows ${known.length}). Upgrade the server.`,
      );
    }
    for (const [index, migration] of known.entries()) {
      if (index < done) continue;
      await migration(db, engine);
      await db
        .insertInto('migrations')
        .values({ version: index + 1 })
        .execute();
    }
  });
}
