import { addDays, isWithin, weekdayOf, type CalendarDate, type DateRange } from './calendar-date';

const monthName = new Intl.DateTimeFormat('en-GB', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

const weekdayName = new Intl.DateTimeFormat('en-GB', { weekday: 'long', timeZone: 'UTC' });

const firstOfMonth = (date: CalendarDate) => `${date.slice(0, 7)}-01`;

/** The month that the date is in. */
export function wholeMonth(date: CalendarDate): DateRange {
  const startDate = firstOfMonth(date);
  return { startDate, endDate: addDays(firstOfMonth(addDays(startDate, 31)), -1) };
}

/** "July 2027". */
export function formatMonth(date: CalendarDate): string {
  return monthName.format(new Date(date));
}

export const dayOfMonth = (date: CalendarDate) => Number(date.slice(8));

/** "Monday 8", for where the month is known. */
export function formatDayInMonth(date: CalendarDate): string {
  return `${weekdayName.format(new Date(date))} ${dayOfMonth(date)}`;
}

/** The date's month in rows from Monday to Sunday, with null for the days of other months. */
export function weeksOfMonth(date: CalendarDate): (CalendarDate | null)[][] {
  const month = wholeMonth(date);
  const weeks = [];
  let monday = addDays(month.startDate, -((weekdayOf(month.startDate) + 6) % 7));
  for (; monday <= month.endDate; monday = addDays(monday, 7)) {
    const week = Array.from({ length: 7 }, (_, offset) => addDays(monday, offset));
    weeks.push(week.map((day) => (isWithin(day, month) ? day : null)));
  }
  return weeks;
}
