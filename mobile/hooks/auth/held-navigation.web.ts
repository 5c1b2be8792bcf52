import { useEffect } from 'react';

import { useLocked } from './lock';

/** A link loads the page anew, and so meets the lock. */
export const subscribeToLinks = undefined;

let heldAt: { state: unknown; address: string } | undefined;

// Added before the navigator's own listener, which then hears nothing. A browser's back and
// forward cannot be cancelled, only undone.
addEventListener('popstate', (event) => {
  if (!heldAt) return;
  event.stopImmediatePropagation();
  history.pushState(heldAt.state, '', heldAt.address);
});

/** Keeps the browser's back and forward from the screens under the lock. */
export function useHeldNavigation() {
  const locked = useLocked();
  useEffect(() => {
    if (!locked) return;
    heldAt = { state: history.state, address: location.href };
    return () => {
      heldAt = undefined;
    };
  }, [locked]);
}
