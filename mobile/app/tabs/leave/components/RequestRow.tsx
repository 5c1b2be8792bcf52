import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDateRange, formatDayCount, formatDays } from '@employee-leave/core/format';
import type { LeaveRequest, LinkedPart } from '@employee-leave/core/schemas/leave';
import { memo } from 'react';

import { IconDisc } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/hooks/auth/account';
import { joinFacts } from '@/utils/names';

import { LeavePill } from './LeavePill';

interface Props {
  title: string;
  request: LinkedPart & Partial<Pick<LeaveRequest, 'givenBackDays' | 'unseen'>>;
  onOpen: (id: string) => void;
}

/** "5 days", or "7 days, 3 given back". With all given back, the pill says so. */
export function describeDays({ days, givenBack, givenBackDays }: Props['request']) {
  if (givenBack) return undefined;
  return givenBackDays
    ? `${formatDays(days)}, ${formatDayCount(givenBackDays)} given back`
    : formatDays(days);
}

export const RequestRow = memo(function RequestRow({ title, request, onOpen }: Props) {
  const impliedYear = yearOf(useAccount().org.today);
  return (
    <Row
      leading={<IconDisc name="calendar-outline" />}
      title={title}
      subtitle={joinFacts(formatDateRange(request, { impliedYear }), describeDays(request))}
      trailing={<LeavePill request={request} />}
      unseen={request.unseen}
      onPress={() => onOpen(request.id)}
    />
  );
});
