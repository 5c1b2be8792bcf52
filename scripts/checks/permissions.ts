import assert from 'node:assert/strict';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { globSync } from 'tinyglobby';

import { expoCli, offlineExpo } from '../lib/expo';
import { remove } from '../lib/files';
import { cacheDir, mobileDir, root } from '../lib/paths';
import { runNode } from '../lib/processes';

const androidPermissions = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  // Up to Android 12, the image picker's library permission is this pair.
  'READ_EXTERNAL_STORAGE up to API 32',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE up to API 32',
];

// Gradle fetches androidx.biometric for secure-store, so its manifest is not here to read.
const fromGradle = ['USE_BIOMETRIC', 'USE_FINGERPRINT'];

const iosPermissions = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readAll(cwd: string, pattern: string): string {
  const files = globSync(pattern, { cwd, absolute: true, followSymbolicLinks: false });
  assert.ok(files.length > 0, `Nothing matches ${pattern}`);
  return files.map((file) => readFileSync(file, 'utf8')).join('\n');
}

/** What is left once Gradle has merged the libraries' manifests into the app's. */
function mergedPermissions(manifests: string): string[] {
  const asked = new Map(fromGradle.map((name) => [name, name]));
  const removed = new Set<string>();
  for (const [tag] of manifests.matchAll(/<uses-permission[^>]*>/g)) {
    const name = /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)?.[1] ?? tag;
    const lastApi = /android:maxSdkVersion="(\d+)"/.exec(tag)?.[1];
    if (tag.includes('tools:node="remove"')) removed.add(name);
    else asked.set(lastApi ? `${name} up to API ${lastApi}` : name, name);
  }
  return [...asked].flatMap(([label, name]) => (removed.has(name) ? [] : [label])).sort();
}

/** Generates the native projects from a copy of the app, and checks their permissions and settings. */
export async function checkPermissions(): Promise<void> {
  // Inside the checkout, so that the copy finds the installed packages.
  const copy = join(cacheDir, 'prebuild');
  remove(copy);
  for (const path of ['app.config.ts', 'package.json', 'assets', 'constants']) {
    cpSync(join(mobileDir, path), join(copy, path), { recursive: true });
  }
  // Expo cannot generate the iOS project on Windows.
  const platform = process.platform === 'win32' ? 'android' : 'all';
  await runNode([expoCli, 'prebuild', '--no-install', '--platform', platform], {
    cwd: copy,
    env: { ...process.env, ...offlineExpo, CI: '1', EXPO_NO_GIT_STATUS: '1' },
  });

  const app = readAll(copy, 'android/app/src/main/AndroidManifest.xml');
  const libraries = readAll(
    root,
    '{node_modules,mobile/node_modules}/**/src/main/AndroidManifest*.xml',
  );
  assert.deepEqual(mergedPermissions(app + libraries), androidPermissions);
  assert.match(app, /android:allowBackup="false"/);
  assert.match(app, /android:supportsRtl="false"/);
  assert.match(readAll(copy, 'android/**/MainActivity.kt'), /setRecentsScreenshotEnabled\(false\)/);

  if (platform === 'all') {
    const plist = readAll(copy, 'ios/*/Info.plist');
    assert.deepEqual(plist.match(/NS\w+UsageDescription/g)?.sort(), iosPermissions);
    assert.doesNotMatch(
      plist,
      /Allow \$\(PRODUCT_NAME\)/,
      "A permission has a plugin's stock text",
    );
    assert.match(plist, /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
    const delegate = readAll(copy, 'ios/*/AppDelegate.swift');
    assert.match(delegate, /ExpoReactNativeFactoryProvider/);
    assert.match(delegate, /didEnterBackgroundNotification[^]*UIActivityViewController/);
  }
  remove(copy);
}
