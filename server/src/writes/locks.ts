import type { Role } from '@employee-leave/core/permissions';

import { queueForLock } from '../db/lock-queue';
import { preparedFirst } from '../db/prepared';
import type { Db, OrganisationRow } from '../db/tables';
import { refuse, unauthenticated } from '../refusal';
import { instant, type Services } from '../services';
import { once, type KeyedWrite, type RepeatRules } from './once';

export interface Caller {
  id: string;
  orgId: string;
  write?: KeyedWrite;
}

/** A transaction, and the facts that were read after its lock was taken. */
export interface Locked {
  db: Db;
  org: OrganisationRow;
  actor: { id: string; orgId: string; role: Role; superiorId: string | null };
  now: string;
}

type Work<Answer> = (locked: Locked) => Promise<Answer>;

type Rules<Answer> = Omit<RepeatRules<Answer>, 'issueAgain'> & { issueAgain?: Work<Answer> };

// Updating a row locks it on both engines; SQLite has no FOR UPDATE.
const readAndLock = preparedFirst((db, p: { orgId: string }) =>
  db
    .updateTable('organisations')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', p.orgId)
    .returningAll(),
);

const findActor = preparedFirst((db, p: { id: string }) =>
  db
    .selectFrom('users')
    .select(['id', 'orgId', 'role', 'superiorId'])
    .where('id', '=', p.id)
    .where('active', '=', 1),
);

async function lockOrganisation(db: Db, caller: Caller, clock: Services['clock']): Promise<Locked> {
  const org = await readAndLock(db, caller);
  const actor = await findActor(db, caller);
  if (!org || !actor) unauthenticated();
  return { db, org, actor, now: instant(clock()) };
}

function lockFor(checkActor: (actor: Locked['actor']) => void) {
  return <Answer>(
    { db: database, clock }: Services,
    caller: Caller,
    work: Work<Answer>,
    { issueAgain, answersRepeats }: Rules<Answer> = {},
  ): Promise<Answer> =>
    queueForLock(database, caller.orgId, () =>
      database.transaction().execute(async (db) => {
        const locked = await lockOrganisation(db, caller, clock);
        checkActor(locked.actor);
        if (!caller.write) return work(locked);
        return once(locked, caller.write, () => work(locked), {
          answersRepeats,
          issueAgain: issueAgain && (() => issueAgain(locked)),
        });
      }),
    );
}

export function requireAdmin({ role }: { role: Role }): void {
  if (role !== 'admin') refuse('forbidden', 'Only an administrator can do this');
}

/**
 * Runs a check and its write with nothing else changing the organisation meanwhile, and only once
 * for an Idempotency-Key. `work` must query only through the transaction it is given, do no slow
 * computing, and return the route's whole answer, which a repeat gets again.
 */
export const withOrgLock = lockFor(() => undefined);

/** As `withOrgLock`, for a caller who must still be an admin once the lock is held. */
export const withAdminLock = lockFor(requireAdmin);

/**
 * Guards what is not one organisation's: e-mails, passwords, codes and sign-in failures. Take it
 * after the organisation's lock, never before.
 */
export async function lockAccounts(db: Db): Promise<void> {
  await db.updateTable('locks').set({ name: 'accounts' }).where('name', '=', 'accounts').execute();
}

export function withAccountsLock<T>(database: Db, work: (db: Db) => Promise<T>): Promise<T> {
  return queueForLock(database, 'accounts', () =>
    database.transaction().execute(async (db) => {
      await lockAccounts(db);
      return work(db);
    }),
  );
}
