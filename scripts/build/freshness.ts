import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { globSync } from 'tinyglobby';

import { remove } from '../lib/files';

export interface BuildPart {
  /** A folder, from the root. */
  output: string;
  /** Glob patterns, from the root. */
  inputs: string[];
  make(): Promise<void>;
}

const neverBuilt = ['**/node_modules/**', '**/testing/**', '**/*.test.*'];

export function fingerprint(root: string, patterns: string[]): string {
  const hash = createHash('sha256');
  for (const file of globSync(patterns, { cwd: root, ignore: neverBuilt }).sort()) {
    const content = readFileSync(join(root, file));
    hash.update(`${file}\0${content.length}\0`).update(content);
  }
  return hash.digest('hex');
}

/** Builds a part unless its inputs and its output are exactly as the last good build left them. */
export async function buildIfStale(root: string, part: BuildPart): Promise<void> {
  const stampFile = join(root, `${part.output}.stamp`);
  // Read before building, so that an edit made meanwhile leaves the part stale.
  const inputs = fingerprint(root, part.inputs);
  const stamp = () => `${inputs} ${fingerprint(root, [`${part.output}/**`])}`;
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp()) return;

  remove(stampFile);
  remove(join(root, part.output));
  await part.make();
  mkdirSync(dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, stamp());
}
