import { mayBeSignInCode } from '@employee-leave/core/one-time-code';
import { signInCode } from '@employee-leave/core/schemas/auth';
import { email, existingPassword } from '@employee-leave/core/schemas/fields';
import { useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { z } from 'zod';

import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField, PasswordField, TextField, verbatim } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useSignIn } from '@/hooks/api/auth';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const schema = z
  .discriminatedUnion('withCode', [
    z.object({ withCode: z.literal(false), email, password: existingPassword }),
    z.object({ withCode: z.literal(true), email, code: signInCode }),
  ])
  .transform(({ withCode, ...credentials }) => credentials);

const defaultValues = { withCode: false, email: '', password: '', code: '' };

const statusWords = { unconfirmed: 'The server has not answered', notSaved: 'Not signed in' };

export function SignInForm() {
  const secretField = useRef<TextInput>(null);
  const form = useSchemaForm({ defaultValues, schema, change: useSignIn() });
  const { withCode, password } = form.values;
  const setWithCode = form.field('withCode').onChange;
  const lastField = { ref: secretField, enterKeyHint: 'go', onSubmitEditing: form.submit } as const;
  // Only after a refusal, since a real password can look like a code.
  const codeInWrongField =
    !withCode && form.error?.code === 'bad_credentials' && mayBeSignInCode(password);

  function sendPasswordAsCode() {
    form.field('code').onChange(password);
    setWithCode(true);
    form.submit();
  }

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
          hint="New here, or forgot your password? Ask your administrator for a code. With it, you choose a new PIN and password."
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
      {codeInWrongField && (
        <Panel tint="amber">
          <Text size="small" tone="amber">
            Did you type a one-time code in place of the password?
          </Text>
          <Button
            label="Sign in with it as a code"
            variant="secondary"
            onPress={sendPasswordAsCode}
          />
        </Panel>
      )}
      <SubmitButton form={form} label="Sign in" statusWords={statusWords} />
      <View className="flex-row flex-wrap justify-center">
        {!withCode && (
          <Button label="Forgot your password?" variant="link" onPress={() => setWithCode(true)} />
        )}
        <Button
          label={withCode ? 'Use a password' : 'Use a one-time code'}
          variant="link"
          onPress={() => setWithCode(!withCode)}
        />
      </View>
    </>
  );
}
