import type { SignedIn } from '@employee-leave/core/schemas/auth';

import type { Db } from '../db/tables';
import { refuse } from '../refusal';
import { DAY_MS, instant, type Services } from '../services';
import type { PublicKey } from '../writes/keys';
import { withAccountsLock } from '../writes/locks';
import { closeKey, findReceipt, refuseIfClosed, storeReceipt } from '../writes/receipts';
import { findAccount, noCode, setSecrets } from './accounts';
import { hashSlowly, secretMatches } from './passwords';
import { digest } from './secrets';
import { endSessionsOf, findSession, startSession } from './sessions';
import { countFailure, forgetFailures, type Attempt } from './throttle';

const REPEATABLE_MS = DAY_MS;

type CodeAttempt = Attempt & PublicKey & { code: string };

async function holderOfCode(db: Db, { email, code }: CodeAttempt, nowMs: number) {
  const account = await findAccount(db, { email });
  const isValid = account?.active && (account.codeExpiresAt ?? '') > instant(nowMs);
  return isValid && account.codeHash === digest(code) ? account : undefined;
}

async function useUpCode({ db: database, clock }: Services, attempt: CodeAttempt) {
  const { key, settleOnly, code, email } = attempt;
  const holder = await holderOfCode(database, attempt, clock());
  if (!holder) return undefined;
  if (key && settleOnly) {
    await closeKey(database, { ownerId: holder.id, key }, instant(clock()));
    return undefined;
  }

  const receipt = key && { ownerId: holder.id, key, fingerprint: await hashSlowly(code) };
  return withAccountsLock(database, async (db) => {
    const nowMs = clock();
    if (!(await holderOfCode(db, attempt, nowMs))) return undefined;
    await setSecrets(db, holder.id, { ...noCode, passwordHash: null });
    await endSessionsOf(db, holder.id);
    await forgetFailures(db, email);
    const signedIn = await startSession(db, holder, nowMs);
    const sessionHash = digest(signedIn.token);
    if (receipt) await storeReceipt(db, { ...receipt, sessionHash, createdAt: instant(nowMs) });
    return signedIn;
  });
}

/** A used code gives another token under its own key, until the account has moved on in any way. */
async function repeatSignIn({ db: database, clock }: Services, { email, code, key }: CodeAttempt) {
  const ownerId = (await findAccount(database, { email }))?.id;
  const receipt = ownerId && key ? await findReceipt(database, { ownerId, key }) : undefined;
  refuseIfClosed(receipt);
  const tokenHash = receipt?.sessionHash;
  if (!tokenHash || receipt.createdAt <= instant(clock() - REPEATABLE_MS)) return undefined;
  if (!(await secretMatches(receipt.fingerprint, code))) return undefined;

  return withAccountsLock(database, async (db) => {
    const account = await findAccount(db, { email });
    if (!account || account.passwordHash || account.codeHash) return undefined;
    return (await findSession(db, { tokenHash })) && startSession(db, account, clock());
  });
}

/** A right code is never throttled: it is too long to guess, and it is how people get back in. */
export async function signInWithCode(services: Services, attempt: CodeAttempt): Promise<SignedIn> {
  const signedIn = (await useUpCode(services, attempt)) ?? (await repeatSignIn(services, attempt));
  if (signedIn) return signedIn;
  await countFailure(services, attempt);
  refuse(
    'bad_credentials',
    'The e-mail or code is not right, or the code is used or expired. Your administrator can give you a new one',
  );
}
