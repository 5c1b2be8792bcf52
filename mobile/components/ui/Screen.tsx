import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocked } from '@/hooks/auth/lock';
import { useIsCramped } from '@/hooks/screen-room';

import { IconButton } from './Button';
import { OfflineBanner } from './OfflineBanner';
import { Heading } from './Text';

/** The status bar follows the screen in view; tabs stay mounted when they are not. */
export function ScreenStatusBar({ onNavy }: { onNavy: boolean }) {
  const focused = useIsFocused();
  const locked = useLocked();
  return focused && !locked ? <StatusBar style={onNavy ? 'light' : 'dark'} /> : null;
}

const exits = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface Props {
  title: string;
  /** Lists and details have a navy header; forms a light one. */
  header?: 'navy' | 'light';
  exit?: keyof typeof exits;
  /** Sits at the end of the header. */
  action?: ReactNode;
  children: ReactNode;
}

/** A header, the offline banner, and room for the content. */
export function Screen({ title, header = 'navy', exit, action, children }: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const onNavy = header === 'navy';
  const titleSize = useIsCramped() ? 'input' : 'heading';
  return (
    <View className="flex-1 bg-page">
      <ScreenStatusBar onNavy={onNavy} />
      <View className={onNavy ? 'bg-navy' : ''} style={{ paddingTop: insets.top }}>
        <View
          className={`min-h-16 flex-row items-center gap-1.5 py-2.5 pr-4 ${exit ? 'pl-2.5' : 'pl-4'}`}
        >
          {exit && (
            <IconButton
              {...exits[exit]}
              look={onNavy ? 'onNavy' : 'light'}
              onPress={navigation.goBack}
            />
          )}
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <Heading size={titleSize} tone={onNavy ? 'white' : 'ink'} className="max-w-full shrink">
              {title}
            </Heading>
            {action}
          </View>
        </View>
      </View>
      <OfflineBanner />
      {children}
    </View>
  );
}
