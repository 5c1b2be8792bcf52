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
    ['at the gatehouse', 'GB', 'Enter a phone number in digits'],
  ])('refuses %j in %s', (typed, country, message) => {
    expect(readPhone(typed, country).problem).toEqual({ code: 'invalid', field: 'phone', message });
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
