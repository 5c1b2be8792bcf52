import { callingCode, countryName } from '@employee-leave/core/countries';
import {
  formatPhone,
  phoneEntry,
  readPhone,
  withCountry,
  withText,
  type PhoneEntry,
} from '@employee-leave/core/phone';
import { useEffect, useEffectEvent, useRef, useState, type Ref } from 'react';
import { Keyboard, Pressable, View, type TextInput } from 'react-native';

import { useReveal } from '@/components/form/KeyboardSafeScroll';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import type { FieldBinding } from '@/hooks/useSchemaForm';

import { CountrySheet } from './CountrySheet';

interface Props extends FieldBinding<PhoneEntry> {
  inputRef: Ref<TextInput>;
  onSubmit: () => void;
}

export function PhoneField({ value, onChange, onBlur, inputRef, onSubmit, ...binding }: Props) {
  const { text, country } = value;
  const countryButton = useRef<View>(null);
  const [choosing, setChoosing] = useState(false);
  const [choices, setChoices] = useState(0);

  // Choosing a country finishes an edit, as leaving the field does.
  const finishEdit = useEffectEvent(() => onBlur?.());
  useEffect(() => {
    if (choices > 0) finishEdit();
  }, [choices]);

  const readings = binding.error ? readPhone(text, country).problem?.readings : undefined;

  // A refused field scrolls into sight by itself, but the readings lie below it.
  const frame = useRef<View>(null);
  const reveal = useReveal();
  const revealReadings = useEffectEvent(() => readings && frame.current && reveal(frame.current));
  useEffect(() => {
    if (binding.failedAttempt) revealReadings();
  }, [binding.failedAttempt]);

  return (
    <View ref={frame} className="gap-2">
      <TextField
        ref={inputRef}
        label="Phone (optional)"
        hint="Only your approver and administrators see it"
        {...binding}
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
            disabled={binding.locked}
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
      {readings?.map((number) => (
        <Button
          key={number}
          label={`Use ${formatPhone(number)}`}
          variant="secondary"
          onPress={() => onChange(phoneEntry(number, country))}
        />
      ))}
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
    </View>
  );
}
