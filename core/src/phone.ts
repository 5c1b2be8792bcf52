import {
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
} from 'libphonenumber-js/max';

import { countryName } from './countries';
import { asciiDigits } from './digits';
import type { Outcome } from './problem';
import { cleanLine } from './text';

function refuse(message: string): Outcome<never> {
  return { problem: { code: 'invalid', message, field: 'phone' } };
}

/** Reads a number however it was typed. Gives E.164, or null when the field is empty. */
export function readPhone(typed: string, country: CountryCode): Outcome<string | null> {
  const text = asciiDigits(cleanLine(typed))
    .normalize('NFKC')
    .replace(/^tel: ?/i, '');
  if (text === '') return { value: null };

  const number = parsePhoneNumberFromString(text, { defaultCountry: country, extract: false });
  if (number?.ext) return refuse('Enter the number without its extension');
  if (number?.isValid()) return { value: number.number };

  const place = countryName(number?.country ?? country);
  switch (validatePhoneNumberLength(text, country)) {
    case 'NOT_A_NUMBER':
      return refuse('Enter a phone number in digits');
    case 'INVALID_COUNTRY':
      return refuse('Unknown country code');
    case 'TOO_SHORT':
      return refuse(`This number is too short for ${place}`);
    case 'TOO_LONG':
      return refuse(`This number is too long for ${place}`);
    default:
      return refuse(`This is not a valid number in ${place}`);
  }
}
