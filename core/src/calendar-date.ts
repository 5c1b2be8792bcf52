/**
 * A day on the calendar as `YYYY-MM-DD`. It is never an instant, so no time zone can move it,
 * and two of them compare as strings.
 */
export type CalendarDate = string;

/** Both ends are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const DAY_MS = 86_400_000;

// ECMAScript reads a date without a time as UTC, where every day has the same length.
export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Negative if `to` is the earlier one. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function yearOf(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function wholeYear(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function datesIn({ startDate, endDate }: DateRange): CalendarDate[] {
  const dates = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

export function isWithin(date: CalendarDate, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function rangesOverlap(a: DateRange, b: DateRange): boolean {
  return a.startDate <= b.endDate && b.startDate <= a.endDate;
}
