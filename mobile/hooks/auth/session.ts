import type { SignedIn } from '@employee-leave/core/schemas/auth';
import type { User } from '@employee-leave/core/schemas/people';
import { z } from 'zod';
import { create } from 'zustand';

import { secretStore } from '@/utils/secret-store';

import { preparePin } from './pin';
import { readRecord, writeRecord } from './secret-record';
import { loadServerAddress } from './server-address';
import { wipeStoredData } from './stored-data';

const KEY = 'session';

const storedSession = z.object({ server: z.string(), token: z.string(), userId: z.string() });
export type Session = z.infer<typeof storedSession>;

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

const orNull = () => null;
const readSession = () => readRecord(KEY, storedSession).catch(orNull);

async function switchTo(session: Session | null) {
  useSessionStore.setState({ session, signedInAs: undefined, notice: undefined });
  // A sign-out that was cut short may have left saved data behind.
  if (!session) await wipeStoredData();
}

/** Never fails: a device that cannot give its session back starts at sign-in. */
export async function restoreSession() {
  const [server, session] = await Promise.all([
    loadServerAddress().catch(orNull),
    secretStore.open().then(readSession, orNull),
  ]);
  await switchTo(session);
  useSessionStore.setState({ restored: true, server: session?.server ?? server });
}

/** Browser tabs share one session, so each follows a sign-in or sign-out in another. */
export function followOtherTabs() {
  return secretStore.onChangeElsewhere(KEY, async () => {
    const session = await readSession();
    if (session?.token !== useSessionStore.getState().session?.token) await switchTo(session);
  });
}

/** Fails if the device cannot store the session. */
export async function beginSession({ token, user }: SignedIn) {
  const { server } = useSessionStore.getState();
  if (!server) throw new Error('A session needs a server');
  const session = { server, token, userId: user.id };
  // A photo that was on its way at the last sign-out has reached the cache since.
  await wipeStoredData();
  await preparePin(user);
  await writeRecord(KEY, session);
  useSessionStore.setState({ session, signedInAs: user, notice: undefined });
}

/** Forgets the session and all that it saved: guard posts share phones. */
export async function endSession(notice?: string) {
  const { session } = useSessionStore.getState();
  if (!session) return;
  useSessionStore.setState({ session: null, signedInAs: undefined, notice });
  const stored = await readSession();
  // Another tab has signed in since, and what is stored is theirs.
  if (stored && stored.token !== session.token) return switchTo(stored);
  await Promise.all([secretStore.erase(KEY).catch(orNull), wipeStoredData()]);
}

/** Asks the store too, since a tab that slept has not yet heard what the others did. */
export async function isCurrentSession({ token }: Session): Promise<boolean> {
  const stored = await readSession();
  return stored?.token === token && useSessionStore.getState().session?.token === token;
}
