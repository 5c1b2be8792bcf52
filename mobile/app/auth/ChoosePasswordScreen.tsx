import { passwordChange } from '@employee-leave/core/schemas/auth';

import { SubmitButton } from '@/components/form/SubmitButton';
import { NewPasswordField } from '@/components/form/TextField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { useSetPassword } from '@/hooks/api/auth';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { SignOutLink } from './components/SignOutLink';
import { WelcomeLayout } from './components/WelcomeLayout';

/** Follows a sign-in with a code, since the code cannot be used again. */
export function ChoosePasswordScreen() {
  const { me } = useAccount();
  const form = useSchemaForm({
    defaultValues: { password: '' },
    schema: passwordChange,
    onSubmit: useSetPassword().mutateAsync,
  });
  return (
    <WelcomeLayout title="Choose a password">
      <OfflineBanner />
      <Text tone="soft">{`From now on you sign in with ${me.email} and this password.`}</Text>
      <NewPasswordField
        label="New password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <SubmitButton form={form} label="Save password" />
      <SignOutLink />
    </WelcomeLayout>
  );
}
