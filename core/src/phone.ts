import {
  AsYouType,
  findPhoneNumbersInText,
  getCountryCallingCode,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
} from 'libphonenumber-js/max';
import metadata from 'libphonenumber-js/max/metadata';

import { countryInSentence } from './countries';
import { asciiDigits } from './digits';
import type { Outcome } from './problem';
import { cleanLine } from './text';

/** What a phone field holds: the text, and the country for a number without a country code. */
export interface PhoneEntry {
  text: string;
  country: CountryCode;
}

// How far to look for a valid number with more digits, or with fewer.
const lengthSteps = [1, 2, 3, 4, 5, 6];

function plainText(typed: string): string {
  return asciiDigits(cleanLine(typed))
    .normalize('NFKC')
    .replace(/^tel: ?/i, '')
    .replace(/^\( ?\+/, '+(');
}

const dialled = (text: string) => text.replace(/[^\d+]/g, '');

function parse(text: string, country: CountryCode) {
  return parsePhoneNumberFromString(text, { defaultCountry: country, extract: false });
}

/** The country that a whole or partial number belongs to. Satellite phones, for one, have none. */
function countryOf(text: string, chosen: CountryCode): CountryCode | undefined {
  const reader = new AsYouType(chosen);
  reader.input(dialled(text));
  const code = reader.getCallingCode();
  if (!code || code === getCountryCallingCode(chosen)) return chosen;
  // Where countries share a code, the main one is listed first.
  return metadata.country_calling_codes[code]?.[0];
}

function holdsSeveralNumbers(text: string, country: CountryCode): boolean {
  if (findPhoneNumbersInText(text, country).length > 1) return true;
  // The search above misses numbers with only a space between them.
  return Array.from(text.matchAll(/\d\D/g)).some(({ index }) =>
    [text.slice(0, index + 1), text.slice(index + 1)].every((part) =>
      isValidPhoneNumber(dialled(part), country),
    ),
  );
}

function lengthFault(text: string, country: CountryCode): 'short' | 'long' | undefined {
  const verdict = validatePhoneNumberLength(text, country);
  if (verdict === 'TOO_SHORT') return 'short';
  if (verdict === 'TOO_LONG') return 'long';
  // A length that suits some of a country's numbers can still be wrong for these first digits.
  const digits = dialled(text);
  const isValid = (candidate: string) => isValidPhoneNumber(candidate, country);
  const short = lengthSteps.some((count) => isValid(digits + '5'.repeat(count)));
  const long = lengthSteps.some((count) => isValid(digits.slice(0, -count)));
  if (short === long) return undefined;
  return short ? 'short' : 'long';
}

function whyInvalid(text: string, country: CountryCode): string {
  if (holdsSeveralNumbers(text, country))
    return 'This looks like two numbers. Enter one number only';
  if (parse(text, country)?.ext) return 'Enter the number without its extension';

  const verdict = validatePhoneNumberLength(text, country);
  if (verdict === 'INVALID_COUNTRY') return 'Unknown country code';
  // The library also takes a lone digit for no number.
  if (verdict === 'NOT_A_NUMBER' && !/^\+? ?\d$/.test(text)) {
    return 'Enter a phone number in digits';
  }

  const home = countryOf(text, country);
  const place = home && countryInSentence(home);
  const fault = verdict === 'NOT_A_NUMBER' ? 'short' : lengthFault(text, country);
  if (fault) return `This number is too ${fault}${place ? ` for ${place}` : ''}`;
  return `This is not a valid number${place ? ` in ${place}` : ''}`;
}

/** Reads a number however it was typed. Gives E.164, or null when the field is empty. */
export function readPhone(typed: string, country: CountryCode): Outcome<string | null> {
  const text = plainText(typed);
  if (text === '') return { value: null };

  // People write 00 for the plus even where another prefix is dialled.
  const number = [text, text.replace(/^00/, '+')]
    .map((reading) => parse(reading, country))
    .find((reading) => reading?.isValid() && !reading.ext);
  if (number) return { value: number.number };
  return { problem: { code: 'invalid', message: whyInvalid(text, country), field: 'phone' } };
}

/** A stored number as it is shown, such as "+44 20 7946 0958". */
export function formatPhone(stored: string): string {
  return parsePhoneNumberFromString(stored)?.formatInternational() ?? stored;
}

/** A stored number as its field shows it: in national form, beside its own country. */
export function phoneEntry(stored: string | null, fallback: CountryCode): PhoneEntry {
  if (stored === null) return { text: '', country: fallback };
  const number = parsePhoneNumberFromString(stored);
  const country = number?.country ?? fallback;
  const national = number?.formatNational() ?? '';
  const readsBack = readPhone(national, country).value === stored;
  return { text: readsBack ? national : formatPhone(stored), country };
}

/** The entry after typing. A plus and a country code switch the country at once. */
export function withText({ country }: PhoneEntry, text: string): PhoneEntry {
  const plain = plainText(text);
  // A prefix such as 00 means something else in the next country, so that waits for `phoneEntry`.
  if (!plain.startsWith('+')) return { text, country };
  const number = parse(plain, country);
  const own = number?.isValid() ? number.country : countryOf(plain, country);
  return { text, country: own ?? country };
}

/** The entry after choosing a country, without a typed code that would overrule the choice. */
export function withCountry(entry: PhoneEntry, country: CountryCode): PhoneEntry {
  const typedCode = new RegExp(`^\\+${getCountryCallingCode(entry.country)} ?`);
  return { text: entry.text.replace(typedCode, ''), country };
}
