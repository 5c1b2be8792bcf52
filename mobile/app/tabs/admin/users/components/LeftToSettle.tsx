import { formatDayCount } from '@employee-leave/core/format';
import type { User } from '@employee-leave/core/schemas/people';
import { useNavigation } from '@react-navigation/native';

import { RowCard } from '@/components/ui/Card';
import { NotLoaded } from '@/components/ui/EmptyState';
import { IconDisc } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/Text';
import { useLeftToSettle } from '@/hooks/api/users';

/** What deactivating does not settle by itself. Each row leads to where it is settled. */
export function LeftToSettle({ user: { id, approver } }: { user: User }) {
  const { navigate } = useNavigation();
  const query = useLeftToSettle(id);
  if (!query.data) return <NotLoaded query={query} />;

  const { firstPendingYear, firstApprovedYear } = query.data;
  const openLeave = (year: number | null) => navigate('Person', { id, year: year ?? undefined });
  const kinds = [
    {
      count: query.data.pendingRequests,
      icon: 'time-outline',
      nouns: ['pending request', 'pending requests'],
      subtitle: approver
        ? `${approver.fullName} can still approve or reject`
        : 'Nobody can decide. Choose a superior',
      onPress: () => (approver ? openLeave(firstPendingYear) : navigate('EditUser', { id })),
    },
    {
      count: query.data.futureApprovedDays,
      icon: 'calendar-outline',
      nouns: ['future approved day', 'future approved days'],
      subtitle: 'Give back the days that will not be taken',
      onPress: () => openLeave(firstApprovedYear),
    },
    {
      count: query.data.shifts,
      icon: 'shield-outline',
      nouns: ['shift', 'shifts'],
      subtitle: 'Delete in the roster, and add cover',
      onPress: () => navigate('Shifts', { userId: id }),
    },
    {
      count: query.data.reports,
      icon: 'people-outline',
      nouns: ['direct report', 'direct reports'],
      subtitle: 'Without an approver until moved to another superior',
      onPress: () => navigate('MoveReports', { id }),
    },
  ] as const;
  const left = kinds.filter(({ count }) => count > 0);

  return (
    <>
      <SectionTitle>Left to settle</SectionTitle>
      <RowCard>
        {left.length === 0 && (
          <Row
            leading={<IconDisc name="checkmark" />}
            title="Nothing"
            subtitle="No pending requests, future leave, shifts or reports"
          />
        )}
        {left.map(({ count, icon, nouns: [one, many], ...row }) => (
          <Row
            key={icon}
            leading={<IconDisc name={icon} />}
            title={`${formatDayCount(count)} ${count === 1 ? one : many}`}
            {...row}
          />
        ))}
      </RowCard>
    </>
  );
}
