import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { Session } from '@/hooks/auth/session';
import { wipeDraft } from '@/hooks/profile/draft';
import { wipePictures } from '@/utils/picture-store';

import { savedCopyOf } from './saved-copy';

const KEY = 'saved-data';
/** Raise this when a saved answer changes shape; the older copy is then fetched anew. */
const FORMAT = 1;

/** How one session's answers are kept for offline reading. */
export function savedDataOptions(
  session: Session,
  isCurrent: () => Promise<boolean>,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    // Saving is throttled, so a write can come due after the wipe.
    setItem: async (key: string, value: string) =>
      (await isCurrent()) && AsyncStorage.setItem(key, value),
  };
  return {
    persister: createAsyncStoragePersister({
      key: KEY,
      storage,
      throttleTime: 200,
      serialize: (client) => savedCopyOf(client, session.userId),
    }),
    buster: `${FORMAT} ${session.server} ${session.userId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => !!query.meta?.saved && query.state.data !== undefined,
    },
  };
}

/** Never fails, so that signing out and starting always go through. */
export async function wipeSavedData() {
  await Promise.allSettled([AsyncStorage.removeItem(KEY), wipePictures(), wipeDraft()]);
}
