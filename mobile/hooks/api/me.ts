import type { ProfileChanges, User } from '@employee-leave/core/schemas/people';
import { useQueryClient } from '@tanstack/react-query';

import { useSessionStore } from '@/hooks/auth/session';

import { api } from './client';
import { useApiQuery } from './queries';
import { useChange } from './writes/useChange';

export const meKey = ['me'];

export function useMe() {
  return useApiQuery({
    queryKey: meKey,
    queryFn: () => api.get<User>('/me'),
    initialData: () => useSessionStore.getState().signedInAs,
    saved: { worth: 'essential' },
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
  return useChange({
    write: (changes: ProfileChanges) => api.patch<User>('/me', changes),
    saved: 'Profile saved',
    notSaved: 'Your profile was not saved',
    onSaved: ({ fullName, phone }) => showSaved({ fullName, phone }),
  });
}
