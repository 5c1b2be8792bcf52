import { EmptyState } from '@/components/ui/EmptyState';
import { ListTitle } from '@/components/ui/ListTitle';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useApprovals } from '@/hooks/api/approvals';
import { useAsOf } from '@/hooks/api/useAsOf';

import { InboxRow } from './components/InboxRow';

export function InboxScreen() {
  const inbox = useApprovals();
  const asOf = useAsOf(inbox.query);
  return (
    <Screen title="Approvals">
      <PagedList
        list={inbox}
        above={<ListTitle title="Waiting for you" total={inbox.firstPage?.total} asOf={asOf} />}
        renderItem={(approval) => <InboxRow approval={approval} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            title="Nothing to decide"
            message="Your team's leave requests and guard exchanges arrive here."
          />
        }
      />
    </Screen>
  );
}
