import { formatDayCount, formatDays } from '@employee-leave/core/format';
import { sumDays } from '@employee-leave/core/leave/days';
import type { Approval, ExchangeApproval } from '@employee-leave/core/schemas/approvals';

import { FactRow, RowCard } from '@/components/ui/Card';
import { PersonRow } from '@/components/ui/PersonRow';
import { Pill } from '@/components/ui/Pill';
import { useAccount } from '@/hooks/auth/account';
import { joinFacts } from '@/utils/names';
import { formatShift } from '@/utils/time-formats';

import { leaveFacts } from '../../leave/components/leave-facts';
import { CallRow } from './CallRow';

type ExchangeShift = ExchangeApproval['requesterShift'];

function balanceFact(approval: Approval, asOf?: string) {
  const { remaining, year } = approval.balance;
  if (approval.kind === 'leave' && approval.deductsAnnual && approval.status === 'Pending') {
    const change = `${formatDayCount(remaining)} → ${formatDayCount(sumDays(remaining, -approval.days))}`;
    return <FactRow label={`${year} balance, now → if approved`} value={change} note={asOf} />;
  }
  return (
    <FactRow label={`Annual leave left in ${year}`} value={formatDays(remaining)} note={asOf} />
  );
}

function exchangeFacts(exchange: ExchangeApproval, describe: (shift: ExchangeShift) => string) {
  const { colleague, requesterShift, colleagueShift, note } = exchange;
  return [
    <FactRow key="type" label="Type" value="Guard exchange" />,
    <FactRow key="with" label="With" value={joinFacts(colleague.fullName, colleague.employeeNo)} />,
    <FactRow key="gives" label="Gives" value={describe(requesterShift)} />,
    <FactRow key="takes" label="Takes" value={describe(colleagueShift)} />,
    note ? <FactRow key="note" label="Note" value={note} /> : null,
  ];
}

/** What is asked for, by whom, and what it does to their balance. */
export function ApprovalFacts({ approval, asOf }: { approval: Approval; asOf?: string }) {
  const { me, org } = useAccount();
  const { requester } = approval;
  const describeShift = (shift: ExchangeShift) =>
    joinFacts(formatShift(shift, org), shift.post, shift.removed && 'Removed');
  return (
    <RowCard>
      <PersonRow
        person={requester}
        trailing={!requester.active && <Pill label="Deactivated" tint="soft" />}
      />
      {approval.kind === 'leave'
        ? leaveFacts(approval, approval.handover)
        : exchangeFacts(approval, describeShift)}
      {approval.kind === 'leave' && !!approval.recordedById && (
        <FactRow
          label="Recorded by"
          value={approval.recordedById === me.id ? 'You' : 'An administrator'}
        />
      )}
      {balanceFact(approval, asOf)}
      {!!approval.decisionNote && <FactRow label="Outcome" value={approval.decisionNote} />}
      {!!requester.phone && <CallRow phone={requester.phone} />}
    </RowCard>
  );
}
