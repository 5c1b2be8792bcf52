import { MAX_PAGE_SIZE, type Page } from '@employee-leave/core/schemas/lists';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { createContext, useCallback, useContext, useMemo } from 'react';

import { api } from './client';
import { PAGES_KEPT, refreshesOnVisit } from './long-lists';
import type { Saving } from './offline-copy';

const UNSAVED_LIFETIME_MS = 5 * 60_000;

/** False under a screen that another covers. Its queries rest, and refresh when it returns. */
export const ScreenInViewContext = createContext(true);

export function useApiQuery<Data>({
  saved,
  ...options
}: Omit<UseQueryOptions<Data>, 'meta'> & { saved?: Saving }) {
  return useQuery({ ...options, meta: { saved }, subscribed: useContext(ScreenInViewContext) });
}

/** Replaces cached data without making it seem any fresher than it was. */
export function editCached(queryClient: QueryClient, queryKey: QueryKey, data: unknown) {
  const before = queryClient.getQueryState(queryKey);
  queryClient.setQueryData(queryKey, data, { updatedAt: before?.dataUpdatedAt });
  if (before?.isInvalidated) {
    void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  }
}

interface PagedOptions {
  /** The root of the key; the parameters complete it. */
  key: string;
  url: string;
  params?: object;
  /** Whether the device keeps its first pages. */
  saved: boolean;
  /** Text fields that the device must not keep: other people's reasons and notes. */
  without?: Saving['without'];
  enabled?: boolean;
  /** Keeps the old rows on screen while a new search runs. */
  keepWhileLoading?: boolean;
}

export function listKey({ key, url, params = {} }: Pick<PagedOptions, 'key' | 'url' | 'params'>) {
  return [key, 'list', url, params];
}

/**
 * Gives a function that drops a list's later pages, since each refresh fetches all that it holds.
 * It says whether there were any.
 */
function useShorten(options: PagedOptions) {
  const queryClient = useQueryClient();
  // As text, it stays the same from one render to the next.
  const key = JSON.stringify(listKey(options));
  return useCallback(() => {
    const queryKey: QueryKey = JSON.parse(key);
    const list = queryClient.getQueryData<InfiniteData<unknown>>(queryKey);
    if (!list || list.pages.length <= PAGES_KEPT) return false;
    // A refresh under way would bring the dropped pages back.
    void queryClient.cancelQueries({ queryKey, exact: true });
    editCached(queryClient, queryKey, {
      pages: list.pages.slice(0, PAGES_KEPT),
      pageParams: list.pageParams.slice(0, PAGES_KEPT),
    });
    return true;
  }, [queryClient, key]);
}

/** A list that loads a page at a time. `items` holds the pages so far. */
export function usePagedQuery<Result extends Page<unknown>>(options: PagedOptions) {
  const { url, params, saved, without, enabled, keepWhileLoading } = options;
  const query = useInfiniteQuery({
    queryKey: listKey(options),
    queryFn: ({ pageParam }) => api.get<Result>(url, { ...params, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepWhileLoading ? keepPreviousData : undefined,
    subscribed: useContext(ScreenInViewContext),
    refetchOnMount: refreshesOnVisit,
    gcTime: saved ? Infinity : UNSAVED_LIFETIME_MS,
    meta: { saved: saved ? { worth: 'list', without } : undefined },
    enabled,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page): Result['items'] => page.items) ?? [], [pages]);
  const shorten = useShorten(options);
  return { query, items: items as Result['items'], firstPage: pages?.[0], shorten };
}

export type PagedQuery<Item> = Omit<ReturnType<typeof usePagedQuery<Page<Item>>>, 'firstPage'>;

/** Every page of a short list, such as holidays. */
export async function fetchAll<Item>(url: string, params?: object): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await api.get(url, { ...params, cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Refreshes all that is in view, and marks the rest as stale. */
export function refreshAfterChange(queryClient: QueryClient) {
  // An answer already on its way is from before the change, and must not count as the refresh.
  void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
}

/** Refetches what is in view, and joins a refresh that is already under way. */
export function useRefreshInView() {
  const queryClient = useQueryClient();
  return (predicate?: QueryFilters['predicate']) =>
    queryClient.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false });
}
