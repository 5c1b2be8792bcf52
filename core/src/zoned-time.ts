// Not a Temporal polyfill: those ask Intl for the ISO calendar, whose parts Hermes mislabels on iOS.
import { DAY_MS, type CalendarDate, type DateRange } from './calendar-date';

/** What a clock on the wall shows: a date and `HH:mm`. */
export interface WallTime {
  date: CalendarDate;
  time: string;
}

export interface TimeSpan {
  startsAt: string;
  endsAt: string;
}

// Making a formatter takes far longer than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** Zone rules come from the system, and a phone may lack a new or renamed zone. */
export function isKnownZone(timeZone: string): boolean {
  try {
    formatterFor(timeZone);
    return true;
  } catch {
    return false;
  }
}

function wallTimeAt(epochMs: number, timeZone: string): WallTime {
  // Such as "03/08/2027, 09:41". Engines differ in the punctuation, and some write midnight as 24.
  const written = formatterFor(timeZone).format(epochMs);
  const [month, day, year = '', hour, minute] = written.match(/\d+/g) ?? [];
  return {
    date: `${year.padStart(4, '0')}-${month}-${day}`,
    time: `${hour === '24' ? '00' : hour}:${minute}`,
  };
}

const readAsUtc = ({ date, time }: WallTime) => Date.parse(`${date}T${time}Z`);

export function dateInZone(epochMs: number, timeZone: string): CalendarDate {
  return wallTimeAt(epochMs, timeZone).date;
}

export function wallTimeOf(instant: string, timeZone: string): WallTime {
  return wallTimeAt(Date.parse(instant), timeZone);
}

/** Undefined for a time that the clocks skip. A time that they repeat is its first occurrence. */
export function instantOf(wanted: WallTime, timeZone: string): string | undefined {
  const wall = readAsUtc(wanted);
  if (Number.isNaN(wall)) return undefined;
  const wallAt = (epochMs: number) => readAsUtc(wallTimeAt(epochMs, timeZone));
  // The zone's offset is the one of the day before or, after a clock change, of the day after.
  const instant = [wall - DAY_MS, wall + DAY_MS]
    .map((nearby) => wall - (wallAt(nearby) - nearby))
    .find((candidate) => wallAt(candidate) === wall);
  return instant === undefined ? undefined : new Date(instant).toISOString();
}

/** The dates that a span touches. One that ends at midnight does not touch the next day. */
export function datesOfSpan({ startsAt, endsAt }: TimeSpan, timeZone: string): DateRange {
  return {
    startDate: dateInZone(Date.parse(startsAt), timeZone),
    endDate: dateInZone(Date.parse(endsAt) - 1, timeZone),
  };
}
