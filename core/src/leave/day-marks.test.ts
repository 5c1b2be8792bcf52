import fc from 'fast-check';
import { expect, test } from 'vitest';

import { datesIn } from '../calendar-date';
import { anyCalendar, anyRange, holds } from '../testing/properties';
import {
  chargedDates,
  chargedDays,
  chargedPlaces,
  givenBackRanges,
  heldRanges,
  markDays,
} from './day-marks';
import { daysGivenBack, markGivenBack } from './give-back';
import { countWorkingDays } from './working-days';

test('a range counts only the charged dates inside it', () => {
  const leave = { startDate: '2027-04-29', dayMarks: 'cc--cbc', halfDay: false };
  expect(chargedDays(leave, { startDate: '2027-04-01', endDate: '2027-04-30' })).toBe(2);
  expect(chargedPlaces(leave, { startDate: '2027-05-01', endDate: '2027-05-31' })).toEqual([2, 4]);
});

test('the charged places of any range are those of the charged dates that it holds', () => {
  holds(
    fc.property(anyRange(30, 25), anyCalendar, anyRange(30, 25), (dates, calendar, range) => {
      const leave = { ...dates, dayMarks: markDays(dates, calendar) };
      expect(chargedPlaces(leave, range).map((place) => range.dates[place])).toEqual(
        chargedDates(leave).filter((date) => range.dates.includes(date)),
      );
    }),
  );
});

test('after any give-backs, each date is held or given back, and each day is charged or came back once', () => {
  const giveBacks = fc.array(anyRange(30, 8), { maxLength: 6 });
  holds(
    fc.property(anyRange(10, 25), anyCalendar, giveBacks, (range, calendar, ranges) => {
      const leave = { ...range, halfDay: false, dayMarks: markDays(range, calendar) };
      let cameBack = 0;
      const returnedDates = [];
      for (const dates of ranges) {
        cameBack += daysGivenBack({ chargedDates: chargedDates(leave), halfDay: false }, dates);
        const { dayMarks, returned } = markGivenBack(leave, dates);
        returnedDates.push(...returned.flatMap(datesIn));
        leave.dayMarks = dayMarks;
      }
      expect(chargedDays(leave) + cameBack).toBe(countWorkingDays(leave, calendar));
      expect(givenBackRanges(leave).flatMap(datesIn)).toEqual(returnedDates.sort());
      expect([...heldRanges(leave).flatMap(datesIn), ...returnedDates].sort()).toEqual(range.dates);
      expect(markDays(range, calendar, leave.dayMarks)).toBe(leave.dayMarks);
    }),
  );
});
