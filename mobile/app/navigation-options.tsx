import { DefaultTheme, useIsFocused } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';
import { ScreenInViewContext } from '@/hooks/api/queries';

/** What the signed-out and the signed-in navigator share. */
export const containerProps = {
  theme: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } },
  documentTitle: { formatter: () => 'Employee Leave' },
};

export function linkingFrom<Name extends string>(initialRouteName: Name) {
  return { enabled: true, prefixes: [createURL('/')], config: { path: 'app', initialRouteName } };
}

// A native modal would sit above the lock, so forms are plain screens that rise like one.
export const formOptions = { animation: 'slide_from_bottom' } as const;

function InView({ children }: { children: ReactElement }) {
  return <ScreenInViewContext value={useIsFocused()}>{children}</ScreenInViewContext>;
}

export const screenLayout = ({ children }: { children: ReactElement }) => (
  <InView>{children}</InView>
);
