import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { existsSync, renameSync, statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

import { withUnhurriedPostgres, type DatabaseLocation } from '../db/connection';
import { refuseIfMovedToPostgres, requireSqliteFile, sqlitePath } from '../db/data-folder';
import { holdsOrganisation, requireDriver } from '../db/sqlite';
import type { Db } from '../db/tables';
import { flushFolder, withDraftFolder } from './backups/drafts';
import { Declined, failedTo } from './backups/failures';
import { saveRows } from './backups/postgres-rows';
import { copySnapshot, requireIntact, usingFile, writeDraft } from './backups/sqlite-file';

// One stray command makes an empty database, and its copies would pass for backups for years.
const isEmpty = (place: string) =>
  new Declined(`The database in ${place} has no organisation. Use the server's own settings.`);

async function copySqlite(dataDir: string, draft: string): Promise<void> {
  await usingFile(new Sqlite(sqlitePath(dataDir), { fileMustExist: true }), (source) => {
    if (!holdsOrganisation(source)) throw isEmpty(dataDir);
    return copySnapshot(source, draft);
  });
  await writeDraft(draft, requireIntact);
}

async function copyPostgres(db: Db, draft: string): Promise<void> {
  const postgres = await import('../db/postgres');
  await db.transaction().execute(async (snapshot) => {
    await sql`set transaction isolation level repeatable read, read only`.execute(snapshot);
    if (!(await postgres.holdsOrganisation(snapshot))) throw isEmpty('DATABASE_URL');
    await saveRows(snapshot, draft);
  });
}

function saveAs(target: string, write: (draft: string) => Promise<void>): Promise<void> {
  return withDraftFolder(dirname(target), async (folder) => {
    const draft = join(folder, 'backup.db');
    await write(draft);
    renameSync(draft, target);
    flushFolder(dirname(target));
  }).catch(failedTo(`write the backup to ${target}`));
}

/** Writes one SQLite file from either database, and gives the line to print. */
export async function backup({ dataDir, databaseUrl }: DatabaseLocation, file: string) {
  requireDriver();
  const target = resolve(file);
  if (!existsSync(dirname(target))) throw new Declined(`There is no folder ${dirname(target)}.`);
  const existing = statSync(target, { throwIfNoEntry: false });
  if (existing && !(existing.isFile() && existing.size === 0)) {
    throw new Declined(`${target} already exists. Choose a new file name.`);
  }

  if (databaseUrl) {
    await withUnhurriedPostgres({ dataDir, databaseUrl }, (db) =>
      saveAs(target, (draft) => copyPostgres(db, draft)),
    );
  } else {
    requireSqliteFile(dataDir);
    refuseIfMovedToPostgres(dataDir);
    await saveAs(target, (draft) => copySqlite(dataDir, draft));
  }
  return `Saved ${target}`;
}
