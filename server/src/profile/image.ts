import { isHeic, pictureRefusals } from '@employee-leave/core/picture-bytes';
import pLimit from 'p-limit';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import sharp, { type Metadata } from 'sharp';

import { photoDecoder } from '../paths';
import { refuse } from '../refusal';
import {
  decode,
  faultExitCodes,
  MAX_PIXELS,
  raw,
  TIME_LIMIT_SECONDS,
  type Decoded,
} from './decode';

const SMALL_SIDE = 128;
// A picture of this many pixels takes only a few MB to decode. The app sends smaller ones.
const FEW_PIXELS = 1024 * 1024;

export interface PhotoVersions {
  large: Buffer;
  small: Buffer;
}

const oneAtATime = pLimit(1);

/** A photo that is held whole while it is decoded, not read line by line, can take over 150 MB. */
function mayTakeMuchMemory({ format, isProgressive, width, height }: Metadata): boolean {
  // An AVIF states its size apart from its frames, which may be larger.
  if (format === 'heif') return true;
  return (format === 'webp' || isProgressive) && width * height > FEW_PIXELS;
}

/** In the server each of sharp's threads would keep that memory; a process that ends gives it back. */
async function decodeInOwnProcess(bytes: Buffer): Promise<Decoded> {
  const decoder = spawn(process.execPath, [photoDecoder], {
    stdio: ['pipe', 'pipe', 'ignore'],
    // Out of the reach of Ctrl-C, after which the server still finishes its calls.
    detached: true,
    // The limit inside sharp is checked only between rows, which a stuck decoder never reaches.
    timeout: TIME_LIMIT_SECONDS * 1000,
    killSignal: 'SIGKILL',
  });
  const [[code], pixels] = await Promise.all([
    once(decoder, 'close'),
    buffer(decoder.stdout),
    // A decoder that ends before it has read everything says why by how it ended.
    finished(decoder.stdin.end(bytes)).catch(() => undefined),
  ]);
  if (decoder.killed || code === faultExitCodes.slow) return 'slow';
  if (code === faultExitCodes.damaged) return 'damaged';
  if (code !== 0) throw new Error('The photo decoder ended early');
  return pixels;
}

function refusePhoto(message: string): never {
  refuse('bad_photo', message, 'photo');
}

/** Both sizes as JPEG, without metadata. */
export async function preparePhoto(bytes: Buffer): Promise<PhotoVersions> {
  if (bytes.length === 0) refusePhoto(pictureRefusals.empty);
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => refusePhoto(isHeic(bytes) ? pictureRefusals.heic : pictureRefusals.unreadable));
  if (header.compression === 'hevc') refusePhoto(pictureRefusals.heic);
  if (header.width * header.height > MAX_PIXELS) {
    refusePhoto(`This photo has more than ${MAX_PIXELS / 1e6} megapixels. Choose a smaller one`);
  }

  const pixels = await oneAtATime(mayTakeMuchMemory(header) ? decodeInOwnProcess : decode, bytes);
  if (typeof pixels === 'string') refusePhoto(pictureRefusals[pixels]);

  const encode = (side: number) =>
    sharp(pixels, { raw }).resize(side, side).jpeg({ quality: 85 }).toBuffer();
  const [large, small] = await Promise.all([encode(raw.width), encode(SMALL_SIDE)]);
  return { large, small };
}
