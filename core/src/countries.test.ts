import { expect, test } from 'vitest';

import { countryCodes, countryInSentence, countryName, searchCountries } from './countries';

test('every country has a name, and the whole list is in order of it', () => {
  expect(countryCodes.filter((country) => countryName(country) === country)).toEqual([]);
  expect(searchCountries('')).toHaveLength(countryCodes.length);
  expect(searchCountries('').slice(0, 3)).toEqual(['AF', 'AX', 'AL']);
});

test.each([
  ['FR', 'France'],
  ['DM', 'Dominica'],
  ['CX', 'Christmas Island'],
  ['DO', 'the Dominican Republic'],
  ['PH', 'the Philippines'],
  ['FO', 'the Faroe Islands'],
  ['AE', 'the United Arab Emirates'],
])('%s stands in a sentence as %s', (country, name) => {
  expect(countryInSentence(country)).toBe(name);
});

test.each([
  [' GERM', 'DE'],
  ['reunion', 'RE'],
  ['uk', 'GB'],
  ['us', 'US'],
  ['india', 'IN'],
  ['guinea', 'GN'],
  ['turkey', 'TR'],
  ['+33', 'FR'],
  ['0033', 'FR'],
  ['44', 'GB'],
  ['+1', 'US'],
  ['7', 'RU'],
  ['+358', 'FI'],
  ['٦٢', 'ID'],
  ['atlantis', undefined],
])('a search for %j puts %s first', (typed, country) => {
  expect(searchCountries(typed)[0]).toBe(country);
});
