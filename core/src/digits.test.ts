import { expect, test } from 'vitest';

import { asciiDigits } from './digits';

test.each(['arab', 'arabext', 'deva', 'beng', 'thai', 'mymr', 'fullwide'])(
  'reads the digits of the %s numbering system',
  (numberingSystem) => {
    const typed = (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false });
    expect(typed).not.toMatch(/\d/);
    expect(asciiDigits(`+${typed}`)).toBe('+9876543210');
  },
);

test('leaves everything else alone, the neighbours of the digits included', () => {
  const text = 'Gate 7 \u065f\u066a\u06ef\u06fa\u0965\u0970\uff0f\uff1a ليلى 林 😀';
  expect(asciiDigits(text)).toBe(text);
});
