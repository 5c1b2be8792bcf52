import { addDays, weekdayOf, type CalendarDate, type DateRange } from '../calendar-date';

export interface WorkCalendar {
  weekendDays: readonly number[];
  holidays: ReadonlySet<CalendarDate>;
}

export interface LeaveDates extends DateRange {
  halfDay: boolean;
}

export function countWorkingDays(leave: LeaveDates, calendar: WorkCalendar): number {
  let days = 0;
  for (let date = leave.startDate; date <= leave.endDate; date = addDays(date, 1)) {
    if (!calendar.weekendDays.includes(weekdayOf(date)) && !calendar.holidays.has(date)) days += 1;
  }
  return leave.halfDay ? days / 2 : days;
}
