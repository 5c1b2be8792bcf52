import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { Image } from 'expo-image';

import type { Session } from '@/hooks/auth/session';

const KEY = 'saved-data';
/** Raise this when a saved answer changes shape; the older copy is then fetched anew. */
const FORMAT = 1;
// Android cannot read back a stored value above 2 MB.
const SAVED_PAGES = 4;

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function firstPages(data: unknown): unknown {
  if (!isPaged(data)) return data;
  return {
    pages: data.pages.slice(0, SAVED_PAGES),
    pageParams: data.pageParams.slice(0, SAVED_PAGES),
  };
}

function serialise(client: PersistedClient, userId: string): string {
  // Data stays worth showing when its last refresh failed.
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify(
    { ...client, clientState: { mutations: [], queries } },
    function hideOthersReasons(this: { userId?: string }, key, value: unknown) {
      return key === 'reason' && this.userId !== userId ? '' : value;
    },
  );
}

/** How one session's answers are kept for offline reading. */
export function savedDataOptions(
  session: Session,
  isCurrent: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    // Saving is throttled, so a write can come due after the wipe.
    setItem: async (key: string, value: string) => isCurrent() && AsyncStorage.setItem(key, value),
  };
  return {
    persister: createAsyncStoragePersister({
      key: KEY,
      storage,
      throttleTime: 200,
      serialize: (client) => serialise(client, session.userId),
    }),
    buster: `${FORMAT} ${session.server} ${session.userId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => !!query.meta?.saved && query.state.data !== undefined,
      serializeData: firstPages,
    },
  };
}

export async function wipeSavedData() {
  await Promise.all([
    AsyncStorage.removeItem(KEY),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}
