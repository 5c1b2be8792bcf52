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
import { useRef } from 'react';

import { api, call } from './client';
import { useApiQuery, useChange, useListedItem, usePagedQuery } from './queries';

const KEY = 'leave';
const detailKey = (id: string) => [KEY, 'detail', id];
const pathOf = (id: string) => `/leave-requests/${encodeURIComponent(id)}`;

export interface HistoryFilter {
  status?: LeaveStatus;
  year?: number;
}

export function useHistory(filter: HistoryFilter) {
  return usePagedQuery<LeaveRequestPage>({
    key: KEY,
    url: '/leave-requests',
    params: filter,
    saved: true,
  });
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

/** Sending the same request again reuses its key, so a retry after a timeout files nothing twice. */
export function useSubmitLeave() {
  const last = useRef({ body: '', key: '' });
  return useChange((data: NewLeaveRequest) => {
    const body = JSON.stringify(data);
    if (body !== last.current.body) last.current = { body, key: randomUUID() };
    const headers = { 'Idempotency-Key': last.current.key };
    return call<SubmittedLeave>({ method: 'POST', url: '/leave-requests', data, headers });
  });
}

export function useCancelLeave() {
  const queryClient = useQueryClient();
  return useChange(
    (id: string) => api.post<LeaveRequestDetail>(`${pathOf(id)}/cancel`),
    (request) => queryClient.setQueryData(detailKey(request.id), request),
  );
}
