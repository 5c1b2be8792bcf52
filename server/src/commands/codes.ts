import { email } from '@employee-leave/core/schemas/fields';
import { existsSync } from 'node:fs';

import { findAccount, issueSignInCode } from '../auth/accounts';
import { openDatabase, type DatabaseLocation } from '../db/connection';
import { requireSqliteFile, sqlitePath } from '../db/data-folder';
import type { Db } from '../db/tables';
import { issueSetupCode } from '../setup/create-organisation';
import { withAccountsLock } from '../writes/locks';

async function using<T>(location: DatabaseLocation, work: (db: Db) => Promise<T>): Promise<T> {
  const db = await openDatabase(location);
  return work(db).finally(() => db.destroy());
}

export function newSetupCode(location: DatabaseLocation): Promise<string> {
  // It may come before the first start, so unlike the other commands it cannot refuse.
  if (!location.databaseUrl && !existsSync(sqlitePath(location.dataDir))) {
    console.error(`Making a new database in ${location.dataDir}. The code works there only.`);
  }
  return using(location, (db) => issueSetupCode({ db, clock: Date.now }));
}

export async function newSignInCode(
  location: DatabaseLocation,
  typedEmail: string,
): Promise<string> {
  if (!location.databaseUrl) requireSqliteFile(location.dataDir);
  return using(location, (database) =>
    withAccountsLock(database, async (db) => {
      const account = await findAccount(db, { email: email.safeParse(typedEmail).data ?? '' });
      if (!account) throw new Error(`No user has the e-mail ${typedEmail}.`);
      return issueSignInCode(db, account, Date.now());
    }),
  );
}
