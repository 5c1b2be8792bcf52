import type { Person } from '@employee-leave/core/schemas/people';
import { useState } from 'react';

import { useOffline } from '@/hooks/api/connection';
import { usePeopleSearch, type PeopleSource } from '@/hooks/api/people';
import { useDebounced } from '@/hooks/useDebounced';
import type { FieldBinding } from '@/hooks/useSchemaForm';
import { joinFacts } from '@/utils/names';

import type { FieldFrameProps } from './FieldFrame';
import { describeMatches, SearchSelectField } from './SearchSelectField';

const SHORT_LIST = 15;

const toOption = ({ id, fullName, employeeNo }: Person) => ({
  value: id,
  label: joinFacts(fullName, employeeNo),
});

interface Props extends FieldBinding<string>, FieldFrameProps {
  source: PeopleSource;
  /** What "" is called, such as "Nobody". */
  emptyLabel: string;
  /** Who the form opened with; they may not be among the first page. */
  initial?: Person | null;
  excludeId?: string;
}

/** Chooses a person by id. The server does the searching, so the list may be any length. */
export function PersonField({ source, emptyLabel, initial, excludeId, ...field }: Props) {
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState(initial);
  const search = useDebounced(text.trim());
  const { query, items } = usePeopleSearch(source, search);
  const offline = useOffline();

  const found = items.filter(({ id }) => id !== excludeId);
  const isListed = found.some(({ id }) => id === field.value);
  const people = chosen?.id === field.value && !isListed ? [chosen, ...found] : found;

  function hint() {
    if (search && offline) return 'Searching needs a connection';
    if (query.isPlaceholderData || (!query.data && query.isFetching)) return 'Searching…';
    if (query.hasNextPage)
      return `The list holds the first ${found.length}. Search for the others.`;
    return search ? describeMatches(found.length) : field.hint;
  }

  // Until the answer for this very text is here, the people in hand are not its matches.
  const answered = search === text.trim() && !query.isPlaceholderData;
  const matches = answered ? found.map(toOption) : [];
  const searchable =
    text !== '' || search !== '' || query.isPlaceholderData || items.length > SHORT_LIST;
  return (
    <SearchSelectField
      {...field}
      options={[{ value: '', label: emptyLabel }, ...people.map(toOption)]}
      onChange={(id) => {
        setChosen(people.find((person) => person.id === id));
        field.onChange(id);
      }}
      hint={hint()}
      error={field.error ?? (offline ? undefined : query.error?.message)}
      search={
        searchable
          ? { label: 'Search by name or number', text, onChange: setText, matches }
          : undefined
      }
    />
  );
}
