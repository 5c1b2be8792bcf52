import { yearOf } from '@employee-leave/core/calendar-date';
import { leaveStatuses, type LeaveStatus } from '@employee-leave/core/leave/status';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderMenu } from '@/components/ui/HeaderMenu';
import { ListTitle } from '@/components/ui/ListTitle';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useHistory } from '@/hooks/api/leave';
import { useAsOf } from '@/hooks/api/useAsOf';
import { useAccount } from '@/hooks/auth/account';

import { RequestRow } from './components/RequestRow';

const statusOptions = [
  { value: undefined, label: 'All' },
  ...leaveStatuses.map((value) => ({ value, label: value })),
];

/** From next year back to the year before the organisation began, which backdated leave can reach. */
function useYearOptions() {
  const { today, createdAt } = useAccount().org;
  const latest = yearOf(today) + 1;
  const years = Array.from({ length: latest - yearOf(createdAt) + 2 }, (_, back) => latest - back);
  return [
    { value: undefined, label: 'All years' },
    ...years.map((value) => ({ value, label: String(value) })),
  ];
}

export function HistoryScreen() {
  const navigation = useNavigation();
  const [status, setStatus] = useState<LeaveStatus>();
  const [year, setYear] = useState<number>();
  const history = useHistory({ status, year });
  const asOf = useAsOf(history.query);
  const open = useCallback((id: string) => navigation.navigate('Request', { id }), [navigation]);

  return (
    <Screen
      title="History"
      action={
        <HeaderMenu label="Year" options={useYearOptions()} value={year} onChange={setYear} />
      }
    >
      <PagedList
        list={history}
        above={<ListTitle title="Requests" total={history.total} asOf={asOf} />}
        cardHeader={
          <Segments label="Status" options={statusOptions} value={status} onChange={setStatus} />
        }
        renderItem={(request) => (
          <RequestRow title={request.leaveTypeName} request={request} onOpen={open} />
        )}
        empty={
          status || year ? (
            <EmptyState
              icon="funnel-outline"
              title="No requests match"
              message="Try another status or year."
            />
          ) : (
            <EmptyState icon="calendar-outline" title="No leave requests yet">
              <Button
                label="New leave"
                icon="add"
                onPress={() => navigation.navigate('NewLeave')}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
