import { noApprover } from '@employee-leave/core/decision';

import { useAccount } from '@/hooks/auth/account';

import { Panel } from './Panel';
import { Text } from './Text';

/** Tells someone without an approver why they cannot submit. */
export function NoApproverPanel() {
  if (useAccount().me.approver) return null;
  return (
    <Panel tint="amber">
      <Text size="small" weight="semibold" tone="amber">
        {noApprover.message}
      </Text>
    </Panel>
  );
}
