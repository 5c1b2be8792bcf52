import { DAY_MS } from '@employee-leave/core/calendar-date';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

import { useSessionStore } from '@/hooks/auth/session';

const PREFIX = 'unsettled-write ';
/** The server forgets a key after 30 days, and would then call a saved write unsaved. */
const KEPT_MS = 28 * DAY_MS;

const wording = z.object({ saved: z.string(), notSaved: z.string() });
const storedNote = z.object({ userId: z.string(), sentAt: z.number(), words: wording });

/** How to tell someone, on any screen, that a write was saved or was not. */
export type Wording = z.infer<typeof wording>;

interface Untold {
  /** The keys of this user's writes whose outcome they have yet to see. */
  keys: string[];
  /** Those whose message is waiting behind the lock. */
  behindLock: string[];
  unlocked: boolean;
}

const useUntold = create<Untold>(() => ({ keys: [], behindLock: [], unlocked: false }));

useSessionStore.subscribe(({ session }, before) => {
  if (session?.token !== before.session?.token) useUntold.setState(useUntold.getInitialState());
});

export const useHasUntoldWrite = () => useUntold(({ keys }) => keys.length > 0);

export const countAsUntold = (key: string) =>
  useUntold.setState(({ keys }) => ({ keys: [...keys, key] }));

// A full device must not stop the write itself.
const ignore = () => undefined;

/** Notes a write on the device, in case the app is closed or the session ends before it is told. */
export function noteWrite(key: string, words: Wording) {
  const { session } = useSessionStore.getState();
  if (!session) return;
  countAsUntold(key);
  const note = { userId: session.userId, sentAt: Date.now(), words };
  AsyncStorage.setItem(PREFIX + key, JSON.stringify(note)).catch(ignore);
}

/** Drops a write's note, but not behind the lock: someone else may sign out from there. */
export function forgetOnceSeen(key: string) {
  const { keys, behindLock, unlocked } = useUntold.getState();
  if (!keys.includes(key)) return;
  if (!unlocked) return useUntold.setState({ behindLock: [...behindLock, key] });
  useUntold.setState({ keys: keys.filter((other) => other !== key) });
  AsyncStorage.removeItem(PREFIX + key).catch(ignore);
}

export function useForgetSeenWrites(unlocked: boolean) {
  useEffect(() => {
    const { behindLock } = useUntold.getState();
    useUntold.setState({ unlocked, behindLock: [] });
    behindLock.forEach(forgetOnceSeen);
    return () => useUntold.setState({ unlocked: false });
  }, [unlocked]);
}

const readNote = async (name: string) =>
  storedNote.parse(JSON.parse((await AsyncStorage.getItem(name)) ?? ''));

/** One user's notes. Anyone's that are too old or damaged are removed on the way. */
export async function notedWritesOf(userId: string) {
  const names = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(PREFIX));
  const writes: { key: string; words: Wording }[] = [];
  for (const name of names) {
    const note = await readNote(name).catch(ignore);
    if (!note || Date.now() - note.sentAt > KEPT_MS) {
      await AsyncStorage.removeItem(name);
    } else if (note.userId === userId) {
      writes.push({ key: name.slice(PREFIX.length), words: note.words });
    }
  }
  return writes;
}
