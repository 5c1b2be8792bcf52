import { organisationSettings, type Organisation } from '@employee-leave/core/schemas/org';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { z } from 'zod';

import { CountryField, TimeZoneField } from '@/components/form/PlaceFields';
import { TextField } from '@/components/form/TextField';
import { inWeekOrder } from '@/components/form/WeekdaysField';
import { useOrg } from '@/hooks/api/org';
import { useChangeOrganisation } from '@/hooks/api/org-admin';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { changedFields } from '../changed-fields';
import { AskingFormScreen } from '../components/AskingFormScreen';
import { CurrentValues } from '../components/CurrentValues';
import { Warning } from '../components/Warning';
import { WorkingDaysField } from '../components/WorkingDaysField';

const TITLE = 'Organisation';

// Only the server judges the zone: a phone may not know the organisation's by that name.
const settings = organisationSettings.extend({ timeZone: z.string() });

const RECOUNT =
  'Saving recounts pending and approved leave that has not started, for everyone without a week of their own. Started and past leave keeps its count.';

function questionAbout({ timeZone, weekendDays }: { timeZone?: string; weekendDays?: number[] }) {
  if (!timeZone) return weekendDays && { title: 'Change the working week?', message: RECOUNT };
  const otherTimes = `Shifts keep their moment in time, so they will show other clock times in ${timeZone.replaceAll('_', ' ')}. The dates of leave stay as they are.`;
  return weekendDays
    ? { title: 'Change the time zone and the week?', message: `${otherTimes}\n\n${RECOUNT}` }
    : { title: 'Change the time zone?', message: otherTimes };
}

function OrganisationForm({ org }: { org: Organisation }) {
  const navigation = useNavigation();
  const [opened] = useState({
    name: org.name,
    weekendDays: inWeekOrder(org.weekendDays),
    timeZone: org.timeZone,
    country: String(org.country),
  });
  const form = useSchemaForm({
    defaultValues: opened,
    schema: settings.transform((submitted) => changedFields(opened, submitted)),
    change: useChangeOrganisation(),
    onDone: navigation.goBack,
  });
  const changes = changedFields(opened, form.values);
  return (
    <AskingFormScreen
      title={TITLE}
      form={form}
      question={questionAbout(changes)}
      submitLabel="Save changes"
      submitDisabled={!form.hasUnsavedChanges}
    >
      <TextField label="Organisation name" autoComplete="off" {...form.field('name')} />
      <WorkingDaysField {...form.field('weekendDays')} />
      {'weekendDays' in changes && <Warning message={RECOUNT} />}
      <TimeZoneField {...form.field('timeZone')} />
      <CountryField {...form.field('country')} />
    </AskingFormScreen>
  );
}

export function OrganisationScreen() {
  return (
    <CurrentValues title={TITLE} query={useOrg()}>
      {(org) => <OrganisationForm org={org} />}
    </CurrentValues>
  );
}
