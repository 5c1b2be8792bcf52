import type { Person } from '@employee-leave/core/schemas/people';
import { useState, type ReactElement, type ReactNode } from 'react';

import { SearchField } from '@/components/form/TextField';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useOffline } from '@/hooks/api/connection';
import type { PagedQuery } from '@/hooks/api/queries';
import { useDebounced } from '@/hooks/useDebounced';

/** What is typed in the search box, and the words to ask the server for once typing pauses. */
export function useSearch() {
  const [text, setText] = useState('');
  return { text, setText, words: useDebounced(text.trim()) };
}

interface Props<Item> {
  list: PagedQuery<Item>;
  search: ReturnType<typeof useSearch>;
  /** Above the search box. */
  above: ReactNode;
  renderItem: (item: Item) => ReactElement;
}

/** People of the organisation, searched by the server. */
export function PeopleList<Item extends Person>({ search, above, ...rows }: Props<Item>) {
  const offline = useOffline();
  return (
    <PagedList
      {...rows}
      above={
        <>
          {above}
          <SearchField
            label="Search"
            placeholder="Name or number"
            hint={offline && search.words ? 'Searching needs a connection' : undefined}
            value={search.text}
            onChange={search.setText}
          />
        </>
      }
      empty={
        <EmptyState
          icon="search"
          title="Nobody matches"
          message="Try another spelling, or a part of the name."
        />
      }
    />
  );
}
