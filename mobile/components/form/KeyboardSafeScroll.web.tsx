import { ScrollView } from 'react-native';

import type { KeyboardSafeScrollProps } from './KeyboardSafeScroll';

export const useReveal = () => (field: Element) => field.scrollIntoView({ block: 'nearest' });

/** A browser makes room for its keyboard and scrolls to the field by itself. */
export function KeyboardSafeScroll({ children, footer, contentStyle }: KeyboardSafeScrollProps) {
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
      {footer}
    </>
  );
}
