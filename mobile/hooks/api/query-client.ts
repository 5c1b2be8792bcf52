import { QueryClient } from '@tanstack/react-query';

import type { ApiError } from './api-error';
import type { Saving } from './offline-copy';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { saved?: Saving };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Saved data must outlive the screens that show it. Reconnecting is the retry.
      queries: { gcTime: Infinity, retry: false },
    },
  });
}
