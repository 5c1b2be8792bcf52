import { formatDayCount } from '@employee-leave/core/format';
import type { BalanceStatement } from '@employee-leave/core/schemas/statement';
import { View } from 'react-native';

import { FactRow, RowCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

const signed = (sign: '+' | '−', days: number) =>
  days === 0 ? '0' : `${sign} ${formatDayCount(days)}`;

function Total({ label, days }: { label: string; days: number }) {
  return (
    <View
      accessible
      className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-4 px-3.5 py-3"
    >
      <Text weight="bold" className="max-w-full">
        {label}
      </Text>
      <Text weight="bold" tone={days < 0 ? 'red' : 'ink'}>
        {formatDayCount(days)}
      </Text>
    </View>
  );
}

/** The sum from the entitled days down to the available ones. */
export function BalanceSum({ statement }: { statement: BalanceStatement }) {
  return (
    <RowCard>
      <FactRow label="Entitled" value={formatDayCount(statement.entitledDays)} />
      <FactRow
        label={`Carried from ${statement.year - 1}`}
        value={signed('+', statement.carriedDays)}
      />
      <FactRow label="Taken" value={signed('−', statement.taken)} />
      <FactRow label="Booked" value={signed('−', statement.booked)} />
      <Total label="Remaining" days={statement.remaining} />
      <FactRow label="Reserved by pending requests" value={signed('−', statement.reserved)} />
      <Total label="Available" days={statement.available} />
    </RowCard>
  );
}
