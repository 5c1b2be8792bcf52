// Not a Temporal polyfill: those ask Intl for the ISO calendar, whose parts Hermes mislabels on iOS.
import { DateTime } from 'luxon';

import type { CalendarDate, DateRange } from './calendar-date';

/** What a clock on the wall shows: a date and `HH:mm`. */
export interface WallTime {
  date: CalendarDate;
  time: string;
}

export interface TimeSpan {
  startsAt: string;
  endsAt: string;
}

const MAX_KNOWN_MINUTES = 2000;
// A zone lookup is slow, and the same few minutes come up again and again: now, and shift changes.
const knownMinutes = new Map<string, string>();

function wallTimeAt(epochMs: number, zone: string): WallTime {
  const key = `${Math.floor(epochMs / 60_000)} ${zone}`;
  const iso = knownMinutes.get(key) ?? DateTime.fromMillis(epochMs, { zone }).toISO();
  if (!iso) throw new RangeError(`There is no time ${epochMs} in the zone ${zone}`);
  if (knownMinutes.size >= MAX_KNOWN_MINUTES) knownMinutes.clear();
  knownMinutes.set(key, iso);
  return { date: iso.slice(0, 10), time: iso.slice(11, 16) };
}

export function dateInZone(epochMs: number, timeZone: string): CalendarDate {
  return wallTimeAt(epochMs, timeZone).date;
}

export function wallTimeOf(instant: string, timeZone: string): WallTime {
  return wallTimeAt(Date.parse(instant), timeZone);
}

/** Undefined for a time that the clocks skip. A time that they repeat is its first occurrence. */
export function instantOf({ date, time }: WallTime, zone: string): string | undefined {
  const zoned = DateTime.fromISO(`${date}T${time}`, { zone });
  if (!zoned.toISO()?.startsWith(`${date}T${time}`)) return undefined;
  const occurrences = zoned.getPossibleOffsets().map((occurrence) => occurrence.toMillis());
  return new Date(Math.min(...occurrences)).toISOString();
}

/** The dates that a span touches. One that ends at midnight does not touch the next day. */
export function datesOfSpan({ startsAt, endsAt }: TimeSpan, timeZone: string): DateRange {
  return {
    startDate: dateInZone(Date.parse(startsAt), timeZone),
    endDate: dateInZone(Date.parse(endsAt) - 1, timeZone),
  };
}
