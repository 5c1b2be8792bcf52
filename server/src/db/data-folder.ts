import Sqlite from 'better-sqlite3';
import { chmodSync, existsSync, mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { holdsOrganisation } from './sqlite';

export const sqlitePath = (dataDir: string) => join(dataDir, 'employee-leave.db');

const moveNotePath = (dataDir: string) => join(dataDir, 'moved-to-postgresql.txt');

export function makeDataFolder(dataDir: string): void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // A folder that holds other things is not ours to close.
  if (readdirSync(dataDir).length === 0) chmodSync(dataDir, 0o700);
}

/** For commands that would only mislead if they made an empty database in the wrong folder. */
export function requireSqliteFile(dataDir: string): void {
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

/** Whether the folder has an SQLite database with data, or one that cannot be told to have none. */
export function isFolderUsed(dataDir: string): boolean {
  if (!existsSync(sqlitePath(dataDir))) return false;
  let file;
  try {
    file = new Sqlite(sqlitePath(dataDir));
    return holdsOrganisation(file);
  } catch {
    return true;
  } finally {
    file?.close();
  }
}

/** Notes that the folder's SQLite file is out of date, so that nothing goes on using or saving it. */
export async function noteMoveToPostgres(dataDir: string): Promise<void> {
  if (!existsSync(sqlitePath(dataDir))) return;
  const note =
    'The server now runs on PostgreSQL, so the database in this folder is out of date.\n';
  // A folder that takes no note is no reason to keep a server on PostgreSQL from starting.
  await writeFile(moveNotePath(dataDir), note, { mode: 0o600 }).catch(() => undefined);
}

export const forgetMoveToPostgres = (dataDir: string) =>
  rmSync(moveNotePath(dataDir), { force: true });

export function refuseIfMovedToPostgres(dataDir: string): void {
  if (!existsSync(moveNotePath(dataDir))) return;
  throw new Error(
    `The server has moved to PostgreSQL, so the database in ${dataDir} is out of date. Set DATABASE_URL. To use the old data all the same, delete ${moveNotePath(dataDir)}.`,
  );
}
