import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDateRange, formatDays } from '@employee-leave/core/format';
import type { Approval } from '@employee-leave/core/schemas/approvals';
import { useNavigation } from '@react-navigation/native';

import { PersonRow } from '@/components/ui/PersonRow';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';
import { useIsCramped } from '@/hooks/screen-room';
import { joinFacts } from '@/utils/names';
import { formatShift } from '@/utils/time-formats';

import { describeMember } from './describe-member';

const NAMED_OVERLAPS = 2;

export function InboxRow({ approval }: { approval: Approval }) {
  const navigation = useNavigation();
  const { org } = useAccount();
  // No pill shares these lines.
  const lettersPerLine = useIsCramped() ? undefined : 19;
  const style = { impliedYear: yearOf(org.today) };
  const { requester, balance, teamOverlaps } = approval;

  const [what, ...when] =
    approval.kind === 'leave'
      ? [
          approval.leaveTypeName,
          joinFacts(formatDateRange(approval, style), formatDays(approval.days)),
        ]
      : [
          `Guard exchange with ${approval.colleague.fullName}`,
          `Gives ${formatShift(approval.requesterShift, org)}`,
          `Takes ${formatShift(approval.colleagueShift, org)}`,
        ];
  const away = teamOverlaps
    .slice(0, NAMED_OVERLAPS)
    .map((leave) => `${leave.fullName} (${formatDateRange(leave, style)})`);
  const unnamed = approval.teamOverlapCount - away.length;
  const shiftCount = approval.kind === 'leave' ? approval.shiftCount : 0;
  // Under "Sick leave", a bare figure reads as the sick days that are left.
  const daysLeft =
    approval.kind === 'leave' && approval.deductsAnnual
      ? `${formatDays(balance.remaining)} remaining in ${balance.year}`
      : `Annual leave left in ${balance.year}: ${formatDays(balance.remaining)}`;

  return (
    <PersonRow
      person={requester}
      subtitle={describeMember(requester)}
      onPress={() => navigation.navigate('Approval', { id: approval.id })}
    >
      <Text size="small" weight="semibold" className="pt-1.5">
        {what}
      </Text>
      {when.map((line) => (
        <Text key={line} size="small" lettersPerLine={lettersPerLine}>
          {line}
        </Text>
      ))}
      <Text size="small" tone="soft">
        {daysLeft}
      </Text>
      {shiftCount > 0 && (
        <Text size="small" tone="amber">
          {`Falls on ${shiftCount} guard ${shiftCount === 1 ? 'shift' : 'shifts'}`}
        </Text>
      )}
      {away.length > 0 && (
        <Text
          size="small"
          tone="amber"
          lettersPerLine={lettersPerLine}
        >{`Also away: ${away.join(', ')}${unnamed ? ` and ${unnamed} more` : ''}`}</Text>
      )}
    </PersonRow>
  );
}
