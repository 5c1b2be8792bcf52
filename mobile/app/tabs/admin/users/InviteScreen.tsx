import { yearOf } from '@employee-leave/core/calendar-date';
import type { InvitedUser, Person } from '@employee-leave/core/schemas/people';
import { useState } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { useInviteUser } from '@/hooks/api/users';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { DaysField } from '../components/DaysField';
import { CodeHandover } from './components/CodeHandover';
import { UserFields } from './components/UserFields';
import { firstInvitation, inviteForm, nextInvitation } from './user-form';

export function InviteScreen() {
  const year = yearOf(useAccount().org.today);
  // Not a route parameter, which would put the code in the address bar.
  const [invited, setInvited] = useState<InvitedUser>();
  const [lastSuperior, setLastSuperior] = useState<Person | null>();
  const form = useSchemaForm({
    defaultValues: firstInvitation,
    schema: inviteForm,
    change: useInviteUser(),
    onDone: setInvited,
  });

  function inviteAnother() {
    setLastSuperior(invited?.user.approver);
    setInvited(undefined);
    form.restart(nextInvitation(form.values));
  }

  if (invited) return <CodeHandover {...invited} onInviteAnother={inviteAnother} />;
  return (
    <FormScreen title="Invite user" form={form} submitLabel="Invite">
      <UserFields field={form.field} superior={lastSuperior} />
      <DaysField
        label={`Annual leave days in ${year}`}
        hint="In steps of 0.1. Leave empty to set them later"
        {...form.field('entitledDays')}
      />
      <DaysField
        label="Annual leave days in later years"
        placeholder={`As in ${year}`}
        hint="A full year's days, for someone who joins mid-year"
        {...form.field('laterYearsDays')}
      />
    </FormScreen>
  );
}
