import type {
  Credentials,
  Health,
  PasswordChange,
  SignedIn,
} from '@employee-leave/core/schemas/auth';
import type { NewOrganisation } from '@employee-leave/core/schemas/org';
import type { User } from '@employee-leave/core/schemas/people';
import { useQueryClient } from '@tanstack/react-query';

import { beginSession, type Session } from '@/hooks/auth/session';

import { api, bearer, call, http } from './client';
import { meKey } from './me';
import { useChange } from './queries';

export function fetchHealth(server: string): Promise<Health> {
  return call({ baseURL: server, url: '/health' });
}

export async function signIn(credentials: Credentials) {
  await beginSession(await api.post<SignedIn>('/auth/sign-in', credentials));
}

export async function createOrganisation(organisation: NewOrganisation) {
  await beginSession(await api.post<SignedIn>('/orgs', organisation));
}

/** Best effort: a token that the server never hears about again expires unused. */
export function revokeSession(session: Session) {
  const headers = { Authorization: bearer(session) };
  http.request({ method: 'POST', url: '/auth/sign-out', headers }).catch(() => undefined);
}

export function useSetPassword() {
  const queryClient = useQueryClient();
  return useChange(
    (change: PasswordChange) => api.put('/me/password', change),
    () => queryClient.setQueryData<User>(meKey, (me) => me && { ...me, needsPassword: false }),
  );
}
