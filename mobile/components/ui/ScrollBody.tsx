import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/theme';
import { useRefreshInView } from '@/hooks/api/queries';

export const PAGE_MARGIN = 14;

/** The padding that keeps the last row clear of the floating tab bar or the home bar. */
export function useBottomClearance(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return (tabBarHeight ?? insets.bottom) + PAGE_MARGIN;
}

/** Pull to refresh, for all that is in view. */
export function usePullToRefresh({
  tintColor = colors.navy,
  onPull,
}: { tintColor?: string; onPull?: () => void } = {}) {
  const refresh = useRefreshInView();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    onPull?.();
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }
  return <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={tintColor} />;
}

/** A screen's scrolling content, as a column of cards. */
export function ScrollBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={usePullToRefresh()}
      contentContainerStyle={{ gap: 12, padding: PAGE_MARGIN, paddingBottom: useBottomClearance() }}
    >
      {children}
    </ScrollView>
  );
}
