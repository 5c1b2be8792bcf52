import { erasePin } from '@/hooks/auth/pin';
import { endSession, useSessionStore, type Session } from '@/hooks/auth/session';

import { bearer, http } from './client';

/** Best effort: a token that the server never hears about again expires unused. */
function revokeSession(session: Session) {
  const headers = { Authorization: bearer(session) };
  http.request({ method: 'POST', url: '/auth/sign-out', headers }).catch(() => undefined);
}

/** Signs out at once, and on the server too when it can be reached. The PIN stays. */
export async function signOut(notice?: string) {
  const { session } = useSessionStore.getState();
  if (session) revokeSession(session);
  await endSession(notice);
}

/** The PIN goes first. If the app is killed then, the lock finds none and finishes the job. */
export async function signOutAndErasePin(userId: string, notice?: string) {
  await erasePin(userId).catch(() => undefined);
  await signOut(notice);
}

export function lockOut(userId: string): Promise<void> {
  return signOutAndErasePin(userId, 'Too many wrong PINs. Sign in again to choose a new one.');
}
