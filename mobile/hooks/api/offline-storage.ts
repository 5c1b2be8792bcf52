import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { Session } from '@/hooks/auth/session';
import { OFFLINE_COPY_KEY } from '@/hooks/auth/stored-data';

import { offlineCopyOf } from './offline-copy';

/** Raise this when a saved answer changes shape; the older copy is then fetched anew. */
const FORMAT = 2;

/** How one session's answers are kept for offline reading. */
export function offlineStorageFor(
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
      key: OFFLINE_COPY_KEY,
      storage,
      throttleTime: 200,
      serialize: (client) => offlineCopyOf(client, session.userId),
    }),
    buster: `${FORMAT} ${session.server} ${session.userId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => !!query.meta?.saved && query.state.data !== undefined,
    },
  };
}
