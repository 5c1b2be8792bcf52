import type { ExchangeBox, GuardExchangePage } from '@employee-leave/core/schemas/guard';

import { usePagedQuery } from './queries';

export function useExchanges(box: ExchangeBox) {
  return usePagedQuery<GuardExchangePage>({
    key: 'exchanges',
    url: '/guard-exchanges',
    params: { box },
    saved: true,
  });
}
