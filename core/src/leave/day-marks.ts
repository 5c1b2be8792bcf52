import { addDays, datesIn, daysBetween, type CalendarDate, type DateRange } from '../calendar-date';
import { costOf, isWorkingDay, type WorkCalendar } from './working-days';

export const CHARGED = 'c';
const FREE = '-';
export const GIVEN_BACK = 'b';

/**
 * A stored request has one mark for each of its dates, so that what it costs on any date is known
 * without the week and holidays that it was counted under. Friday to Tuesday, with the Tuesday
 * given back, is "c--cb".
 */
export interface MarkedLeave {
  startDate: CalendarDate;
  dayMarks: string;
}

/** Marks each date by the calendar. What `earlierMarks` has as given back stays so. */
export function markDays(range: DateRange, calendar: WorkCalendar, earlierMarks = ''): string {
  const marks = datesIn(range).map((date, index) => {
    if (earlierMarks[index] === GIVEN_BACK) return GIVEN_BACK;
    return isWorkingDay(date, calendar) ? CHARGED : FREE;
  });
  return marks.join('');
}

/** The dates on which the person is away from work. */
export function chargedDates({ startDate, dayMarks }: MarkedLeave): CalendarDate[] {
  return Array.from(dayMarks).flatMap((mark, index) =>
    mark === CHARGED ? addDays(startDate, index) : [],
  );
}

/** Where the charged dates fall among the dates of a range. Its first date is 0. */
export function chargedPlaces({ startDate, dayMarks }: MarkedLeave, range: DateRange): number[] {
  const start = daysBetween(range.startDate, startDate);
  const last = Math.min(start + dayMarks.length - 1, daysBetween(range.startDate, range.endDate));
  const places = [];
  for (let place = Math.max(0, start); place <= last; place += 1) {
    if (dayMarks[place - start] === CHARGED) places.push(place);
  }
  return places;
}

export function chargedDays(leave: MarkedLeave & { halfDay: boolean }, within?: DateRange): number {
  const count = within
    ? chargedPlaces(leave, within).length
    : leave.dayMarks.split(CHARGED).length - 1;
  return costOf(count, leave.halfDay);
}

function rangesMatching({ startDate, dayMarks }: MarkedLeave, run: RegExp): DateRange[] {
  return Array.from(dayMarks.matchAll(run), ({ index, 0: marks }) => ({
    startDate: addDays(startDate, index),
    endDate: addDays(startDate, index + marks.length - 1),
  }));
}

const heldRun = new RegExp(`[^${GIVEN_BACK}]+`, 'g');
const givenBackRun = new RegExp(`${GIVEN_BACK}+`, 'g');

/** The dates that the request still holds, days off included. */
export function heldRanges(leave: MarkedLeave & DateRange): DateRange[] {
  const { startDate, endDate, dayMarks } = leave;
  return dayMarks.includes(GIVEN_BACK) ? rangesMatching(leave, heldRun) : [{ startDate, endDate }];
}

export function givenBackRanges(leave: MarkedLeave): DateRange[] {
  return leave.dayMarks.includes(GIVEN_BACK) ? rangesMatching(leave, givenBackRun) : [];
}
