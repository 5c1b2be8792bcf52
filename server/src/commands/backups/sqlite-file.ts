import Sqlite from 'better-sqlite3';
import { writeFileSync } from 'node:fs';

import { flushFile } from './drafts';
import { startStep } from './progress';

export async function usingFile<T>(
  file: Sqlite.Database,
  work: (file: Sqlite.Database) => T | Promise<T>,
): Promise<T> {
  try {
    return await work(file);
  } finally {
    file.close();
  }
}

const createPrivate = (path: string) => writeFileSync(path, '', { flag: 'a', mode: 0o600 });

/** Works on a file that is thrown away if anything fails, and so needs no care until its end. */
export async function writeDraft(
  path: string,
  work: (file: Sqlite.Database) => void | Promise<void>,
): Promise<void> {
  createPrivate(path);
  await usingFile(new Sqlite(path), (file) => {
    file.pragma('synchronous = OFF');
    // A backup is one file, with no -wal beside it.
    file.pragma('journal_mode = DELETE');
    return work(file);
  });
  await flushFile(path);
}

/** Copies the database as it is at this moment, whatever is written to it meanwhile. */
export async function copySnapshot(source: Sqlite.Database, draft: string): Promise<void> {
  const show = startStep(`Copying ${source.name}`);
  createPrivate(draft);
  // Outside a transaction that has read, the copy would start again after each write.
  source.exec('begin; select 1 from sqlite_schema');
  await source.backup(draft, {
    progress({ totalPages, remainingPages }) {
      show(totalPages - remainingPages, totalPages);
      return 256;
    },
  });
  source.exec('rollback');
}

export const isDamage = (error: unknown) =>
  error instanceof Sqlite.SqliteError && /^SQLITE_(CORRUPT|NOTADB)/.test(error.code);

/** Throws unless every page, index and reference between rows is in order. */
export function requireIntact(file: Sqlite.Database): void {
  startStep('Checking the copy');
  const isIntact =
    file.pragma('integrity_check(1)', { simple: true }) === 'ok' &&
    file.prepare('pragma foreign_key_check').get() === undefined;
  if (!isIntact) throw new Sqlite.SqliteError('damaged', 'SQLITE_CORRUPT');
}
