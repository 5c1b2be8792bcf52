import type { Approval, ApprovalPage, Decision } from '@employee-leave/core/schemas/approvals';

import { useAccount } from '@/hooks/auth/account';

import { api, call } from './client';
import { useListedItem, useListEdits } from './list-edits';
import { useApiQuery, useChange, usePagedQuery } from './queries';
import { useAsOf } from './useAsOf';

const KEY = 'approvals';
const pathOf = (id: string) => `/approvals/${encodeURIComponent(id)}`;

export function useApprovals() {
  const { hasReports } = useAccount().me;
  return usePagedQuery<ApprovalPage>({
    key: KEY,
    url: '/approvals',
    params: { limit: 25 },
    saved: true,
    enabled: hasReports,
  });
}

export const awaitsDecision = ({ status }: Approval) =>
  status === 'Pending' || status === 'AwaitingApproval';

export function useApproval(id: string) {
  const { replace, remove } = useListEdits<Approval>(KEY);
  const query = useApiQuery({
    queryKey: [KEY, 'detail', id],
    async queryFn({ signal }) {
      const approval = await call<Approval>({ url: pathOf(id), signal });
      if (awaitsDecision(approval)) replace(approval);
      else remove(id);
      return approval;
    },
    gcTime: 0,
  });
  const { listed, listedAt } = useListedItem<Approval>(KEY, id);
  const { data, error, dataUpdatedAt, isFetching } = query;
  return {
    query,
    // After a reassignment the item is someone else's, whatever the inbox still holds.
    approval: error?.code === 'not_found' ? undefined : (data ?? listed),
    asOf: useAsOf({ dataUpdatedAt: dataUpdatedAt || listedAt, isRefetching: isFetching, error }),
  };
}

export function useDecide(id: string) {
  const { remove } = useListEdits(KEY);
  return useChange(
    (decision: Decision) => api.post(`${pathOf(id)}/decision`, decision),
    // The inbox must not offer the item again while it refreshes.
    () => remove(id),
  );
}
