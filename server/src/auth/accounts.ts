import type { Db, UserRow } from '../db/tables';
import { refuse } from '../refusal';
import { instant } from '../services';
import { CODE_LIFETIME_MS, newCode } from './secrets';
import { forgetFailures } from './throttle';

export function findAccount(db: Db, { email }: { email: string }): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export const noCode = { codeHash: null, codeExpiresAt: null };

export async function setSecrets(
  db: Db,
  userId: string,
  secrets: Partial<Pick<UserRow, 'passwordHash' | 'codeHash' | 'codeExpiresAt'>>,
): Promise<void> {
  await db.updateTable('users').set(secrets).where('id', '=', userId).execute();
}

/** Replaces the user's last code. Needs the accounts lock. */
export async function issueSignInCode(db: Db, user: UserRow, nowMs: number): Promise<string> {
  if (!user.active) refuse('invalid', 'This user is deactivated. Reactivate them first');
  const { code, codeHash } = newCode(3);
  await setSecrets(db, user.id, { codeHash, codeExpiresAt: instant(nowMs + CODE_LIFETIME_MS) });
  // Whoever needs a code has often just used up their tries on a forgotten password.
  await forgetFailures(db, user.email);
  return code;
}

/** Needs the accounts lock. */
export async function refuseTakenEmail(db: Db, email: string, field: string): Promise<void> {
  if (await findAccount(db, { email })) {
    refuse('duplicate', 'Someone already has an account with this e-mail', field);
  }
}
