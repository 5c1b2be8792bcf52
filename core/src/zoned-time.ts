import { Temporal } from 'temporal-polyfill';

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

function inZone(epochMs: number, timeZone: string) {
  return Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(timeZone);
}

export function dateInZone(epochMs: number, timeZone: string): CalendarDate {
  return inZone(epochMs, timeZone).toPlainDate().toString();
}

export function wallTimeOf(instant: string, timeZone: string): WallTime {
  const zoned = inZone(Date.parse(instant), timeZone);
  return {
    date: zoned.toPlainDate().toString(),
    time: zoned.toPlainTime().toString({ smallestUnit: 'minute' }),
  };
}

/** Undefined for a time that the clocks skip. A time that they repeat is its first occurrence. */
export function instantOf({ date, time }: WallTime, timeZone: string): string | undefined {
  const typed = Temporal.PlainDateTime.from(`${date}T${time}`);
  const zoned = typed.toZonedDateTime(timeZone);
  return zoned.toPlainDateTime().equals(typed)
    ? new Date(zoned.epochMilliseconds).toISOString()
    : undefined;
}

/** The dates that a span touches. One that ends at midnight does not touch the next day. */
export function datesOfSpan({ startsAt, endsAt }: TimeSpan, timeZone: string): DateRange {
  return {
    startDate: dateInZone(Date.parse(startsAt), timeZone),
    endDate: dateInZone(Date.parse(endsAt) - 1, timeZone),
  };
}

/** The IANA name in its usual letter case, or undefined when there is no such zone. */
export function readTimeZone(typed: string): string | undefined {
  if (!/^[a-z][\w/+-]*$/i.test(typed)) return undefined;
  try {
    return inZone(0, typed).timeZoneId;
  } catch {
    return undefined;
  }
}
