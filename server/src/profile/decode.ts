import sharp from 'sharp';

export const MAX_PIXELS = 25_000_000;

/** The layout of a decoded photo's pixels. */
export const raw = { width: 512, height: 512, channels: 3 } as const;

/** Photos are decoded one at a time, so one that takes longer would hold up everyone's. */
export const TIME_LIMIT_SECONDS = 10;

/** A photo's pixels, or what is wrong with it. */
export type Decoded = Buffer | 'damaged' | 'slow';

/** How the decoder's own process ends when it is the photo that is at fault. */
export const faultExitCodes = { damaged: 65, slow: 66 };

sharp.cache(false);
// Other decoders (SVG, TIFF and so on) never get to see a user's bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`),
});

/** Upright, square, opaque and sRGB, whatever came in. */
export function decode(bytes: Buffer): Promise<Decoded> {
  // Some cameras write harmless oddities that count as warnings, so only errors refuse a photo.
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS })
    .resize(raw.width, raw.height)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .timeout({ seconds: TIME_LIMIT_SECONDS })
    .toBuffer()
    .catch(({ message }: Error) => (message.includes('timeout') ? 'slow' : 'damaged'));
}
