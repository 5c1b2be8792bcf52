import { addDays, wholeYear, yearOf, type CalendarDate, type DateRange } from '../calendar-date';
import type { Outcome, Problem } from '../problem';
import { countWorkingDays, type LeaveDates, type WorkCalendar } from './working-days';

const BACKDATING_DAYS = 30;

/** The share of a request that falls in one year. Each is stored as a request of its own. */
export interface LeavePart extends DateRange {
  year: number;
  days: number;
}

export interface LeaveContext extends WorkCalendar {
  today: CalendarDate;
  deductsAnnual: boolean;
  /** Whether a superior or an admin is entering it for someone else. */
  recorded?: boolean;
}

export const endBeforeStart: Problem = {
  code: 'invalid',
  message: 'The end date cannot be before the start date',
  field: 'endDate',
};

function earliestStart(today: CalendarDate, deductsAnnual: boolean, recorded: boolean) {
  if (recorded) {
    const lastYear = yearOf(today) - 1;
    const rule = `Leave can be recorded from 1 January ${lastYear} on`;
    return { date: wholeYear(lastYear).startDate, rule };
  }
  if (deductsAnnual) return { date: today, rule: 'Annual leave cannot start in the past' };
  const rule = `Leave can start at most ${BACKDATING_DAYS} days in the past`;
  return { date: addDays(today, -BACKDATING_DAYS), rule };
}

export function allowedLeaveDates(
  today: CalendarDate,
  deductsAnnual: boolean,
  recorded = false,
): DateRange {
  return {
    startDate: earliestStart(today, deductsAnnual, recorded).date,
    endDate: wholeYear(yearOf(today) + 1).endDate,
  };
}

function checkDates(leave: LeaveDates, context: LeaveContext): Problem | undefined {
  if (leave.endDate < leave.startDate) return endBeforeStart;
  if (leave.halfDay && leave.endDate !== leave.startDate) {
    const message = 'A half day is for single-day requests only';
    return { code: 'invalid', message, field: 'halfDay' };
  }
  const { today, deductsAnnual, recorded = false } = context;
  const allowed = allowedLeaveDates(today, deductsAnnual, recorded);
  if (leave.startDate < allowed.startDate) {
    const message = earliestStart(today, deductsAnnual, recorded).rule;
    return { code: 'date_out_of_range', message, field: 'startDate' };
  }
  if (leave.endDate > allowed.endDate) {
    const message = `Leave must end by 31 December ${yearOf(allowed.endDate)}`;
    return { code: 'date_out_of_range', message, field: 'endDate' };
  }
  return undefined;
}

/** Splits at each New Year, earliest first, and drops a part without a working day. */
export function splitByYear(leave: LeaveDates, calendar: WorkCalendar): LeavePart[] {
  const parts: LeavePart[] = [];
  for (let year = yearOf(leave.startDate); year <= yearOf(leave.endDate); year += 1) {
    const bounds = wholeYear(year);
    const startDate = leave.startDate > bounds.startDate ? leave.startDate : bounds.startDate;
    const endDate = leave.endDate < bounds.endDate ? leave.endDate : bounds.endDate;
    const days = countWorkingDays({ startDate, endDate, halfDay: leave.halfDay }, calendar);
    if (days > 0) parts.push({ year, startDate, endDate, days });
  }
  return parts;
}

/** Turns the picked dates into the requests that would be stored, or says why they cannot be. */
export function planLeave(leave: LeaveDates, context: LeaveContext): Outcome<LeavePart[]> {
  const problem = checkDates(leave, context);
  if (problem) return { problem };
  const parts = splitByYear(leave, context);
  if (parts.length > 0) return { value: parts };
  return {
    problem: { code: 'no_working_days', message: 'Selected dates contain no working days' },
  };
}
