import { yearOf } from '@employee-leave/core/calendar-date';
import type { LeaveStatus } from '@employee-leave/core/leave/status';
import type {
  LeaveRequest,
  LeaveRequestDetail,
  LeaveRequestPage,
  NewLeaveRequest,
  SubmittedLeave,
} from '@employee-leave/core/schemas/leave';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useRef } from 'react';

import { api, call } from './client';
import { useListedItem, useListEdits } from './list-edits';
import { listKey, useApiQuery, useChange, usePagedQuery } from './queries';

const KEY = 'leave';
const history = { key: KEY, url: '/leave-requests' };
const detailKey = (id: string) => [KEY, 'detail', id];
const pathOf = (id: string) => `/leave-requests/${encodeURIComponent(id)}`;

export interface HistoryFilter {
  status?: LeaveStatus;
  year?: number;
}

/** A history that fits one page is filtered on the device, so each filter works offline. */
export function useHistory({ status, year }: HistoryFilter = {}) {
  const whole = usePagedQuery<LeaveRequestPage>({ ...history, saved: true });
  const onDevice = whole.firstPage?.nextCursor === null;
  const fromServer = usePagedQuery<LeaveRequestPage>({
    ...history,
    params: { status, year },
    saved: true,
    enabled: !onDevice,
  });
  const matches = useMemo(
    () =>
      whole.items.filter(
        (request) =>
          (!status || request.status === status) && (!year || yearOf(request.startDate) === year),
      ),
    [whole.items, status, year],
  );
  return onDevice
    ? { ...whole, items: matches, total: matches.length }
    : { ...fromServer, total: fromServer.firstPage?.total };
}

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
    meta: { saved: true },
  });
  const { listed } = useListedItem<LeaveRequest>(KEY, id);
  const detail = query.data && listed && isOutdated(query.data, listed) ? undefined : query.data;
  return { query, detail, request: detail ?? listed };
}

/** Sending the same request again reuses its key, so a retry after a timeout files nothing twice. */
export function useSubmitLeave() {
  const { prepend } = useListEdits<LeaveRequest>(KEY);
  const last = useRef({ body: '', key: '' });
  function send(data: NewLeaveRequest) {
    const body = JSON.stringify(data);
    if (body !== last.current.body) last.current = { body, key: randomUUID() };
    const headers = { 'Idempotency-Key': last.current.key };
    return call<SubmittedLeave>({ method: 'POST', url: history.url, data, headers });
  }
  return useChange(send, ({ items }) => prepend(listKey(history), items));
}

export function useCancelLeave() {
  const queryClient = useQueryClient();
  const { replace } = useListEdits<LeaveRequest>(KEY);
  return useChange(
    (id: string) => api.post<LeaveRequestDetail>(`${pathOf(id)}/cancel`),
    (request) => {
      queryClient.setQueryData(detailKey(request.id), request);
      replace(request);
    },
  );
}
