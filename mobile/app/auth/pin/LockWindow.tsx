import type { ReactNode } from 'react';
import { View } from 'react-native';

export function LockWindow({ children }: { children: ReactNode }) {
  return <View className="absolute inset-0">{children}</View>;
}
