import { View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** What saving the form as it stands would bring about. */
export function Warning({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="status">
      <Panel tint="amber">
        <Text size="small" weight="semibold" tone="amber">
          {message}
        </Text>
      </Panel>
    </View>
  );
}
