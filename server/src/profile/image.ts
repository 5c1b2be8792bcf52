import { isHeic, pictureRefusals } from '@employee-leave/core/picture-bytes';
import pLimit from 'p-limit';

import { refuse } from '../refusal';

const MAX_PIXELS = 25_000_000;
const LARGE_SIDE = 512;
const SMALL_SIDE = 128;

export const PHOTO_CONTENT_TYPE = 'image/jpeg';

export interface PhotoVersions {
  large: Buffer;
  small: Buffer;
}

// A progressive JPEG or an AVIF is held whole while it is decoded, which can take over 150 MB.
const decoding = pLimit(1);

// Loaded on first use: most processes never see an upload, and sharp is large.
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Other decoders (SVG, TIFF and so on) never get to see a user's bytes.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`),
  });
  return sharp;
}
let loading: ReturnType<typeof loadSharp> | undefined;

function refusePhoto(message: string): never {
  refuse('bad_photo', message, 'photo');
}

/** Upright, square, opaque, sRGB and without metadata, whatever came in. */
export async function preparePhoto(bytes: Buffer): Promise<PhotoVersions> {
  if (bytes.length === 0) refusePhoto(pictureRefusals.empty);
  const sharp = await (loading ??= loadSharp());

  const { width, height, compression } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => refusePhoto(isHeic(bytes) ? pictureRefusals.heic : pictureRefusals.unreadable));
  if (compression === 'hevc') refusePhoto(pictureRefusals.heic);
  if (width * height > MAX_PIXELS) {
    refusePhoto(`This photo has more than ${MAX_PIXELS / 1e6} megapixels. Choose a smaller one`);
  }

  // Decoded once; both sizes are made from these pixels. Some cameras write harmless oddities
  // that count as warnings, so only errors and missing data refuse a photo.
  const { data, info } = await decoding(() =>
    sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS })
      .resize(LARGE_SIDE, LARGE_SIDE)
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true }),
  ).catch(() => refusePhoto(pictureRefusals.damaged));

  const raw = { width: info.width, height: info.height, channels: info.channels };
  const encode = (side: number) =>
    sharp(data, { raw }).resize(side, side).jpeg({ quality: 85 }).toBuffer();
  const [large, small] = await Promise.all([encode(LARGE_SIDE), encode(SMALL_SIDE)]);
  return { large, small };
}
