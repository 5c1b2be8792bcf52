import type { Page } from '@employee-leave/core/schemas/lists';
import {
  useQueryClient,
  type InfiniteData,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';

import { editCached } from './queries';

type CountedPage<Item> = Page<Item> & { total?: number };

function useLoadedLists<Item>() {
  const queryClient = useQueryClient();
  return (filters: QueryFilters) =>
    queryClient
      .getQueriesData<InfiniteData<CountedPage<Item>>>(filters)
      .flatMap(([queryKey, data]) => {
        if (!data) return [];
        const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
        return { queryKey, data, updatedAt, items: data.pages.flatMap((page) => page.items) };
      });
}

/** Finds a record in the lists already loaded, so that its own screen opens filled, also offline. */
export function useListedItem<Item extends { id: string }>(key: string, id: string) {
  const [newest] = useLoadedLists<Item>()({ queryKey: [key, 'list'] })
    .map(({ updatedAt, items }) => ({
      listed: items.find((item) => item.id === id),
      listedAt: updatedAt,
    }))
    .filter(({ listed }) => listed)
    .sort((a, b) => b.listedAt - a.listedAt);
  return newest ?? { listed: undefined, listedAt: 0 };
}

/** Shows what the server said of a record in the loaded lists, without waiting for their refresh. */
export function useListEdits<Item extends { id: string }>(key: string) {
  const queryClient = useQueryClient();
  const listsAt = useLoadedLists<Item>();
  type List = ReturnType<typeof listsAt>[number];
  const holds = ({ items }: List, id: string) => items.some((item) => item.id === id);
  const holding = (id: string) =>
    listsAt({ queryKey: [key, 'list'] }).filter((list) => holds(list, id));

  function edit(list: List, added: number, change: (items: Item[], page: number) => Item[]) {
    const pages = list.data.pages.map((page, index) => ({
      ...page,
      items: change(page.items, index),
      total: page.total === undefined ? undefined : page.total + added,
    }));
    editCached(queryClient, list.queryKey, { ...list.data, pages });
  }

  return {
    /** Puts new records at the top of one list. */
    prepend(queryKey: QueryKey, records: Item[]) {
      for (const list of listsAt({ queryKey, exact: true })) {
        const added = records.filter(({ id }) => !holds(list, id));
        edit(list, added.length, (items, page) => (page === 0 ? [...added, ...items] : items));
      }
    },
    replace(record: Item) {
      for (const list of holding(record.id)) {
        edit(list, 0, (items) => items.map((item) => (item.id === record.id ? record : item)));
      }
    },
    remove(id: string) {
      for (const list of holding(id))
        edit(list, -1, (items) => items.filter((item) => item.id !== id));
    },
  };
}
