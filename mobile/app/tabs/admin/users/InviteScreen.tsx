import { yearOf } from '@employee-leave/core/calendar-date';
import type { InvitedUser } from '@employee-leave/core/schemas/people';
import { useState } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { useInviteUser } from '@/hooks/api/users';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { DaysField } from '../components/DaysField';
import { CodeHandover } from './components/CodeHandover';
import { UserFields } from './components/UserFields';
import { inviteForm, valuesOf } from './user-form';

const defaultValues = { ...valuesOf(), entitledDays: '' };

export function InviteScreen() {
  const { org } = useAccount();
  // Not a route parameter, which would put the code in the address bar.
  const [invited, setInvited] = useState<InvitedUser>();
  const form = useSchemaForm({
    defaultValues,
    schema: inviteForm,
    onSubmit: useInviteUser().mutateAsync,
    onDone: setInvited,
  });

  if (invited) return <CodeHandover {...invited} />;
  return (
    <FormScreen title="Invite user" form={form} submitLabel="Invite">
      <UserFields field={form.field} />
      <DaysField
        label={`Annual leave days in ${yearOf(org.today)}`}
        hint="In steps of 0.5. Leave empty to set them later"
        {...form.field('entitledDays')}
      />
    </FormScreen>
  );
}
