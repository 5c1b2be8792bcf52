import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { renameSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { migrateWithin, versionOf } from '../../db/migrate';
import { holdsOrganisation } from '../../db/postgres';
import { keepServersOut } from '../../db/presence';
import { tablesAt } from '../../db/schema';
import type { Db } from '../../db/tables';
import { flushFolder } from './drafts';
import { holdsData, serverIsRunning } from './failures';
import { loadRows, saveRows } from './postgres-rows';
import type { Restored, Restoring } from './restoring';
import { usingFile } from './sqlite-file';

async function blockWrites(transaction: Db): Promise<void> {
  const names = (await tablesAt(await versionOf(transaction))).map(({ name }) => sql.id(name));
  await sql`lock table ${sql.join(names)} in exclusive mode`.execute(transaction);
}

/** One transaction holds every change, the migration included. */
export function restoreIntoPostgres(db: Db, restoring: Restoring): Promise<Restored> {
  return db.transaction().execute(async (transaction) => {
    if (!(await keepServersOut(transaction))) throw serverIsRunning();
    const isUsed = await holdsOrganisation(transaction);
    if (isUsed && !restoring.asidePath) throw holdsData();
    const aside = isUsed ? restoring.asidePath : undefined;
    const asideDraft = join(restoring.draftFolder, 'aside.db');

    const copy = await restoring.prepareCopy();
    if (aside) {
      await blockWrites(transaction);
      await saveRows(transaction, asideDraft);
    }
    await migrateWithin(transaction);
    await usingFile(new Sqlite(copy), (file) => loadRows(file, transaction));

    // Last before the commit: a restore that fails leaves no file, and one that succeeds has it.
    if (aside) {
      renameSync(asideDraft, aside);
      flushFolder(dirname(aside));
    }
    return { savedAside: aside !== undefined };
  });
}
