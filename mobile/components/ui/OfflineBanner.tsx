import { View } from 'react-native';

import { colors } from '@/constants/theme';
import { useOffline } from '@/hooks/api/connection';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

const OFFLINE = 'Offline, showing saved data';

/** Every mounted screen has a banner, so their parent speaks for them, once. */
export function useOfflineAnnouncement() {
  useAnnouncement(useOffline() ? OFFLINE : undefined);
}

export function OfflineBanner() {
  if (!useOffline()) return null;
  return (
    <View role="alert" className="flex-row items-center gap-2 bg-amber-pale px-4 py-2.5">
      <Icon name="cloud-offline-outline" size={18} color={colors.amber.DEFAULT} />
      <Text size="small" weight="semibold" tone="amber" className="shrink">
        {OFFLINE}
      </Text>
    </View>
  );
}
