import { leaveStatuses } from '@employee-leave/core/leave/status';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderMenu } from '@/components/ui/HeaderMenu';
import { Screen } from '@/components/ui/Screen';
import type { HistoryFilter } from '@/hooks/api/leave';

import { NoMatches, RequestList } from './components/RequestList';
import { useYearChoice } from './useYearChoice';

type Params = Pick<HistoryFilter, 'status' | 'year'>;

export function HistoryScreen({ route }: StaticScreenProps<Params | undefined>) {
  const navigation = useNavigation();
  const { chosen: year, menu } = useYearChoice(route.params?.year);
  const status = leaveStatuses.find((known) => known === route.params?.status);

  return (
    <Screen
      title="History"
      action={
        <HeaderMenu
          {...menu}
          options={[{ value: undefined, label: 'All years' }, ...menu.options]}
          value={year}
        />
      }
    >
      <RequestList
        filter={{ status, year }}
        onStatusChange={(chosen) => navigation.setParams({ status: chosen })}
        empty={
          year ? (
            <NoMatches />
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
