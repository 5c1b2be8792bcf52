import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useApprovals } from '@/hooks/api/approvals';
import { useAsOf } from '@/hooks/api/useAsOf';

import { InboxRow } from './InboxRow';
import { TeamListHeader } from './TeamListHeader';

export function WaitingList({ tabs }: { tabs: ReactNode }) {
  const inbox = useApprovals();
  const asOf = useAsOf(inbox.query);
  return (
    <PagedList
      list={inbox}
      cardHeader={<TeamListHeader tabs={tabs} asOf={asOf} />}
      renderItem={(approval) => <InboxRow approval={approval} />}
      empty={
        <EmptyState
          icon="checkmark-done"
          title="Nothing to decide"
          message="Your team's leave requests and guard exchanges arrive here."
        />
      }
    />
  );
}
