import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { reportOutcome } from '@/components/ui/Toast';

import { settleWrite } from '../client';
import { refreshAfterChange } from '../queries';
import { askOutcome, awaitOutcome, watchSession, type Outcome } from './outcome';
import { countAsUntold, forgetOnceSeen, notedWritesOf, type Wording } from './untold';

export function tellOutcome(outcome: Outcome<unknown>, { saved, notSaved }: Wording) {
  if (outcome.status === 'saved') reportOutcome(saved);
  else reportOutcome(`${notSaved}. ${outcome.error.message}`, { failed: true });
}

/** Tells what became of the writes that were under way when the user last closed or signed out. */
export function useTellEarlierWrites(userId: string) {
  const queryClient = useQueryClient();
  useEffect(() => {
    const isSameSession = watchSession();
    let mounted = true;

    async function settle({ key, words }: { key: string; words: Wording }) {
      if (!isSameSession()) return;
      countAsUntold(key);
      const ask = () => askOutcome(settleWrite, key);
      const outcome = await awaitOutcome(ask, () => mounted && isSameSession());
      if (!outcome || !isSameSession()) return;
      tellOutcome(outcome, words);
      refreshAfterChange(queryClient);
      forgetOnceSeen(key);
    }

    notedWritesOf(userId)
      .then((writes) => Promise.all(writes.map(settle)))
      // Notes that cannot be read now are tried again at the next start.
      .catch(() => undefined);
    return () => void (mounted = false);
  }, [queryClient, userId]);
}
