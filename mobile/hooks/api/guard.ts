import type {
  ExchangeBox,
  GuardDutySummary,
  GuardExchange,
  GuardExchangePage,
  ListedShift,
  NewGuardExchange,
} from '@employee-leave/core/schemas/guard';
import { MAX_PAGE_SIZE, type Page } from '@employee-leave/core/schemas/lists';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useAccount } from '@/hooks/auth/account';

import { api, call } from './client';
import { useListEdits } from './list-edits';
import { fetchAll, useApiQuery, usePagedQuery } from './queries';
import { useChange } from './writes/useChange';

const KEY = 'exchanges';
const SUMMARY_KEY = 'guard-duty';
const PATH = '/guard-exchanges';
const SHIFTS = '/guard-shifts';

export function useGuardDuty(): GuardDutySummary | undefined {
  return useApiQuery({
    queryKey: [SUMMARY_KEY],
    queryFn: () => api.get<GuardDutySummary>('/guard-duty'),
    saved: { worth: 'essential' },
  }).data;
}

/** The running shift, or else the next. Null when there is none, undefined until that is known. */
export const useNextShift = () => useGuardDuty()?.nextShift;

/** How many exchanges wait for an answer or have ended unseen. */
export function useGuardBadge(): number | undefined {
  const duty = useGuardDuty();
  return duty && duty.awaitingMyAnswer + duty.unseen.sent + duty.unseen.received;
}

export function useExchanges(box: ExchangeBox) {
  return usePagedQuery<GuardExchangePage>({
    key: KEY,
    url: PATH,
    params: { box },
    saved: true,
    without: box === 'received' ? ['note', 'decisionNote'] : undefined,
  });
}

/** A failure is not shown: the exchanges stay marked, and the next visit tries again. */
export function useMarkExchangesSeen() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ids: string[]) =>
      call({ method: 'POST', url: `${PATH}/seen`, data: { ids: ids.slice(0, MAX_PAGE_SIZE) } }),
    onSuccess: () =>
      Promise.all(
        [KEY, SUMMARY_KEY].map((key) => queryClient.invalidateQueries({ queryKey: [key] })),
      ),
  }).mutate;
}

/** The user's running and upcoming shifts. */
export function useMyShifts() {
  const params = { include: 'running' };
  return usePagedQuery<Page<ListedShift>>({ key: 'my-shifts', url: SHIFTS, params, saved: true });
}

/** Someone's upcoming shifts. Nothing is fetched for "". */
export function useUpcomingShifts(userId: string) {
  const { me } = useAccount();
  return useApiQuery({
    queryKey: ['shifts', userId],
    queryFn: () => fetchAll<ListedShift>(SHIFTS, { userId }),
    enabled: userId !== '',
    saved: userId === me.id ? { worth: 'essential' } : undefined,
  });
}

export function useRequestExchange() {
  return useChange({
    write: (exchange: NewGuardExchange) => api.post<GuardExchange>(PATH, exchange),
    saved: 'Exchange requested',
    notSaved: 'The exchange was not requested',
  });
}

export type ExchangeMove = 'accept' | 'decline' | 'cancel';

const pastTense = { accept: 'accepted', decline: 'declined', cancel: 'cancelled' };

export function useMoveExchange(id: string) {
  return useChange({
    write: (move: ExchangeMove) =>
      move === 'cancel'
        ? api.post<GuardExchange>(`${PATH}/${id}/cancel`)
        : api.post<GuardExchange>(`${PATH}/${id}/respond`, { accept: move === 'accept' }),
    saved: (move) => `Exchange ${pastTense[move]}`,
    notSaved: (move) => `The exchange was not ${pastTense[move]}`,
    onSaved: useListEdits<GuardExchange>(KEY).replace,
  });
}
