import { expect, test } from 'vitest';

import { weekdayOf } from './calendar-date';
import { formatDayInMonth, formatMonth, weeksOfMonth, wholeMonth } from './calendar-month';

test.for([
  ['2027-02-28', '2027-02-01', '2027-02-28', 4],
  ['2028-02-01', '2028-02-01', '2028-02-29', 5],
  ['2027-08-31', '2027-08-01', '2027-08-31', 6],
  ['2027-12-15', '2027-12-01', '2027-12-31', 5],
])('the month of %s runs from %s to %s in %i rows', ([date, startDate, endDate, rows]) => {
  expect(wholeMonth(date)).toEqual({ startDate, endDate });
  const weeks = weeksOfMonth(date);
  expect(weeks).toHaveLength(rows);
  const days = weeks.flat().filter(Boolean);
  expect(days.map((day) => Number(day.slice(8)))).toEqual(days.map((_, index) => index + 1));
  expect(days.at(-1)).toBe(endDate);
  expect(weeks.flat().indexOf(startDate)).toBe((weekdayOf(startDate) + 6) % 7);
});

test('a month is named with its year, and a day with its weekday', () => {
  expect(formatMonth('2027-01-01')).toBe('January 2027');
  expect(formatDayInMonth('2027-03-08')).toBe('Monday 8');
});
