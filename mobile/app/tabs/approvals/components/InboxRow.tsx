import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDateRange, formatDays } from '@employee-leave/core/format';
import type { Approval } from '@employee-leave/core/schemas/approvals';
import { useNavigation } from '@react-navigation/native';

import { PersonRow } from '@/components/ui/PersonRow';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';
import { joinFacts } from '@/utils/names';
import { formatShift } from '@/utils/time-formats';

const NAMED_OVERLAPS = 2;

export function InboxRow({ approval }: { approval: Approval }) {
  const navigation = useNavigation();
  const { org } = useAccount();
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
  const unnamed = teamOverlaps.length - away.length;

  return (
    <PersonRow
      person={requester}
      onPress={() => navigation.navigate('Approval', { id: approval.id })}
    >
      <Text size="small" weight="semibold" className="pt-1.5">
        {what}
      </Text>
      {when.map((line) => (
        <Text key={line} size="small">
          {line}
        </Text>
      ))}
      <Text
        size="small"
        tone="soft"
      >{`${formatDays(balance.remaining)} remaining in ${balance.year}`}</Text>
      {away.length > 0 && (
        <Text
          size="small"
          tone="amber"
        >{`Also away: ${away.join(', ')}${unnamed ? ` and ${unnamed} more` : ''}`}</Text>
      )}
    </PersonRow>
  );
}
