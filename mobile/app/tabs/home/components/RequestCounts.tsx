import type { Balance } from '@employee-leave/core/schemas/leave';
import { View } from 'react-native';

import { tints } from '@/components/ui/Pill';
import { SectionTitle, Text } from '@/components/ui/Text';

const tiles = [
  { label: 'Pending', key: 'pending', tint: 'blue' },
  { label: 'Approved', key: 'approved', tint: 'green' },
  { label: 'Rejected', key: 'rejected', tint: 'red' },
] as const;

export function RequestCounts({ counts }: { counts: Balance['counts'] }) {
  return (
    <View className="gap-2">
      <SectionTitle>Your requests this year</SectionTitle>
      <View className="flex-row flex-wrap gap-2">
        {tiles.map(({ label, key, tint }) => (
          <View
            key={key}
            accessible
            className={`shrink grow rounded-field border p-3 basis-[5.5rem] ${tints[tint]}`}
          >
            <Text size="small" weight="semibold" tone={tint}>
              {label}
            </Text>
            <Text size="title" weight="bold">
              {counts[key]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
