import type { Person } from '@employee-leave/core/schemas/people';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useOffline } from '@/hooks/api/connection';
import type { PagedQuery } from '@/hooks/api/queries';
import { useDebounced } from '@/hooks/useDebounced';

import { SearchField } from './TextField';

/** What is typed in the search box, and the words to ask the server for once typing pauses. */
export function useSearch() {
  const [text, setText] = useState('');
  return { text, setText, words: useDebounced(text.trim()) };
}

interface Props<Item> {
  list: PagedQuery<Item>;
  search: ReturnType<typeof useSearch>;
  /** Above the search box. */
  above?: ReactNode;
  /** They head the card, and the search box then goes beneath them. */
  tabs?: ReactNode;
  /** In the card, above its rows. */
  cardHeader?: ReactNode;
  renderItem: (item: Item) => ReactElement;
}

/** People of the organisation, searched by the server. */
export function PeopleList<Item extends Person>(props: Props<Item>) {
  const { search, above, tabs, cardHeader, ...rows } = props;
  const offline = useOffline();
  const searchBox = (
    <SearchField
      label="Search"
      placeholder="Name or number"
      hint={offline && search.words ? 'Searching needs a connection' : undefined}
      value={search.text}
      onChange={search.setText}
    />
  );
  return (
    <PagedList
      {...rows}
      above={
        <>
          {above}
          {!tabs && searchBox}
        </>
      }
      cardHeader={
        <>
          {tabs}
          {!!tabs && <View className="px-3.5 pb-1 pt-3">{searchBox}</View>}
          {cardHeader}
        </>
      }
      empty={
        search.words ? (
          <EmptyState
            icon="search"
            title="Nobody matches"
            message="Try another spelling, or a part of the name."
          />
        ) : (
          <EmptyState icon="people-outline" title="There is nobody else yet" />
        )
      }
    />
  );
}
