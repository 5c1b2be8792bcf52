import { existingPassword, newPassword } from '@employee-leave/core/schemas/fields';
import { useRef, type Ref } from 'react';
import type { TextInput } from 'react-native';
import type { z } from 'zod';

import { NewPasswordField, PasswordField } from '@/components/form/TextField';
import type { FieldBinding } from '@/hooks/useSchemaForm';

type Passwords = { password: string; passwordAgain: string };

export const noPasswords: Passwords = { password: '', passwordAgain: '' };
export const passwordsShape = { password: newPassword, passwordAgain: existingPassword };

/** Requires the two passwords to be the same, and leaves the second out of the result. */
export function withPasswordsCompared<Values extends Passwords>(schema: z.ZodType<Values>) {
  return schema
    .refine(({ password, passwordAgain }) => password === passwordAgain, {
      error: 'The two passwords are not the same',
      path: ['passwordAgain'],
    })
    .transform(({ passwordAgain, ...values }) => values);
}

interface Props {
  label: string;
  form: { field: (name: keyof Passwords) => FieldBinding<string>; submit: () => void };
  firstInputRef?: Ref<TextInput>;
}

/** Asks twice, since a slip in a hidden password would lock its owner out. */
export function NewPasswordFields({ label, form, firstInputRef }: Props) {
  const secondInput = useRef<TextInput>(null);
  return (
    <>
      <NewPasswordField
        ref={firstInputRef}
        label={label}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => secondInput.current?.focus()}
        {...form.field('password')}
      />
      <PasswordField
        ref={secondInput}
        label="Repeat password"
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field('passwordAgain')}
      />
    </>
  );
}
