import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { api } from './client';

const PROBE_EVERY_MS = 3000;

// By default netinfo calls a Google address. The only host that matters is our own.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Only an answer from the server means online, so the browser's own events are left out.
onlineManager.setEventListener(() => undefined);

// `/health` would answer while the database is down. `call` records the outcome either way.
const probe = () => api.get('/me').catch(() => undefined);

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

/** True from a lost network or a failed call until the server next answers. */
export function useOffline(): boolean {
  return useSyncExternalStore(subscribe, () => !onlineManager.isOnline());
}

/** Notices a lost network at once, looks for the server until it is back, and tracks the foreground. */
export function useConnectionWatch() {
  const offline = useOffline();

  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const stopListening = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) onlineManager.setOnline(false);
      else if (!onlineManager.isOnline()) void probe();
    });
    return () => {
      appState.remove();
      stopListening();
    };
  }, []);

  useEffect(() => {
    if (!offline) return;
    let probing = false;
    const timer = setInterval(async () => {
      if (probing || !focusManager.isFocused()) return;
      probing = true;
      await probe();
      probing = false;
    }, PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [offline]);
}
