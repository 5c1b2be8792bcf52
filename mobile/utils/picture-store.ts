import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// Where expo-image-picker and expo-image-manipulator leave their files. Neither ever deletes one.
const PICKED_FOLDER = 'ImagePicker';
const PREPARED_FOLDER = 'ImageManipulator';

function remove(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

/** The form part that uploads a prepared picture. React Native reads the file itself. */
export async function uploadPart(uri: string): Promise<Blob> {
  return { uri, name: 'photo.webp', type: 'image/webp' } as unknown as Blob;
}

/** An address for a prepared picture that outlives its file. */
export async function copyToMemory(uri: string): Promise<string> {
  return `data:image/webp;base64,${await new File(uri).base64()}`;
}

export function deletePicture(uri: string) {
  remove(new File(uri));
}

/** Deletes the picker's full-size copies, which hold the place where a photo was taken. */
export function deleteOriginals() {
  remove(new Directory(Paths.cache, PICKED_FOLDER));
}

/** Deletes every picture on the device, fetched or picked. */
export async function wipePictures() {
  await Promise.all([
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
    ...[PICKED_FOLDER, PREPARED_FOLDER].map(async (name) =>
      remove(new Directory(Paths.cache, name)),
    ),
  ]);
}
