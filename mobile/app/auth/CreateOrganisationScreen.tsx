import { countryCodes } from '@employee-leave/core/countries';
import { newOrganisation } from '@employee-leave/core/schemas/org';
import { getCountryForTimezone } from 'countries-and-timezones';
import { useState } from 'react';
import { z } from 'zod';

import { FormScreen } from '@/components/form/FormScreen';
import { CountryField, TimeZoneField } from '@/components/form/PlaceFields';
import { EmailField, TextField, verbatim } from '@/components/form/TextField';
import { SectionTitle } from '@/components/ui/Text';
import { useCreateOrganisation } from '@/hooks/api/auth';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import {
  NewPasswordFields,
  noPasswords,
  passwordsShape,
  withPasswordsCompared,
} from './components/NewPasswordFields';

const fields = newOrganisation.omit({ admin: true }).extend({
  ...newOrganisation.shape.admin.shape,
  ...passwordsShape,
  // The server judges the zone, since a phone may know it only under an older name.
  timeZone: z.string(),
});

const schema = withPasswordsCompared(fields).transform(({ fullName, email, password, ...org }) => ({
  ...org,
  admin: { fullName, email, password },
}));

function proposedValues() {
  const { timeZone, locale } = new Intl.DateTimeFormat().resolvedOptions();
  // Many phones speak US English wherever they are, so the zone says more than the language.
  const region = getCountryForTimezone(timeZone)?.id ?? /-([A-Z]{2})\b/.exec(locale)?.[1];
  const country: string = countryCodes.find((code) => code === region) ?? '';
  return { setupCode: '', name: '', timeZone, country, fullName: '', email: '', ...noPasswords };
}

export function CreateOrganisationScreen() {
  const [defaultValues] = useState(proposedValues);
  const form = useSchemaForm({ defaultValues, schema, change: useCreateOrganisation() });
  return (
    <FormScreen title="Create organisation" form={form} submitLabel="Create organisation">
      <TextField
        label="Set-up code"
        hint="The server prints it when it starts"
        autoComplete="off"
        {...verbatim}
        autoCapitalize="characters"
        {...form.field('setupCode')}
      />
      <TextField label="Organisation name" autoComplete="organization" {...form.field('name')} />
      <TimeZoneField {...form.field('timeZone')} />
      <CountryField {...form.field('country')} />
      <SectionTitle>You, as its administrator</SectionTitle>
      <TextField
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('fullName')}
      />
      <EmailField {...form.field('email')} />
      <NewPasswordFields label="Password" form={form} />
    </FormScreen>
  );
}
