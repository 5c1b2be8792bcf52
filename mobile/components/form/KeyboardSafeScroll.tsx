import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Room under the focused field for its error, or for a button that scrolls with it.
const CLEARANCE = 88;

export interface KeyboardSafeScrollProps {
  children: ReactNode;
  /** Stays in sight above the keyboard. */
  footer?: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}

export function KeyboardSafeScroll({ children, footer, contentStyle }: KeyboardSafeScrollProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}
