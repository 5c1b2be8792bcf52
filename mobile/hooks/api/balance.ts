import type { Balance } from '@employee-leave/core/schemas/leave';
import type { BalanceStatement } from '@employee-leave/core/schemas/statement';
import { useId } from 'react';

import { api } from './client';
import { useApiQuery } from './queries';

/** One's own balance, or with `userId` that of someone whose records one may read. */
export function useBalance(year: number, userId?: string, { enabled = true } = {}) {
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
    saved: userId ? undefined : { worth: 'essential' },
    enabled,
  });
}

/** A balance with the requests and allowance changes behind it. One's own is saved. */
export function useBalanceStatement(year: number, userId?: string) {
  return useApiQuery({
    queryKey: ['statement', year, userId ?? 'own'],
    queryFn: () => api.get<BalanceStatement>('/balance/statement', { year, userId }),
    gcTime: userId ? 0 : Infinity,
    saved: userId ? undefined : { worth: 'list' },
  });
}
