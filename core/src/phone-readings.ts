import {
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/max';

import { asciiDigits } from './digits';
import { cleanLine } from './text';

const quoted = /^["'‘“„«<]+(.*\d)["'’”“»>]*$/;
// Before a plus, any words may go. Before a national number they might name another country.
const labelBeforePlus = /^\p{L}[^\d+(]*(?=\(? ?\+)/u;
const label = '(?:tel(?:ephone)?|phone|mob(?:ile)?|cell|work|home|office|whatsapp)\\.?';
const knownLabels = new RegExp(`^(?:${label}:? ?)+(?=[\\d(])| ?\\(${label}\\)$`, 'gi');

const digitsAndPunctuation = /^\+?[\d .()[\]/\u2010-\u2015\u2212\u30fc\u2060-]+$/;

// Mexico dropped these prefixes in 2019, but address books and messengers still show them.
const oldMexicanPrefix = /^\+52(1|01|04[45])(?=\d{10}$)/;

/** The number alone, in the digits 0 to 9, without a label or quotes that were pasted with it. */
export function numberText(typed: string): string {
  return (
    asciiDigits(cleanLine(typed))
      .normalize('NFKC')
      .replace(quoted, '$1')
      .replace(labelBeforePlus, '')
      .replace(knownLabels, '')
      .replace(/^\( ?\+/, '+(')
      .replace(/^\+ ?00/, '+')
      // A tilde in a dialling prefix, as in 8~10, means to wait for the tone.
      .replace(/^(\d)~/, '$1')
  );
}

/** The keys that one would press. */
export const dialled = (text: string) => text.replace(/[^\d+]/g, '');

export const digitGroups = (text: string): string[] => text.match(/\d+/g) ?? [];

export function parse(text: string, country: CountryCode) {
  return parsePhoneNumberFromString(text, { defaultCountry: country, extract: false });
}

function validNumber(text: string, country: CountryCode): PhoneNumber | undefined {
  const parsed = parse(text, country);
  const number =
    parsed && oldMexicanPrefix.test(parsed.number)
      ? parse(parsed.number.replace(oldMexicanPrefix, '+52'), country)
      : parsed;
  return number?.isValid() ? number : undefined;
}

/** As in "030 1234567 / 68". Where lengths vary, all the digits together can be valid too. */
export function hasSecondEnding(text: string, country: CountryCode): boolean {
  const first = /^([^/]*)\/.*\d/.exec(text)?.[1] ?? '';
  // A slash may also follow an area code, which can pass for a short number.
  return (validNumber(first, country)?.nationalNumber.length ?? 0) >= 7;
}

/** The ways to understand these digits with this country chosen. */
function interpretations(digits: string, country: CountryCode): string[] {
  if (digits.startsWith('+')) return [digits];
  const ownCode = getCountryCallingCode(country);
  return [
    // People write 00 for the plus even where another prefix is dialled.
    ...(digits.startsWith('00') ? [`+${digits.slice(2)}`] : []),
    ...(digits.startsWith(ownCode) ? [`+${digits}`] : []),
    // As dialled from that country, and as a national number whatever it starts with.
    digits,
    `+${ownCode}${digits}`,
  ];
}

/** Whether the text is a national number as its country writes it, rather than a foreign one. */
function isWrittenNationally(text: string, national: PhoneNumber, foreign: PhoneNumber): boolean {
  const [typed, usual] = [digitGroups(text), digitGroups(national.formatNational())];
  const setsCodeApart =
    typed[0] === foreign.countryCallingCode && typed.join(' ') !== usual.join(' ');
  return typed.join('') === usual.join('') && !setsCodeApart;
}

interface Readings {
  likely: PhoneNumber[];
  /** What it would be if it began with another country's code, and the plus was left out. */
  foreign?: PhoneNumber;
}

/** Every valid number that the text can stand for. */
export function findReadings(text: string, country: CountryCode): Readings {
  if (!digitsAndPunctuation.test(text) || hasSecondEnding(text, country)) return { likely: [] };

  // A zero in brackets is usually left out from abroad, but in Italy, for one, it is dialled.
  const spellings = [text.replace(/(\d\D*)\(0\)/, '$1'), text].map(dialled);
  const found = spellings
    .flatMap((digits) => interpretations(digits, country))
    .flatMap((candidate) => validNumber(candidate, country) ?? []);
  const likely = [...new Map(found.map((number) => [number.number, number])).values()];

  const foreign = spellings.map((digits) => validNumber(`+${digits}`, country)).find(Boolean);
  const isRuledOut =
    foreign &&
    likely.some((number) => number.isEqual(foreign) || isWrittenNationally(text, number, foreign));
  return { likely, foreign: isRuledOut ? undefined : foreign };
}
