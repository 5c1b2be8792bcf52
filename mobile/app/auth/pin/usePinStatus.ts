import { useEffect, useState } from 'react';

import {
  MAX_PIN_ATTEMPTS,
  onPinChangeElsewhere,
  pinStatus,
  type PinStatus,
} from '@/hooks/auth/pin';
import { signOutAndErasePin } from '@/hooks/api/sign-out';

const PIN_GONE = 'Your PIN no longer works on this device. Sign in again to choose a new one.';

// The keypad reports a store that cannot be read, and offers the way out.
const unreadable: PinStatus = { awaitsChoice: false, triesLeft: MAX_PIN_ATTEMPTS };

/** Undefined until it is read. A session that is found without a working PIN ends. */
export function usePinStatus(userId: string) {
  const [status, setStatus] = useState<PinStatus>();

  useEffect(() => {
    const read = () => pinStatus(userId).catch(() => unreadable);
    void read().then((found) =>
      found.triesLeft > 0 ? setStatus(found) : signOutAndErasePin(userId, PIN_GONE),
    );
    // The tab that takes the last try ends the session itself, if that try was wrong.
    return onPinChangeElsewhere(userId, async () => {
      const found = await read();
      if (found.triesLeft > 0) setStatus(found);
    });
  }, [userId]);

  return [status, setStatus] as const;
}
