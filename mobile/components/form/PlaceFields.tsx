import { countryCodes, countryName } from '@employee-leave/core/countries';
import { getAllTimezones } from 'countries-and-timezones';

import type { FieldBinding } from '@/hooks/useSchemaForm';

import { LongListField } from './SearchSelectField';

const countries = countryCodes
  .map((value) => ({ value, label: countryName(value) }))
  .sort((a, b) => a.label.localeCompare(b.label));

// Hermes has no Intl.supportedValuesOf. Linked zones are kept, since people look for their own city.
const timeZones = Object.keys(getAllTimezones({ deprecated: true }))
  .filter((zone) =>
    /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|^UTC$/.test(
      zone,
    ),
  )
  .sort();

export function TimeZoneField(field: FieldBinding<string>) {
  const zones = timeZones.includes(field.value) ? timeZones : [field.value, ...timeZones];
  return (
    <LongListField
      label="Time zone"
      searchLabel="Search by city"
      hint="Decides what today is, and the times of shifts"
      options={zones.map((value) => ({ value, label: value.replaceAll('_', ' ') }))}
      {...field}
    />
  );
}

export function CountryField(field: FieldBinding<string>) {
  return (
    <LongListField
      label="Country"
      searchLabel="Search by name"
      hint="For phone numbers without a country code"
      options={[{ value: '', label: 'Choose' }, ...countries]}
      {...field}
    />
  );
}
