import type { LeaveRequest, LeaveRequestDetail } from '@employee-leave/core/schemas/leave';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { FactRow, RowCard } from '@/components/ui/Card';
import { NotLoaded } from '@/components/ui/EmptyState';
import { NoApproverPanel } from '@/components/ui/NoApproverPanel';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle, Text } from '@/components/ui/Text';
import { useOffline } from '@/hooks/api/connection';
import { useLeaveRequest, useMarkSeen } from '@/hooks/api/leave';
import { useAccount } from '@/hooks/auth/account';

import { OwnerRow } from '../person/components/OwnerRow';
import { CancelRequest } from './components/CancelRequest';
import { leaveFacts } from './components/leave-facts';
import { LeavePill } from './components/LeavePill';
import { OtherParts } from './components/OtherParts';
import { SuperiorAction } from './components/SuperiorAction';
import { Timeline } from './components/Timeline';

interface Props {
  request: LeaveRequest;
  /** Missing while only a list has told of the request. */
  detail?: LeaveRequestDetail;
}

function Facts({ request, detail }: Props) {
  const navigation = useNavigation();
  const { me } = useAccount();
  const own = request.userId === me.id;
  const decider = own ? me.approver?.fullName : detail?.superiorName;
  return (
    <RowCard>
      {!own && (
        <OwnerRow
          id={request.userId}
          name={detail?.ownerName}
          onPress={() => navigation.navigate('Person', { id: request.userId })}
        />
      )}
      {leaveFacts(request, detail?.handover)}
      {request.status === 'Pending' && !!decider && <FactRow label="Waiting for" value={decider} />}
      {!detail && !!request.decisionNote && (
        <FactRow label="Approver's note" value={request.decisionNote} />
      )}
    </RowCard>
  );
}

function OwnerActions({ request, detail }: Props) {
  const { approver } = useAccount().me;
  const helpers = approver ? `${approver.fullName} or an administrator` : 'an administrator';
  return (
    <>
      {request.status === 'Approved' && !request.givenBack && (
        <Text size="small" tone="soft">
          {`Plans changed, or ill during this leave? Ask ${helpers} to give the days back.`}
        </Text>
      )}
      <CancelRequest request={request} otherParts={detail?.otherParts ?? []} />
    </>
  );
}

export function RequestScreen({ route }: StaticScreenProps<{ id: string }>) {
  const navigation = useNavigation();
  const { me } = useAccount();
  const offline = useOffline();
  const { query, request, detail } = useLeaveRequest(route.params.id);
  useMarkSeen(query);
  const own = request?.userId === me.id;
  return (
    <Screen title="Leave request" exit="back" action={request && <LeavePill request={request} />}>
      {request ? (
        <ScrollBody key={request.id}>
          {own && request.status === 'Pending' && <NoApproverPanel />}
          <Facts request={request} detail={detail} />
          <OtherParts
            parts={detail?.otherParts ?? []}
            onOpen={(id) => navigation.dispatch(StackActions.push('Request', { id }))}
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
          {own && <OwnerActions request={request} detail={detail} />}
        </ScrollBody>
      ) : (
        <NotLoaded query={query} />
      )}
      {request && !own && <SuperiorAction request={request} canGiveBack={!!detail?.canGiveBack} />}
    </Screen>
  );
}
