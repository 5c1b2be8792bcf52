import type { LeaveStatus } from '@employee-leave/core/leave/status';
import type {
  LeaveRequest,
  LeaveRequestDetail,
  LeaveRequestPage,
  NewLeaveRequest,
  SubmittedLeave,
} from '@employee-leave/core/schemas/leave';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { api, call } from './client';
import { listKey, useApiQuery, useChange, useListedItem, usePagedQuery } from './queries';

const KEY = 'leave';
const history = { key: KEY, url: '/leave-requests' };
const detailKey = (id: string) => [KEY, 'detail', id];
const pathOf = (id: string) => `/leave-requests/${encodeURIComponent(id)}`;

export interface HistoryFilter {
  status?: LeaveStatus;
  year?: number;
}

export function useHistory(filter: HistoryFilter) {
  return usePagedQuery<LeaveRequestPage>({ ...history, params: filter, saved: true });
}

/** `request` may come from a list, and so lack the timeline, until `query` has its answer. */
export function useLeaveRequest(id: string) {
  const query = useApiQuery({
    queryKey: detailKey(id),
    queryFn: () => api.get<LeaveRequestDetail>(pathOf(id)),
    meta: { saved: true },
  });
  const listed = useListedItem<LeaveRequest>(KEY, id);
  // A decision is final, so a list that knows of one is newer than a detail that does not.
  const outdated = query.data?.status === 'Pending' && !!listed && listed.status !== 'Pending';
  const detail = outdated ? undefined : query.data;
  return { query, detail, request: detail ?? listed };
}

/** Puts the server's answer into History, which then has it even if the connection drops next. */
function useKeepInHistory() {
  const queryClient = useQueryClient();
  return (requests: LeaveRequest[]) =>
    queryClient.setQueryData<InfiniteData<LeaveRequestPage>>(listKey(history), (loaded) => {
      if (!loaded) return loaded;
      const listed = new Set(loaded.pages.flatMap(({ items }) => items.map(({ id }) => id)));
      const added = requests.filter(({ id, status }) => status === 'Pending' && !listed.has(id));
      const pages = loaded.pages.map((page, index) => ({
        ...page,
        total: page.total + added.length,
        items: [
          ...(index === 0 ? added : []),
          ...page.items.map((item) => requests.find(({ id }) => id === item.id) ?? item),
        ],
      }));
      return { ...loaded, pages };
    });
}

/** Sending the same request again reuses its key, so a retry after a timeout files nothing twice. */
export function useSubmitLeave() {
  const keepInHistory = useKeepInHistory();
  const last = useRef({ body: '', key: '' });
  function send(data: NewLeaveRequest) {
    const body = JSON.stringify(data);
    if (body !== last.current.body) last.current = { body, key: randomUUID() };
    const headers = { 'Idempotency-Key': last.current.key };
    return call<SubmittedLeave>({ method: 'POST', url: history.url, data, headers });
  }
  return useChange(send, ({ items }) => keepInHistory(items));
}

export function useCancelLeave() {
  const queryClient = useQueryClient();
  const keepInHistory = useKeepInHistory();
  return useChange(
    (id: string) => api.post<LeaveRequestDetail>(`${pathOf(id)}/cancel`),
    (request) => {
      queryClient.setQueryData(detailKey(request.id), request);
      keepInHistory([request]);
    },
  );
}
