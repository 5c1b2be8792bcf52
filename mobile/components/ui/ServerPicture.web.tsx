import { useEffect, useState } from 'react';

import { useOffline } from '@/hooks/api/connection';
import { fetchPicture } from '@/utils/picture-store.web';

import type { ServerPictureProps } from './ServerPicture';

export function ServerPicture({ uri, authorization }: ServerPictureProps) {
  const [src, setSrc] = useState<string>();
  const offline = useOffline();

  useEffect(() => {
    if (src) return () => URL.revokeObjectURL(src);
  }, [src]);

  useEffect(() => {
    if (src) return;
    let wanted = true;
    fetchPicture(uri, authorization).then(
      (picture) => wanted && setSrc(URL.createObjectURL(picture)),
      () => undefined,
    );
    return () => void (wanted = false);
  }, [uri, authorization, src, offline]);

  return src ? <img src={src} alt="" className="absolute h-full w-full" /> : null;
}
