// Runs outside Jest's sandbox, which cannot load Yoga's WebAssembly module.
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { openSync } from 'fontkit';
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { loadYoga } from 'yoga-layout/load';

const require = createRequire(import.meta.url);

/** The app's classes, as Metro compiles them for one platform. */
function compileStyles(platform, appDir) {
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    { cwd: appDir, env: { ...process.env, NATIVEWIND_OS: platform }, stdio: 'pipe' },
  );
  return cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
}

/** A family such as Inter_400Regular. */
function openFont(family) {
  const weight = family.replace('Inter_', '');
  return openSync(require.resolve(`@expo-google-fonts/inter/${weight}/${family}.ttf`));
}

export default class LayoutEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    const { haste, rootDir } = config.projectConfig;
    const styles = compileStyles(haste.defaultPlatform, rootDir);
    this.global.layoutTools = { styles, openFont };
  }

  async setup() {
    await super.setup();
    this.global.layoutTools.Yoga = await loadYoga();
  }
}
