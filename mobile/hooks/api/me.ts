import type { ProfileChanges, User } from '@employee-leave/core/schemas/people';
import { useQueryClient } from '@tanstack/react-query';

import { useSessionStore } from '@/hooks/auth/session';

import { api } from './client';
import { useApiQuery, useChange } from './queries';

export const meKey = ['me'];

export function useMe() {
  return useApiQuery({
    queryKey: meKey,
    queryFn: () => api.get<User>('/me'),
    initialData: () => useSessionStore.getState().signedInAs,
    meta: { saved: true },
  });
}

/** Shows saved fields at once. Only those: a save and an upload may answer in either order. */
export function useShowSaved() {
  const queryClient = useQueryClient();
  return (saved: Partial<User>) =>
    void queryClient.setQueryData<User>(meKey, (me) => me && { ...me, ...saved });
}

export function useSaveProfile() {
  const showSaved = useShowSaved();
  return useChange(
    (changes: ProfileChanges) => api.patch<User>('/me', changes),
    ({ fullName, phone }) => showSaved({ fullName, phone }),
  );
}
