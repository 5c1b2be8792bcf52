import { CODE_ALPHABET, readCode } from '@employee-leave/core/one-time-code';
import { hash, randomBytes, randomInt } from 'node:crypto';

import { DAY_MS } from '../services';

export const CODE_LIFETIME_MS = 7 * DAY_MS;

/** A fast hash is enough for tokens and codes, which are random and too long to guess. */
export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Groups of four characters, each group 20 random bits. */
export function newCode(groups: number): { code: string; codeHash: string } {
  const character = () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  const group = () => Array.from({ length: 4 }, character).join('');
  const code = Array.from({ length: groups }, group).join('-');
  return { code, codeHash: digest(readCode(code)) };
}
