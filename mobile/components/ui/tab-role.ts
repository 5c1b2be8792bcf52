import type { ViewProps } from 'react-native';

/** What makes a screen reader call a control a tab. Here it counts the tabs by itself. */
export function tabRole(_position: number, _count: number): ViewProps {
  return { role: 'tab' };
}
