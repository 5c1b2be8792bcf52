import type { ViewProps } from 'react-native';

/** iOS has no trait for a tab, so it is a button that says what it is, as in React Navigation. */
export function tabRole(position: number, count: number): ViewProps {
  return { role: 'button', accessibilityValue: { text: `tab, ${position} of ${count}` } };
}
