import { fileURLToPath } from 'node:url';

// The same folder from server/src/ and from the bundle in dist/server/.
const built = (path: string) => fileURLToPath(new URL(`../../dist/${path}`, import.meta.url));

export const webRoot = built('web');
export const photoDecoder = built('server/photo-decoder.js');
