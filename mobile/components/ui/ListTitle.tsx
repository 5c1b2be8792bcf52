import { View } from 'react-native';

import { SectionTitle, Text } from './Text';

export function ListTitle({ title, total }: { title: string; total?: number }) {
  return (
    <View className="min-h-5 flex-row flex-wrap items-center justify-between gap-x-3">
      <SectionTitle>{title}</SectionTitle>
      {total !== undefined && <Text size="small" tone="soft">{`${total} total`}</Text>}
    </View>
  );
}
