import sharp from 'sharp';

export const MAX_PIXELS = 25_000_000;

/** The layout of a decoded photo's pixels. */
export const raw = { width: 512, height: 512, channels: 3 } as const;

/** How the decoder's own process ends when it is the photo that is at fault. */
export const DAMAGED_EXIT_CODE = 65;

sharp.cache(false);
// Other decoders (SVG, TIFF and so on) never get to see a user's bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`),
});

/** Upright, square, opaque and sRGB, whatever came in. Undefined for a damaged photo. */
export function decode(bytes: Buffer): Promise<Buffer | undefined> {
  // Some cameras write harmless oddities that count as warnings, so only errors refuse a photo.
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS })
    .resize(raw.width, raw.height)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer()
    .catch(() => undefined);
}
