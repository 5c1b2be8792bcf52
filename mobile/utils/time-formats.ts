import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDate } from '@employee-leave/core/format';
import { wallTimeOf, type TimeSpan } from '@employee-leave/core/zoned-time';

/** "8 Mar 2027, 09:41" on the organisation's clock. */
export function formatInstant(instant: string, timeZone: string): string {
  const { date, time } = wallTimeOf(instant, timeZone);
  return `${formatDate(date)}, ${time}`;
}

/** "Mon 8 Mar, 06:00 – 14:00". A night shift names both dates. */
export function formatShift(shift: TimeSpan, org: { timeZone: string; today: string }): string {
  const style = { weekday: true, impliedYear: yearOf(org.today) };
  const start = wallTimeOf(shift.startsAt, org.timeZone);
  const end = wallTimeOf(shift.endsAt, org.timeZone);
  const endDay = end.date === start.date ? '' : `${formatDate(end.date, style)}, `;
  return `${formatDate(start.date, style)}, ${start.time} – ${endDay}${end.time}`;
}
