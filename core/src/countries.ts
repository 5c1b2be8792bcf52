import { getCountry } from 'countries-and-timezones';
import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js/max';
import metadata from 'libphonenumber-js/max/metadata';

import { searchForm } from './text';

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

const takesArticle =
  /^(United|Bahamas|Comoros|Gambia|Isle of|Maldives|Philippines|Seychelles|Holy See)|Republic|Islands|Netherlands|Territory/;

/** The name as it stands in a sentence: "France", but "the United Kingdom". */
export function countryInSentence(country: CountryCode): string {
  const name = countryName(country);
  return takesArticle.test(name) ? `the ${name}` : name;
}

export const callingCode = (country: CountryCode) => `+${getCountryCallingCode(country)}`;

/** The country that a calling code stands for first: the United Kingdom for 44, not Guernsey. */
export const mainCountryOf = (digits: string) => metadata.country_calling_codes[digits]?.[0];

/** What else people type when they look for these. */
const aliases: Partial<Record<CountryCode, string[]>> = {
  AE: ['UAE'],
  CI: ["Côte d'Ivoire"],
  CV: ['Cape Verde'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland'],
  NR: ['Nauru'],
  TR: ['Turkey'],
  US: ['USA'],
  VA: ['Vatican'],
};

/** The countries that match a name, a code or a calling code: best matches first, then by name. */
export function searchCountries(typed: string): CountryCode[] {
  const wanted = searchForm(typed).replace(/^(00)?(?=\d)/, '+');
  const matches = countryCodes.flatMap((country) => {
    const name = searchForm(countryName(country));
    const others = [country, callingCode(country), ...(aliases[country] ?? [])].map(searchForm);
    const rank = [
      wanted.startsWith('+') && country === mainCountryOf(wanted.slice(1)),
      name === wanted || others.includes(wanted),
      name.startsWith(wanted),
      name.includes(wanted) || others.some((other) => other.startsWith(wanted)),
    ].indexOf(true);
    return rank < 0 ? [] : [{ country, name, rank }];
  });
  return matches
    .sort((a, b) => a.rank - b.rank || (a.name < b.name ? -1 : 1))
    .map(({ country }) => country);
}
