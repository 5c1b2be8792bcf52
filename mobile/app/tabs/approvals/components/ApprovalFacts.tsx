import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDateRange, formatDayCount, formatDays } from '@employee-leave/core/format';
import type {
  Approval,
  ExchangeApproval,
  LeaveApproval,
} from '@employee-leave/core/schemas/approvals';
import type { ShiftSlot } from '@employee-leave/core/schemas/guard';
import { View } from 'react-native';

import { FactRow, RowCard } from '@/components/ui/Card';
import { Panel } from '@/components/ui/Panel';
import { PersonRow } from '@/components/ui/PersonRow';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';
import { joinFacts } from '@/utils/names';
import { formatShift } from '@/utils/time-formats';

import { leaveFacts } from '../../leave/components/leave-facts';
import { CallRow } from './CallRow';

function balanceFact(approval: Approval, asOf?: string) {
  const { remaining, year } = approval.balance;
  if (approval.kind === 'leave' && approval.deductsAnnual && approval.status === 'Pending') {
    const change = `${formatDayCount(remaining)} → ${formatDayCount(remaining - approval.days)}`;
    return <FactRow label={`${year} balance, now → if approved`} value={change} note={asOf} />;
  }
  return <FactRow label={`${year} balance`} value={formatDays(remaining)} note={asOf} />;
}

function exchangeFacts(exchange: ExchangeApproval, describe: (shift: ShiftSlot) => string) {
  const { colleague, requesterShift, colleagueShift, note } = exchange;
  return [
    <FactRow key="type" label="Type" value="Guard exchange" />,
    <FactRow key="with" label="With" value={joinFacts(colleague.fullName, colleague.employeeNo)} />,
    <FactRow key="gives" label="Gives" value={describe(requesterShift)} />,
    <FactRow key="takes" label="Takes" value={describe(colleagueShift)} />,
    note ? <FactRow key="note" label="Note" value={note} /> : null,
  ];
}

function Warnings({
  title,
  lines,
}: {
  title: string;
  lines: { id: string; what: string; when: string }[];
}) {
  if (lines.length === 0) return null;
  return (
    <Panel tint="amber" title={title}>
      {lines.map(({ id, what, when }) => (
        <View
          key={id}
          accessible
          className="flex-row flex-wrap items-baseline justify-between gap-x-3"
        >
          <Text weight="semibold" className="max-w-full shrink">
            {what}
          </Text>
          <Text size="small" tone="soft" className="shrink">
            {when}
          </Text>
        </View>
      ))}
    </Panel>
  );
}

/** All that the approver weighs: the request, the balance, and who else would be missing. */
export function ApprovalFacts({ approval, asOf }: { approval: Approval; asOf?: string }) {
  const { org } = useAccount();
  const { requester } = approval;
  const shifts: LeaveApproval['shifts'] = approval.kind === 'leave' ? approval.shifts : [];
  return (
    <>
      <RowCard>
        <PersonRow person={requester} />
        {approval.kind === 'leave'
          ? leaveFacts(approval, approval.handover)
          : exchangeFacts(approval, (shift) => joinFacts(formatShift(shift, org), shift.post))}
        {balanceFact(approval, asOf)}
        {!!approval.decisionNote && <FactRow label="Outcome" value={approval.decisionNote} />}
        {!!requester.phone && <CallRow phone={requester.phone} />}
      </RowCard>
      <Warnings
        title="Also away in your team"
        lines={approval.teamOverlaps.map((leave) => ({
          id: leave.id,
          what: joinFacts(leave.fullName, leave.employeeNo),
          when: joinFacts(
            formatDateRange(leave, { impliedYear: yearOf(org.today) }),
            leave.halfDay && 'Half day',
          ),
        }))}
      />
      <Warnings
        title="Their guard shifts on these dates"
        lines={shifts.map((shift) => ({
          id: shift.id,
          what: shift.post,
          when: formatShift(shift, org),
        }))}
      />
    </>
  );
}
