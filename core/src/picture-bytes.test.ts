import sharp from 'sharp';
import { expect, test } from 'vitest';

import { isCutOffJpeg, isHeic } from './picture-bytes';

const picture = () => sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });

test.each([false, true])('finds a JPEG cut at any byte (progressive: %s)', async (progressive) => {
  const plain = await picture().jpeg({ progressive }).toBuffer();
  const thumbnail = Buffer.from([0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9]);
  const whole = Buffer.concat([plain.subarray(0, 2), thumbnail, plain.subarray(2)]);

  expect(isCutOffJpeg(whole)).toBe(false);
  expect(isCutOffJpeg(Buffer.concat([whole, Buffer.from('a motion clip follows')]))).toBe(false);
  for (let length = 2; length < whole.length; length += 1) {
    expect(isCutOffJpeg(whole.subarray(0, length)), `${length} bytes`).toBe(true);
  }
});

test('tells HEIC from AVIF, which has the same container', async () => {
  const avif = await picture().avif().toBuffer();
  expect([isHeic(avif), isCutOffJpeg(avif)]).toEqual([false, false]);
  expect(isHeic(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0'))).toBe(true);
});
