import type { Viewer } from '@employee-leave/core/permissions';
import type { SignedIn } from '@employee-leave/core/schemas/auth';
import { setTimeout as sleep } from 'node:timers/promises';

import { preparedFirst } from '../db/prepared';
import type { Db } from '../db/tables';
import { readUser } from '../people/users';
import { DAY_MS, instant } from '../services';
import type { Caller } from '../writes/locks';
import { deleteReceiptsUntil } from '../writes/receipts';
import { digest, newToken } from './secrets';

const IDLE_LIMIT_MS = 30 * DAY_MS;
const RENEWAL_WAIT_MS = 200;

/** Who is calling, as the database had it when the call arrived. */
export interface Session extends Viewer, Caller {
  token: string;
  tokenHash: string;
  timeZone: string;
}

export const findSession = preparedFirst((db, p: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select(['users.id', 'orgId', 'role', 'timeZone', 'tokenHash', 'lastUsedAt'])
    .where('tokenHash', '=', p.tokenHash)
    .where('active', '=', 1),
);

async function renewSession(db: Db, tokenHash: string, nowMs: number): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ lastUsedAt: instant(nowMs) })
    .where('tokenHash', '=', tokenHash)
    .execute();
  // The app asks about a write for up to 28 days, so receipts must stay at least that long.
  await deleteReceiptsUntil(db, instant(nowMs - IDLE_LIMIT_MS));
}

export async function resumeSession(
  db: Db,
  token: string,
  nowMs: number,
): Promise<Session | undefined> {
  const tokenHash = digest(token);
  const session = await findSession(db, { tokenHash });
  if (!session) return undefined;
  const idleMs = nowMs - Date.parse(session.lastUsedAt);
  if (idleMs >= IDLE_LIMIT_MS) return undefined;
  // Use is recorded daily, so that reading does not cost a write.
  if (idleMs >= DAY_MS) {
    // Reading goes on while the disk is full or the database is locked. A later call tries again.
    const renewal = renewSession(db, tokenHash, nowMs).catch(() => undefined);
    await Promise.race([renewal, sleep(RENEWAL_WAIT_MS, undefined, { ref: false })]);
  }
  return Object.assign(session, { token });
}

export async function startSession(db: Db, user: Caller, nowMs: number): Promise<SignedIn> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .where('lastUsedAt', '<=', instant(nowMs - IDLE_LIMIT_MS))
    .execute();
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId: user.id, lastUsedAt: instant(nowMs) })
    .execute();
  return { token, user: await readUser(db, user) };
}

export async function endSession(db: Db, { tokenHash }: Session): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function endSessionsOf(db: Db, userId: string, keep?: Session): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', keep?.tokenHash ?? '')
    .execute();
}
