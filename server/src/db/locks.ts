import type { Role } from '@employee-leave/core/permissions';

import { refuse, unauthenticated } from '../refusal';
import { instant, type Services } from '../services';
import { prepared, preparedFirst } from './prepared';
import type { Db, OrganisationRow } from './tables';

// Updating a row locks it on both engines; SQLite has no FOR UPDATE.
const lockOrganisation = preparedFirst((db, p: { orgId: string }) =>
  db
    .updateTable('organisations')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', p.orgId)
    .returningAll(),
);

const lockAccountsRow = prepared((db) =>
  db.updateTable('locks').set({ name: 'accounts' }).where('name', '=', 'accounts'),
);

const findActor = preparedFirst((db, p: { id: string }) =>
  db
    .selectFrom('users')
    .select(['id', 'orgId', 'role', 'superiorId'])
    .where('id', '=', p.id)
    .where('active', '=', 1),
);

interface Caller {
  id: string;
  orgId: string;
}

/** A transaction, and the facts that were read after its lock was taken. */
export interface Locked {
  db: Db;
  org: OrganisationRow;
  actor: Caller & { role: Role; superiorId: string | null };
  now: string;
}

/**
 * Runs a check and its write with nothing else changing the organisation meanwhile. `work` must
 * query only through the transaction it is given, and do no slow computing.
 */
export function withOrgLock<T>(
  services: Services,
  caller: Caller,
  work: (locked: Locked) => Promise<T>,
): Promise<T> {
  return services.db.transaction().execute(async (db) => {
    const org = await lockOrganisation(db, caller);
    const actor = await findActor(db, caller);
    if (!org || !actor) unauthenticated();
    return work({ db, org, actor, now: instant(services.clock()) });
  });
}

export function requireAdmin({ role }: { role: Role }): void {
  if (role !== 'admin') refuse('forbidden', 'Only an administrator can do this');
}

/** As `withOrgLock`, for a caller who must still be an admin once the lock is held. */
export function withAdminLock<T>(
  services: Services,
  caller: Caller,
  work: (locked: Locked) => Promise<T>,
): Promise<T> {
  return withOrgLock(services, caller, (locked) => {
    requireAdmin(locked.actor);
    return work(locked);
  });
}

/**
 * Guards what is not one organisation's: e-mails, passwords, codes and sign-in failures. Take it
 * after the organisation's lock, never before.
 */
export async function lockAccounts(db: Db): Promise<void> {
  await lockAccountsRow(db, {});
}

export function withAccountsLock<T>(db: Db, work: (db: Db) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (transaction) => {
    await lockAccounts(transaction);
    return work(transaction);
  });
}
