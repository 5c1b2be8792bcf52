import type { User } from '@employee-leave/core/schemas/people';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { useChangeUser, useUser } from '@/hooks/api/users';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { changedFields } from '../changed-fields';
import { AskingFormScreen } from '../components/AskingFormScreen';
import { CurrentValues } from '../components/CurrentValues';
import { Warning } from '../components/Warning';
import { UserFields } from './components/UserFields';
import { editForm, valuesOf } from './user-form';

const TITLE = 'Edit user';

const LOSES_ADMIN = 'You will lose the admin screens. Only another admin can give them back.';
const NO_DECIDER =
  'Their open requests and exchanges will have nobody to decide them, and they cannot submit new ones.';
const RECOUNT =
  'Saving recounts their pending and approved leave that has not started. Started and past leave keeps its count.';

function EditUserForm({ user }: { user: User }) {
  const navigation = useNavigation();
  const { me } = useAccount();
  const [opened] = useState(() => valuesOf(user));
  const form = useSchemaForm({
    defaultValues: opened,
    schema: editForm(opened),
    change: useChangeUser(user),
    onDone: navigation.goBack,
  });
  const changes = changedFields(opened, form.values);
  const changesWeek = 'weekendDays' in changes || 'worksHolidays' in changes;
  return (
    <AskingFormScreen
      title={TITLE}
      form={form}
      question={changesWeek ? { title: 'Change their working week?', message: RECOUNT } : undefined}
      submitLabel="Save changes"
      submitDisabled={!form.hasUnsavedChanges}
    >
      <UserFields
        field={form.field}
        userId={user.id}
        superior={user.approver}
        roleWarning={user.id === me.id && changes.role ? LOSES_ADMIN : undefined}
        superiorWarning={changes.superiorId === '' ? NO_DECIDER : undefined}
      />
      {changesWeek && <Warning message={RECOUNT} />}
    </AskingFormScreen>
  );
}

export function EditUserScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  return (
    <CurrentValues key={id} title={TITLE} query={useUser(id).query}>
      {(user) => <EditUserForm user={user} />}
    </CurrentValues>
  );
}
