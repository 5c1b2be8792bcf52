import type { LeaveRequest } from '@employee-leave/core/schemas/leave';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FactRow, RowCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NotLoaded } from '@/components/ui/EmptyState';
import { ErrorText } from '@/components/ui/ErrorText';
import { StatusPill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/Text';
import { confirmSuccess } from '@/components/ui/Toast';
import { useOffline } from '@/hooks/api/connection';
import { useCancelLeave, useLeaveRequest } from '@/hooks/api/leave';
import { useAccount } from '@/hooks/auth/account';

import { leaveFacts } from './components/leave-facts';
import { OtherParts } from './components/OtherParts';
import { Timeline } from './components/Timeline';

function CancelRequest({ request }: { request: LeaveRequest }) {
  const { me } = useAccount();
  const offline = useOffline();
  const cancel = useCancelLeave();
  const [asking, setAsking] = useState(false);
  const cancellable = request.status === 'Pending' && request.userId === me.id;
  // A cancel that timed out may have gone through after all.
  const failure = request.status === 'Cancelled' ? undefined : cancel.error?.message;
  return (
    <>
      <ErrorText message={failure} />
      {cancellable && (
        <Button
          label="Cancel request"
          variant="danger"
          busy={cancel.isPending}
          disabled={offline}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmSheet
        open={asking}
        title="Cancel this request?"
        message="This cannot be undone. You can file a new request for the same dates."
        confirmLabel="Yes, cancel it"
        dismissLabel="Keep request"
        destructive
        onConfirm={() =>
          cancel.mutate(request.id, { onSuccess: () => confirmSuccess('Request cancelled') })
        }
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function RequestScreen({ route }: StaticScreenProps<{ id: string }>) {
  const navigation = useNavigation();
  const { me } = useAccount();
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
          {detail ? <Timeline events={detail.timeline} /> : <NotLoaded query={query} />}
          <CancelRequest request={request} />
        </ScrollBody>
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}
