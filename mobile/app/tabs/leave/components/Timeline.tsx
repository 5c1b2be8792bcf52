import type { TimelineEvent } from '@employee-leave/core/schemas/leave';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';
import { formatInstant } from '@/utils/time-formats';

const looks: Record<TimelineEvent['kind'], { verb: string; dot: string }> = {
  submitted: { verb: 'Submitted', dot: 'bg-blue' },
  recorded: { verb: 'Recorded', dot: 'bg-blue' },
  approved: { verb: 'Approved', dot: 'bg-green' },
  rejected: { verb: 'Rejected', dot: 'bg-red' },
  cancelled: { verb: 'Cancelled', dot: 'bg-ink-faint' },
  recounted: { verb: 'Recounted', dot: 'bg-amber' },
  given_back: { verb: 'Days given back', dot: 'bg-amber' },
};

export function Timeline({ events }: { events: TimelineEvent[] }) {
  const { timeZone } = useAccount().org;
  return (
    <Card className="px-3.5 pt-3.5">
      {events.map(({ kind, at, actorName, summary, note }, index) => (
        <View key={index} accessible className="flex-row gap-3">
          <View className="items-center pt-1">
            <View className={`h-3 w-3 rounded-full ${looks[kind].dot}`} />
            {index < events.length - 1 && <View className="mt-1 w-0.5 grow bg-line" />}
          </View>
          <View className="flex-1 pb-3.5">
            <Text weight="semibold">{`${looks[kind].verb} by ${actorName}`}</Text>
            <Text size="small" tone="soft">
              {formatInstant(at, timeZone)}
            </Text>
            {!!summary && <Text className="pt-1">{summary}</Text>}
            {!!note && (
              <Text selectable className="pt-1">
                {note}
              </Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}
