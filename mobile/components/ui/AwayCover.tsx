import { View } from 'react-native';

import { useAway } from '@/hooks/auth/lock';

/** Blanks its window in the background, so that a return shows nothing before the lock does. */
export function AwayCover() {
  return useAway() ? <View testID="away-cover" className="absolute inset-0 bg-white" /> : null;
}
