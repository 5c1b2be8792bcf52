import { exportApp } from '../lib/expo';
import { webDir } from '../lib/paths';
import { compressFolder } from './compress';
import type { BuildPart } from './freshness';
import { writeManifest } from './manifest';
import { writeServiceWorker } from './service-worker';

export const web: BuildPart = {
  output: 'dist/web',
  inputs: [
    'mobile/**',
    '!mobile/{android,ios,dist}/**',
    'core/src/**',
    'package-lock.json',
    'scripts/build/**',
    'scripts/lib/expo.ts',
  ],
  async make() {
    console.error('Building the web app');
    await exportApp(['web'], webDir);
    writeManifest(webDir);
    await writeServiceWorker(webDir);
    // Compression must come last.
    await compressFolder(webDir);
  },
};
