import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { isPaged, PAGES_KEPT } from './long-lists';

type StoredQuery = DehydratedState['queries'][number];

/** When the device's room runs out, records give way first, then lists. */
const worths = ['essential', 'list', 'record'] as const;

/** How a query is kept on the device for offline reading. One that says nothing is not kept. */
export interface Saving {
  worth: (typeof worths)[number];
  /** Text fields to empty, wherever they stand in the answer: other people's reasons and notes. */
  without?: string[];
  /** For an answer that may be someone else's: it is kept only if this field has the user's id. */
  onlyIfOwn?: string;
}

// Android cannot read back a stored value above 2 MB.
const MAX_BYTES = 1_000_000;
const MAX_LIST_BYTES = MAX_BYTES / 5;
const MAX_QUERIES = 100;

const bytesIn = (value: unknown) => new TextEncoder().encode(JSON.stringify(value)).length;

function mayBeKept({ meta, state }: StoredQuery, userId: string): boolean {
  const owner = meta?.saved?.onlyIfOwn;
  return !!meta?.saved && (!owner || (state.data as Record<string, unknown>)[owner] === userId);
}

function firstPages({ pages, pageParams }: InfiniteData<unknown>) {
  let count = PAGES_KEPT;
  while (count > 1 && bytesIn(pages.slice(0, count)) > MAX_LIST_BYTES) count -= 1;
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}

function withoutText(data: unknown, fields: string[] = []): unknown {
  if (fields.length === 0) return data;
  return JSON.parse(JSON.stringify(data), (name, value) =>
    fields.includes(name) && typeof value === 'string' ? '' : value,
  );
}

function asStored({ state, ...query }: StoredQuery): StoredQuery {
  const shortened = isPaged(state.data) ? firstPages(state.data) : state.data;
  const data = withoutText(shortened, query.meta?.saved?.without);
  // It stays worth showing when its last refresh failed, and never comes back as fresh.
  const outcome = { status: 'success', error: null, fetchFailureReason: null } as const;
  return { ...query, state: { ...state, ...outcome, data, isInvalidated: true } };
}

const rankOf = ({ meta }: StoredQuery) => worths.indexOf(meta?.saved?.worth ?? 'record');

/** What the device keeps of the cache: as much as fits, by worth and then newest first. */
export function offlineCopyOf(client: PersistedClient, userId: string): string {
  let room = MAX_BYTES;
  const queries = client.clientState.queries
    .filter((query) => mayBeKept(query, userId))
    .sort((a, b) => rankOf(a) - rankOf(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_QUERIES)
    .map(asStored)
    .filter((query) => {
      const bytes = bytesIn(query);
      if (bytes > room) return false;
      room -= bytes;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
