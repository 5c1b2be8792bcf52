import { useFonts } from 'expo-font';

import { fontFiles } from '@/constants/font-files';

/** A phone never redraws text in a font that arrives later, so it waits behind the splash. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}
