import type { Credentials, PasswordChange, SignedIn } from '@employee-leave/core/schemas/auth';

import type { UserRow } from '../db/tables';
import { findUserRow, readUser } from '../people/users';
import { refuse, unauthenticated } from '../refusal';
import { instant, type Services } from '../services';
import { findAccount, noCode, setSecrets } from './accounts';
import { hashNewPassword, passwordMatches } from './passwords';
import { digest } from './secrets';
import { endSessionsOf, findSession, startSession, type Session } from './sessions';
import { throttled } from './throttle';

function codeMatches({ codeHash, codeExpiresAt }: UserRow, code: string, now: string): boolean {
  return codeHash === digest(code) && codeExpiresAt !== null && codeExpiresAt > now;
}

export async function signIn(
  services: Services,
  { email, password, code }: Credentials,
  address: string,
): Promise<SignedIn> {
  async function matchingHash() {
    if (password === undefined) return undefined;
    const stored = (await findAccount(services.db, { email }))?.passwordHash;
    return (await passwordMatches(stored, password)) ? stored : undefined;
  }

  const result = await throttled(services, { email, address }, matchingHash, async (db, hash) => {
    const nowMs = services.clock();
    const account = await findAccount(db, { email });
    if (!account?.active) return undefined;
    if (code === undefined) {
      // The password may have been changed while it was being checked.
      if (!hash || hash !== account.passwordHash) return undefined;
    } else {
      if (!codeMatches(account, code, instant(nowMs))) return undefined;
      await setSecrets(db, account.id, { ...noCode, passwordHash: null });
      await endSessionsOf(db, account.id);
    }
    return { token: await startSession(db, account.id, nowMs), user: await readUser(db, account) };
  });

  const message =
    code === undefined
      ? 'The e-mail or password is not right'
      : 'The e-mail or code is not right, or the code is used or expired';
  return result ?? refuse('bad_credentials', message);
}

export async function changePassword(
  services: Services,
  session: Session,
  { password, currentPassword }: PasswordChange,
  address: string,
): Promise<void> {
  const { email, passwordHash: oldHash } =
    (await findUserRow(services.db, session)) ?? unauthenticated();
  if (oldHash && currentPassword === undefined) {
    refuse('wrong_password', 'Enter your current password', 'currentPassword');
  }

  async function newHash() {
    const allowed = !oldHash || (await passwordMatches(oldHash, currentPassword ?? ''));
    return allowed ? hashNewPassword(password, 'password') : undefined;
  }

  // Throttled like a sign-in, or an unlocked phone could be used to guess the password.
  const changed = await throttled(services, { email, address }, newHash, async (db, hash) => {
    if (!(await findSession(db, session))) unauthenticated();
    if (!hash || (await findUserRow(db, session))?.passwordHash !== oldHash) return undefined;
    await setSecrets(db, session.id, { passwordHash: hash });
    await endSessionsOf(db, session.id, session);
    return true;
  });
  if (!changed) refuse('wrong_password', 'The current password is not right', 'currentPassword');
}
