import type { StaticScreenProps } from '@react-navigation/native';

import { EmptyState, NotLoaded } from '@/components/ui/EmptyState';
import { StatusPill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { useApproval } from '@/hooks/api/approvals';

import { DecisionForm } from './components/DecisionForm';

export function ApprovalScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { query, approval, reassigned, asOf } = useApproval(route.params.id);
  return (
    <Screen
      title="Approval"
      exit="back"
      action={approval && <StatusPill status={approval.status} />}
    >
      {approval ? (
        <DecisionForm key={approval.id} approval={approval} asOf={asOf} />
      ) : reassigned ? (
        <EmptyState
          icon="swap-horizontal"
          title="This request was reassigned"
          message="The requester no longer reports to you, so it is not yours to decide."
        />
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}
