import type { Page } from '@employee-leave/core/schemas/lists';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';

/** Shows a confirmed change in the loaded lists at once, without waiting for their refresh. */
export function useListEdits<Item extends { id: string }>(key: string) {
  const queryClient = useQueryClient();

  function edit(change: (items: Item[]) => Item[]) {
    queryClient.setQueriesData<InfiniteData<Page<Item>>>(
      { queryKey: [key, 'list'] },
      (list) =>
        list && {
          ...list,
          pages: list.pages.map((page) => ({ ...page, items: change(page.items) })),
        },
    );
  }

  return {
    replace: (changed: Item) =>
      edit((items) => items.map((item) => (item.id === changed.id ? changed : item))),
    remove: (id: string) => edit((items) => items.filter((item) => item.id !== id)),
  };
}
