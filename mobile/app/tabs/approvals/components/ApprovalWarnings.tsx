import type { OverlapStatus, TeamOverlap } from '@employee-leave/core/schemas/approvals';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { OpenedApproval } from '@/hooks/api/approvals';
import { useAccount } from '@/hooks/auth/account';
import { formatShift } from '@/utils/time-formats';

import { describeOverlap, overlapTitles } from './describe-overlap';

function WarningLine({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text weight="semibold" className="max-w-full">
        {title}
      </Text>
      <Text size="small" tone="soft" className="max-w-full">
        {subtitle}
      </Text>
    </View>
  );
}

interface OverlapsProps {
  approval: OpenedApproval;
  status: OverlapStatus;
  listed: TeamOverlap[];
  count: number;
}

function Overlaps({ approval, status, listed, count }: OverlapsProps) {
  const navigation = useNavigation();
  const { today } = useAccount().org;
  if (count === 0) return null;
  const hasHandover = 'handoverLeave' in approval && approval.handoverLeave === status;
  const handover = hasHandover && approval.kind === 'leave' && approval.handover;
  return (
    <Panel tint={status === 'Approved' ? 'amber' : 'blue'} title={overlapTitles[status]}>
      {handover && (
        <Text weight="semibold" tone="amber">
          {`The handover colleague, ${handover.fullName}, ${status === 'Approved' ? 'is away' : 'has asked for leave'} too.`}
        </Text>
      )}
      {listed.map((leave) => (
        <WarningLine key={leave.id} {...describeOverlap(leave, today)} />
      ))}
      {count > listed.length && (
        <Button
          label={`Show all ${count} ${status.toLowerCase()}`}
          variant="link"
          onPress={() => navigation.navigate('Overlaps', { id: approval.id, status })}
        />
      )}
    </Panel>
  );
}

interface Props {
  approval: OpenedApproval;
  /** The server has not just confirmed it. */
  mayBeOld: boolean;
}

/** Who else would be missing, and which shifts would need cover. */
export function ApprovalWarnings({ approval, mayBeOld }: Props) {
  const { org } = useAccount();
  return (
    <>
      <Overlaps
        approval={approval}
        status="Approved"
        listed={approval.teamOverlaps}
        count={approval.teamOverlapCount}
      />
      {'pendingOverlaps' in approval ? (
        <Overlaps
          approval={approval}
          status="Pending"
          listed={approval.pendingOverlaps}
          count={approval.pendingOverlapCount}
        />
      ) : (
        mayBeOld && (
          <Text size="small" tone="amber">
            Your team’s pending leave on these dates has not loaded.
          </Text>
        )
      )}
      {approval.kind === 'leave' && approval.shiftCount > 0 && (
        <Panel tint="amber" title={`${approval.requester.fullName}'s shifts on these dates`}>
          {approval.shifts.map((shift) => (
            <WarningLine key={shift.id} title={shift.post} subtitle={formatShift(shift, org)} />
          ))}
          {approval.shiftCount > approval.shifts.length && (
            <Text size="small" tone="soft">
              {`and ${approval.shiftCount - approval.shifts.length} more`}
            </Text>
          )}
        </Panel>
      )}
    </>
  );
}
