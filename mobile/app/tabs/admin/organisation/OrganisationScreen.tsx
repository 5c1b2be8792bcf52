import { organisationSettings } from '@employee-leave/core/schemas/org';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { CountryField, TimeZoneField } from '@/components/form/PlaceFields';
import { TextField } from '@/components/form/TextField';
import { confirmSuccess } from '@/components/ui/Toast';
import { useChangeOrganisation } from '@/hooks/api/org-admin';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { changedFields } from '../changed-fields';
import { inWeekOrder, WeekendField } from './WeekendField';

export function OrganisationScreen() {
  const navigation = useNavigation();
  const { name, timeZone, country, weekendDays } = useAccount().org;
  const change = useChangeOrganisation();
  const [opened] = useState({
    name,
    timeZone,
    country: String(country),
    weekendDays: inWeekOrder(weekendDays),
  });
  const form = useSchemaForm({
    defaultValues: opened,
    schema: organisationSettings,
    onSubmit: (settings) => change.mutateAsync(changedFields(opened, settings)),
    onDone: () => {
      confirmSuccess('Organisation saved');
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title="Organisation"
      form={form}
      submitLabel="Save changes"
      submitDisabled={!form.hasUnsavedChanges}
    >
      <TextField label="Organisation name" autoComplete="off" {...form.field('name')} />
      <WeekendField {...form.field('weekendDays')} />
      <TimeZoneField {...form.field('timeZone')} />
      <CountryField {...form.field('country')} />
    </FormScreen>
  );
}
