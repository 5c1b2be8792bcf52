import { isSecureContext } from './secure-context';

const CACHE = 'photos';

export async function uploadPart(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** A prepared picture is a `data:` address already. */
export const copyToMemory = async (uri: string) => uri;

export const deletePicture = (uri: string) => URL.revokeObjectURL(uri);

/** A page cannot empty the browser's HTTP cache, so photos bypass it for one that it can. */
export async function fetchPicture(uri: string, authorization: string): Promise<Blob> {
  const cache = await caches.open(CACHE);
  const kept = await cache.match(uri);
  if (kept) return kept.blob();
  const response = await fetch(uri, { headers: { authorization }, cache: 'no-store' });
  const picture = await response.blob();
  if (!picture.type.startsWith('image/')) throw new Error(`No picture at ${uri}`);
  // A full disk is no reason not to show it.
  cache.put(uri, new Response(picture)).catch(() => undefined);
  return picture;
}

export async function wipePictures() {
  if (isSecureContext) await caches.delete(CACHE);
}
