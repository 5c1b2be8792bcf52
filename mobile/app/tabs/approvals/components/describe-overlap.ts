import { yearOf, type CalendarDate } from '@employee-leave/core/calendar-date';
import { formatDateRange } from '@employee-leave/core/format';
import type { TeamOverlap } from '@employee-leave/core/schemas/approvals';

import { joinFacts } from '@/utils/names';

export const overlapTitles = {
  Approved: 'Also away in your team',
  Pending: 'Also asked for these dates',
};

export function describeOverlap(leave: TeamOverlap, today: CalendarDate) {
  const dates = formatDateRange(leave, { impliedYear: yearOf(today) });
  return {
    title: joinFacts(leave.fullName, leave.employeeNo),
    subtitle: joinFacts(dates, leave.halfDay && 'Half day'),
  };
}
