import { randomUUID } from 'expo-crypto';

import { toApiError, type ApiError } from '../api-error';
import type { Write } from '../client';
import { askOutcome, awaitOutcome, watchSession, type Outcome } from './outcome';
import { forgetOnceSeen, noteWrite, type Wording } from './untold';

/** Asks the server at once, and says whether it has told the outcome. */
export type AskNow = () => Promise<boolean>;

function settle<Result>(
  ask: () => Promise<Outcome<Result> | undefined>,
  isWanted: () => boolean,
  onUnconfirmed: (askNow: AskNow) => void,
) {
  return new Promise<Outcome<Result> | undefined>((resolve) => {
    let known = false;
    onUnconfirmed(async () => {
      const outcome = await ask();
      if (outcome) {
        known = true;
        resolve(outcome);
      }
      return known;
    });
    void awaitOutcome(ask, () => !known && isWanted()).then((outcome) => {
      known = true;
      resolve(outcome);
    });
  });
}

/**
 * Sends a write once, and follows it until the server has said whether it was saved. Gives nothing
 * if the session ends first. Then, or if the app is closed, `words` tell the outcome later.
 */
export async function followWrite<Result>(
  write: Write<Result>,
  words: Wording,
  onUnconfirmed: (askNow: AskNow) => void,
): Promise<Outcome<Result> | undefined> {
  const key = randomUUID();
  const isSameSession = watchSession();
  noteWrite(key, words);

  function afterFailure(error: ApiError) {
    if (!error.leavesOutcomeOpen) return { status: 'refused', error } as const;
    return settle(() => askOutcome(write.settle, key, error), isSameSession, onUnconfirmed);
  }

  const outcome = await write.send(key).then(
    (result) => ({ status: 'saved', result }) as const,
    (thrown) => afterFailure(toApiError(thrown)),
  );
  if (!isSameSession()) return undefined;
  forgetOnceSeen(key);
  return outcome;
}
