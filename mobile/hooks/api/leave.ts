import { yearOf } from '@employee-leave/core/calendar-date';
import type { LeaveStatus } from '@employee-leave/core/leave/status';
import type {
  GiveBack,
  LeaveOverview,
  LeaveRequest,
  LeaveRequestDetail,
  LeaveRequestPage,
  NewLeaveRequest,
  SubmittedLeave,
} from '@employee-leave/core/schemas/leave';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useLocked } from '@/hooks/auth/lock';

import { api, call } from './client';
import { useOffline } from './connection';
import { useListedItem, useListEdits } from './list-edits';
import { listKey, useApiQuery, usePagedQuery } from './queries';
import { useChange } from './writes/useChange';

const ONE_VISIT_MS = 60_000;

const KEY = 'leave';
const history = { key: KEY, url: '/leave-requests' };
const detailKey = (id: string) => [KEY, 'detail', id];
const overviewKey = ['leave-overview'];
const pathOf = (id: string) => `/leave-requests/${encodeURIComponent(id)}`;

export interface HistoryFilter {
  status?: LeaveStatus;
  year?: number;
  /** Whose requests, unless one's own. */
  userId?: string;
}

/**
 * A history that fits one page is filtered on the device, so each filter works offline. Offline, a
 * longer one is filtered as far as it is saved, and is then `partial`.
 */
export function useHistory({ status, year, userId }: HistoryFilter = {}) {
  const saved = !userId;
  const whole = usePagedQuery<LeaveRequestPage>({ ...history, params: { userId }, saved });
  const fitsOnePage = whole.firstPage?.nextCursor === null;
  const fromServer = usePagedQuery<LeaveRequestPage>({
    ...history,
    params: { status, year, userId },
    saved,
    enabled: !fitsOnePage,
  });
  const matches = useMemo(
    () =>
      whole.items.filter(
        (request) =>
          (!status || request.status === status) && (!year || yearOf(request.startDate) === year),
      ),
    [whole.items, status, year],
  );
  // A filter that was last used on an earlier visit would contradict the rows under All.
  const filterIsBehind = whole.query.dataUpdatedAt - fromServer.query.dataUpdatedAt > ONE_VISIT_MS;
  const onlySavedRows = useOffline() && filterIsBehind;
  return fitsOnePage || onlySavedRows
    ? { ...whole, items: matches, total: matches.length, partial: whole.query.hasNextPage }
    : { ...fromServer, total: fromServer.firstPage?.total, partial: false };
}

/** What is coming up for the user, and what has news that they have not opened. */
export function useLeaveOverview() {
  return useApiQuery({
    queryKey: overviewKey,
    queryFn: () => api.get<LeaveOverview>('/me/leave'),
    saved: { worth: 'essential' },
  });
}

export const useUnseenLeaveCount = () => useLeaveOverview().data?.unseenCount;

/** Each fetch of a request reaches the lists too, so where they differ the list has moved on. */
function isOutdated(detail: LeaveRequest, listed: LeaveRequest): boolean {
  return (
    (detail.status === 'Pending' && listed.status !== 'Pending') || detail.days !== listed.days
  );
}

/** `request` may come from a list, and so lack the timeline, until `query` has its answer. */
export function useLeaveRequest(id: string) {
  const { replace } = useListEdits<LeaveRequest>(KEY);
  const query = useApiQuery({
    queryKey: detailKey(id),
    async queryFn({ signal }) {
      const request = await call<LeaveRequestDetail>({ url: pathOf(id), signal });
      replace(request);
      return request;
    },
    saved: { worth: 'record', onlyIfOwn: 'userId' },
  });
  const { listed } = useListedItem<LeaveRequest>(KEY, id);
  // After a reassignment it is someone else's to read, whatever is still in memory.
  if (query.error?.code === 'not_found') return { query };
  const detail = query.data && listed && isOutdated(query.data, listed) ? undefined : query.data;
  return { query, detail, request: detail ?? listed };
}

/** Tells the server that the owner has seen a request's news, once it is freshly on screen. */
export function useMarkSeen(query: UseQueryResult<LeaveRequestDetail>) {
  const queryClient = useQueryClient();
  const { replace } = useListEdits<LeaveRequest>(KEY);
  const markSeen = useEffectEvent(async () => {
    const request = query.data;
    if (!request?.unseen) return;
    const url = `${pathOf(request.id)}/seen`;
    await call({ method: 'POST', url }, { failureMeansOffline: false });
    replace({ ...request, unseen: false });
    await queryClient.invalidateQueries({ queryKey: overviewKey });
  });
  // Screens go on refreshing beneath the lock, where nobody reads them.
  const onScreen = !useLocked() && query.isFetchedAfterMount;
  useEffect(() => {
    // If the call fails, the mark stays until the request is opened again.
    if (onScreen) markSeen().catch(() => {});
  }, [onScreen, query.dataUpdatedAt]);
}

/** Submits one's own request, or with `userId` records one for someone else. */
export function useSubmitLeave(userId?: string) {
  const { prepend } = useListEdits<LeaveRequest>(KEY);
  return useChange({
    write: (request: NewLeaveRequest) =>
      api.post<SubmittedLeave>(history.url, { ...request, userId }),
    saved: userId ? 'Leave recorded' : 'Request submitted',
    notSaved: userId ? 'The leave was not recorded' : 'Your leave request was not submitted',
    onSaved: ({ items }) => prepend(listKey({ ...history, params: { userId } }), items),
  });
}

/** Gives a function that shows a request, as the server returned it, wherever it is loaded. */
function useShowRequest() {
  const queryClient = useQueryClient();
  const { replace } = useListEdits<LeaveRequest>(KEY);
  return (request: LeaveRequestDetail) => {
    queryClient.setQueryData(detailKey(request.id), request);
    replace(request);
  };
}

export function useCancelLeave() {
  return useChange({
    write: (id: string) => api.post<LeaveRequestDetail>(`${pathOf(id)}/cancel`),
    saved: 'Request cancelled',
    notSaved: 'Your request was not cancelled',
    onSaved: useShowRequest(),
  });
}

export function useGiveBack(id: string) {
  return useChange({
    write: (dates: GiveBack) => api.post<LeaveRequestDetail>(`${pathOf(id)}/give-back`, dates),
    saved: 'Days given back',
    notSaved: 'The days were not given back',
    onSaved: useShowRequest(),
  });
}
