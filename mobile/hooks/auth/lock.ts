import { createContext, useContext, useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

const LOCK_AFTER_MS = 5 * 60_000;
/** A network time correction is smaller than this. */
const CLOCK_DRIFT_MS = 2000;

/** True while the lock covers the app. Whatever draws above the navigator must hide. */
export const LockedContext = createContext(false);
export const useLocked = () => useContext(LockedContext);

/** True from leaving the foreground until it is known whether the return needs the PIN. */
export const AwayContext = createContext(false);
export const useAway = () => useContext(AwayContext);

// The wall clock can be set back, and the steady one stops while the phone sleeps.
const readClocks = () => ({ wall: Date.now(), steady: performance.now() });
type Clocks = ReturnType<typeof readClocks>;

function mustLock(left: Clocks, back: Clocks): boolean {
  const away = back.wall - left.wall;
  const wentBackwards = away < 0 || away < back.steady - left.steady - CLOCK_DRIFT_MS;
  return away >= LOCK_AFTER_MS || wentBackwards;
}

/** Starts locked, and locks again after five minutes in the background. */
export function useLock() {
  const [locked, setLocked] = useState(true);
  const [away, setAway] = useState(false);

  useEffect(() => {
    let left: Clocks | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') left ??= readClocks();
      if (state === 'active' && left) {
        if (mustLock(left, readClocks())) {
          Keyboard.dismiss();
          setLocked(true);
        }
        left = undefined;
      }
      setAway(state !== 'active');
    });
    return () => subscription.remove();
  }, []);

  return { locked, away, unlock: () => setLocked(false) };
}
