import type { SignedIn } from '@employee-leave/core/schemas/auth';
import type { User } from '@employee-leave/core/schemas/people';
import { create } from 'zustand';

import { wipeSavedData } from '@/hooks/api/saved-data';
import { secretStore } from '@/utils/secret-store';

import { loadServerAddress } from './server-address';

const KEY = 'session';

export interface Session {
  server: string;
  token: string;
  userId: string;
}

interface SessionState {
  restored: boolean;
  /** Where the next sign-in goes. */
  server: string | null;
  session: Session | null;
  /** The user as sign-in returned them, which spares the first call. */
  signedInAs?: User;
  /** Why the last session ended, when the user did not ask for it. */
  notice?: string;
}

export const useSessionStore = create<SessionState>(() => ({
  restored: false,
  server: null,
  session: null,
}));

export async function restoreSession() {
  await secretStore.open();
  const [server, saved] = await Promise.all([loadServerAddress(), secretStore.read(KEY)]);
  const session: Session | null = saved ? JSON.parse(saved) : null;
  // A sign-out that was cut short may have left saved data behind.
  if (!session) await wipeSavedData();
  useSessionStore.setState({ restored: true, server: session?.server ?? server, session });
}

export async function beginSession({ token, user }: SignedIn) {
  const { server } = useSessionStore.getState();
  if (!server) throw new Error('A session needs a server');
  const session = { server, token, userId: user.id };
  await secretStore.write(KEY, JSON.stringify(session));
  useSessionStore.setState({ session, signedInAs: user, notice: undefined });
}

/** Forgets the session and all that it saved: guard posts share phones. */
export async function endSession(notice?: string) {
  useSessionStore.setState({ session: null, signedInAs: undefined, notice });
  await Promise.all([secretStore.erase(KEY), wipeSavedData()]);
}

export function isCurrentSession(session: Session): boolean {
  return useSessionStore.getState().session?.token === session.token;
}
