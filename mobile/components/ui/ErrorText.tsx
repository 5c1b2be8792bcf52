import { View } from 'react-native';

import { colors } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

/** An inline error, read out when it appears. */
export function ErrorText({ message, id }: { message?: string; id?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" id={id} className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon name="alert-circle-outline" size={16} color={colors.red.DEFAULT} />
      </View>
      <Text size="small" tone="red" className="shrink">
        {message}
      </Text>
    </View>
  );
}
