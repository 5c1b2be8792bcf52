import type { ListedShift } from '@employee-leave/core/schemas/guard';
import { useNavigation } from '@react-navigation/native';

import { IconDisc } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/hooks/auth/account';
import { formatShiftTitle } from '@/utils/time-formats';

/** Why the shift cannot be offered. A saved list may hold one that has ended since. */
function markOf({ startsAt, endsAt, inExchange }: ListedShift) {
  if (Date.parse(endsAt) <= Date.now()) return { label: 'Over', tint: 'soft' } as const;
  if (Date.parse(startsAt) <= Date.now()) return { label: 'On duty', tint: 'green' } as const;
  return inExchange ? ({ label: 'In an exchange', tint: 'blue' } as const) : undefined;
}

/** One of the user's shifts. Pressing it starts an exchange. */
export function MyShiftRow({ shift }: { shift: ListedShift }) {
  const navigation = useNavigation();
  const mark = markOf(shift);
  return (
    <Row
      leading={<IconDisc name="shield-outline" />}
      title={formatShiftTitle(shift, useAccount().org)}
      subtitle={shift.post}
      trailing={mark && <Pill {...mark} />}
      onPress={mark ? undefined : () => navigation.navigate('NewExchange', { shiftId: shift.id })}
    />
  );
}
