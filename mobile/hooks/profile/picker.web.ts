import { isCutOffJpeg, isHeic, pictureRefusals } from '@employee-leave/core/picture-bytes';
import { takeWebpOrientation } from '@employee-leave/core/webp-orientation';
import { CameraType, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { deletePicture } from '@/utils/picture-store';

import { readFile, turnUpright } from './canvas.web';
import { PickFailure, type PhotoSource, type PickPicture } from './picking';

const launchers = { library: launchImageLibraryAsync, camera: launchCameraAsync };

/** Judges by the bytes, whatever the file is called. */
async function whyUnusable(bytes: Uint8Array<ArrayBuffer>): Promise<string | undefined> {
  if (bytes.length === 0) return pictureRefusals.empty;
  if (isCutOffJpeg(bytes)) return pictureRefusals.damaged;
  return createImageBitmap(new Blob([bytes])).then(
    (bitmap) => void bitmap.close(),
    () => (isHeic(bytes) ? pictureRefusals.heic : pictureRefusals.unreadable),
  );
}

/** Gives the whole picture, for the cropper. The dialog opens before any wait, within the gesture. */
export function pickFrom(source: PhotoSource): PickPicture {
  return async (onChosen) => {
    const { assets } = await launchers[source]({ cameraType: CameraType.front }).catch(() => {
      // The picker refuses a file of no known image type, which on Windows includes HEIC.
      throw new PickFailure(`${pictureRefusals.unreadable}. Save a HEIC photo as a JPEG first`);
    });
    const [asset] = assets ?? [];
    if (!asset) return undefined;
    onChosen();
    const bytes = new Uint8Array(await (await readFile(asset.uri)).arrayBuffer());
    const refusal = await whyUnusable(bytes);
    const orientation = takeWebpOrientation(bytes);
    if (!refusal && orientation === 1) return asset.uri;
    deletePicture(asset.uri);
    if (refusal) throw new PickFailure(refusal);
    return turnUpright(new Blob([bytes]), orientation);
  };
}
