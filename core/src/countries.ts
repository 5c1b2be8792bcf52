import { getCountry } from 'countries-and-timezones';
import { getCountries, type CountryCode } from 'libphonenumber-js/max';

export type { CountryCode };

// These have a numbering plan but no ISO 3166 entry.
const otherNames: Partial<Record<CountryCode, string>> = {
  AC: 'Ascension Island',
  TA: 'Tristan da Cunha',
  XK: 'Kosovo',
};

/** Every country whose phone numbers can be read. */
export const countryCodes = getCountries();

// Hermes has no Intl.DisplayNames, so the names come from a package.
export function countryName(country: CountryCode): string {
  return otherNames[country] ?? getCountry(country)?.name ?? country;
}
