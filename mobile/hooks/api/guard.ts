import type {
  ExchangeBox,
  GuardExchange,
  GuardExchangePage,
  GuardShift,
  NewGuardExchange,
} from '@employee-leave/core/schemas/guard';

import { useAccount } from '@/hooks/auth/account';

import { api } from './client';
import { useListEdits } from './list-edits';
import { fetchAll, useApiQuery, useChange, usePagedQuery } from './queries';

const KEY = 'exchanges';
const PATH = '/guard-exchanges';

export function useExchanges(box: ExchangeBox) {
  return usePagedQuery<GuardExchangePage>({ key: KEY, url: PATH, params: { box }, saved: true });
}

/** Someone's upcoming shifts. Nothing is fetched for "". */
export function useUpcomingShifts(userId: string) {
  const { me } = useAccount();
  return useApiQuery({
    queryKey: ['shifts', userId],
    queryFn: () => fetchAll<GuardShift>('/guard-shifts', { userId }),
    enabled: userId !== '',
    meta: { saved: userId === me.id },
  });
}

export function useRequestExchange() {
  return useChange((exchange: NewGuardExchange) => api.post<GuardExchange>(PATH, exchange));
}

export type ExchangeMove = 'accept' | 'decline' | 'cancel';

export function useMoveExchange(id: string) {
  return useChange(
    (move: ExchangeMove) =>
      move === 'cancel'
        ? api.post<GuardExchange>(`${PATH}/${id}/cancel`)
        : api.post<GuardExchange>(`${PATH}/${id}/respond`, { accept: move === 'accept' }),
    useListEdits<GuardExchange>(KEY).replace,
  );
}
