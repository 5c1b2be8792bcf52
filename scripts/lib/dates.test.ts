import { addDays, weekdayOf, yearOf } from '@employee-leave/core/calendar-date';
import { expect, test } from 'vitest';

import { comingWeek } from './dates';

test('on any date, coming weeks are Monday to Friday, in order, and each inside one year', () => {
  for (let today = '2027-01-01'; today < '2034-01-01'; today = addDays(today, 1)) {
    const [first, second] = [comingWeek(today), comingWeek(today, 1)];
    expect(today < first.startDate && first.endDate < second.startDate).toBe(true);
    for (const { startDate, endDate } of [first, second]) {
      expect([weekdayOf(startDate), weekdayOf(endDate), yearOf(endDate)]).toEqual([
        1,
        5,
        yearOf(startDate),
      ]);
    }
  }
});

test('the week that New Year cuts is passed over', () => {
  expect(comingWeek('2029-12-20').startDate).toBe('2029-12-24');
  expect(comingWeek('2029-12-20', 1).startDate).toBe('2030-01-07');
});
