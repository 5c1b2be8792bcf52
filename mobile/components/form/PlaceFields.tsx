import { countryCodes, countryName } from '@employee-leave/core/countries';
import { timeZoneNames } from '@employee-leave/core/time-zones';

import type { FieldBinding } from '@/hooks/useSchemaForm';

import { LongListField } from './SearchSelectField';

const countries = countryCodes
  .map((value) => ({ value, label: countryName(value) }))
  .sort((a, b) => a.label.localeCompare(b.label));

const cityOrUtc =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|^UTC$/;
const timeZones = timeZoneNames.filter((zone) => cityOrUtc.test(zone));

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
