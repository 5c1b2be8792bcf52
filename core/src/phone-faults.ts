import {
  AsYouType,
  findPhoneNumbersInText,
  getCountryCallingCode,
  isValidPhoneNumber,
  validatePhoneNumberLength,
  type CountryCode,
} from 'libphonenumber-js/max';

import { countryInSentence, mainCountryOf } from './countries';
import { dialled, digitGroups, hasSecondEnding, parse } from './phone-readings';

// How far to look for a valid number with more digits, or with fewer.
const lengthSteps = [1, 2, 3, 4, 5, 6];

function callingCodeIn(text: string, chosen: CountryCode): string | undefined {
  const reader = new AsYouType(chosen);
  reader.input(dialled(text));
  return reader.getCallingCode();
}

/** The country that a whole or partial number belongs to. Satellite phones, for one, have none. */
export function countryOf(text: string, chosen: CountryCode): CountryCode | undefined {
  const code = callingCodeIn(text, chosen);
  return !code || code === getCountryCallingCode(chosen) ? chosen : mainCountryOf(code);
}

/** Takes 00 for a plus, unless it starts the country's own prefix, as in Australia's "0011 44". */
function withPlusForZeros(text: string, country: CountryCode): string {
  const code = callingCodeIn(text, country);
  const [prefix = '', next] = digitGroups(text);
  const hasOwnPrefix = prefix.length > 2 && !!code && next === code;
  return hasOwnPrefix ? text : text.replace(/^\(?00/, '+');
}

function holdsSeveralNumbers(text: string, country: CountryCode): boolean {
  if (hasSecondEnding(text, country) || findPhoneNumbersInText(text, country).length > 1)
    return true;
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

/** Names what is wrong with text that stands for no valid number. */
export function whyInvalid(typed: string, country: CountryCode): string {
  const text = withPlusForZeros(typed, country);
  if (holdsSeveralNumbers(text, country))
    return 'This looks like two numbers. Enter one number only';
  if (parse(text, country)?.ext) return 'Enter the number without its extension';

  const verdict = validatePhoneNumberLength(text, country);
  if (verdict === 'INVALID_COUNTRY') return 'Unknown country code';
  // The library also takes a lone digit for no number.
  if (verdict === 'NOT_A_NUMBER' && !/^\+? ?\d$/.test(text)) {
    return 'Enter a phone number in digits';
  }

  if (verdict === undefined && isValidPhoneNumber(text, country))
    return 'Enter the number alone, in digits';

  const home = countryOf(text, country);
  const place = home && countryInSentence(home);
  const fault = verdict === 'NOT_A_NUMBER' ? 'short' : lengthFault(text, country);
  if (fault) return `This number is too ${fault}${place ? ` for ${place}` : ''}`;
  return `This is not a valid number${place ? ` in ${place}` : ''}`;
}
