import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { Pressable, Text as NativeText, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, floatingShadow, fonts } from '@/constants/theme';
import { useApprovals } from '@/hooks/api/approvals';
import { useExchanges } from '@/hooks/api/guard';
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

interface TabProps {
  name: string;
  active: boolean;
  waiting?: number;
  onPress: () => void;
}

function Tab({ name, active, waiting, onPress }: TabProps) {
  const color = active ? colors.violet.DEFAULT : colors.ink.faint;
  const icon = icons[name]?.[active ? 1 : 0];
  return (
    <Pressable
      role="tab"
      aria-label={waiting ? `${name}, ${waiting} waiting` : name}
      aria-selected={active}
      onPress={onPress}
      className="min-w-11 grow items-center gap-0.5 rounded-card py-1.5 active:opacity-60"
    >
      <View
        className={`h-9 w-11 items-center justify-center rounded-field ${active ? 'bg-violet-pale' : ''}`}
      >
        {icon && <Icon name={icon} size={22} color={color} />}
      </View>
      <NativeText allowFontScaling={false} style={[labelStyle, { color }]}>
        {name}
      </NativeText>
      {!!waiting && (
        <View className="absolute left-1/2 top-1 ml-1 min-w-5 items-center rounded-full bg-red px-1 py-0.5">
          <NativeText
            allowFontScaling={false}
            numberOfLines={1}
            style={[labelStyle, { color: colors.white }]}
          >
            {waiting > 99 ? '99+' : waiting}
          </NativeText>
        </View>
      )}
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const waiting: Record<string, number | undefined> = {
    Approvals: useApprovals().firstPage?.total,
    Guard: useExchanges('received').firstPage?.awaitingMyAnswer,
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
            active={index === state.index}
            waiting={waiting[name]}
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
