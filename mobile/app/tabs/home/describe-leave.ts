import { addDays, yearOf } from '@employee-leave/core/calendar-date';
import { formatDate, formatDays } from '@employee-leave/core/format';
import type { LeaveSummary } from '@employee-leave/core/schemas/leave';
import type { Organisation } from '@employee-leave/core/schemas/org';
import { dateInZone } from '@employee-leave/core/zoned-time';

import { clockFor } from '@/utils/clock';
import { joinFacts } from '@/utils/names';

type Calendar = Pick<Organisation, 'today' | 'timeZone'>;

function whenDecided(decidedAt: string, { today, timeZone }: Calendar): string {
  const date = dateInZone(Date.parse(decidedAt), clockFor(timeZone).zone);
  if (date === today) return 'today';
  if (date === addDays(today, -1)) return 'yesterday';
  return `on ${formatDate(date, { impliedYear: yearOf(today) })}`;
}

function describeDecision(leave: LeaveSummary, org: Calendar): string {
  const { status, decidedAt, deciderName } = leave;
  if (status === 'Pending')
    return deciderName ? `Waiting for ${deciderName}` : 'No approver assigned';
  const words = [
    status,
    decidedAt && whenDecided(decidedAt, org),
    deciderName && `by ${deciderName}`,
  ];
  return words.filter(Boolean).join(' ');
}

/** Where a request stands: "Waiting for Sofia Marin" or "Approved yesterday by Sofia Marin". */
export function describeLeave(leave: LeaveSummary, org: Calendar): string {
  if (leave.givenBack) return `${leave.leaveTypeName}, no longer counted`;
  return joinFacts(
    !!leave.recordedById && 'Recorded for you',
    describeDecision(leave, org),
    leave.givenBackDays > 0 && `${formatDays(leave.givenBackDays)} given back`,
  );
}
