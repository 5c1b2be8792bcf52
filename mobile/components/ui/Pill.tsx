import type { ExchangeStatus } from '@employee-leave/core/guard/status';
import type { LeaveStatus } from '@employee-leave/core/leave/status';
import { View } from 'react-native';

import { Text } from './Text';

/** Pale fill and border for each text tone. */
export const tints = {
  blue: 'border-blue-line bg-blue-pale',
  green: 'border-green-line bg-green-pale',
  red: 'border-red-line bg-red-pale',
  amber: 'border-amber-line bg-amber-pale',
  soft: 'border-line bg-fill',
};
export type Tint = keyof typeof tints;

export function Pill({ label, tint }: { label: string; tint: Tint }) {
  return (
    <View className={`rounded-full border px-2.5 py-0.5 ${tints[tint]}`}>
      <Text size="caption" weight="semibold" tone={tint}>
        {label}
      </Text>
    </View>
  );
}

const statuses: Record<LeaveStatus | ExchangeStatus, { label: string; tint: Tint }> = {
  Pending: { label: 'Pending', tint: 'blue' },
  AwaitingColleague: { label: 'Awaiting colleague', tint: 'blue' },
  AwaitingApproval: { label: 'Awaiting approval', tint: 'blue' },
  Approved: { label: 'Approved', tint: 'green' },
  Rejected: { label: 'Rejected', tint: 'red' },
  ColleagueDeclined: { label: 'Declined', tint: 'red' },
  Cancelled: { label: 'Cancelled', tint: 'soft' },
};

export function StatusPill({ status }: { status: LeaveStatus | ExchangeStatus }) {
  return <Pill {...statuses[status]} />;
}
