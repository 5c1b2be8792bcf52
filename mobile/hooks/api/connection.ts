import NetInfo from '@react-native-community/netinfo';
import {
  focusManager,
  onlineManager,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toApiError } from './api-error';
import { call } from './client';

const PROBE_EVERY_MS = 3000;

// By default netinfo calls a Google address. The only host that matters is our own.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Only an answer from the server means online, so the browser's own events are left out.
onlineManager.setEventListener(() => undefined);

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

/** True from a lost network or a failed call until the server answers again. */
export function useOffline(): boolean {
  return useSyncExternalStore(subscribe, () => !onlineManager.isOnline());
}

/**
 * The only way back online. It repeats a read in view that failed, since going online would
 * repeat it too, and flap. Else it asks for `/me`: `/health` answers while the database is down.
 */
async function probe(queryClient: QueryClient, signal: AbortSignal) {
  const failedRead = queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .map(({ state }) => state.error && toApiError(state.error))
    .find((error) => error?.isConnectionFailure)?.request;
  const answered = await call({ url: '/me', ...failedRead, signal }).then(
    () => true,
    (error) => !toApiError(error).isConnectionFailure,
  );
  if (answered && !signal.aborted) onlineManager.setOnline(true);
}

/**
 * Probes while in the foreground, and at once on a return or a new network. Returns a function
 * that ends the probing.
 */
function lookForServer(queryClient: QueryClient) {
  const stop = new AbortController();
  let underWay = 0;
  async function look() {
    if (!focusManager.isFocused()) return;
    underWay += 1;
    await probe(queryClient, stop.signal);
    underWay -= 1;
  }
  const timer = setInterval(() => underWay === 0 && look(), PROBE_EVERY_MS);
  let network: string | undefined;
  const subscriptions = [
    focusManager.subscribe(look),
    NetInfo.addEventListener(({ isConnected, type }) => {
      // The first event only tells how things stand.
      const [before, now] = [network, `${isConnected} ${type}`];
      network = now;
      if (isConnected && before && before !== now) void look();
    }),
  ];
  return () => {
    stop.abort();
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Notices a lost network at once, looks for the server until it is back, and tracks the foreground. */
export function useConnectionWatch() {
  const queryClient = useQueryClient();
  const offline = useOffline();

  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const stopListening = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) onlineManager.setOnline(false);
    });
    return () => {
      appState.remove();
      stopListening();
      // Nothing would clear these before the next session.
      focusManager.setFocused(undefined);
      onlineManager.setOnline(true);
    };
  }, []);

  useEffect(() => (offline ? lookForServer(queryClient) : undefined), [offline, queryClient]);
}
