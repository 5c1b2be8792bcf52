import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyCalendar, anyRange, holds } from '../testing/properties';
import { inEveryZone } from '../testing/zones';
import { splitByYear } from './plan';
import { countWorkingDays, freeDates } from './working-days';

const cases = [
  ['a plain week', '2027-03-08', '2027-03-12', {}, { 2027: 5 }],
  ['a midweek holiday', '2027-03-08', '2027-03-12', { holidays: ['2027-03-10'] }, { 2027: 4 }],
  ['a Saturday holiday', '2027-03-08', '2027-03-15', { holidays: ['2027-03-13'] }, { 2027: 6 }],
  ['nothing but a weekend', '2027-03-13', '2027-03-14', {}, {}],
  ['half a Wednesday', '2027-03-10', '2027-03-10', { halfDay: true }, { 2027: 0.5 }],
  ['half a Saturday', '2027-03-13', '2027-03-13', { halfDay: true }, {}],
  ['half a holiday', '2027-03-10', '2027-03-10', { halfDay: true, holidays: ['2027-03-10'] }, {}],
  ['the start of summer time', '2027-03-26', '2027-03-29', {}, { 2027: 2 }],
  ['the end of summer time', '2027-10-29', '2027-11-01', {}, { 2027: 2 }],
  ['a skipped midnight in Chile', '2027-09-03', '2027-09-06', { weekendDays: [] }, { 2027: 4 }],
  ['29 February', '2028-02-28', '2028-03-01', {}, { 2028: 3 }],
  ['New Year', '2027-12-27', '2028-01-04', {}, { 2027: 5, 2028: 2 }],
  [
    'a January holiday',
    '2027-12-27',
    '2028-01-04',
    { holidays: ['2028-01-03'] },
    { 2027: 5, 2028: 1 },
  ],
  ['a new year that adds no working day', '2027-12-31', '2028-01-02', {}, { 2027: 1 }],
  ['an old year that adds no working day', '2028-12-30', '2029-01-02', {}, { 2029: 2 }],
  ['Friday and Saturday off', '2027-03-11', '2027-03-14', { weekendDays: [5, 6] }, { 2027: 2 }],
  ['only Sunday off', '2027-03-08', '2027-03-14', { weekendDays: [0] }, { 2027: 6 }],
  ['no day off', '2027-03-08', '2027-03-14', { weekendDays: [] }, { 2027: 7 }],
  ['twelve months', '2027-06-01', '2028-05-31', {}, { 2027: 154, 2028: 108 }],
];

inEveryZone(() => {
  test.each(cases)('counts %s', (_, startDate, endDate, options, daysByYear) => {
    const { halfDay = false, weekendDays = [6, 0], holidays = [] } = options;
    const calendar = { weekendDays, holidays: new Set(holidays) };
    const parts = splitByYear({ startDate, endDate, halfDay }, calendar);
    expect(Object.fromEntries(parts.map(({ year, days }) => [year, days]))).toEqual(daysByYear);
  });
});

// 5 January 1970 was a Monday.
const weekday = (date) => (1 + (Date.parse(date) - Date.parse('1970-01-05')) / 86_400_000) % 7;

const workingDates = (dates, { weekendDays, holidays }) =>
  dates.filter((date) => !weekendDays.includes(weekday(date)) && !holidays.has(date));

test('the count is the number of dates that are neither weekend nor holiday', () => {
  holds(
    fc.property(anyRange(1400, 60), anyCalendar, (range, calendar) => {
      const counted = countWorkingDays({ ...range, halfDay: false }, calendar);
      expect(counted).toBe(workingDates(range.dates, calendar).length);
    }),
  );
});

test('a split gives each year that has a working day its own dates and days, in order', () => {
  holds(
    fc.property(anyRange(700, 760), anyCalendar, (range, calendar) => {
      const expected = [2026, 2027, 2028, 2029].flatMap((year) => {
        const dates = range.dates.filter((date) => date.startsWith(String(year)));
        const days = workingDates(dates, calendar).length;
        return days === 0 ? [] : [{ year, startDate: dates[0], endDate: dates.at(-1), days }];
      });
      expect(splitByYear({ ...range, halfDay: false }, calendar)).toEqual(expected);
    }),
  );
});

test('says which dates cost nothing: a holiday by its name, and days off together', () => {
  const range = { startDate: '2027-12-23', endDate: '2027-12-28' };
  const holidays = new Map([
    ['2027-12-24', 'Christmas Eve'],
    ['2027-12-28', 'Bank holiday'],
  ]);
  const weekend = { startDate: '2027-12-25', endDate: '2027-12-26', holidayName: null };
  expect(freeDates(range, { weekendDays: [6, 0], worksHolidays: false, holidays })).toEqual([
    { startDate: '2027-12-24', endDate: '2027-12-24', holidayName: 'Christmas Eve' },
    weekend,
    { startDate: '2027-12-28', endDate: '2027-12-28', holidayName: 'Bank holiday' },
  ]);
  expect(freeDates(range, { weekendDays: [6, 0], worksHolidays: true, holidays })).toEqual([
    weekend,
  ]);
});
