import fc from 'fast-check';
import { expect, test } from 'vitest';

import { holds } from '../testing/properties';
import { typedAllowanceDays } from './allowance';

test.each([
  ['0', 0],
  [' 12 ', 12],
  ['12.', 12],
  ['012', 12],
  ['12,5', 12.5],
  ['16,8', 16.8],
  ['12.50', 12.5],
  ['12½', 12.5],
  ['12 ½', 12.5],
  ['12\u00a0½', 12.5],
  ['½', 0.5],
  [',5', 0.5],
  ['١٢٫٥', 12.5],
  ['१२', 12],
  ['１２．５', 12.5],
  ['366', 366],
])('reads "%s" as %d', (typed, days) => {
  expect(typedAllowanceDays.parse(typed)).toBe(days);
});

test.each(['', ' ', '-1', '366.5', '12.25', '1,000', '1 2', '1e2', '0x10', '12,5,0', 'ten', '¼'])(
  'refuses "%s" with the rule',
  (typed) => {
    const { error } = typedAllowanceDays.safeParse(typed);
    expect(error.issues).toMatchObject([{ message: 'Enter 0 to 366 days, in steps of 0.1' }]);
  },
);

test('reads every allowance as each locale writes it', () => {
  const locale = fc.constantFrom('en', 'de', 'fr', 'ar-EG', 'fa', 'mr', 'bn');
  holds(
    fc.property(fc.nat(3660), locale, (tenths, language) => {
      expect(typedAllowanceDays.parse((tenths / 10).toLocaleString(language))).toBe(tenths / 10);
    }),
  );
});
