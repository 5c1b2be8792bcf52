import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardSafeScroll } from '@/components/form/KeyboardSafeScroll';
import { Icon } from '@/components/ui/Icon';
import { Orb } from '@/components/ui/Orb';
import { Heading, Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';

const fillScreen = { flexGrow: 1 };

/** The navy field with the app's name, over a white sheet. */
export function WelcomeLayout({ title, children }: { title: string; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden bg-navy">
      <StatusBar style="light" />
      <Orb className="-right-12 -top-16 h-48 w-48 bg-blue-deep" />
      <Orb className="-left-16 top-[34%] h-32 w-32 bg-white/5" />
      <KeyboardSafeScroll contentStyle={fillScreen}>
        <View
          className="grow items-center justify-center gap-2 px-6 pb-8"
          style={{ paddingTop: insets.top + 32 }}
        >
          <View className="mb-2 h-16 w-16 items-center justify-center rounded-card bg-blue-bright">
            <Icon name="calendar-outline" size={32} color={colors.white} />
          </View>
          <Text size="display" weight="bold" tone="white" className="text-center">
            Employee Leave
          </Text>
          <Text tone="tint" className="text-center">
            Request, track and approve time off
          </Text>
        </View>
        <View
          className="gap-3.5 rounded-t-sheet bg-white px-6 pt-7"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <Heading size="title" tone="navy">
            {title}
          </Heading>
          {children}
        </View>
      </KeyboardSafeScroll>
    </View>
  );
}
