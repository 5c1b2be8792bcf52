import type { OverlapStatus } from '@employee-leave/core/schemas/approvals';
import type { StaticScreenProps } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useOverlaps } from '@/hooks/api/approvals';
import { useAccount } from '@/hooks/auth/account';

import { describeOverlap, overlapTitles } from './components/describe-overlap';

/** All of the team's leave on an approval's dates, of which the approval names the first few. */
export function OverlapsScreen({
  route,
}: StaticScreenProps<{ id: string; status: OverlapStatus }>) {
  const status = route.params.status === 'Pending' ? 'Pending' : 'Approved';
  const { today } = useAccount().org;
  return (
    <Screen title={overlapTitles[status]} exit="back">
      <PagedList
        list={useOverlaps(route.params.id, status)}
        renderItem={(leave) => <Row {...describeOverlap(leave, today)} />}
        empty={<EmptyState icon="people-outline" title="Nobody else on these dates" />}
      />
    </Screen>
  );
}
