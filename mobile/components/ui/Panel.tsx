import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tints, type Tint } from './Pill';
import { SectionTitle } from './Text';

/** A tinted box that sets something apart, such as a warning. */
export function Panel({
  tint,
  title,
  children,
}: {
  tint: Tint;
  title?: string;
  children: ReactNode;
}) {
  return (
    <View className={`gap-2 rounded-card border p-3.5 ${tints[tint]}`}>
      {!!title && <SectionTitle tone={tint}>{title}</SectionTitle>}
      {children}
    </View>
  );
}
