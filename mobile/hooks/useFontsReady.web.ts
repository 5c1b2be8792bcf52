import { FontDisplay, useFonts } from 'expo-font';

import { fontFiles } from '@/constants/font-files';

const swapped = Object.fromEntries(
  Object.entries(fontFiles).map(([family, uri]) => [family, { uri, display: FontDisplay.SWAP }]),
);

/** A browser shows its own font until ours arrives, so a slow link delays nothing. */
export function useFontsReady(): boolean {
  useFonts(swapped);
  return true;
}
