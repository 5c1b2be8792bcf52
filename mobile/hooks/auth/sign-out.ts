import { revokeSession } from '@/hooks/api/auth';

import { erasePin } from './pin';
import { endSession, useSessionStore } from './session';

/** Signs out at once, and on the server too when it can be reached. The PIN stays. */
export async function signOut(notice?: string) {
  const { session } = useSessionStore.getState();
  if (session) revokeSession(session);
  await endSession(notice);
}

/** The session goes first: without a PIN, a surviving session would let anyone choose one. */
export async function signOutAndErasePin(userId: string, notice?: string) {
  await signOut(notice);
  await erasePin(userId);
}

export function lockOut(userId: string): Promise<void> {
  return signOutAndErasePin(userId, 'Too many wrong PINs. Sign in again to choose a new one.');
}
