import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { Pressable, Text as NativeText, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { tabRole } from '@/components/ui/tab-role';
import { colors, floatingShadow, fonts } from '@/constants/theme';
import { useWaitingCount } from '@/hooks/api/approvals';
import { useGuardBadge } from '@/hooks/api/guard';
import { useUnseenLeaveCount } from '@/hooks/api/leave';
import { refreshesOnVisit } from '@/hooks/api/long-lists';
import { useRefreshInView } from '@/hooks/api/queries';
import { haptics } from '@/utils/haptics';

const icons: Record<string, [resting: IconName, active: IconName]> = {
  Home: ['grid-outline', 'grid'],
  History: ['document-text-outline', 'document-text'],
  Guard: ['swap-horizontal-outline', 'swap-horizontal'],
  Approvals: ['checkmark-circle-outline', 'checkmark-circle'],
  Profile: ['person-outline', 'person'],
};

// Five labels share one line, so they keep their size, as in the phones' own tab bars.
const labelStyle = { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 };

interface Badge {
  count?: number;
  /** Spoken after the count. */
  meaning: string;
}

interface TabProps {
  name: string;
  position: number;
  tabCount: number;
  active: boolean;
  badge?: Badge;
  onPress: () => void;
}

function Tab({ name, position, tabCount, active, badge, onPress }: TabProps) {
  const color = active ? colors.violet.DEFAULT : colors.ink.faint;
  const icon = icons[name]?.[active ? 1 : 0];
  return (
    <Pressable
      {...tabRole(position, tabCount)}
      aria-label={badge?.count ? `${name}, ${badge.count} ${badge.meaning}` : name}
      aria-selected={active}
      onPress={onPress}
      className="min-w-11 grow items-center gap-0.5 rounded-card py-1.5 active:opacity-60"
    >
      <View
        // Android drops a view without a fill, and brings it back without its round corners.
        collapsable={false}
        className={`h-9 w-11 items-center justify-center rounded-field ${active ? 'bg-violet-pale' : ''}`}
      >
        {icon && <Icon name={icon} size={22} color={color} />}
      </View>
      <NativeText allowFontScaling={false} style={[labelStyle, { color }]}>
        {name}
      </NativeText>
      {!!badge?.count && (
        <View className="absolute left-1/2 top-1 ml-1 min-w-5 items-center rounded-full bg-red px-1 py-0.5">
          <NativeText
            allowFontScaling={false}
            numberOfLines={1}
            style={[labelStyle, { color: colors.white }]}
          >
            {badge.count > 99 ? '99+' : badge.count}
          </NativeText>
        </View>
      )}
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const badges: Record<string, Badge> = {
    History: { count: useUnseenLeaveCount(), meaning: 'new' },
    Guard: { count: useGuardBadge(), meaning: 'waiting' },
    Approvals: { count: useWaitingCount(), meaning: 'waiting' },
  };

  // The badges, the user and the organisation belong to no one tab, so each visit refreshes them.
  const inView = useIsFocused();
  const refresh = useRefreshInView();
  const onVisit = useEffectEvent(() => refresh(refreshesOnVisit));
  useEffect(() => {
    if (inView) void onVisit();
  }, [inView, state.index]);

  return (
    <View
      className="absolute inset-x-0 bottom-0 px-3"
      style={{ paddingBottom: Math.max(insets.bottom, 14) }}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <View
        role="tablist"
        aria-label="Sections"
        className="flex-row rounded-bar border border-line bg-white px-1"
        style={{ boxShadow: floatingShadow }}
      >
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name}
            position={index + 1}
            tabCount={state.routes.length}
            active={index === state.index}
            badge={badges[name]}
            onPress={() => {
              haptics.tap();
              // A browser has no pull to refresh.
              if (index === state.index) void refresh();
              else navigation.navigate(name);
            }}
          />
        ))}
      </View>
    </View>
  );
}
