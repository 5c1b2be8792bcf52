import { focusManager, onlineManager } from '@tanstack/react-query';

import { useSessionStore } from '@/hooks/auth/session';

import { ApiError } from '../api-error';
import type { Write } from '../client';

const ASK_EVERY_MS = 3000;

/** What the server has said for certain about a write. */
export type Outcome<Result> =
  { status: 'saved'; result: Result } | { status: 'refused'; error: ApiError };

/** Gives a test of whether the server and the session of this moment are still the ones in use. */
export function watchSession(): () => boolean {
  const before = useSessionStore.getState();
  return () => {
    const { server, session } = useSessionStore.getState();
    return server === before.server && session?.token === before.session?.token;
  };
}

/** One try at learning what became of a write. Gives nothing if the server does not say. */
export async function askOutcome<Result>(
  settle: Write<Result>['settle'],
  key: string,
  failure?: ApiError,
): Promise<Outcome<Result> | undefined> {
  const settlement = await settle(key).catch(() => undefined);
  if (!settlement) return undefined;
  if (settlement.saved) return { status: 'saved', result: settlement.answer as Result };
  // The connection is back by now, so only the server's own failure is still worth quoting.
  const cause = failure?.code === 'internal' ? failure.message : 'It did not get through.';
  return { status: 'refused', error: settlement.refusal ?? new ApiError('not_saved', cause) };
}

/** Waits a few seconds, or until the connection, the foreground or the session changes. */
function nextChanceToAsk(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, ASK_EVERY_MS);
    const subscriptions = [
      onlineManager.subscribe(stopWaiting),
      focusManager.subscribe(stopWaiting),
      useSessionStore.subscribe(stopWaiting),
    ];
    function stopWaiting() {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      resolve();
    }
  });
}

/** Asks until the server says, for as long as `isWanted` holds. It never sends the write again. */
export async function awaitOutcome<Result>(
  ask: () => Promise<Outcome<Result> | undefined>,
  isWanted: () => boolean,
): Promise<Outcome<Result> | undefined> {
  while (isWanted()) {
    const outcome = onlineManager.isOnline() && focusManager.isFocused() ? await ask() : undefined;
    if (outcome) return outcome;
    await nextChanceToAsk();
  }
  return undefined;
}
