import { formatDayCount } from '@employee-leave/core/format';
import { availableDays } from '@employee-leave/core/leave/balance';
import type { Balance } from '@employee-leave/core/schemas/leave';
import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';

import { Orb } from '@/components/ui/Orb';
import { Text } from '@/components/ui/Text';
import { useOffline } from '@/hooks/api/connection';
import { useAsOf } from '@/hooks/api/useAsOf';
import { joinFacts } from '@/utils/names';

function BalanceBar({ balance }: { balance: Balance }) {
  const shares = [
    { days: availableDays(balance), fill: 'bg-white' },
    { days: balance.reserved, fill: 'bg-blue-soft' },
    { days: balance.used, fill: 'bg-navy' },
  ].filter(({ days }) => days > 0);
  if (shares.length === 0) return null;
  return (
    <View aria-hidden className="my-1 h-2 flex-row gap-0.5 overflow-hidden rounded-full">
      {shares.map(({ days, fill }) => (
        <View key={fill} className={fill} style={{ flexGrow: days }} />
      ))}
    </View>
  );
}

function Figures({ balance }: { balance: Balance }) {
  const { remaining, reserved, used, year } = balance;
  const nothingYet = remaining === 0 && reserved === 0 && used === 0;
  return (
    <>
      <Text weight="semibold" tone="white" size="figure">
        <Text size="figure" weight="bold" tone="white">
          {formatDayCount(remaining)}
        </Text>
        <Text
          weight="semibold"
          tone="white"
        >{` ${Math.abs(remaining) === 1 ? 'day' : 'days'} remaining`}</Text>
      </Text>
      <BalanceBar balance={balance} />
      <Text size="small" tone="white">
        {nothingYet
          ? `No allowance is set for ${year}`
          : joinFacts(
              `${formatDayCount(availableDays(balance))} available`,
              `${formatDayCount(reserved)} reserved`,
              `${formatDayCount(used)} used`,
            )}
      </Text>
    </>
  );
}

export function BalanceCard({ year, query }: { year: number; query: UseQueryResult<Balance> }) {
  const balance = query.data;
  const asOf = useAsOf(query, query.isStale);
  const whyNone = useOffline()
    ? 'Nothing saved on this device yet'
    : (query.error?.message ?? 'Loading…');
  const caveat = balance ? asOf : whyNone;
  return (
    <View
      accessible
      className="min-h-[146px] justify-center gap-0.5 overflow-hidden rounded-bar bg-blue p-4"
    >
      <Orb className="-right-10 -top-16 h-40 w-40 bg-blue-bright" />
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="semibold" tone="white">{`Annual leave ${year}`}</Text>
        {!!caveat && (
          <Text size="small" tone="white" className={balance ? 'shrink' : 'w-full'}>
            {caveat}
          </Text>
        )}
      </View>
      {balance && <Figures balance={balance} />}
    </View>
  );
}
