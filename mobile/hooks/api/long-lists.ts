import type { InfiniteData } from '@tanstack/react-query';

/** What a list holds, in memory and on the device, unless someone is reading further down. */
export const PAGES_KEPT = 2;

interface Cached {
  state: { data: unknown; isInvalidated: boolean };
}

export const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data;

export const isLongList = ({ state: { data } }: Cached) =>
  isPaged(data) && data.pages.length > PAGES_KEPT;

/** A refresh fetches every loaded page in turn, so coming back to a long list needs a change first. */
export const refreshesOnVisit = (query: Cached) => !isLongList(query) || query.state.isInvalidated;
