import type { User } from '@employee-leave/core/schemas/people';

import { useSessionStore } from '@/hooks/auth/session';

import { api } from './client';
import { useApiQuery } from './queries';

export const meKey = ['me'];

export function useMe() {
  return useApiQuery({
    queryKey: meKey,
    queryFn: () => api.get<User>('/me'),
    initialData: () => useSessionStore.getState().signedInAs,
    meta: { saved: true },
  });
}
