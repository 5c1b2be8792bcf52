import { createContext, useContext, useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

const LOCK_AFTER_MS = 5 * 60_000;

/** True while the lock covers the app. Whatever draws above the navigator must hide. */
export const LockedContext = createContext(false);
export const useLocked = () => useContext(LockedContext);

/** Starts locked, and locks again after five minutes in the background. */
export function useLock() {
  const [locked, setLocked] = useState(true);

  useEffect(() => {
    let leftAt: number | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt ??= Date.now();
      if (state !== 'active' || leftAt === undefined) return;
      const away = Date.now() - leftAt;
      leftAt = undefined;
      // A clock that went backwards could hide any absence.
      if (away < LOCK_AFTER_MS && away >= 0) return;
      Keyboard.dismiss();
      setLocked(true);
    });
    return () => subscription.remove();
  }, []);

  return { locked, unlock: () => setLocked(false) };
}
