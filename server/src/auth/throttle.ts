import type { Db } from '../db/tables';
import { Refusal } from '../refusal';
import { instant, MINUTE_MS, type Services } from '../services';
import { withAccountsLock } from '../writes/locks';
import { digest } from './secrets';

const WINDOW_MS = 15 * MINUTE_MS;
const FAILURES_PER_EMAIL = 10;
// Far higher, because a whole office shares one address.
const FAILURES_PER_ADDRESS = 100;

export interface Attempt {
  email: string;
  address: string;
}

const emailSubject = (email: string) => digest(`email ${email}`);

function limitsOn({ email, address }: Attempt) {
  return [
    { subjectHash: emailSubject(email), allowed: FAILURES_PER_EMAIL },
    { subjectHash: digest(`address ${address}`), allowed: FAILURES_PER_ADDRESS },
  ];
}

async function refuseIfThrottled(db: Db, attempt: Attempt, nowMs: number): Promise<void> {
  let waitMs = 0;
  for (const { subjectHash, allowed } of limitsOn(attempt)) {
    const oldestThatCounts = await db
      .selectFrom('signInFailures')
      .select('at')
      .where('subjectHash', '=', subjectHash)
      // After the clock was set back, a failure that lies ahead would make the wait that much longer.
      .where('at', '<=', instant(nowMs))
      .orderBy('at', 'desc')
      .limit(1)
      .offset(allowed - 1)
      .executeTakeFirst();
    if (oldestThatCounts) {
      waitMs = Math.max(waitMs, Date.parse(oldestThatCounts.at) + WINDOW_MS - nowMs);
    }
  }
  if (waitMs === 0) return;
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const message = `Too many failed attempts. Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}`;
  throw new Refusal({ code: 'too_many_attempts', message }, Math.ceil(waitMs / 1000));
}

async function recordFailure(db: Db, attempt: Attempt, nowMs: number): Promise<void> {
  await db
    .deleteFrom('signInFailures')
    .where('at', '<=', instant(nowMs - WINDOW_MS))
    .execute();
  await db
    .insertInto('signInFailures')
    .values(limitsOn(attempt).map(({ subjectHash }) => ({ subjectHash, at: instant(nowMs) })))
    .execute();
}

export async function forgetFailures(db: Db, email: string): Promise<void> {
  await db.deleteFrom('signInFailures').where('subjectHash', '=', emailSubject(email)).execute();
}

/**
 * Runs one guess at a password. `examine` does the slow hashing, outside any lock. `conclude` runs
 * under the accounts lock and gives undefined for a wrong guess, which is then counted. The limit
 * is checked again in between, so simultaneous guesses learn no more than guesses in turn.
 */
export async function throttled<Evidence, Result>(
  { db: database, clock }: Services,
  attempt: Attempt,
  examine: () => Promise<Evidence>,
  conclude: (db: Db, evidence: Evidence) => Promise<Result | undefined>,
): Promise<Result | undefined> {
  await refuseIfThrottled(database, attempt, clock());
  const evidence = await examine();
  return withAccountsLock(database, async (db) => {
    await refuseIfThrottled(db, attempt, clock());
    const result = await conclude(db, evidence);
    if (result === undefined) await recordFailure(db, attempt, clock());
    else await forgetFailures(db, attempt.email);
    return result;
  });
}

/** Counts a guess that is already known to be wrong, or refuses it as one too many. */
export async function countFailure(services: Services, attempt: Attempt): Promise<void> {
  const wrong = async () => undefined;
  await throttled(services, attempt, wrong, wrong);
}
