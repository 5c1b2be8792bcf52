import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { isPaged, PAGES_KEPT } from './long-lists';

type SavedQuery = DehydratedState['queries'][number];

// Android cannot read back a stored value above 2 MB.
const MAX_BYTES = 1_000_000;
const MAX_LIST_BYTES = MAX_BYTES / 5;
const MAX_QUERIES = 100;

const bytesIn = (value: unknown) => new TextEncoder().encode(JSON.stringify(value)).length;

const has = <Key extends string>(value: unknown, key: Key): value is Record<Key, unknown> =>
  typeof value === 'object' && value !== null && key in value;

function isOthersLeave(record: unknown, userId: string): boolean {
  return has(record, 'reason') && !(has(record, 'userId') && record.userId === userId);
}

function firstPages({ pages, pageParams }: InfiniteData<unknown>) {
  let count = PAGES_KEPT;
  while (count > 1 && bytesIn(pages.slice(0, count)) > MAX_LIST_BYTES) count -= 1;
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}

function asSaved({ state, ...query }: SavedQuery): SavedQuery {
  const data = isPaged(state.data) ? firstPages(state.data) : state.data;
  // It stays worth showing when its last refresh failed, and never comes back as fresh.
  const outcome = { status: 'success', error: null, fetchFailureReason: null } as const;
  return { ...query, state: { ...state, ...outcome, data, isInvalidated: true } };
}

/** The account, balances and form data, then lists, then single records. */
const rankOf = ({ queryKey }: SavedQuery) => ['list', 'detail'].indexOf(String(queryKey[1]));

/** What the device keeps of the cache: as much as fits, newest first, and nobody else's reasons. */
export function savedCopyOf(client: PersistedClient, userId: string): string {
  let room = MAX_BYTES;
  const queries = client.clientState.queries
    // The notes on someone else's request would give its reason away.
    .filter(({ state }) => !isOthersLeave(state.data, userId))
    .sort((a, b) => rankOf(a) - rankOf(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_QUERIES)
    .map(asSaved)
    .filter((query) => {
      const bytes = bytesIn(query);
      if (bytes > room) return false;
      room -= bytes;
      return true;
    });
  return JSON.stringify(
    { ...client, clientState: { mutations: [], queries } },
    function hideOthersReasons(this: unknown, key, value: unknown) {
      return key === 'reason' && isOthersLeave(this, userId) ? '' : value;
    },
  );
}
