import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CODE_ALPHABET, mayBeSignInCode, readCode } from './one-time-code';
import { holds } from './testing/properties';

test.each([
  '7K01-QX9M',
  ' 7k01 qx9m\n',
  '7K01–QX9M',
  '7K01\u2011QX9M',
  '7KOI-QX9M',
  '“7K01-QX9M”.',
  '*7K01_QX9M*',
  '7K01ーQX9M',
  '7kol-qx9m',
  '７Ｋ０１－ＱＸ９Ｍ',
  '۷K۰۱-QX۹M',
  '\u202a7K01\u2060-\u2060QX9M\u202c',
])('reads %j', (typed) => {
  expect(readCode(typed)).toBe('7K01QX9M');
});

test('each character carries five bits', () => {
  expect(new Set(CODE_ALPHABET).size).toBe(32);
});

test('any code survives any letter case and any separators', () => {
  const key = fc.record({
    character: fc.constantFrom(...CODE_ALPHABET),
    lower: fc.boolean(),
    gap: fc.constantFrom('', ' ', '-', '—', '\u00a0'),
  });
  holds(
    fc.property(fc.array(key, { minLength: 8 }), (keys) => {
      const typed = keys.map(
        ({ character, lower, gap }) => (lower ? character.toLowerCase() : character) + gap,
      );
      expect(readCode(typed.join(''))).toBe(keys.map(({ character }) => character).join(''));
    }),
  );
});

test('only twelve characters of the alphabet may be a sign-in code', () => {
  const typed = ['7K01-QX9M-22AB', ' 7k01qx9m22ab', '7K01-QX9M', 'tea at the north gate'];
  expect(typed.map(mayBeSignInCode)).toEqual([true, true, false, false]);
});
