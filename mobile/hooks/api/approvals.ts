import type { Approval, ApprovalPage, Decision } from '@employee-leave/core/schemas/approvals';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { useAccount } from '@/hooks/auth/account';

import { api } from './client';
import { useApiQuery, useChange, useListedItem, usePagedQuery } from './queries';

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

export function useApproval(id: string) {
  const query = useApiQuery({
    queryKey: [KEY, 'detail', id],
    queryFn: () => api.get<Approval>(pathOf(id)),
    gcTime: 0,
  });
  const listed = useListedItem<Approval>(KEY, id);
  // After a reassignment the item is someone else's, whatever the inbox still holds.
  return {
    query,
    approval: query.error?.code === 'not_found' ? undefined : (query.data ?? listed),
  };
}

function without(id: string, inbox: InfiniteData<ApprovalPage>): InfiniteData<ApprovalPage> {
  if (!inbox.pages.some(({ items }) => items.some((item) => item.id === id))) return inbox;
  const pages = inbox.pages.map((page) => ({
    ...page,
    items: page.items.filter((item) => item.id !== id),
    total: page.total - 1,
  }));
  return { ...inbox, pages };
}

export function useDecide(id: string) {
  const queryClient = useQueryClient();
  return useChange(
    (decision: Decision) => api.post(`${pathOf(id)}/decision`, decision),
    // The inbox must not offer the item again while it refreshes.
    () =>
      queryClient.setQueriesData<InfiniteData<ApprovalPage>>(
        { queryKey: [KEY, 'list'] },
        (inbox) => inbox && without(id, inbox),
      ),
  );
}
