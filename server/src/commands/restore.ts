import Sqlite from 'better-sqlite3';
import { existsSync, readdirSync, rmdirSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { withUnhurriedPostgres, type DatabaseLocation } from '../db/connection';
import { makeDataFolder } from '../db/data-folder';
import { migrate, versionOf } from '../db/migrate';
import { holdsOrganisation, queriesOver, requireDriver } from '../db/sqlite';
import { cleaningUp, flushFolder, withDraftFolder } from './backups/drafts';
import { Declined, failedTo } from './backups/failures';
import { restoreIntoSqlite } from './backups/into-sqlite';
import type { Restored, Restoring } from './backups/restoring';
import { copySnapshot, requireIntact, usingFile, writeDraft } from './backups/sqlite-file';

const openBackup = (path: string) => new Sqlite(path, { readonly: true });

/** A quick look, so that a wrong file is named before anything else is touched. */
async function requireBackup(path: string): Promise<void> {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    throw new Declined(`There is no file ${path}.`);
  }
  await usingFile(openBackup(path), (file) => {
    if (!holdsOrganisation(file)) throw new Error('it holds no organisation');
    return versionOf(queriesOver(file));
  });
}

async function prepareCopy(path: string, draft: string): Promise<string> {
  await usingFile(openBackup(path), (source) => copySnapshot(source, draft));
  await writeDraft(draft, (file) => {
    requireIntact(file);
    return migrate(queriesOver(file));
  });
  return draft;
}

/** Lends `work` a folder for drafts inside DATA_DIR, which goes too if it was made for nothing. */
async function inDataFolder<T>(dataDir: string, work: (folder: string) => Promise<T>): Promise<T> {
  const isNew = !existsSync(dataDir);
  makeDataFolder(dataDir);
  return cleaningUp(
    () => isNew && readdirSync(dataDir).length === 0 && rmdirSync(dataDir),
    async () => {
      const result = await withDraftFolder(dataDir, work);
      flushFolder(dataDir);
      return result;
    },
  );
}

/** Loads a backup into either database, all or nothing, and gives the lines to print. */
export async function restore(
  { dataDir, databaseUrl }: DatabaseLocation,
  file: string,
  { replace = false } = {},
): Promise<string> {
  requireDriver();
  const path = resolve(file);
  const unusable = failedTo(`use ${path} as a backup`);
  await requireBackup(path).catch(unusable);

  const place = databaseUrl ? 'the database in DATABASE_URL' : dataDir;
  const stamp = new Date().toISOString().replaceAll(':', '');
  const asidePath = replace ? join(dataDir, `before-restore-${stamp}.db`) : undefined;
  const restoreWith = (load: (restoring: Restoring) => Promise<Restored>) =>
    inDataFolder(dataDir, (draftFolder) =>
      load({
        draftFolder,
        asidePath,
        prepareCopy: () =>
          prepareCopy(path, join(draftFolder, 'copy.db')).catch(
            failedTo(`make a copy of ${path} in ${dataDir}`),
          ),
      }),
    ).catch(failedTo(`restore into ${place}`));

  const { savedAside } = databaseUrl
    ? await withUnhurriedPostgres({ dataDir, databaseUrl }, async (db) => {
        const { restoreIntoPostgres } = await import('./backups/into-postgres');
        return restoreWith((restoring) => restoreIntoPostgres(db, restoring));
      })
    : await restoreWith((restoring) => restoreIntoSqlite(dataDir, restoring));

  const restored = `Restored ${path} into ${place}`;
  return savedAside ? `Saved the replaced data as ${asidePath}\n${restored}` : restored;
}
