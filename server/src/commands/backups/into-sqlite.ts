import Sqlite from 'better-sqlite3';
import { chownSync, existsSync, linkSync, renameSync, rmSync, statSync } from 'node:fs';

import { forgetMoveToPostgres, sqlitePath } from '../../db/data-folder';
import { holdsOrganisation } from '../../db/sqlite';
import { isLocked } from '../../db/sqlite-driver';
import { holdsData, serverIsRunning } from './failures';
import type { Restored, Restoring } from './restoring';
import { isDamage } from './sqlite-file';

/** Whether there is anything to save aside. Throws if a program has the database open. */
function inspect(path: string): boolean {
  if (!existsSync(path)) return existsSync(`${path}-wal`);
  // Closing this connection also moves what a crash left in the -wal into the database.
  const file = new Sqlite(path, { timeout: 1000 });
  try {
    file.exec('pragma locking_mode = EXCLUSIVE; begin exclusive; commit');
    return holdsOrganisation(file);
  } catch (error) {
    if (isDamage(error)) return true;
    throw isLocked(error) ? serverIsRunning() : error;
  } finally {
    file.close();
  }
}

/** Replaces the file as a whole, which also works where the old one is too damaged to read. */
export async function restoreIntoSqlite(dataDir: string, restoring: Restoring): Promise<Restored> {
  const path = sqlitePath(dataDir);
  function asidePathIfNeeded() {
    if (!inspect(path)) return undefined;
    if (!restoring.asidePath) throw holdsData();
    return restoring.asidePath;
  }

  // Asked before the slow part, and again after it, since a server may have started meanwhile.
  asidePathIfNeeded();
  const copy = await restoring.prepareCopy();
  // Restored by root, the file must still belong to the server's user.
  const { uid, gid } = statSync(dataDir);
  if (process.getuid?.() === 0) chownSync(copy, uid, gid);

  // Nothing below is awaited, so an interruption is handled before these steps or after them all.
  const aside = asidePathIfNeeded();
  if (aside && existsSync(path)) linkSync(path, aside);
  if (aside && existsSync(`${path}-wal`)) renameSync(`${path}-wal`, `${aside}-wal`);
  // SQLite would apply the old database's side files to the new one.
  for (const suffix of ['-wal', '-shm', '-journal']) rmSync(path + suffix, { force: true });
  renameSync(copy, path);
  forgetMoveToPostgres(dataDir);
  return { savedAside: aside !== undefined };
}
