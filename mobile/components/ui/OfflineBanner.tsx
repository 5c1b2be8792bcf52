import { View } from 'react-native';

import { colors } from '@/constants/theme';
import { useOffline } from '@/hooks/api/connection';

import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  if (!useOffline()) return null;
  return (
    <View
      role="alert"
      aria-live="polite"
      className="flex-row items-center gap-2 bg-amber-pale px-4 py-2.5"
    >
      <Icon name="cloud-offline-outline" size={18} color={colors.amber.DEFAULT} />
      <Text size="small" weight="semibold" tone="amber" className="shrink">
        Offline, showing saved data
      </Text>
    </View>
  );
}
