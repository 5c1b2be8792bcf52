import { expect, test } from 'vitest';

import { formatDate, formatDateRange, formatDays, formatWorkingWeek } from './format';
import { inEveryZone } from './testing/zones';

test.each([
  [0, '0 days'],
  [-0, '0 days'],
  [0.5, '½ day'],
  [1, '1 day'],
  [7.5, '7.5 days'],
  [-1, '−1 day'],
  [-0.5, '−0.5 days'],
])('%d is "%s"', (days, text) => {
  expect(formatDays(days)).toBe(text);
});

test.each([
  [[6, 0], 'Mon – Fri'],
  [[5, 6], 'Sun – Thu'],
  [[1, 2, 3], 'Thu – Sun'],
  [[2, 3, 4], 'Fri – Mon'],
  [[0, 2, 4, 6], 'Mon, Wed, Fri'],
  [[1, 2, 3, 4, 5], 'Sat, Sun'],
  [[], 'every day'],
])('with %j off, someone works %s', (weekendDays, text) => {
  expect(formatWorkingWeek(weekendDays)).toBe(text);
});

inEveryZone(() => {
  test.each([
    ['2027-01-01', {}, '1 Jan 2027'],
    ['2027-12-31', { impliedYear: 2028 }, '31 Dec 2027'],
    ['2027-09-05', { weekday: true, impliedYear: 2027 }, 'Sun 5 Sep'],
  ])('writes %s with %j', (date, style, text) => {
    expect(formatDate(date, style)).toBe(text);
  });

  test.each([
    ['2027-03-08', '2027-03-08', {}, '8 Mar 2027'],
    ['2027-03-08', '2027-03-12', { weekday: true }, 'Mon 8 – Fri 12 Mar 2027'],
    ['2027-03-29', '2027-04-02', { impliedYear: 2027 }, '29 Mar – 2 Apr'],
    ['2027-03-08', '2028-03-10', { impliedYear: 2027 }, '8 Mar 2027 – 10 Mar 2028'],
  ])('writes %s to %s with %j', (startDate, endDate, style, text) => {
    expect(formatDateRange({ startDate, endDate }, style)).toBe(text);
  });
});
