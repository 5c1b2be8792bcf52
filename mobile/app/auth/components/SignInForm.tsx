import { signInCode } from '@employee-leave/core/schemas/auth';
import { email, existingPassword } from '@employee-leave/core/schemas/fields';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField, PasswordField, TextField, verbatim } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { signIn } from '@/hooks/api/auth';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const schema = z
  .discriminatedUnion('withCode', [
    z.object({ withCode: z.literal(false), email, password: existingPassword }),
    z.object({ withCode: z.literal(true), email, code: signInCode }),
  ])
  .transform(({ withCode, ...credentials }) => credentials);

const defaultValues = { withCode: false, email: '', password: '', code: '' };

export function SignInForm() {
  const secretField = useRef<TextInput>(null);
  const form = useSchemaForm({ defaultValues, schema, onSubmit: signIn });
  const { withCode } = form.values;
  const lastField = { ref: secretField, enterKeyHint: 'go', onSubmitEditing: form.submit } as const;
  return (
    <>
      <EmailField
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => secretField.current?.focus()}
        {...form.field('email')}
      />
      {withCode ? (
        <TextField
          label="One-time code"
          hint="New here, or forgot your password? Your administrator gives you a code."
          autoComplete="one-time-code"
          {...verbatim}
          autoCapitalize="characters"
          {...lastField}
          {...form.field('code')}
        />
      ) : (
        <PasswordField
          label="Password"
          autoComplete="current-password"
          {...lastField}
          {...form.field('password')}
        />
      )}
      <SubmitButton form={form} label="Sign in" />
      <Button
        label={withCode ? 'Use a password' : 'Use a one-time code'}
        variant="link"
        onPress={() => form.field('withCode').onChange(!withCode)}
      />
    </>
  );
}
