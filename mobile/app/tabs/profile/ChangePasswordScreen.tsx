import { existingPassword } from '@employee-leave/core/schemas/fields';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import {
  NewPasswordFields,
  noPasswords,
  passwordsShape,
  withPasswordsCompared,
} from '@/app/auth/components/NewPasswordFields';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/TextField';
import { Text } from '@/components/ui/Text';
import { useSetPassword } from '@/hooks/api/auth';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const schema = withPasswordsCompared(
  z.object({ currentPassword: existingPassword, ...passwordsShape }),
);

export function ChangePasswordScreen() {
  const navigation = useNavigation();
  const newPasswordInput = useRef<TextInput>(null);
  const form = useSchemaForm({
    defaultValues: { currentPassword: '', ...noPasswords },
    schema,
    change: useSetPassword(),
    onDone: () => navigation.goBack(),
  });
  return (
    <FormScreen title="Change password" form={form} submitLabel="Save password">
      <PasswordField
        label="Current password"
        hint="Forgotten it? Get a one-time code from your administrator. Then sign out, and choose “Use a one-time code”."
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordInput.current?.focus()}
        {...form.field('currentPassword')}
      />
      <NewPasswordFields label="New password" form={form} firstInputRef={newPasswordInput} />
      <Text size="small" tone="soft">
        You stay signed in here, and are signed out on your other devices.
      </Text>
    </FormScreen>
  );
}
