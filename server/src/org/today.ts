import type { CalendarDate } from '@employee-leave/core/calendar-date';
import { dateInZone } from '@employee-leave/core/zoned-time';

import { MINUTE_MS } from '../services';

const latest = new Map<string, { minute: number; date: CalendarDate }>();

/** A date changes only on a whole minute, so the slow zone lookup is made once in each. */
export function todayIn(timeZone: string, nowMs: number): CalendarDate {
  const minute = Math.floor(nowMs / MINUTE_MS);
  let known = latest.get(timeZone);
  if (known?.minute !== minute) {
    known = { minute, date: dateInZone(nowMs, timeZone) };
    latest.set(timeZone, known);
  }
  return known.date;
}
