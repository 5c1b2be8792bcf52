import AsyncStorage from '@react-native-async-storage/async-storage';

import { wipeDraft } from '@/hooks/profile/draft';
import { wipePictures } from '@/utils/picture-store';

export const OFFLINE_COPY_KEY = 'saved-data';

/** Removes a session's data. Never fails, so that signing out always goes through. */
export async function wipeStoredData() {
  await Promise.allSettled([
    AsyncStorage.removeItem(OFFLINE_COPY_KEY),
    wipePictures(),
    wipeDraft(),
  ]);
}
