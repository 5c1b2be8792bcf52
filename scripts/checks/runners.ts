import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { build } from '../commands/build';
import { cacheDir, mobileDir } from '../lib/paths';
import { runNode, script } from '../lib/processes';
import { ensureChromium } from './install-chromium';

export interface Tally {
  passed: number;
  skipped: number;
}

const reportFile = join(cacheDir, 'test-report.json');
const readReport = () => JSON.parse(readFileSync(reportFile, 'utf8'));

/** A package's command whose file the package does not export. */
export function commandOf(name: string, file: string): string {
  return join(dirname(script(`${name}/package.json`)), file);
}

// Vitest writes its report in Jest's format.
function jestTally(): Tally {
  const { numPassedTests, numTotalTests } = readReport();
  return { passed: numPassedTests, skipped: numTotalTests - numPassedTests };
}

export async function vitest(args: string[]): Promise<Tally> {
  await build(['server']);
  const reports = ['--reporter=default', '--reporter=json', `--outputFile.json=${reportFile}`];
  await runNode([commandOf('vitest', 'vitest.mjs'), 'run', ...reports, ...args]);
  return jestTally();
}

export async function jest(args: string[]): Promise<Tally> {
  await runNode([script('jest/bin/jest'), '--json', `--outputFile=${reportFile}`, ...args], {
    cwd: mobileDir,
  });
  return jestTally();
}

export const layout = (args: string[]) => jest(['--config=jest.layout.config.js', ...args]);

export async function playwright(args: string[]): Promise<Tally> {
  await ensureChromium();
  await build();
  await runNode([script('@playwright/test/cli'), 'test', '--reporter=list,json', ...args], {
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
  });
  const { expected, skipped } = readReport().stats;
  return { passed: expected, skipped };
}
