import { expect, test } from 'vitest';

import { takeWebpOrientation } from './webp-orientation';

const bytesOf = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));
// The first chunk has an odd length, so a byte of padding follows it.
const webpWith = (exif) => bytesOf(`RIFF\0\0\0\0WEBPVP8 \x01\0\0\0x\0EXIF\x1a\0\0\0${exif}`);

const littleEndian = 'II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0';
const bigEndian = 'MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0';

test.each([
  ['little-endian', littleEndian],
  ['big-endian', bigEndian],
  ['labelled', `Exif\0\0${bigEndian}`],
])('a %s orientation is read once, and then says upright', (_, exif) => {
  const bytes = webpWith(exif);
  expect([takeWebpOrientation(bytes), takeWebpOrientation(bytes)]).toEqual([6, 1]);
});

test('a file that is cut off before its orientation, or is no WebP, counts as upright', () => {
  const whole = webpWith(bigEndian);
  for (let length = 0; length < whole.length - 2; length += 1) {
    expect(takeWebpOrientation(whole.slice(0, length))).toBe(1);
  }
  expect(takeWebpOrientation(bytesOf('\xff\xd8\xff\xe1 a JPEG'))).toBe(1);
});
