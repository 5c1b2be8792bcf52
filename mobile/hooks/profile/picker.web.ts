import { isCutOffJpeg, isHeic, pictureRefusals } from '@employee-leave/core/picture-bytes';
import { CameraType, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { Area } from 'react-easy-crop';

import { colors } from '@/constants/theme';
import { deletePicture } from '@/utils/picture-store';

import { PHOTO_SIDE, PickFailure, type PhotoSource, type Pick } from './picking';

const launchers = { library: launchImageLibraryAsync, camera: launchCameraAsync };

const readFile = async (uri: string) => (await fetch(uri)).blob();

/** Judges by the bytes, whatever the file is called. */
async function whyUnusable(file: Blob): Promise<string | undefined> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  if (bytes.length === 0) return pictureRefusals.empty;
  if (isCutOffJpeg(bytes)) return pictureRefusals.damaged;
  return createImageBitmap(file).then(
    (bitmap) => void bitmap.close(),
    () => (isHeic(bytes) ? pictureRefusals.heic : pictureRefusals.unreadable),
  );
}

/** Gives the whole picture, for the cropper. The dialog opens before any wait, within the gesture. */
export function pickFrom(source: PhotoSource): Pick {
  return async (onChosen) => {
    const { assets } = await launchers[source]({ cameraType: CameraType.front }).catch(() => {
      // The picker refuses a file of no known image type, which on Windows includes HEIC.
      throw new PickFailure(`${pictureRefusals.unreadable}. Save a HEIC photo as a JPEG first`);
    });
    const [asset] = assets ?? [];
    if (!asset) return undefined;
    onChosen();
    const refusal = await whyUnusable(await readFile(asset.uri));
    if (!refusal) return asset.uri;
    deletePicture(asset.uri);
    throw new PickFailure(refusal);
  };
}

/** Draws part of a picture as a small JPEG: upright, on white, and without its metadata. */
export async function cropPicture(uri: string, { x, y, width, height }: Area): Promise<string> {
  const bitmap = await createImageBitmap(await readFile(uri));
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = PHOTO_SIDE;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no canvas to spare');
  context.fillStyle = colors.white;
  context.fillRect(0, 0, PHOTO_SIDE, PHOTO_SIDE);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, x, y, width, height, 0, 0, PHOTO_SIDE, PHOTO_SIDE);
  bitmap.close();
  // Even pure noise stays under 300 KB at this size and quality.
  return canvas.toDataURL('image/jpeg', 0.88);
}
