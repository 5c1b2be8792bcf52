import {
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/max';

import { countryOf, whyInvalid } from './phone-faults';
import { findReadings, numberText } from './phone-readings';
import type { Problem } from './problem';
import { isFarTooLong, MAX_LABEL_LENGTH } from './text';

/** What a phone field holds: the text, and the country for a number without a country code. */
export interface PhoneEntry {
  text: string;
  country: CountryCode;
}

export interface PhoneProblem extends Problem {
  /** The numbers that may have been meant, in E.164. */
  readings?: string[];
}

type PhoneOutcome =
  { value: string | null; problem?: undefined } | { value?: undefined; problem: PhoneProblem };

function refusal(message: string, offered: PhoneNumber[] = []): PhoneOutcome {
  const readings = offered.length > 0 ? offered.map(({ number }) => number) : undefined;
  return { problem: { code: 'invalid', message, field: 'phone', readings } };
}

/**
 * Reads a number however it was typed. Gives E.164, or null when the field is empty. It never
 * guesses: text that could be several numbers is refused, with each of them.
 */
export function readPhone(typed: string, country: CountryCode): PhoneOutcome {
  if (isFarTooLong(typed, MAX_LABEL_LENGTH)) return refusal('This is too long for a phone number');
  const text = numberText(typed);
  if (text === '') return { value: null };

  const { likely, foreign } = findReadings(text, country);
  const all = foreign ? [foreign, ...likely] : likely;
  if (all.length > 1) {
    const choices = all.map((number) => number.formatInternational()).join(' or ');
    return refusal(`This could be ${choices}. Which one is yours?`, all);
  }
  if (likely[0]) return { value: likely[0].number };

  // A slip in a national number can make a valid foreign one, so that is only offered.
  const suggestion = foreign ? `. Did you mean ${foreign.formatInternational()}?` : '';
  return refusal(whyInvalid(text, country) + suggestion, all);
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
  if (isFarTooLong(text, MAX_LABEL_LENGTH)) return { text, country };
  const plain = numberText(text);
  // A prefix such as 00 means something else in the next country, so that waits for `phoneEntry`.
  if (!plain.startsWith('+')) return { text, country };
  const number = findReadings(plain, country).likely[0];
  const own = number ? number.country : countryOf(plain, country);
  return { text, country: own ?? country };
}

/** The entry after choosing a country, without a typed code that would overrule the choice. */
export function withCountry(entry: PhoneEntry, country: CountryCode): PhoneEntry {
  const typedCode = new RegExp(`^\\+${getCountryCallingCode(entry.country)} ?`);
  return { text: entry.text.replace(typedCode, ''), country };
}
