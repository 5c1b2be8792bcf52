import { useEffect } from 'react';

import { announce } from '@/utils/announce';

import { useLocked } from './auth/lock';

/** Has a phone speak a message when it appears or changes. Under the lock, it waits for the PIN. */
export function useAnnouncement(message: string | undefined) {
  const locked = useLocked();
  useEffect(() => {
    if (message && !locked) announce(message);
  }, [message, locked]);
}
