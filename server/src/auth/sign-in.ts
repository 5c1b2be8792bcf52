import type { SignedIn } from '@employee-leave/core/schemas/auth';

import { refuse } from '../refusal';
import type { Services } from '../services';
import { findAccount } from './accounts';
import { secretMatches } from './passwords';
import { startSession } from './sessions';
import { throttled, type Attempt } from './throttle';

export async function signInWithPassword(
  services: Services,
  attempt: Attempt,
  password: string,
): Promise<SignedIn> {
  async function matchingHash() {
    const stored = (await findAccount(services.db, attempt))?.passwordHash;
    return (await secretMatches(stored, password)) ? stored : undefined;
  }

  const signedIn = await throttled(services, attempt, matchingHash, async (db, hash) => {
    const account = await findAccount(db, attempt);
    // The password may have been changed while it was being checked.
    if (!account?.active || !hash || hash !== account.passwordHash) return undefined;
    return startSession(db, account, services.clock());
  });
  const message = 'The e-mail or password is not right. Your administrator can help you back in';
  return signedIn ?? refuse('bad_credentials', message);
}
