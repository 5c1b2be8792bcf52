import {
  addDays,
  weekdayOf,
  yearOf,
  type CalendarDate,
  type DateRange,
} from '@employee-leave/core/calendar-date';

export interface WorkWeek extends DateRange {
  /** One date of the week: 0 is Monday and 4 is Friday. */
  day(index: number): CalendarDate;
  /** Part of the week, both days included. */
  days(first: number, last: number): DateRange;
}

export function weekStarting(monday: CalendarDate): WorkWeek {
  const day = (index: number) => addDays(monday, index);
  const days = (first: number, last: number) => ({ startDate: day(first), endDate: day(last) });
  return { ...days(0, 4), day, days };
}

export function mondayAfter(date: CalendarDate): CalendarDate {
  return addDays(date, 7 - ((weekdayOf(date) + 6) % 7));
}

/**
 * Monday to Friday of a coming week; 0 is the nearest. A week that New Year cuts in two is passed
 * over, so late in December the week is in the next year.
 */
export function comingWeek(today: CalendarDate, index = 0): WorkWeek {
  const week = weekStarting(mondayAfter(today));
  const whole = yearOf(week.endDate) === yearOf(week.startDate);
  if (whole && index === 0) return week;
  return comingWeek(week.startDate, whole ? index - 1 : index);
}
