import { z } from 'zod';

import { SubmitButton } from '@/components/form/SubmitButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { useSetPassword } from '@/hooks/api/auth';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import {
  NewPasswordFields,
  noPasswords,
  passwordsShape,
  withPasswordsCompared,
} from './components/NewPasswordFields';
import { SignOutLink } from './components/SignOutLink';
import { WelcomeLayout } from './components/WelcomeLayout';

const schema = withPasswordsCompared(z.object(passwordsShape));

/** Follows a sign-in with a code, since the code cannot be used again. */
export function ChoosePasswordScreen() {
  const { me } = useAccount();
  const form = useSchemaForm({ defaultValues: noPasswords, schema, change: useSetPassword() });
  return (
    <WelcomeLayout title="Choose a password">
      <OfflineBanner />
      <Text tone="soft">{`From now on you sign in with ${me.email} and this password.`}</Text>
      <NewPasswordFields label="New password" form={form} />
      <SubmitButton form={form} label="Save password" />
      <SignOutLink />
    </WelcomeLayout>
  );
}
