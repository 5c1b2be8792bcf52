import Sqlite from 'better-sqlite3';
import { mkdtemp, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import { requireExistingDatabase, sqlitePath, type DatabaseLocation } from '../db/connection';
import { requireDriver } from '../db/sqlite';

async function sync(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

// VACUUM INTO copies one snapshot, whereas the backup API starts again whenever the server writes.
async function copyDatabase(database: Sqlite.Database, target: string): Promise<void> {
  // Written beside the target and then renamed, so that half a copy never passes for a backup.
  const folder = await mkdtemp(join(dirname(target), '.backup-'));
  const draft = join(folder, 'draft');
  try {
    await writeFile(draft, '', { mode: 0o600 });
    database.prepare('vacuum into ?').run(draft);
    await sync(draft);
    await rename(draft, target);
  } finally {
    await rm(folder, { recursive: true });
  }
}

export async function backup(location: DatabaseLocation, file: string): Promise<string> {
  if (location.databaseUrl) {
    throw new Error('This command copies the embedded database. For PostgreSQL, use pg_dump.');
  }
  requireExistingDatabase(location);
  const target = resolve(file);
  const existing = await stat(target).catch(() => undefined);
  if (existing && !(existing.isFile() && existing.size === 0)) {
    throw new Error(`${target} already exists. Choose a new file name.`);
  }
  requireDriver();
  const database = new Sqlite(sqlitePath(location.dataDir), { fileMustExist: true });
  try {
    // One stray command makes an empty database, and its copies would pass for backups for years.
    if (!database.prepare('select 1 from organisations').get()) {
      throw new Error(
        `The database in ${location.dataDir} has no organisation. Set DATA_DIR to the server's data folder.`,
      );
    }
    await copyDatabase(database, target).catch((cause: Error) => {
      throw new Error(`Cannot write the backup to ${target}: ${cause.message}`, { cause });
    });
  } finally {
    database.close();
  }
  return target;
}
