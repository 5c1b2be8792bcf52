import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, rangesOverlap, weekdayOf, wholeYear, yearOf } from './calendar-date';
import { anyDate, anyRange, holds } from './testing/properties';
import { inEveryZone } from './testing/zones';

inEveryZone(() => {
  test.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
    ['2027-03-27', 2, '2027-03-29'],
    ['2027-10-30', 2, '2027-11-01'],
  ])('%s plus %i days is %s', (date, days, expected) => {
    expect(addDays(date, days)).toBe(expected);
  });

  test('a date keeps its weekday and its year', () => {
    expect(['2027-03-07', '2027-03-08', '2027-03-13'].map(weekdayOf)).toEqual([0, 1, 6]);
    expect(Object.values(wholeYear(2027)).map(yearOf)).toEqual([2027, 2027]);
  });
});

test('adding days can be undone, and moves the weekday as far', () => {
  holds(
    fc.property(anyDate, fc.nat(800), (date, days) => {
      expect(addDays(addDays(date, days), -days)).toBe(date);
      expect(weekdayOf(addDays(date, days))).toBe((weekdayOf(date) + days) % 7);
    }),
  );
});

test('ranges overlap exactly when they share a date', () => {
  holds(
    fc.property(anyRange(20, 8), anyRange(20, 8), (a, b) => {
      expect(rangesOverlap(a, b)).toBe(a.dates.some((date) => b.dates.includes(date)));
    }),
  );
});
