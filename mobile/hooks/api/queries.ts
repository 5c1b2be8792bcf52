import { MAX_PAGE_SIZE, type Page } from '@employee-leave/core/schemas/lists';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  hashKey,
  type InfiniteData,
  type QueryFilters,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { createContext, useCallback, useContext, useMemo } from 'react';

import type { ApiError } from './api-error';
import { api } from './client';
import { isLongList, PAGES_KEPT, refreshesOnVisit } from './long-lists';

const UNSAVED_LIFETIME_MS = 5 * 60_000;

/** False under a screen that another covers. Its queries rest, and refresh when it returns. */
export const ScreenInViewContext = createContext(true);

export function useApiQuery<Data>(options: UseQueryOptions<Data>) {
  return useQuery({ ...options, subscribed: useContext(ScreenInViewContext) });
}

interface PagedOptions {
  /** The root of the key; the parameters complete it. */
  key: string;
  url: string;
  params?: object;
  saved: boolean;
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
function useShorten(queryKey: QueryKey) {
  const queryClient = useQueryClient();
  const hash = hashKey(queryKey);
  return useCallback(() => {
    const list = queryClient.getQueryCache().get<InfiniteData<unknown>>(hash);
    const data = list?.state.data;
    if (!data || !isLongList(list)) return false;
    const pages = data.pages.slice(0, PAGES_KEPT);
    // A refresh under way would bring the dropped pages back.
    void list.cancel({ revert: true });
    list.setState({ data: { pages, pageParams: data.pageParams.slice(0, PAGES_KEPT) } });
    return true;
  }, [queryClient, hash]);
}

/** A list that loads a page at a time. `items` holds the pages so far. */
export function usePagedQuery<Result extends Page<unknown>>(options: PagedOptions) {
  const { url, params, saved, enabled, keepWhileLoading } = options;
  const query = useInfiniteQuery({
    queryKey: listKey(options),
    queryFn: ({ pageParam }) => api.get<Result>(url, { ...params, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepWhileLoading ? keepPreviousData : undefined,
    subscribed: useContext(ScreenInViewContext),
    refetchOnMount: refreshesOnVisit,
    gcTime: saved ? Infinity : UNSAVED_LIFETIME_MS,
    meta: { saved },
    enabled,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page): Result['items'] => page.items) ?? [], [pages]);
  const shorten = useShorten(listKey(options));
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

/**
 * Sends a change, then refreshes all that is in view and marks the rest as stale. A failure does
 * so too: a refusal often means that the screen was out of date, and a timeout may have gone through.
 */
export function useChange<Input, Result>(
  send: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
) {
  const queryClient = useQueryClient();
  return useMutation<Result, ApiError, Input>({
    mutationFn: send,
    onSuccess,
    // An answer already on its way is from before the change, and must not count as the refresh.
    onSettled: () => void queryClient.cancelQueries().then(() => queryClient.invalidateQueries()),
  });
}

/** Refetches what is in view, and joins a refresh that is already under way. */
export function useRefreshInView() {
  const queryClient = useQueryClient();
  return (predicate?: QueryFilters['predicate']) =>
    queryClient.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false });
}
