import type { Person } from '@employee-leave/core/schemas/people';
import { useState } from 'react';

import { useOffline } from '@/hooks/api/connection';
import { usePeopleSearch } from '@/hooks/api/people';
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

/**
 * The platform's picker, with a search box once there are many colleagues. The server does the
 * searching, so anyone can be found.
 */
export function HandoverField(
  field: FieldBinding<string> & FieldFrameProps & { excludeId?: string },
) {
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState<Person>();
  const search = useDebounced(text.trim());
  const { query, items } = usePeopleSearch('colleagues', search);
  const offline = useOffline();

  const found = items.filter(({ id }) => id !== field.excludeId);
  const isListed = found.some(({ id }) => id === field.value);
  const people = chosen?.id === field.value && !isListed ? [chosen, ...found] : found;

  function hint() {
    if (search && offline) return 'Searching needs a connection';
    if (query.isPlaceholderData || (!query.data && query.isFetching)) return 'Searching…';
    if (query.hasNextPage)
      return search ? 'Many match. Type more.' : 'Search to find any colleague';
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
      options={[{ value: '', label: 'Nobody' }, ...people.map(toOption)]}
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
