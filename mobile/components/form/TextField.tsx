import { MIN_PASSWORD_LENGTH } from '@employee-leave/core/schemas/fields';
import { cleanNote, MAX_NOTE_LENGTH, textLength } from '@employee-leave/core/text';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import type { FieldBinding } from '@/hooks/useSchemaForm';

import { fieldBox, FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps
  extends FieldBinding<string>, FieldFrameProps, Omit<TextInputProps, keyof FieldBinding<string>> {
  ref?: Ref<TextInput>;
  /** A control of its own before the field, or above it where the two do not fit. */
  leading?: ReactNode;
  /** A button inside the end of the field. */
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const {
    label,
    hint,
    error,
    failedAttempt,
    locked,
    aside,
    className,
    onChange,
    leading,
    trailing,
    ...input
  } = props;
  return (
    <FieldFrame {...{ label, hint, error, failedAttempt, locked, aside, className }}>
      {(labels) => (
        <View className="flex-row flex-wrap gap-2.5">
          {leading}
          <View className="max-w-full grow justify-center basis-[9rem]">
            <TextInput
              {...labels}
              readOnly={locked}
              onChangeText={onChange}
              placeholderTextColor={colors.ink.faint}
              maxFontSizeMultiplier={2}
              textAlignVertical={input.multiline ? 'top' : 'center'}
              className={`${fieldBox(labels)} py-2.5 pl-3.5 font-regular text-[1rem] text-ink outline-blue-bright ${trailing ? 'pr-12' : 'pr-3.5'} ${input.multiline ? 'h-[6rem]' : ''}`}
              {...input}
            />
            {trailing && <View className="absolute right-0.5">{trailing}</View>}
          </View>
        </View>
      )}
    </FieldFrame>
  );
}

export function Counter({ length, max }: { length: number; max: number }) {
  return (
    <Text size="small" tone={length > max ? 'red' : 'soft'}>
      {`${length} / ${max}`}
    </Text>
  );
}

/** Free text of up to 500 characters. A longer paste is kept whole, for the user to shorten. */
export function NoteField(props: TextFieldProps) {
  const length = textLength(cleanNote(props.value));
  return (
    <TextField multiline aside={<Counter length={length} max={MAX_NOTE_LENGTH} />} {...props} />
  );
}

/** For text that must arrive as typed. */
export const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField label="E-mail" inputMode="email" autoComplete="email" {...verbatim} {...props} />
  );
}

export function PasswordField(props: TextFieldProps) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      trailing={
        <IconButton
          look="bare"
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide what is typed' : 'Show what is typed'}
          onPress={() => setShown(!shown)}
        />
      }
      {...verbatim}
      {...props}
    />
  );
}

export function SearchField(props: TextFieldProps) {
  return (
    <TextField
      inputMode="search"
      enterKeyHint="search"
      autoComplete="off"
      maxLength={100}
      {...verbatim}
      {...props}
    />
  );
}

export function NewPasswordField(props: TextFieldProps) {
  const hint = `At least ${MIN_PASSWORD_LENGTH} characters`;
  return <PasswordField autoComplete="new-password" hint={hint} {...props} />;
}
