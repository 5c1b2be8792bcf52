import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDate } from '@employee-leave/core/format';
import { wallTimeOf, type TimeSpan } from '@employee-leave/core/zoned-time';

import { clockFor } from './clock';

/** "8 Mar 2027, 09:41" on the organisation's clock. */
export function formatInstant(instant: string, timeZone: string): string {
  const { zone, suffix } = clockFor(timeZone);
  const { date, time } = wallTimeOf(instant, zone);
  return `${formatDate(date)}, ${time}${suffix}`;
}

/** "Mon 8 Mar, 06:00 – 14:00". A night shift names both dates. */
export function formatShift(shift: TimeSpan, org: { timeZone: string; today: string }): string {
  const style = { weekday: true, impliedYear: yearOf(org.today) };
  const { zone, suffix } = clockFor(org.timeZone);
  const start = wallTimeOf(shift.startsAt, zone);
  const end = wallTimeOf(shift.endsAt, zone);
  const endDay = end.date === start.date ? '' : `${formatDate(end.date, style)}, `;
  return `${formatDate(start.date, style)}, ${start.time} – ${endDay}${end.time}${suffix}`;
}

/** For a row's title. A night shift is too long for one line, so its end starts the second. */
export function formatShiftTitle(...shiftAndOrg: Parameters<typeof formatShift>): string {
  return formatShift(...shiftAndOrg).replace(/– (?=\D)/, '–\n');
}
