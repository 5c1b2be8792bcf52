import { addDays, datesIn, weekdayOf, type CalendarDate, type DateRange } from '../calendar-date';

export interface WorkWeek {
  weekendDays: readonly number[];
  worksHolidays: boolean;
}

export interface WorkCalendar extends WorkWeek {
  holidays: Pick<ReadonlySet<CalendarDate>, 'has'>;
}

export interface LeaveDates extends DateRange {
  halfDay: boolean;
}

/** Someone without a weekend of their own has the organisation's. */
export function workWeekOf(
  user: { weekendDays: readonly number[] | null; worksHolidays: boolean },
  org: { weekendDays: readonly number[] },
): WorkWeek {
  return { weekendDays: user.weekendDays ?? org.weekendDays, worksHolidays: user.worksHolidays };
}

export function isWorkingDay(date: CalendarDate, calendar: WorkCalendar): boolean {
  if (calendar.weekendDays.includes(weekdayOf(date))) return false;
  return calendar.worksHolidays || !calendar.holidays.has(date);
}

/** What leave on this many working dates costs. */
export function costOf(dateCount: number, halfDay: boolean): number {
  return halfDay ? dateCount / 2 : dateCount;
}

export function countWorkingDays(leave: LeaveDates, calendar: WorkCalendar): number {
  const workingDates = datesIn(leave).filter((date) => isWorkingDay(date, calendar));
  return costOf(workingDates.length, leave.halfDay);
}

export interface FreeDates extends DateRange {
  /** Null for the person's ordinary days off. */
  holidayName: string | null;
}

/** The dates that cost nothing, in order. Neighbours with the same cause are joined. */
export function freeDates(
  range: DateRange,
  calendar: WorkWeek & { holidays: ReadonlyMap<CalendarDate, string> },
): FreeDates[] {
  const runs: FreeDates[] = [];
  for (const date of datesIn(range)) {
    if (isWorkingDay(date, calendar)) continue;
    const holidayName = calendar.worksHolidays ? null : (calendar.holidays.get(date) ?? null);
    const last = runs.at(-1);
    if (last?.holidayName === holidayName && addDays(last.endDate, 1) === date) last.endDate = date;
    else runs.push({ startDate: date, endDate: date, holidayName });
  }
  return runs;
}
