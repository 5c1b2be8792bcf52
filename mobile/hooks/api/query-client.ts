import { QueryClient } from '@tanstack/react-query';

import type { ApiError } from './api-error';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    /** Only queries marked `saved` are kept on the device. */
    queryMeta: { saved?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Saved data must outlive the screens that show it. Reconnecting is the retry.
      queries: { gcTime: Infinity, retry: false },
      // A change is sent now or fails now; nothing is queued.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
