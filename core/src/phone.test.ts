import fc from 'fast-check';
import { getExampleNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { describe, expect, test } from 'vitest';

import { countryCodes } from './countries';
import { formatPhone, phoneEntry, readPhone, withCountry, withText } from './phone';
import { holds } from './testing/properties';

const LONDON = '+442079460123';

describe('readPhone', () => {
  test.each([
    ['020 7946 0123', 'GB', LONDON],
    ['20 7946 0123', 'GB', LONDON],
    ['(020) 7946–0123', 'GB', LONDON],
    [LONDON, 'US', LONDON],
    ['0044 20 7946 0123', 'GB', LONDON],
    ['0044 20 7946 0123', 'US', LONDON],
    ['011 44 20 7946 0123', 'US', LONDON],
    ['+44 (0)20 7946 0123', 'GB', LONDON],
    ['(+44) 20 7946 0123', 'FR', LONDON],
    ['\u202d+44\u00a020 7946 0123\u202c', 'GB', LONDON],
    ['tel:+44-20-7946-0123', 'GB', LONDON],
    ['+٤٤ ٢٠ ٧٩٤٦ ٠١٢٣', 'GB', LONDON],
    ['＋４４ ２０ ７９４６ ０１２３', 'JP', LONDON],
    ['+४४ २० ७९४६ ०१२३', 'IN', LONDON],
    ['202.555.0177', 'US', '+12025550177'],
    ['62812 3456 780', 'ID', '+628123456780'],
    ['+52 1 55 2345 6789', 'GB', '+525523456789'],
    ['011 52 1 55 2345 6789', 'US', '+525523456789'],
    ['044 55 2345 6789', 'MX', '+525523456789'],
    ['Handy privat: +44 20 7946 0123', 'DE', LONDON],
    ['Tel. 020 7946 0123 (work)', 'GB', LONDON],
    ["'+442079460123", 'GB', LONDON],
    ['+0044 20 7946 0123', 'GB', LONDON],
    ['+39 (0)2 1234 5678', 'GB', '+390212345678'],
    ['030/1234567', 'DE', '+49301234567'],
    // With a plus, these digits would be a number in New Zealand.
    ['646 355 0177', 'US', '+16463550177'],
    [' \u200b ', 'GB', null],
  ])('reads %j in %s', (typed, country, stored) => {
    expect(readPhone(typed, country)).toEqual({ value: stored });
  });

  test.each([
    ['0', 'GB', 'This number is too short for the United Kingdom'],
    ['020 794', 'GB', 'This number is too short for the United Kingdom'],
    ['020 7946 09', 'GB', 'This number is too short for the United Kingdom'],
    ['020 7946 095', 'GB', 'This number is too short for the United Kingdom'],
    ['07400 12345', 'GB', 'This number is too short for the United Kingdom'],
    ['020 7946 01234', 'GB', 'This number is too long for the United Kingdom'],
    ['+33 6 12', 'GB', 'This number is too short for France'],
    ['0033 6 12', 'GB', 'This number is too short for France'],
    ['+44 20 79', 'US', 'This number is too short for the United Kingdom'],
    ['+1 202 555', 'GB', 'This number is too short for the United States of America'],
    ['+1 416 555', 'CA', 'This number is too short for Canada'],
    ['+31 6 1234 5678 9012', 'GB', 'This number is too long for the Netherlands'],
    ['+800 1234', 'GB', 'This number is too short'],
    ['+1 099 555 0177', 'GB', 'This is not a valid number in the United States of America'],
    ['+999 123456789', 'GB', 'Unknown country code'],
    ['020 7946 0123 / 020 7946 0124', 'GB', 'This looks like two numbers. Enter one number only'],
    ['020 7946 0123 020 7946 0124', 'GB', 'This looks like two numbers. Enter one number only'],
    [
      '020 7946 0123 or +33 6 12 34 56 78',
      'GB',
      'This looks like two numbers. Enter one number only',
    ],
    ['+1 202 555 0177 ext. 9', 'US', 'Enter the number without its extension'],
    ['0044 20 7946 01', 'US', 'This number is too short for the United Kingdom'],
    ['0011 44 20 7946 01', 'AU', 'This number is too short for the United Kingdom'],
    ['030 1234567 / 68', 'DE', 'This looks like two numbers. Enter one number only'],
    ['UK: 020 7946 0123', 'DE', 'Enter a phone number in digits'],
    ['at the gatehouse', 'GB', 'Enter a phone number in digits'],
  ])('refuses %j in %s', (typed, country, message) => {
    expect(readPhone(typed, country).problem).toEqual({ code: 'invalid', field: 'phone', message });
  });

  test.each([
    ['49 171 2345678', 'DE', ['+491712345678', '+49491712345678']],
    ['0034 622 34 56 78', 'SG', ['+34622345678', '+4622345678']],
    ['44 20 7946 0123', 'DE', [LONDON, '+49442079460123']],
    ['64 6355 0177', 'US', ['+6463550177', '+16463550177']],
    ['+39 (0)331 234 567', 'GB', ['+39331234567', '+390331234567']],
    ['33 6 12 34 56 78', 'GB', ['+33612345678']],
  ])('offers what %j may mean in %s', (typed, country, readings) => {
    const { problem } = readPhone(typed, country);
    expect(problem.readings).toEqual(readings);
    for (const reading of readings) expect(problem.message).toContain(formatPhone(reading));
  });

  test('any text gives a cause, or a number that reads the same from its field', () => {
    const typed = fc.string({
      unit: fc.constantFrom(...'01234567890123456789+ (x/'),
      size: 'small',
    });
    holds(
      fc.property(typed, fc.constantFrom(...countryCodes), (text, country) => {
        const { value, problem } = readPhone(text, country);
        if (problem) return void expect(problem.message).not.toMatch(/undefined/);
        const entry = phoneEntry(value, country);
        expect(readPhone(entry.text, entry.country).value).toBe(value);
      }),
    );
  });
});

describe("each country's example number is stored as meant, or offered among the readings", () => {
  const numbers = countryCodes.map((country) => getExampleNumber(country, examples));
  const meanings = ({ value, problem }) => problem?.readings ?? [value];

  const fromAbroad = (number) => {
    const spaced = number.formatInternational();
    const withPlus = [
      spaced,
      number.number,
      spaced.replaceAll(' ', '-'),
      spaced.replace(' ', ' (0)'),
    ];
    return withPlus.flatMap((text) => [text, text.replace('+', '00')]);
  };
  const withoutPlus = (number) => number.formatInternational().slice(1);

  test('at home, in every spelling', () => {
    for (const [index, number] of numbers.entries()) {
      const country = countryCodes[index];
      const national = number.formatNational();
      const spellings = [
        ...fromAbroad(number),
        ...[national, national.replace(/\D/g, ''), national.replace(/\D+/g, '.')],
        ...[number.nationalNumber, number.number.slice(1), withoutPlus(number)],
      ];
      for (const text of spellings) {
        expect(meanings(readPhone(text, country)), `${text} in ${country}`).toContain(
          number.number,
        );
      }
      // The usual ways to write it raise no question.
      for (const text of [national, number.formatInternational()]) {
        expect(readPhone(text, country).value, `${text} in ${country}`).toBe(number.number);
      }
    }
  });

  test('with any other country chosen', () => {
    holds(
      fc.property(
        fc.constantFrom(...numbers),
        fc.constantFrom(...countryCodes),
        (number, country) => {
          const dialledThere = number.format('IDD', { fromCountry: country });
          for (const text of [
            ...fromAbroad(number),
            withoutPlus(number),
            dialledThere ?? number.number,
          ]) {
            expect(meanings(readPhone(text, country)), `${text} in ${country}`).toContain(
              number.number,
            );
          }
        },
      ),
    );
  });
});

test("every country's number survives being shown, edited and typed digit by digit", () => {
  for (const country of countryCodes) {
    const { number } = getExampleNumber(country, examples);
    const entry = phoneEntry(number, 'GB');
    expect(readPhone(entry.text, entry.country).value).toBe(number);

    let typed = phoneEntry(null, 'GB');
    for (const key of formatPhone(number)) typed = withText(typed, typed.text + key);
    expect(typed.country).toBe(entry.country);
    expect(readPhone(typed.text, typed.country).value).toBe(number);
  }
});

test('a stored number is shown in international form, and edited in national form', () => {
  expect(formatPhone(LONDON)).toBe('+44 20 7946 0123');
  expect(phoneEntry(LONDON, 'US')).toEqual({ text: '020 7946 0123', country: 'GB' });
  expect(phoneEntry('+80012345678', 'US')).toEqual({ text: '+800 1234 5678', country: 'US' });
});

test('a dialling prefix keeps the country that gives it its meaning', () => {
  expect(withText({ text: '', country: 'US' }, '011 44 20').country).toBe('US');
});

test('choosing a country replaces a typed country code', () => {
  expect(withCountry({ text: '+44 6 12', country: 'GB' }, 'FR')).toEqual({
    text: '6 12',
    country: 'FR',
  });
});
