import { build } from 'esbuild';

import packageJson from '../../package.json' with { type: 'json' };
import { Failure } from '../lib/failure';
import { root } from '../lib/paths';
import type { BuildPart } from './freshness';

export const server: BuildPart = {
  output: 'dist/server',
  inputs: ['server/src/**', 'core/src/**', 'package*.json', 'scripts/build/server.ts'],
  async make() {
    console.error('Building the server');
    await build({
      absWorkingDir: root,
      entryPoints: {
        cli: 'server/src/cli.ts',
        'photo-decoder': 'server/src/profile/photo-decoder.ts',
      },
      outdir: server.output,
      bundle: true,
      // Without it, what is imported on first use would be loaded at the start.
      splitting: true,
      platform: 'node',
      format: 'esm',
      target: 'node20.19',
      // What the package installs stays outside; core is a workspace, so it goes in.
      external: Object.keys(packageJson.dependencies),
    }).catch((cause) => {
      throw new Failure('The server could not be built', { cause });
    });
  },
};
