import { passwordChange } from '@employee-leave/core/schemas/auth';
import { existingPassword } from '@employee-leave/core/schemas/fields';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { FormScreen } from '@/components/form/FormScreen';
import { NewPasswordField, PasswordField } from '@/components/form/TextField';
import { Text } from '@/components/ui/Text';
import { confirmSuccess } from '@/components/ui/Toast';
import { useSetPassword } from '@/hooks/api/auth';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const schema = passwordChange.extend({ currentPassword: existingPassword });

export function ChangePasswordScreen() {
  const navigation = useNavigation();
  const newPasswordInput = useRef<TextInput>(null);
  const form = useSchemaForm({
    defaultValues: { currentPassword: '', password: '' },
    schema,
    onSubmit: useSetPassword().mutateAsync,
    onDone: () => {
      confirmSuccess('Password changed');
      navigation.goBack();
    },
  });
  return (
    <FormScreen title="Change password" form={form} submitLabel="Save password">
      <PasswordField
        label="Current password"
        hint="Forgotten it? Ask your administrator for a one-time code."
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordInput.current?.focus()}
        {...form.field('currentPassword')}
      />
      <NewPasswordField
        ref={newPasswordInput}
        label="New password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Text size="small" tone="soft">
        You stay signed in here, and are signed out on your other devices.
      </Text>
    </FormScreen>
  );
}
