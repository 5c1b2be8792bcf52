import { isFolderUsed, makeDataFolder, refuseIfMovedToPostgres, sqlitePath } from './data-folder';
import { DatabaseUnavailable } from './engine';
import { migrate, NewerDatabase } from './migrate';
import { openSqlite, requireDriver } from './sqlite';
import type { Db } from './tables';

export interface DatabaseLocation {
  dataDir: string;
  databaseUrl?: string;
}

/** Gives a handler that rewords a failure to open, so that it names the setting to look at. */
function blameSetting({ dataDir, databaseUrl }: DatabaseLocation) {
  return (cause: unknown): never => {
    if (!(cause instanceof Error) || cause instanceof NewerDatabase) throw cause;
    const failure = databaseUrl
      ? `${cause instanceof DatabaseUnavailable ? 'reach' : 'use'} the database in DATABASE_URL`
      : `keep data in DATA_DIR ${dataDir}`;
    throw new Error(`Cannot ${failure}: ${cause.message}`, { cause });
  };
}

/** For work that may take far longer than any call: migrating, backing up and restoring. */
export async function withUnhurriedPostgres<T>(
  location: Required<DatabaseLocation>,
  work: (db: Db) => Promise<T>,
): Promise<T> {
  const { openPostgres, requireUnicode } = await import('./postgres');
  const db = openPostgres(location.databaseUrl, { timeLimits: false });
  try {
    await requireUnicode(db).catch(blameSetting(location));
    return await work(db);
  } finally {
    await db.destroy();
  }
}

async function openInFolder(dataDir: string): Promise<Db> {
  makeDataFolder(dataDir);
  const db = await openSqlite(sqlitePath(dataDir));
  await migrate(db).catch(async (error) => {
    await db.destroy();
    throw error;
  });
  return db;
}

async function openAtUrl(location: Required<DatabaseLocation>): Promise<Db> {
  const { holdsOrganisation, openPostgres } = await import('./postgres');
  await withUnhurriedPostgres(location, async (db) => {
    if (!(await holdsOrganisation(db)) && isFolderUsed(location.dataDir)) {
      throw new Error(
        `The database in DATABASE_URL is empty, but DATA_DIR ${location.dataDir} holds data. To move it, run "employee-leave backup FILE" without DATABASE_URL, then "employee-leave restore FILE" with it. To start afresh, set another DATA_DIR.`,
      );
    }
    await migrate(db).catch(blameSetting(location));
  });
  return openPostgres(location.databaseUrl);
}

/** Opens the database and brings its schema up to date. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseLocation): Promise<Db> {
  if (databaseUrl) return openAtUrl({ dataDir, databaseUrl });
  requireDriver();
  refuseIfMovedToPostgres(dataDir);
  return openInFolder(dataDir).catch(blameSetting({ dataDir }));
}
