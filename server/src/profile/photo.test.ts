import { MAX_PHOTO_BYTES } from '@employee-leave/core/schemas/people';
import { spawn } from 'node:child_process';
import { Readable } from 'node:stream';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';

import { addOrganisation } from '../testing/organisation';
import {
  colourName,
  multipartBody,
  multipartType,
  pixelAt,
  quarters,
  quartersOf,
  upload,
  upright,
} from '../testing/photos';
import { ok, outcome, outcomeOf, startServer, tally } from '../testing/server';

vi.mock('node:child_process', { spy: true });

async function start() {
  const server = await startServer();
  const { admin: user, invite } = await addOrganisation(server);
  async function stored(bytes, query = '') {
    const { photoUrl } = await ok(upload(user, bytes));
    return (await user.get(photoUrl + query)).bytes;
  }
  const countPhotos = async () =>
    (await server.db.selectFrom('photos').select('id').execute()).length;
  return { server, user, invite, stored, countPhotos };
}

const jpeg = await quarters().jpeg().toBuffer();
const paddedTo = (size) => Buffer.concat([jpeg, Buffer.alloc(size - jpeg.length)]);

const sizes = { small: [512, 512], large: [1200, 900] };

test.each([
  ['large', 'jpeg', {}, 0],
  ['large', 'png', {}, 0],
  ['small', 'jpeg', { progressive: true }, 0],
  ['large', 'jpeg', { progressive: true }, 1],
  ['large', 'png', { progressive: true }, 1],
  ['small', 'webp', {}, 0],
  ['large', 'webp', {}, 1],
  ['small', 'avif', { effort: 0 }, 1],
])(
  'a %s %s %o starts %i processes, and is stored square in two sizes',
  async (size, format, options, processes) => {
    const { stored } = await start();
    const picture = await quarters(upright, ...sizes[size])
      .toFormat(format, options)
      .toBuffer();
    for (const [query, side] of [
      ['', 512],
      ['?size=small', 128],
    ]) {
      spawn.mockClear();
      const image = await stored(picture, query);
      expect(spawn).toHaveBeenCalledTimes(processes);
      expect(await sharp(image).metadata()).toMatchObject({ width: side, height: side });
      expect(await quartersOf(image)).toEqual(upright);
    }
  },
);

// How each orientation's pixels lie in the file, worked out from the EXIF definitions.
test.each([
  [1, 'red green blue yellow'],
  [2, 'green red yellow blue'],
  [3, 'yellow blue green red'],
  [4, 'blue yellow red green'],
  [5, 'red blue green yellow'],
  [6, 'green yellow red blue'],
  [7, 'yellow green blue red'],
  [8, 'blue red yellow green'],
])('EXIF orientation %i is turned upright', async (orientation, inFile) => {
  const { stored } = await start();
  const picture = await quarters(inFile.split(' ')).withMetadata({ orientation }).jpeg().toBuffer();
  const image = await stored(picture);
  expect(await quartersOf(image)).toEqual(upright);
  expect((await sharp(image).metadata()).orientation).toBeUndefined();
});

test('a wide picture is cropped to its middle, not squeezed', async () => {
  const { stored } = await start();
  const sides = { left: 200, right: 200, background: 'white' };
  const image = await stored(await quarters(upright, 200, 200).extend(sides).png().toBuffer());
  expect(colourName(await pixelAt(image, 24, 24))).toBe('red');
  expect(colourName(await pixelAt(image, 488, 488))).toBe('yellow');
});

test('location and all other metadata are dropped', async () => {
  const { stored } = await start();
  const picture = await quarters()
    .withExif({ IFD0: { Artist: 'Secret' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Secret</x:xmpmeta>')
    .jpeg()
    .toBuffer();
  expect(picture.includes('Secret')).toBe(true);
  for (const query of ['', '?size=small']) {
    const image = await stored(picture, query);
    const { exif, xmp, iptc, icc } = await sharp(image).metadata();
    expect([exif, xmp, iptc, icc].filter(Boolean)).toEqual([]);
    expect(image.includes('Secret')).toBe(false);
  }
});

test('transparency becomes white', async () => {
  const { stored } = await start();
  const clear = { top: 100, bottom: 100, left: 100, right: 100, background: '#0000' };
  const picture = quarters(Array(4).fill('blue'), 100, 100).ensureAlpha().extend(clear);
  const image = await stored(await picture.png().toBuffer());
  expect(colourName(await pixelAt(image, 10, 10))).toBe('white');
  expect(colourName(await pixelAt(image, 256, 256))).toBe('blue');
});

test('wide-gamut, CMYK, 16-bit and grey pictures come out as sRGB', async () => {
  const { stored } = await start();
  const flat = (background) =>
    sharp({ create: { width: 64, height: 64, channels: 3, background } });
  const pictures = [
    [flat('#c84632').withIccProfile('p3').png(), [200, 70, 50]],
    // Making the CMYK picture already shifts its colour a little.
    [flat('#c84632').withIccProfile('cmyk').jpeg({ quality: 100 }), [200, 70, 50], 16],
    [flat('#c84632').toColourspace('rgb16').png(), [200, 70, 50]],
    [flat('#808080').toColourspace('b-w').png(), [128, 128, 128]],
    [flat('#808080').ensureAlpha().toColourspace('b-w').png(), [128, 128, 128]],
    [flat('#808080').ensureAlpha().toColourspace('grey16').png(), [128, 128, 128]],
  ];
  for (const [picture, expected, tolerance = 4] of pictures) {
    const image = await stored(await picture.toBuffer());
    expect(await sharp(image).metadata()).toMatchObject({ space: 'srgb', channels: 3 });
    const errors = (await pixelAt(image, 256, 256)).map((v, i) => Math.abs(v - expected[i]));
    expect(Math.max(...errors)).toBeLessThan(tolerance);
  }
});

test('a refused upload names its cause and leaves the old photo', async () => {
  const { user } = await start();
  const { photoUrl } = await ok(upload(user, jpeg));
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  const noisy = sharp({ create: { width: 400, height: 400, channels: 3, noise } });
  const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);
  const huge = sharp({ create: { width: 5001, height: 5000, channels: 3, background: 'red' } });
  const refusals = [
    [firstHalf(await noisy.clone().jpeg().toBuffer()), '422 bad_photo', /incomplete/],
    [
      firstHalf(await noisy.clone().resize(1200).jpeg({ progressive: true }).toBuffer()),
      '422 bad_photo',
      /incomplete/,
    ],
    [firstHalf(await noisy.clone().png().toBuffer()), '422 bad_photo', /incomplete/],
    [Buffer.from('just some words'), '422 bad_photo', /JPEG, PNG, WebP or AVIF/],
    [Buffer.from('<svg width="9" height="9"></svg>'), '422 bad_photo', /JPEG, PNG/],
    [await quarters().tiff().toBuffer(), '422 bad_photo', /JPEG, PNG/],
    [await quarters().gif().toBuffer(), '422 bad_photo', /JPEG, PNG/],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), '422 bad_photo', /HEIC.*JPEG/],
    [Buffer.alloc(0), '422 bad_photo', /empty/],
    [await huge.jpeg().toBuffer(), '422 bad_photo', /25 megapixels/],
    [paddedTo(MAX_PHOTO_BYTES + 1), '413 too_large', /2 MB/],
    [paddedTo(MAX_PHOTO_BYTES * 2), '413 too_large', /2 MB/],
  ];
  for (const [bytes, expected, cause] of refusals) {
    const refused = await upload(user, bytes);
    expect(outcomeOf(refused), String(cause)).toBe(`${expected} photo`);
    expect(refused.body.message).toMatch(cause);
  }
  expect((await user.read('/me')).photoUrl).toBe(photoUrl);
  expect(await quartersOf((await user.get(photoUrl)).bytes)).toEqual(upright);
});

test('a decoder that hangs is ended, and the next photo is read', async () => {
  const { user } = await start();
  const avif = await quarters().avif({ effort: 0 }).toBuffer();
  const real = await vi.importActual('node:child_process');
  spawn.mockImplementationOnce((node, _, options) =>
    real.spawn(node, ['-e', 'setInterval(() => {}, 1000)'], {
      ...options,
      timeout: options.timeout / 100,
    }),
  );
  const refused = await upload(user, avif);
  expect(outcomeOf(refused)).toBe('422 bad_photo photo');
  expect(refused.body.message).toMatch(/takes too long/);
  expect(await outcome(upload(user, avif))).toBe('200');
});

test('exactly 2 MB is accepted, and more is refused even without a stated length', async () => {
  const { user } = await start();
  expect(await outcome(upload(user, paddedTo(MAX_PHOTO_BYTES)))).toBe('200');
  const stream = Readable.from([multipartBody(['photo', paddedTo(MAX_PHOTO_BYTES * 2)])]);
  const refused = user.post('/me/photo', stream, { headers: multipartType });
  expect(await outcome(refused)).toBe('413 too_large photo');
});

test('anything but one whole file in the field "photo" is refused', async () => {
  const { user, countPhotos } = await start();
  const whole = multipartBody(['photo', jpeg]);
  const forms = [
    [multipartBody(['picture', jpeg]), multipartType],
    [multipartBody(['photo', jpeg], ['photo', jpeg]), multipartType],
    [multipartBody(), multipartType],
    [whole.subarray(0, whole.length - 200), multipartType],
    [whole.subarray(0, 30), multipartType],
    [whole, { 'content-type': 'multipart/form-data' }],
    [jpeg, { 'content-type': 'image/jpeg' }],
    [{ photo: 'data' }, {}],
    [undefined, multipartType],
    [undefined, {}],
  ];
  for (const [index, [body, headers]] of forms.entries()) {
    const refused = user.post('/me/photo', body, { headers });
    expect(await outcome(refused), `form ${index}`).toBe('400 invalid photo');
  }
  expect(await countPhotos()).toBe(0);
});

test('replacing or removing a photo deletes the old bytes and address', async () => {
  const { user, countPhotos } = await start();
  const first = await ok(upload(user, jpeg));
  const second = await ok(upload(user, jpeg));
  expect(second.photoUrl).not.toBe(first.photoUrl);
  expect(await outcome(user.get(first.photoUrl))).toBe('404 not_found');
  expect(await countPhotos()).toBe(1);

  expect((await ok(user.delete('/me/photo'))).photoUrl).toBeNull();
  expect(await outcome(user.get(second.photoUrl))).toBe('404 not_found');
  expect(await countPhotos()).toBe(0);
});

test('simultaneous uploads and a name change leave one photo and the new name', async () => {
  const { user, countPhotos } = await start();
  const uploads = Array.from({ length: 8 }, () => upload(user, jpeg));
  expect(await tally([...uploads, user.patch('/me', { fullName: 'New' })])).toEqual({ 200: 9 });
  const me = await user.read('/me');
  expect([me.fullName, await outcome(user.get(me.photoUrl))]).toEqual(['New', '200']);
  expect(await countPhotos()).toBe(1);
});

test('a colleague sees the photo, cached privately for their token', async () => {
  const { user, invite } = await start();
  await ok(upload(user, jpeg));
  const colleague = await invite();
  const [{ photoUrl }] = (await colleague.read('/colleagues')).items;
  expect((await colleague.get(photoUrl)).headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'private, max-age=31536000, immutable',
    vary: 'Authorization',
  });
});
