import { rmSync } from 'node:fs';

import { globSync } from 'tinyglobby';

/** Every file below a folder, as full paths. */
export function filesIn(folder: string): string[] {
  return globSync('**', { cwd: folder, absolute: true, dot: true }).sort();
}

export function remove(path: string): void {
  rmSync(path, { recursive: true, force: true, maxRetries: 3 });
}
