import { callingCode, countryName } from '@employee-leave/core/countries';
import { withCountry, withText, type PhoneEntry } from '@employee-leave/core/phone';
import { useEffect, useEffectEvent, useRef, useState, type Ref } from 'react';
import { Keyboard, Pressable, type TextInput, type View } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import type { FieldBinding } from '@/hooks/useSchemaForm';

import { CountrySheet } from './CountrySheet';

interface Props extends FieldBinding<PhoneEntry> {
  inputRef: Ref<TextInput>;
  onSubmit: () => void;
}

export function PhoneField({ value, onChange, onBlur, inputRef, onSubmit, ...fault }: Props) {
  const { text, country } = value;
  const countryButton = useRef<View>(null);
  const [choosing, setChoosing] = useState(false);
  const [choices, setChoices] = useState(0);

  // Choosing a country finishes an edit, as leaving the field does.
  const finishEdit = useEffectEvent(() => onBlur?.());
  useEffect(() => {
    if (choices > 0) finishEdit();
  }, [choices]);

  return (
    <>
      <TextField
        ref={inputRef}
        label="Phone (optional)"
        hint="Only your approver and administrators see it"
        {...fault}
        value={text}
        onChange={(typed) => onChange(withText(value, typed))}
        onBlur={onBlur}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
        leading={
          <Pressable
            ref={countryButton}
            role="button"
            aria-label={`Country: ${countryName(country)}, ${country} ${callingCode(country)}`}
            onPress={() => {
              Keyboard.dismiss();
              setChoosing(true);
            }}
            className="min-h-12 flex-row items-center gap-1.5 rounded-field border border-line-strong bg-white px-3 active:bg-fill"
          >
            <Text size="input">{`${country} ${callingCode(country)}`}</Text>
            <Icon name="chevron-down" size={18} color={colors.ink.soft} />
          </Pressable>
        }
      />
      <CountrySheet
        open={choosing}
        chosen={country}
        onClose={() => setChoosing(false)}
        onDismiss={() => countryButton.current?.focus()}
        onChoose={(chosen) => {
          setChoosing(false);
          onChange(withCountry(value, chosen));
          setChoices(choices + 1);
        }}
      />
    </>
  );
}
