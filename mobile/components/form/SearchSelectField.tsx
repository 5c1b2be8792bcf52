import { searchForm } from '@employee-leave/core/text';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import type { FieldBinding } from '@/hooks/useSchemaForm';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useReveal } from './KeyboardSafeScroll';
import type { Option } from './picker-props';
import { SelectControl } from './SelectControl';
import { verbatim } from './TextField';

const MATCHES_SHOWN = 4;

interface Search {
  label: string;
  text: string;
  onChange: (text: string) => void;
  /** What the text has found so far. */
  matches: readonly Option[];
}

interface SearchBoxProps {
  search: Search;
  locked?: boolean;
  onChoose: (value: string) => void;
}

/** Typing chooses nothing, so the first matches are there to be tapped. */
function SearchBox({ search, locked, onChoose }: SearchBoxProps) {
  const matches = search.text.trim() && !locked ? search.matches.slice(0, MATCHES_SHOWN) : [];
  const box = useRef<View>(null);
  const reveal = useEffectEvent(useReveal());
  useEffect(() => {
    if (matches.length > 0 && box.current) reveal(box.current);
  }, [matches.length]);

  function choose({ value }: Option) {
    Keyboard.dismiss();
    onChoose(value);
    search.onChange('');
  }
  return (
    <View ref={box} className="gap-1.5">
      <View className="justify-center">
        <TextInput
          aria-label={search.label}
          placeholder={search.label}
          placeholderTextColor={colors.ink.soft}
          value={search.text}
          readOnly={locked}
          onChangeText={search.onChange}
          inputMode="search"
          autoComplete="off"
          maxLength={100}
          maxFontSizeMultiplier={2}
          className="min-h-11 rounded-field bg-fill py-2 pl-10 pr-3 font-regular text-[1rem] text-ink outline-blue-bright"
          {...verbatim}
        />
        <View className="absolute left-3" style={{ pointerEvents: 'none' }}>
          <Icon name="search" size={18} color={colors.ink.soft} />
        </View>
      </View>
      {matches.length > 0 && (
        <RowCard>
          {matches.map((match) => (
            <Row
              key={match.value}
              title={match.label}
              chevron={false}
              onPress={() => choose(match)}
            />
          ))}
        </RowCard>
      )}
    </View>
  );
}

interface Props extends FieldBinding<string>, FieldFrameProps {
  /** The chosen option among them, or the picker would show another. */
  options: readonly Option[];
  /** Leave out while the list is short enough to need no search. */
  search?: Search;
}

/** A picker with a search box that narrows its options. */
export function SearchSelectField({ options, value, onChange, search, ...frame }: Props) {
  return (
    <FieldFrame {...frame}>
      {(labels) => (
        <>
          <SelectControl {...{ labels, options, value, onChange }} />
          {search && <SearchBox search={search} locked={frame.locked} onChoose={onChange} />}
        </>
      )}
    </FieldFrame>
  );
}

export function describeMatches(count: number): string {
  if (count === 0) return 'No match. Try another spelling.';
  return count > MATCHES_SHOWN ? `${count} matches. Type more, or open the list.` : 'Tap to choose';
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
      search={{
        label: searchLabel,
        text,
        onChange: setText,
        matches: matches.filter(({ value }) => value),
      }}
    />
  );
}
