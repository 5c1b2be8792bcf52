import { expect, test } from 'vitest';

import { describeAllowanceChange } from './allowance-change';

test.each([
  ['entitledDays', null, 16.8, 'Entitled days for 2027: not set → 16.8'],
  ['laterYearsDays', 25, null, 'Days for the years after 2027: 25 → as entitled'],
  ['carriedDays', null, 0, 'Days carried into 2027: automatic → 0'],
  ['carryLimit', 0, 5, 'Carry limit for 2027: 0 → 5'],
])('words a change of %s', (field, from, to, words) => {
  expect(describeAllowanceChange({ year: 2027, field, from, to })).toBe(words);
});
