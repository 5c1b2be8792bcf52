import { searchForm } from './text';

/** Crockford's base 32, which leaves out the letters that people mistake for digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Reads a code in any letter case, with or without spaces and dashes. */
export function readCode(typed: string): string {
  return searchForm(typed)
    .toUpperCase()
    .replace(/[\s\p{Cf}\u2010-\u2015\u2212-]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}
