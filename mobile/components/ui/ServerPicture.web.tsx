import { useEffect, useEffectEvent, useState } from 'react';

import { usePictureRetry } from '@/hooks/profile/usePictureRetry';
import { fetchPicture } from '@/utils/picture-store.web';

import type { ServerPictureProps } from './ServerPicture';

export function ServerPicture({ uri, authorization }: ServerPictureProps) {
  const [src, setSrc] = useState<string>();
  const { attempt, onFailure } = usePictureRetry();
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    if (src) return () => URL.revokeObjectURL(src);
  }, [src]);

  useEffect(() => {
    if (src) return;
    let wanted = true;
    fetchPicture(uri, authorization).then(
      (picture) => wanted && setSrc(URL.createObjectURL(picture)),
      () => wanted && fail(),
    );
    return () => void (wanted = false);
  }, [uri, authorization, src, attempt]);

  return src ? <img src={src} alt="" className="absolute h-full w-full" /> : null;
}
