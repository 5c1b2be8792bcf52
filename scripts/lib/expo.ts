import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { cacheDir, mobileDir } from './paths';
import { runNode, script } from './processes';

export const expoCli = script('expo/bin/cli');
export const offlineExpo = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Metro's cache for exports. It never sees a server address, so it cannot hand one on. */
export const exportCache = join(cacheDir, 'metro');

/** Bundles the app for release, with no server address built in. */
export async function exportApp(platforms: string[], outputDir: string, flags: string[] = []) {
  mkdirSync(exportCache, { recursive: true });
  const env = {
    ...process.env,
    ...offlineExpo,
    NODE_ENV: 'production',
    // Else Expo may broadcast on the local network to learn this machine's address.
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_SERVER_URL: undefined,
    // Metro keeps its cache in the temporary folder.
    TMPDIR: exportCache,
    TEMP: exportCache,
  };
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  await runNode([expoCli, 'export', ...targets, '--output-dir', outputDir, ...flags], {
    cwd: mobileDir,
    env,
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
