import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from '../commands/build';
import { exportApp } from '../lib/expo';
import { filesIn, remove } from '../lib/files';
import { cacheDir, mobileDir, webDir } from '../lib/paths';

const STAND_IN_MARKER = 'stand-in-server';
const APP_TEXT = 'Employee Leave';

function filesWith(text: string, folder: string): string[] {
  return filesIn(folder).filter((file) => readFileSync(file).includes(text));
}

/** Exports the phone bundles, which catch imports that only the web accepts. */
export async function checkBundles(): Promise<void> {
  const phoneDir = join(cacheDir, 'phone-bundles');
  // Expo's Hermes compiler for Linux runs on x64 only.
  const hermesRuns = process.platform !== 'linux' || process.arch === 'x64';
  await build(['web']);
  await exportApp(['ios', 'android'], phoneDir, hermesRuns ? [] : ['--no-bytecode']);

  const marked = filesWith(STAND_IN_MARKER, join(mobileDir, 'testing'));
  assert.notDeepEqual(marked, [], `The stand-in should contain "${STAND_IN_MARKER}"`);
  const exports = { ios: phoneDir, android: phoneDir, web: webDir };
  for (const [platform, folder] of Object.entries(exports)) {
    const scripts = join(folder, '_expo', 'static', 'js', platform);
    assert.notDeepEqual(filesWith(APP_TEXT, scripts), [], `No readable ${platform} bundle`);
    assert.deepEqual(filesWith(STAND_IN_MARKER, scripts), [], 'The stand-in is in a bundle');
  }
  remove(phoneDir);
}
