import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { tints } from '@/components/ui/Pill';
import { SectionTitle, Text } from '@/components/ui/Text';
import { useBalance } from '@/hooks/api/balance';

const tiles = [
  { status: 'Pending', key: 'pending', tint: 'blue' },
  { status: 'Approved', key: 'approved', tint: 'green' },
  { status: 'Rejected', key: 'rejected', tint: 'red' },
] as const;

/** Each tile opens the requests that it counts. */
export function RequestCounts({ year }: { year: number }) {
  const navigation = useNavigation();
  const counts = useBalance(year).data?.counts;
  if (!counts) return null;
  return (
    <View className="gap-2">
      <SectionTitle>Your requests this year</SectionTitle>
      <View className="flex-row flex-wrap gap-2">
        {tiles.map(({ status, key, tint }) => (
          <Pressable
            key={key}
            role="button"
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'History', params: { status, year } })
            }
            className={`max-w-full grow rounded-field border p-3 basis-[5.5rem] active:opacity-70 ${tints[tint]}`}
          >
            <Text size="small" weight="semibold" tone={tint}>
              {status}
            </Text>
            <Text size="title" weight="bold">
              {counts[key]}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
