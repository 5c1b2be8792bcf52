import { leaveStatuses, type LeaveStatus } from '@employee-leave/core/leave/status';
import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListTitle } from '@/components/ui/ListTitle';
import { PagedList } from '@/components/ui/PagedList';
import { Panel } from '@/components/ui/Panel';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useHistory, type HistoryFilter } from '@/hooks/api/leave';
import { useAsOf } from '@/hooks/api/useAsOf';
import { joinFacts } from '@/utils/names';

import { RequestRow } from './RequestRow';

const statusOptions = [
  { value: undefined, label: 'All' },
  ...leaveStatuses.map((value) => ({ value, label: value })),
];

interface Props {
  filter: HistoryFilter;
  onStatusChange: (status: LeaveStatus | undefined) => void;
  above?: ReactNode;
  /** What a list without requests shows under All. */
  empty: ReactNode;
}

/** Home does not count a request that was wholly given back, so this total names those apart. */
function countApproved({ items, total = 0 }: ReturnType<typeof useHistory>) {
  if (items.length < total) return `${total} total, with any given back`;
  const givenBack = items.filter((request) => request.givenBack).length;
  return givenBack
    ? joinFacts(`${total - givenBack} approved`, `${givenBack} given back`)
    : undefined;
}

/** One person's requests, newest first, with a tab for each status. */
export function RequestList({ filter, onStatusChange, above, empty }: Props) {
  const navigation = useNavigation();
  const history = useHistory(filter);
  const asOf = useAsOf(history.query);
  const open = useCallback((id: string) => navigation.navigate('Request', { id }), [navigation]);

  function whyEmpty() {
    if (history.partial)
      return <EmptyState icon="funnel-outline" title="No saved requests match" />;
    return filter.status ? <NoMatches /> : empty;
  }

  return (
    <PagedList
      list={history}
      above={
        <>
          {above}
          <ListTitle
            title="Requests"
            total={history.total}
            totalText={filter.status === 'Approved' ? countApproved(history) : undefined}
            asOf={asOf}
          />
          {history.partial && (
            <Panel tint="amber">
              <Text size="small" tone="amber">
                This list is partial: only the newest requests are saved on this device.
              </Text>
            </Panel>
          )}
        </>
      }
      cardHeader={
        <Segments
          label="Status"
          options={statusOptions}
          value={filter.status}
          onChange={onStatusChange}
        />
      }
      renderItem={(request) => (
        <RequestRow title={request.leaveTypeName} request={request} onOpen={open} />
      )}
      empty={whyEmpty()}
    />
  );
}

export function NoMatches() {
  return (
    <EmptyState
      icon="funnel-outline"
      title="No requests match"
      message="Try another status or year."
    />
  );
}
