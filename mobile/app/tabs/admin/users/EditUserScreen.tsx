import type { User } from '@employee-leave/core/schemas/people';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { FormNotLoaded } from '@/components/form/FormNotLoaded';
import { FormScreen } from '@/components/form/FormScreen';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { confirmSuccess } from '@/components/ui/Toast';
import { useChangeUser, useUser } from '@/hooks/api/users';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { changedFields } from '../changed-fields';
import { UserFields } from './components/UserFields';
import { userForm, valuesOf } from './user-form';

const TITLE = 'Edit user';

function EditUserForm({ user }: { user: User }) {
  const navigation = useNavigation();
  const { me } = useAccount();
  const change = useChangeUser(user.id);
  const [opened] = useState(() => valuesOf(user));
  const form = useSchemaForm({
    defaultValues: opened,
    schema: userForm,
    onSubmit: async (details) => {
      await change.mutateAsync(
        changedFields({ ...opened, superiorId: opened.superiorId || null }, details),
      );
      // Here, since this screen closes by itself when admins give up their own role.
      confirmSuccess('User saved');
    },
    onDone: navigation.goBack,
  });
  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Save changes"
      submitDisabled={!form.hasUnsavedChanges}
    >
      <UserFields field={form.field} user={user} />
      {user.id === me.id && form.values.role !== 'admin' && (
        <Panel tint="amber">
          <Text size="small" weight="semibold" tone="amber">
            You will lose the admin screens. Only another admin can give them back.
          </Text>
        </Panel>
      )}
    </FormScreen>
  );
}

export function EditUserScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { query, user } = useUser(route.params.id);
  return user ? (
    <EditUserForm key={user.id} user={user} />
  ) : (
    <FormNotLoaded title={TITLE} query={query} />
  );
}
