import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDateRange, formatDayCount } from '@employee-leave/core/format';
import type { LeaveRequest } from '@employee-leave/core/schemas/leave';
import type { Person } from '@employee-leave/core/schemas/people';

import { FactRow } from '@/components/ui/Card';
import { joinFacts } from '@/utils/names';

/** The rows that the owner and the approver both see, as an array for a `RowCard`. */
export function leaveFacts(request: LeaveRequest, handover?: Person | null) {
  const facts = {
    Type: request.leaveTypeName,
    Dates: formatDateRange(request, { weekday: true }),
    'Given back': request.givenBackDates
      .map((range) => formatDateRange(range, { weekday: true, impliedYear: yearOf(range.endDate) }))
      .join(', '),
    'Working days': joinFacts(formatDayCount(request.days), request.halfDay && 'Half day'),
    Reason: request.reason || 'Not saved on this device',
    Handover: handover && joinFacts(handover.fullName, handover.employeeNo),
  };
  return Object.entries(facts)
    .map(([label, value]) => value && <FactRow key={label} label={label} value={value} />)
    .filter(Boolean);
}
