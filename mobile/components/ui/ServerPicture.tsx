import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useOffline } from '@/hooks/api/connection';

export interface ServerPictureProps {
  uri: string;
  authorization: string;
}

/** Fills its parent once loaded. One that failed is tried again when the connection returns. */
export function ServerPicture({ uri, authorization }: ServerPictureProps) {
  const source = useMemo(() => ({ uri, headers: { authorization } }), [uri, authorization]);
  const [failed, setFailed] = useState(false);
  const offline = useOffline();
  return (
    <Image
      key={String(failed && !offline)}
      source={source}
      cachePolicy="memory-disk"
      alt=""
      onError={() => setFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}
