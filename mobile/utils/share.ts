// On iOS a share sheet would stay above the lock, so app.config.ts closes it when the app is left.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const FOLDER = 'Shared';

export interface SharedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
  mimeType: string;
  /** The file's type as iOS names it. */
  UTI: string;
}

export const canShare: boolean = true;

export async function shareText(message: string) {
  await Share.share({ message });
}

/** The file outlasts the sheet, since on Android the chosen app reads it afterwards. */
export async function shareFile({ name, bytes, mimeType, UTI }: SharedFile) {
  const file = new File(Paths.cache, FOLDER, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI });
}

export function deleteSharedFiles() {
  const folder = new Directory(Paths.cache, FOLDER);
  if (folder.exists) folder.delete();
}
