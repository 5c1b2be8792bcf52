import type { LeaveRequest } from '@employee-leave/core/schemas/leave';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { FactRow, RowCard } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { NotLoaded } from '@/components/ui/EmptyState';
import { ErrorText } from '@/components/ui/ErrorText';
import { NoApproverPanel } from '@/components/ui/NoApproverPanel';
import { StatusPill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle, Text } from '@/components/ui/Text';
import { confirmSuccess } from '@/components/ui/Toast';
import { useOffline } from '@/hooks/api/connection';
import { useCancelLeave, useLeaveRequest } from '@/hooks/api/leave';
import { useAccount } from '@/hooks/auth/account';

import { leaveFacts } from './components/leave-facts';
import { OtherParts } from './components/OtherParts';
import { Timeline } from './components/Timeline';

function CancelRequest({ request }: { request: LeaveRequest }) {
  const { me } = useAccount();
  const cancel = useCancelLeave();
  const cancellable = request.status === 'Pending' && request.userId === me.id;
  // A cancel that timed out may have gone through after all.
  const failure = request.status === 'Cancelled' ? undefined : cancel.error?.message;
  return (
    <>
      <ErrorText message={failure} />
      {cancellable && (
        <ConfirmButton
          label="Cancel request"
          variant="danger"
          busy={cancel.isPending}
          question={{
            title: 'Cancel this request?',
            message: 'This cannot be undone. You can file a new request for the same dates.',
            confirmLabel: 'Yes, cancel it',
            dismissLabel: 'Keep request',
          }}
          onConfirm={() =>
            cancel.mutate(request.id, { onSuccess: () => confirmSuccess('Request cancelled') })
          }
        />
      )}
    </>
  );
}

export function RequestScreen({ route }: StaticScreenProps<{ id: string }>) {
  const navigation = useNavigation();
  const { me } = useAccount();
  const offline = useOffline();
  const { query, request, detail } = useLeaveRequest(route.params.id);
  const awaitsMyApprover = request?.status === 'Pending' && request.userId === me.id;
  return (
    <Screen
      title="Leave request"
      exit="back"
      action={request && <StatusPill status={request.status} />}
    >
      {request ? (
        <ScrollBody key={request.id}>
          {awaitsMyApprover && <NoApproverPanel />}
          <RowCard>
            {leaveFacts(request, detail?.handover)}
            {awaitsMyApprover && me.approver && (
              <FactRow label="Waiting for" value={me.approver.fullName} />
            )}
            {!detail && !!request.decisionNote && (
              <FactRow label="Approver's note" value={request.decisionNote} />
            )}
          </RowCard>
          <OtherParts
            parts={detail?.otherParts ?? []}
            onOpen={(id) => navigation.navigate('Request', { id })}
          />
          <SectionTitle>Timeline</SectionTitle>
          {detail && <Timeline events={detail.timeline} />}
          {!detail &&
            (offline ? (
              <Text size="small" tone="soft">
                It loads when the connection is back.
              </Text>
            ) : (
              <NotLoaded query={query} />
            ))}
          <CancelRequest request={request} />
        </ScrollBody>
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}
