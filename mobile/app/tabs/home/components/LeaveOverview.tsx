import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDateRange } from '@employee-leave/core/format';
import type { LeaveSummary } from '@employee-leave/core/schemas/leave';
import { useNavigation } from '@react-navigation/native';

import { RowCard } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionTitle, Text } from '@/components/ui/Text';
import { useNextShift } from '@/hooks/api/guard';
import { useLeaveOverview } from '@/hooks/api/leave';
import { useAccount } from '@/hooks/auth/account';
import { formatShiftTitle } from '@/utils/time-formats';

import { LeavePill } from '../../leave/components/LeavePill';
import { describeLeave } from '../describe-leave';

function SummaryRow({ leave }: { leave: LeaveSummary }) {
  const navigation = useNavigation();
  const { org } = useAccount();
  return (
    <Row
      leading={<IconDisc name="calendar-outline" />}
      title={formatDateRange(leave, { impliedYear: yearOf(org.today) })}
      subtitle={describeLeave(leave, org)}
      trailing={<LeavePill request={leave} />}
      unseen={leave.unseen}
      onPress={() => navigation.navigate('Request', { id: leave.id })}
    />
  );
}

/** The requests with unopened news that Coming up does not show, such as a rejected one. */
export function LeaveNews() {
  const navigation = useNavigation();
  const overview = useLeaveOverview().data;
  if (!overview) return null;
  const { comingUp, unseen, unseenCount } = overview;
  const news = unseen.filter(({ id }) => !comingUp.some((leave) => leave.id === id));
  const unlisted = unseenCount - news.length - comingUp.filter((leave) => leave.unseen).length;
  if (news.length === 0 && unlisted <= 0) return null;
  return (
    <>
      <SectionTitle>New for you</SectionTitle>
      <RowCard>
        {news.map((leave) => (
          <SummaryRow key={leave.id} leave={leave} />
        ))}
        {unlisted > 0 && (
          <Row
            title={`${unlisted} more in History`}
            onPress={() => navigation.navigate('Tabs', { screen: 'History', params: {} })}
          />
        )}
      </RowCard>
    </>
  );
}

/** The next few requests, and the next shift. */
export function ComingUp() {
  const navigation = useNavigation();
  const { org } = useAccount();
  const comingUp = useLeaveOverview().data?.comingUp;
  const shift = useNextShift();
  if (!comingUp && !shift) return null;
  return (
    <>
      <SectionTitle>Coming up</SectionTitle>
      <RowCard>
        {comingUp?.length === 0 && !shift && (
          <Text size="small" tone="soft" className="p-3.5">
            You have no leave planned.
          </Text>
        )}
        {comingUp?.map((leave) => (
          <SummaryRow key={leave.id} leave={leave} />
        ))}
        {shift && (
          <Row
            leading={<IconDisc name="shield-outline" />}
            title={formatShiftTitle(shift, org)}
            subtitle={shift.post}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Guard', params: { tab: 'shifts' } })
            }
          />
        )}
      </RowCard>
    </>
  );
}
