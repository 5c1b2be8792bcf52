import Sqlite from 'better-sqlite3';
import { readFileSync } from 'node:fs';

import {
  emptyLocation,
  openTestDatabase,
  postgresUrl,
  runOnPostgres,
  temporaryFolder,
} from '../../testing/database';
import { sqlitePath } from '../data-folder';

/** Loads a frozen database, runs `edits` on it, and opens it as the server does, migrating it. */
export async function openDump(name: string, edits = '') {
  const dump = readFileSync(new URL(`${name}.sql`, import.meta.url), 'utf8');
  if (!postgresUrl) {
    const dataDir = temporaryFolder();
    new Sqlite(sqlitePath(dataDir)).exec(dump + edits).close();
    return openTestDatabase({ dataDir });
  }
  const location = await emptyLocation();
  const translated = dump
    .replace(/ text\b/g, ' text collate "C"')
    .replace(/ blob\b/g, ' bytea')
    .replace(/ x'(?=[\da-f]+')/g, " '\\x");
  await runOnPostgres(translated + edits, location.databaseUrl);
  return openTestDatabase(location);
}
