import { formatDayCount } from '@employee-leave/core/format';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export const dayUnit = (days: number) => (Math.abs(days) === 1 ? 'day' : 'days');

/** A large number of days over its caption, for a form's live count. */
export function DayFigure({ days, caption }: { days: number; caption: string }) {
  const tone = days < 0 ? 'red' : 'blue';
  return (
    <View accessible className="max-w-full grow items-center basis-[6rem]">
      <Text size="display" weight="bold" tone={tone}>
        {formatDayCount(days)}
      </Text>
      <Text size="small" tone={tone} className="text-center">
        {caption}
      </Text>
    </View>
  );
}
