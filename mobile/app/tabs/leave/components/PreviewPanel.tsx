import { formatDayCount } from '@employee-leave/core/format';
import { View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';

import type { LeavePreview } from '../useLeavePreview';

function Figure({ days, caption }: { days: number; caption: string }) {
  const tone = days < 0 ? 'red' : 'blue';
  return (
    <View accessible className="flex-1 items-center">
      <Text size="display" weight="bold" tone={tone}>
        {formatDayCount(days)}
      </Text>
      <Text size="small" tone={tone} className="text-center">
        {caption}
      </Text>
    </View>
  );
}

const unit = (days: number) => (Math.abs(days) === 1 ? 'day' : 'days');

/** The working days and the balance after them, for each year that the dates reach. */
export function PreviewPanel({ parts, asOf }: LeavePreview) {
  const split = parts.length > 1;
  return (
    <Panel tint="blue">
      <View aria-live="polite" className="min-h-[52px] justify-center gap-2">
        {parts.length === 0 && (
          <Text size="small" tone="blue" className="text-center">
            The working days show here once the dates are set
          </Text>
        )}
        {parts.map(({ year, days, daysLeft }) => (
          <View key={year} className="flex-row gap-2">
            <Figure days={days} caption={`working ${unit(days)}${split ? ` in ${year}` : ''}`} />
            {daysLeft !== undefined && (
              <Figure
                days={daysLeft}
                caption={`${unit(daysLeft)} left ${split ? `in ${year}` : 'after this'}`}
              />
            )}
          </View>
        ))}
        {!!asOf && (
          <Text size="small" tone="amber" className="text-center">
            {asOf}
          </Text>
        )}
        {split && (
          <Text size="small" tone="blue" className="text-center">
            This is filed as one request for each year.
          </Text>
        )}
      </View>
    </Panel>
  );
}
