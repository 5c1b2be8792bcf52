import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { usePictureRetry } from '@/hooks/profile/usePictureRetry';

export interface ServerPictureProps {
  uri: string;
  authorization: string;
}

/** Fills its parent once loaded. One that failed is tried again at the next refresh. */
export function ServerPicture({ uri, authorization }: ServerPictureProps) {
  const source = useMemo(() => ({ uri, headers: { authorization } }), [uri, authorization]);
  const { attempt, onFailure } = usePictureRetry();
  return (
    <Image
      key={attempt}
      source={source}
      cachePolicy="memory-disk"
      alt=""
      onError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
