import { dictionaryForm } from './text';

/** Crockford's base 32, which leaves out the letters that people mistake for digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Reads a code in any letter case, without the spaces, dashes or other marks typed with it. */
export function readCode(typed: string): string {
  return dictionaryForm(typed)
    .toUpperCase()
    .replace(/[^\p{Lu}\p{Lo}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Whether text has the shape of the code that an administrator hands out: three groups of four. */
export function mayBeSignInCode(typed: string): boolean {
  return new RegExp(`^[${CODE_ALPHABET}]{12}$`).test(readCode(typed));
}
