import type {
  Approval,
  ApprovalDetail,
  ApprovalPage,
  Decision,
  OverlapStatus,
  TeamOverlap,
  WaitingCount,
} from '@employee-leave/core/schemas/approvals';
import type { Page } from '@employee-leave/core/schemas/lists';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '@/hooks/auth/account';

import { api, call } from './client';
import { useListedItem, useListEdits } from './list-edits';
import { editCached, useApiQuery, usePagedQuery } from './queries';
import { useAsOf } from './useAsOf';
import { useChange } from './writes/useChange';

const KEY = 'approvals';
const countKey = [KEY, 'count'];
const pathOf = (id: string) => `/approvals/${encodeURIComponent(id)}`;

export function useApprovals() {
  const { hasReports } = useAccount().me;
  return usePagedQuery<ApprovalPage>({
    key: KEY,
    url: '/approvals',
    params: { limit: 25 },
    saved: true,
    without: ['reason', 'note', 'decisionNote'],
    enabled: hasReports,
  });
}

/** How many items await this user's decision, without fetching any. */
export function useWaitingCount(): number | undefined {
  const { hasReports } = useAccount().me;
  const { data } = useApiQuery({
    queryKey: countKey,
    queryFn: () => api.get<WaitingCount>('/approvals/count'),
    saved: { worth: 'essential' },
    enabled: hasReports,
  });
  return hasReports ? data?.total : undefined;
}

export const awaitsDecision = ({ status }: Approval) =>
  status === 'Pending' || status === 'AwaitingApproval';

/** An item as the inbox lists it, with the rest of its facts once they have loaded. */
export type OpenedApproval = Approval | ApprovalDetail;

export function useApproval(id: string) {
  const { replace, remove } = useListEdits<Approval>(KEY);
  const query = useApiQuery({
    queryKey: [KEY, 'detail', id],
    async queryFn({ signal }) {
      const approval = await call<ApprovalDetail>({ url: pathOf(id), signal });
      if (awaitsDecision(approval)) replace(approval);
      else remove(id);
      return approval;
    },
    gcTime: 0,
  });
  const { listed, listedAt } = useListedItem<Approval>(KEY, id);
  const [wasListed] = useState(listed !== undefined);
  const { data, error, dataUpdatedAt, isFetching } = query;
  const isRefused = error?.code === 'not_found';
  const approval: OpenedApproval | undefined = isRefused ? undefined : (data ?? listed);
  return {
    query,
    approval,
    // Nothing is ever deleted, so an item that was ours and cannot be found has another approver.
    reassigned: isRefused && (wasListed || data !== undefined),
    asOf: useAsOf({ dataUpdatedAt: dataUpdatedAt || listedAt, isRefetching: isFetching, error }),
  };
}

export function useOverlaps(id: string, status: OverlapStatus) {
  return usePagedQuery<Page<TeamOverlap>>({
    key: 'overlaps',
    url: `${pathOf(id)}/overlaps`,
    params: { status },
    saved: false,
  });
}

export function useDecide(id: string) {
  const queryClient = useQueryClient();
  const { remove } = useListEdits(KEY);
  return useChange({
    write: (decision: Decision) => api.post(`${pathOf(id)}/decision`, decision),
    saved: ({ approve }) => (approve ? 'Request approved' : 'Request rejected'),
    notSaved: 'Your decision was not saved',
    // The inbox must neither offer nor count the item while it refreshes.
    onSaved() {
      remove(id);
      const { total = 0 } = queryClient.getQueryData<WaitingCount>(countKey) ?? {};
      if (total > 0) editCached(queryClient, countKey, { total: total - 1 });
    },
  });
}
