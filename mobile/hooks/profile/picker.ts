import { pictureRefusals } from '@employee-leave/core/picture-bytes';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { deleteOriginals, deletePicture } from '@/utils/picture-store';

import { PHOTO_SIDE, PickFailure, type PhotoSource, type PickPicture } from './picking';

const MAX_UPLOAD_BYTES = 300_000;

// With editing on, the system crops, and iOS hands a HEIC photo over as a JPEG.
const options: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
  cameraType: ImagePicker.CameraType.front,
};

// Limited access counts as granted, and Android 13 and later grant the library without asking.
const sources = {
  library: {
    ask: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    open: () => ImagePicker.launchImageLibraryAsync(options),
    denied: 'To choose a photo, allow access to your photos in Settings.',
  },
  camera: {
    ask: () => ImagePicker.requestCameraPermissionsAsync(),
    open: () => ImagePicker.launchCameraAsync(options),
    denied: 'To take a photo, allow access to the camera in Settings.',
  },
};

async function shrink(original: string, side: number): Promise<string> {
  // Decoded small: 48 megapixels would take 200 MB, and one big step down would look jagged.
  const loaded = await Image.loadAsync(original, { maxWidth: side * 2, maxHeight: side * 2 });
  const context = ImageManipulator.manipulate(loaded);
  const { width, height } = await context.renderAsync();
  // The crop on iOS can be oblong, and a pick that outlived Android's activity may have had none.
  const square = Math.min(width, height);
  const picture = await context
    .crop({
      originX: Math.floor((width - square) / 2),
      originY: Math.floor((height - square) / 2),
      width: square,
      height: square,
    })
    .resize({ width: side, height: side })
    .renderAsync();
  // WebP keeps transparency for the server to put on white. Android's JPEG would make it black.
  const { uri } = await picture.saveAsync({ format: SaveFormat.WEBP, compress: 0.85 });
  if (new File(uri).size <= MAX_UPLOAD_BYTES) return uri;
  deletePicture(uri);
  return shrink(original, side / 2);
}

async function prepare(result: ImagePicker.ImagePickerResult, onChosen: () => void) {
  try {
    const [asset] = result.assets ?? [];
    if (!asset) return undefined;
    onChosen();
    return await shrink(asset.uri, PHOTO_SIDE);
  } catch {
    throw new PickFailure(pictureRefusals.damaged);
  } finally {
    deleteOriginals();
  }
}

/** Picks and crops with the system's screens, and gives a small square file. */
export function pickFrom(source: PhotoSource): PickPicture {
  return async (onChosen) => {
    const { ask, open, denied } = sources[source];
    if (!(await ask()).granted) throw new PickFailure(denied, true);
    const result = await open().catch((error: { code?: string }) => {
      // Before Android 10 the camera also asks for storage as it opens.
      throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? new PickFailure(denied, true) : error;
    });
    return prepare(result, onChosen);
  };
}

/** What was picked while Android ended the app behind its picker. */
export const interruptedPick: PickPicture = async (onChosen) => {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? prepare(result, onChosen) : undefined;
};

/** Drops such a pick unseen, since it was someone else's. */
export async function dropInterruptedPick() {
  await ImagePicker.getPendingResultAsync().catch(() => undefined);
  deleteOriginals();
}
