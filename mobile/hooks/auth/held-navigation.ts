import { useEffect } from 'react';
import { BackHandler, Linking } from 'react-native';

import { useAway, useLocked } from './lock';

let held = true;
let openWaitingLink: (() => void) | undefined;

/** The navigator's source of deep links. One that arrives under the lock waits for the PIN. */
export function subscribeToLinks(open: (url: string) => void) {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (held) openWaitingLink = () => open(url);
    else open(url);
  });
  return () => {
    subscription.remove();
    openWaitingLink = undefined;
  };
}

/** Keeps links and the back button from the screens under the lock. For the navigator's parent. */
export function useHeldNavigation() {
  const locked = useLocked();
  // A link that brings the app back arrives before the lock has decided.
  const away = useAway();

  useEffect(() => {
    held = locked || away;
    if (held) {
      // The newest listener is asked first, and a parent's effect runs after its children's.
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
      return () => subscription.remove();
    }
    openWaitingLink?.();
    openWaitingLink = undefined;
  }, [locked, away]);
}
