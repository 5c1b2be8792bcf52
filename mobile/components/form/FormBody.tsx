import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/components/ui/ScrollBody';

import { KeyboardSafeScroll } from './KeyboardSafeScroll';

const contentStyle = { gap: 16, padding: PAGE_MARGIN };

/** Scrolling content over a footer of buttons that the keyboard never covers. */
export function FormBody({ children, footer }: { children: ReactNode; footer: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardSafeScroll
      contentStyle={contentStyle}
      footer={
        <View
          className="gap-2 bg-page px-3.5 pt-2"
          style={{ paddingBottom: insets.bottom + PAGE_MARGIN }}
        >
          {footer}
        </View>
      }
    >
      {children}
    </KeyboardSafeScroll>
  );
}

/** Two fields side by side, or stacked where they do not fit. Give each `halfRow`. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-x-2.5 gap-y-4">{children}</View>;
}

export const halfRow = 'max-w-full grow basis-[8.5rem]';
