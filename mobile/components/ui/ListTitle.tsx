import { View } from 'react-native';

import { SectionTitle, Text } from './Text';

interface Props {
  title: string;
  total?: number;
  /** Other words for the total. */
  totalText?: string;
  /** Takes the total's place while the list may be old. */
  asOf?: string;
}

export function ListTitle({ title, total, totalText = `${total} total`, asOf }: Props) {
  return (
    <View className="min-h-5 flex-row flex-wrap items-center justify-between gap-x-3">
      <SectionTitle>{title}</SectionTitle>
      {total !== undefined && (
        <Text size="small" tone="soft">
          {asOf ?? totalText}
        </Text>
      )}
    </View>
  );
}
