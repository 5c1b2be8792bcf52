import type { Area } from 'react-easy-crop';

import { colors } from '@/constants/theme';

import { PHOTO_SIDE } from './picking';

export const MAX_ZOOM = 5;

/** Clockwise, in steps of 90 degrees. Mirroring comes first. */
interface Turn {
  degrees: number;
  mirrored?: boolean;
}

const exifTurns: Record<number, Turn> = {
  2: { degrees: 0, mirrored: true },
  3: { degrees: 180 },
  4: { degrees: 180, mirrored: true },
  5: { degrees: 270, mirrored: true },
  6: { degrees: 90 },
  7: { degrees: 90, mirrored: true },
  8: { degrees: 270 },
};

export const readFile = async (uri: string) => (await fetch(uri)).blob();

function turnedSize({ width, height }: ImageBitmap, { degrees }: Turn) {
  return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Draws an area of the turned picture on white, and frees the picture. */
function draw(
  bitmap: ImageBitmap,
  turn: Turn,
  area: Area,
  size: { width: number; height: number },
) {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no canvas to spare');
  context.fillStyle = colors.white;
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';

  const turned = turnedSize(bitmap, turn);
  context.scale(size.width / area.width, size.height / area.height);
  context.translate(turned.width / 2 - area.x, turned.height / 2 - area.y);
  context.rotate((turn.degrees * Math.PI) / 180);
  if (turn.mirrored) context.scale(-1, 1);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  bitmap.close();
  return canvas;
}

/** Applies an EXIF orientation, and gives a picture just large enough for the closest crop. */
export async function turnUpright(file: Blob, orientation: number): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const turn = exifTurns[orientation] ?? { degrees: 0 };
  const { width, height } = turnedSize(bitmap, turn);
  const scale = Math.min(1, (PHOTO_SIDE * MAX_ZOOM) / Math.min(width, height));
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  return draw(bitmap, turn, { x: 0, y: 0, width, height }, size).toDataURL('image/jpeg', 0.95);
}

/** Gives part of a rotated picture as a small JPEG, without its metadata. */
export async function cropPicture(uri: string, area: Area, degrees: number): Promise<string> {
  const bitmap = await createImageBitmap(await readFile(uri));
  const canvas = draw(bitmap, { degrees }, area, { width: PHOTO_SIDE, height: PHOTO_SIDE });
  // Even pure noise stays under 300 KB at this size and quality.
  return canvas.toDataURL('image/jpeg', 0.88);
}
