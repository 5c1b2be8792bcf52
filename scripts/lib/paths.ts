import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const mobileDir = join(root, 'mobile');
export const cacheDir = join(root, '.cache');
export const serverBundle = join(root, 'dist', 'server', 'cli.js');
export const webDir = join(root, 'dist', 'web');
