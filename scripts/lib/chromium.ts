import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from '@playwright/test';

import { Failure } from './failure';

const commands = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function usualPlaces(): string[] {
  const {
    PATH = '',
    PROGRAMFILES,
    'PROGRAMFILES(X86)': programFiles32,
    LOCALAPPDATA,
  } = process.env;
  return [
    ...PATH.split(delimiter).flatMap((folder) => commands.map((name) => join(folder, name))),
    ...['Google Chrome', 'Chromium'].map((app) => `/Applications/${app}.app/Contents/MacOS/${app}`),
    ...[PROGRAMFILES, programFiles32, LOCALAPPDATA].flatMap((folder) =>
      folder ? [join(folder, 'Google', 'Chrome', 'Application', 'chrome.exe')] : [],
    ),
    chromium.executablePath(),
  ];
}

/** The browser that `CHROME_PATH` names, else the first Chrome or Chromium on this machine. */
export function findChromium(): string | undefined {
  const chosen = process.env.CHROME_PATH;
  if (!chosen) return usualPlaces().find((path) => existsSync(path));
  if (!existsSync(chosen)) throw new Failure(`CHROME_PATH names ${chosen}, which does not exist`);
  return chosen;
}
