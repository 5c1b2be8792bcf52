import { join } from 'node:path';

import { build } from 'esbuild';
import { globSync } from 'tinyglobby';

import { root } from '../lib/paths';
import { fingerprint } from './freshness';

/** Writes `sw.js`, which keeps the files of this build in the browser. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const files = globSync(['index.html', 'favicon.ico', '_expo/static/**', 'assets/**'], {
    cwd: folder,
  });
  const entries = files.sort().map((file) => ({
    url: `/app/${file}`,
    // A file in a folder has its hash in its name.
    revision: file.includes('/') ? null : fingerprint(folder, [file]),
  }));
  await build({
    absWorkingDir: root,
    entryPoints: ['scripts/build/service-worker.entry.ts'],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { BUILD_FILES: JSON.stringify(entries), 'process.env.NODE_ENV': '"production"' },
  });
}
