import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { yearOf, type CalendarDate, type DateRange } from './calendar-date';

interface DateStyle {
  weekday?: boolean;
  /** Dates in this year are written without it. */
  impliedYear?: number;
}

/** "12", "7.5" or "−2". */
export function formatDayCount(days: number): string {
  return String(days).replace('-', '\u2212');
}

/** "½ day", "1 day" or "7.5 days". */
export function formatDays(days: number): string {
  if (days === 0.5) return '½ day';
  return `${formatDayCount(days)} ${Math.abs(days) === 1 ? 'day' : 'days'}`;
}

// parseISO and format both work in local time, so the date that goes in comes out.
function write(date: CalendarDate, { weekday }: DateStyle, rest: string): string {
  return format(parseISO(date), `${weekday ? 'EEE ' : ''}d${rest}`);
}

/** "8 Mar 2027", or "Mon 8 Mar" with a weekday and an implied year. */
export function formatDate(date: CalendarDate, style: DateStyle = {}): string {
  return write(date, style, yearOf(date) === style.impliedYear ? ' MMM' : ' MMM yyyy');
}

/** "8 – 12 Mar 2027": a month or year that both ends share is written once. */
export function formatDateRange({ startDate, endDate }: DateRange, style: DateStyle = {}): string {
  if (startDate === endDate) return formatDate(endDate, style);
  if (yearOf(startDate) !== yearOf(endDate)) {
    const withYear = { weekday: style.weekday };
    return `${formatDate(startDate, withYear)} – ${formatDate(endDate, withYear)}`;
  }
  const sameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return `${write(startDate, style, sameMonth ? '' : ' MMM')} – ${formatDate(endDate, style)}`;
}

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** The days that someone works: "Mon – Fri", "Thu – Sun" or "Mon, Wed, Fri". 0 is Sunday. */
export function formatWorkingWeek(weekendDays: readonly number[]): string {
  const works = (day: number) => !weekendDays.includes(day % 7);
  const nameOf = (day: number) => WEEKDAY_NAMES[day % 7];
  const days = [1, 2, 3, 4, 5, 6, 7].filter(works);
  if (days.length === 7) return 'every day';
  const [first, ...otherStarts] = days.filter((day) => !works(day - 1));
  return first !== undefined && otherStarts.length === 0 && days.length > 2
    ? `${nameOf(first)} – ${nameOf(first + days.length - 1)}`
    : days.map(nameOf).join(', ');
}
