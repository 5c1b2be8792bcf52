import { dictionaryForm } from '@employee-leave/core/text';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

import { refuse } from '../refusal';

// Each hash takes 19 MB and one of Node's four worker threads, which files and photos need too.
const hashing = pLimit(2);

/** The library's default is argon2id with OWASP's recommended costs. */
export const hashSlowly = (secret: string) => hashing(() => hash(secret));

export async function hashNewPassword(password: string, field: string): Promise<string> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  // A common password is no better in other digits or between spaces.
  const plain = dictionaryForm(password);
  if (plain === '' || dictionary['passwords-common'].includes(plain)) {
    refuse('invalid', 'This password is too common. Choose one that is harder to guess', field);
  }
  return hashSlowly(password);
}

/** Takes as long without a stored hash, so that timing does not show which accounts exist. */
export async function secretMatches(
  stored: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (stored) return hashing(() => verify(stored, secret));
  await hashSlowly(secret);
  return false;
}
