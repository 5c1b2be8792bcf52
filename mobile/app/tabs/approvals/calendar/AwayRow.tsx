import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDateRange } from '@employee-leave/core/format';
import type { TeamLeave } from '@employee-leave/core/schemas/team';
import { useNavigation } from '@react-navigation/native';

import { PersonRow } from '@/components/ui/PersonRow';
import { StatusPill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';
import { joinFacts } from '@/utils/names';

import { describeMember } from '../components/describe-member';

/** `decides` says that the reader is this person's superior. */
export function AwayRow({ leave, decides }: { leave: TeamLeave; decides: boolean }) {
  const navigation = useNavigation();
  const impliedYear = yearOf(useAccount().org.today);
  const screen = decides && leave.status === 'Pending' ? 'Approval' : 'Request';
  return (
    <PersonRow
      person={leave.user}
      subtitle={describeMember(leave.user)}
      trailing={<StatusPill status={leave.status} />}
      onPress={() => navigation.navigate(screen, { id: leave.id })}
    >
      <Text size="small" tone="soft">
        {joinFacts(
          leave.leaveTypeName,
          formatDateRange(leave, { impliedYear }),
          leave.halfDay && 'Half day',
        )}
      </Text>
    </PersonRow>
  );
}
