import type { Viewer } from '@employee-leave/core/permissions';

import { preparedFirst } from '../db/prepared';
import type { Db } from '../db/tables';
import { DAY_MS, instant } from '../services';
import { digest, newToken } from './secrets';

const IDLE_LIMIT_MS = 30 * DAY_MS;

/** Who is calling, as the database had it when the call arrived. */
export interface Session extends Viewer {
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
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: instant(nowMs) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return session;
}

export async function startSession(db: Db, userId: string, nowMs: number): Promise<string> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('lastUsedAt', '<=', instant(nowMs - IDLE_LIMIT_MS))
    .execute();
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId, lastUsedAt: instant(nowMs) })
    .execute();
  return token;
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
