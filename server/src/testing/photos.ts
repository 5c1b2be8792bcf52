import sharp from 'sharp';

import type { Client } from './server';

export const colours = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
};
type Colour = keyof typeof colours;

export const upright: Colour[] = ['red', 'green', 'blue', 'yellow'];

/** A picture of four flat quarters, in reading order. */
export function quarters(order = upright, width = 240, height = 160) {
  const pixels = Buffer.alloc(width * height * 3);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const colour = order[(y < height / 2 ? 0 : 2) + (x < width / 2 ? 0 : 1)];
      pixels.set(colours[colour], (y * width + x) * 3);
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** The stored value of one pixel, with no colour profile applied. */
export async function pixelAt(image: Buffer, left: number, top: number) {
  const pixel = sharp(image, { ignoreIcc: true }).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.raw().toBuffer())];
}

export function colourName(pixel: number[], tolerance = 12) {
  const isNear = (rgb: number[]) => rgb.every((v, i) => Math.abs(v - pixel[i]) <= tolerance);
  return Object.entries(colours).find(([, rgb]) => isNear(rgb))?.[0] ?? `rgb(${pixel})`;
}

export async function quartersOf(image: Buffer) {
  const { width } = await sharp(image).metadata();
  const spots = [1, 3].flatMap((y) => [1, 3].map((x) => [(x * width) / 4, (y * width) / 4]));
  return Promise.all(spots.map(async ([x, y]) => colourName(await pixelAt(image, x, y))));
}

export const multipartType = { 'content-type': 'multipart/form-data; boundary=edge' };

/** Every file claims to be a JPEG, whatever its bytes are. */
export function multipartBody(...files: [field: string, bytes: Buffer][]) {
  const parts = files.flatMap(([field, bytes]) => [
    Buffer.from(
      `--edge\r\nContent-Disposition: form-data; name="${field}"; filename="me.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`,
    ),
    bytes,
    Buffer.from('\r\n'),
  ]);
  return Buffer.concat([...parts, Buffer.from('--edge--\r\n')]);
}

export const upload = (client: Client, bytes: Buffer) =>
  client.post('/me/photo', multipartBody(['photo', bytes]), { headers: multipartType });
