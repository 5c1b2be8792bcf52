import type { ListedExchange } from '@employee-leave/core/schemas/guard';
import { useEffect, useState } from 'react';

import { useOffline } from '@/hooks/api/connection';
import { useMarkExchangesSeen } from '@/hooks/api/guard';

/**
 * Tells the server which ended exchanges are in view. Gives a test for those that were new, which
 * holds until they go out of view, so that their marks do not vanish under the reader's eyes.
 */
export function useNewOutcomes(inView: ListedExchange[]) {
  const offline = useOffline();
  const markSeen = useMarkExchangesSeen();
  const [kept, keep] = useState<string[]>([]);
  const fresh = inView.filter(({ id, unseen }) => unseen || kept.includes(id)).map(({ id }) => id);
  if (fresh.join() !== kept.join()) keep(fresh);

  const unseenIds = inView.flatMap(({ id, unseen }) => (unseen ? id : [])).join();
  useEffect(() => {
    if (unseenIds && !offline) markSeen(unseenIds.split(','));
  }, [unseenIds, offline, markSeen]);

  return ({ id }: ListedExchange) => fresh.includes(id);
}
