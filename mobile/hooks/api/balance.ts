import type { Balance } from '@employee-leave/core/schemas/leave';
import { useId } from 'react';

import { api } from './client';
import { useApiQuery } from './queries';

/** One's own balance, or with `userId` that of someone whose records one may read. */
export function useBalance(year: number, userId?: string) {
  // A query outlives its screen while it is fetching, so each visit has a key of its own.
  const visit = useId();
  return useApiQuery({
    queryKey: userId ? ['balance', year, userId, visit] : ['balance', year, 'own'],
    queryFn: () => api.get<Balance>('/balance', { year, userId }),
    // An allowance is edited from these figures, so someone else's are never an old copy.
    gcTime: userId ? 0 : Infinity,
    // Each visit refreshes it. `isStale` says whether the figure in hand needs its time beside it.
    staleTime: 60_000,
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    meta: { saved: !userId },
  });
}
