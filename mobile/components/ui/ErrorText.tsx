import { useEffect } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';
import { useLocked } from '@/hooks/auth/lock';
import { announce } from '@/utils/announce';

import { Icon } from './Icon';
import { Text } from './Text';

/** An inline error, read out when it appears. */
export function ErrorText({ message, id }: { message?: string; id?: string }) {
  const locked = useLocked();
  useEffect(() => {
    if (message && !locked) announce(message);
  }, [message, locked]);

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
