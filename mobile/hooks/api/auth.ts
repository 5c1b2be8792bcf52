import type {
  Credentials,
  Health,
  PasswordChange,
  SignedIn,
} from '@employee-leave/core/schemas/auth';
import type { NewOrganisation } from '@employee-leave/core/schemas/org';
import type { User } from '@employee-leave/core/schemas/people';
import { useQueryClient } from '@tanstack/react-query';

import { saveServerAddress } from '@/hooks/auth/server-address';
import { beginSession, useSessionStore } from '@/hooks/auth/session';

import { ApiError, toApiError } from './api-error';
import { api, call, keyHeader, type Write } from './client';
import { meKey } from './me';
import { useChange } from './writes/useChange';

export function fetchHealth(server?: string): Promise<Health> {
  return call({ baseURL: server, url: '/health' });
}

async function requireServerAt(address: string) {
  const health = await fetchHealth(address).catch(() => undefined);
  if (typeof health?.needsSetup !== 'boolean') {
    throw new ApiError('invalid', `No Employee Leave server answered at ${address}`, 'address');
  }
}

export function useChooseServer() {
  return useChange({
    write: ({ address }: { address: string }) => ({
      send: () => requireServerAt(address),
      settle: async () => ({ saved: false }),
    }),
    saved: 'Server changed',
    notSaved: 'The server was not changed',
    showsResult: true,
    async onSaved(_answer, { address }) {
      await saveServerAddress(address);
      useSessionStore.setState({ server: address });
    },
  });
}

/** Without a session, only the write's own secret can show whose outcome is being asked for. */
function usingUpCode(url: string, data: object): Write<SignedIn> {
  return {
    send: api.post<SignedIn>(url, data).send,
    async settle(key) {
      const asking = { method: 'POST', url, data, params: { settle: true } };
      try {
        return { saved: true, answer: await call({ ...asking, headers: keyHeader(key) }) };
      } catch (thrown) {
        const error = toApiError(thrown);
        if (error.leavesOutcomeOpen || error.code === 'too_many_attempts') throw error;
        return { saved: false, refusal: error.code === 'not_saved' ? undefined : error };
      }
    },
  };
}

function signingIn(credentials: Credentials): Write<SignedIn> {
  const url = '/auth/sign-in';
  if (credentials.code !== undefined) return usingUpCode(url, credentials);
  return {
    send: api.post<SignedIn>(url, credentials).send,
    // A password is not used up, so a session whose token never arrived is simply left to expire.
    settle: () => fetchHealth().then(() => ({ saved: false })),
  };
}

function enter(signedIn: SignedIn) {
  return beginSession(signedIn).catch(() => {
    throw new ApiError('internal', 'This device could not store your sign-in. Check its storage.');
  });
}

export function useSignIn() {
  return useChange({
    write: signingIn,
    saved: 'Signed in',
    notSaved: 'You were not signed in',
    showsResult: true,
    onSaved: enter,
  });
}

export function useCreateOrganisation() {
  return useChange({
    write: (organisation: NewOrganisation) => usingUpCode('/orgs', organisation),
    saved: 'Organisation created',
    notSaved: 'The organisation was not created',
    showsResult: true,
    onSaved: enter,
  });
}

export function useSetPassword() {
  const queryClient = useQueryClient();
  return useChange({
    write: (change: PasswordChange) => api.put('/me/password', change),
    saved: ({ currentPassword }) => (currentPassword ? 'Password changed' : 'Password saved'),
    notSaved: 'Your new password was not saved',
    onSaved: () =>
      queryClient.setQueryData<User>(meKey, (me) => me && { ...me, needsPassword: false }),
  });
}
