import { searchForm } from '@employee-leave/core/text';
import { useState } from 'react';
import { TextInput } from 'react-native';

import { colors } from '@/constants/theme';
import type { FieldBinding } from '@/hooks/useSchemaForm';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import type { Option } from './picker-props';
import { SelectControl } from './SelectControl';
import { verbatim } from './TextField';

interface Props extends FieldBinding<string>, FieldFrameProps {
  /** The chosen option among them, or the picker would show another. */
  options: readonly Option[];
  /** Leave out while the list is short enough to need no search. */
  search?: { label: string; text: string; onChange: (text: string) => void };
}

/** A picker with a search box that narrows its options. */
export function SearchSelectField({ options, value, onChange, search, ...frame }: Props) {
  return (
    <FieldFrame {...frame}>
      {(labels) => (
        <>
          {search && (
            <TextInput
              aria-label={search.label}
              placeholder={search.label}
              placeholderTextColor={colors.ink.faint}
              value={search.text}
              onChangeText={search.onChange}
              inputMode="search"
              autoComplete="off"
              maxLength={100}
              maxFontSizeMultiplier={2}
              className="min-h-11 rounded-field border border-line bg-white px-3 py-2 font-regular text-[1rem] text-ink outline-blue-bright"
              {...verbatim}
            />
          )}
          <SelectControl {...{ labels, options, value, onChange }} />
        </>
      )}
    </FieldFrame>
  );
}

export function describeMatches(count: number): string {
  if (count === 0) return 'No match. Try another spelling.';
  return `${count} ${count === 1 ? 'match' : 'matches'} in the list above`;
}

/** The same, for a long list that is all at hand, such as countries. */
export function LongListField({
  searchLabel,
  ...props
}: Omit<Props, 'search'> & { searchLabel: string }) {
  const [text, setText] = useState('');
  const wanted = searchForm(text);
  const matches = props.options.filter(({ label }) => searchForm(label).includes(wanted));
  return (
    <SearchSelectField
      {...props}
      options={props.options.filter(
        (option) => option.value === props.value || matches.includes(option),
      )}
      hint={wanted ? describeMatches(matches.length) : props.hint}
      search={{ label: searchLabel, text, onChange: setText }}
    />
  );
}
