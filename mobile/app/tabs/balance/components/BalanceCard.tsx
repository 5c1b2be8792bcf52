import { formatDayCount } from '@employee-leave/core/format';
import { availableDays } from '@employee-leave/core/leave/balance';
import type { Balance } from '@employee-leave/core/schemas/leave';
import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Orb } from '@/components/ui/Orb';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useBalance } from '@/hooks/api/balance';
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

interface Props {
  year: number;
  /** Whose balance it is, unless one's own. */
  userId?: string;
}

/** The days that remain. It opens the sum behind them. */
export function BalanceCard({ year, userId }: Props) {
  const navigation = useNavigation();
  const query = useBalance(year, userId);
  const balance = query.data;
  const asOf = useAsOf(query, query.isStale);
  const whyNone = useOffline()
    ? 'Nothing saved on this device yet'
    : (query.error?.message ?? 'Loading…');
  const caveat = balance ? asOf : whyNone;
  return (
    <Pressable
      role="button"
      accessibilityHint="Shows how the balance adds up"
      onPress={() => navigation.navigate('Balance', { year, userId })}
      className="min-h-[146px] justify-center gap-0.5 overflow-hidden rounded-bar bg-blue p-4 active:opacity-80"
    >
      <Orb className="-right-10 -top-16 h-40 w-40 bg-blue-bright" />
      <View className="flex-row gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text
            weight="semibold"
            tone="white"
            className="max-w-full"
          >{`Annual leave ${year}`}</Text>
          {!!caveat && (
            <Text size="small" tone="white" className={balance ? 'max-w-full' : 'w-full'}>
              {caveat}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" color={colors.white} />
      </View>
      {balance && <Figures balance={balance} />}
    </Pressable>
  );
}
