import { addDays, isWithin, type CalendarDate, type DateRange } from '../calendar-date';
import { noteRequired } from '../decision';
import { formatDateRange } from '../format';
import type { Problem } from '../problem';
import { CHARGED, GIVEN_BACK, givenBackRanges, type MarkedLeave } from './day-marks';
import { endBeforeStart } from './plan';
import type { LeaveStatus } from './status';
import { costOf } from './working-days';

export function checkGiveBack(
  request: DateRange & { status: LeaveStatus; givenBackDates: readonly DateRange[] },
  input: DateRange & { note?: string | null },
): Problem | undefined {
  if (request.status !== 'Approved') {
    const message = `Only approved leave can be given back, and this request is ${request.status.toLowerCase()}`;
    return { code: request.status === 'Pending' ? 'invalid' : 'already_decided', message };
  }
  if (input.endDate < input.startDate) return endBeforeStart;
  for (const field of ['startDate', 'endDate'] as const) {
    if (isWithin(input[field], request)) continue;
    const message = `Choose dates within ${formatDateRange(request)}`;
    return { code: 'date_out_of_range', message, field };
  }
  const holdsInput = (range: DateRange) =>
    isWithin(input.startDate, range) && isWithin(input.endDate, range);
  if (request.givenBackDates.some(holdsInput)) {
    return { code: 'already_decided', message: 'These dates have already been given back' };
  }
  return input.note ? undefined : noteRequired;
}

/** How far the request's days would drop. */
export function daysGivenBack(
  request: { chargedDates: readonly CalendarDate[]; halfDay: boolean },
  range: DateRange,
): number {
  const dates = request.chargedDates.filter((date) => isWithin(date, range));
  return costOf(dates.length, request.halfDay);
}

/**
 * The request's marks once the range is given back, and the dates that came back just now. The
 * last charged date takes the days off with it, or a weekend would outlive the leave around it.
 */
export function markGivenBack(
  { startDate, dayMarks: before }: MarkedLeave,
  range: DateRange,
): { dayMarks: string; returned: DateRange[]; isWhole: boolean } {
  const marks = Array.from(before, (mark, index) =>
    isWithin(addDays(startDate, index), range) ? GIVEN_BACK : mark,
  );
  if (before.includes(CHARGED) && !marks.includes(CHARGED)) marks.fill(GIVEN_BACK);
  const changes = marks.map((mark, index) => (mark === before[index] ? ' ' : mark));
  return {
    dayMarks: marks.join(''),
    returned: givenBackRanges({ startDate, dayMarks: changes.join('') }),
    isWhole: marks.every((mark) => mark === GIVEN_BACK),
  };
}
