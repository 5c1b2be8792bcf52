import { createContext, useContext, useRef, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Room under the focused field for its error, or for a button that scrolls with it.
const CLEARANCE = 88;

const RevealContext = createContext((_field: View) => {});

/** Gives a function that scrolls a field of this form into sight. */
export const useReveal = () => useContext(RevealContext);

export interface KeyboardSafeScrollProps {
  children: ReactNode;
  /** Stays in sight above the keyboard. */
  footer?: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}

export function KeyboardSafeScroll({ children, footer, contentStyle }: KeyboardSafeScrollProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);

  function reveal(field: View) {
    if (!content.current) return;
    field.measureLayout(content.current, (_x, y) =>
      scroll.current?.scrollTo({ y: Math.max(0, y - CLEARANCE) }),
    );
  }

  return (
    <RevealContext value={reveal}>
      <KeyboardAwareScrollView
        ref={scroll}
        bottomOffset={footerHeight + CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View ref={content} collapsable={false} style={contentStyle}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </RevealContext>
  );
}
