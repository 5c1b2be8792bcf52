import { searchForm } from '@employee-leave/core/text';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

import { refuse } from '../refusal';

// Each hash takes 19 MB and one of Node's four worker threads, which files and photos need too.
const hashing = pLimit(2);

/** The library's default is argon2id with OWASP's recommended costs. */
const hashPassword = (password: string) => hashing(() => hash(password));

export async function hashNewPassword(password: string, field: string): Promise<string> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  // A common password is no better in other digits or between spaces.
  const plain = searchForm(password);
  if (plain === '' || dictionary['passwords-common'].includes(plain)) {
    refuse('invalid', 'This password is too common. Choose one that is harder to guess', field);
  }
  return hashPassword(password);
}

/** Takes as long without a stored hash, so that timing does not show which accounts exist. */
export async function passwordMatches(
  stored: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (stored) return hashing(() => verify(stored, password));
  await hashPassword(password);
  return false;
}
