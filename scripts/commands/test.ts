import { mkdirSync } from 'node:fs';

import { checkBundles } from '../checks/bundles';
import { checkPackage } from '../checks/package';
import { checkPermissions } from '../checks/permissions';
import { commandOf, jest, layout, playwright, vitest, type Tally } from '../checks/runners';
import { Failure } from '../lib/failure';
import { cacheDir } from '../lib/paths';
import { runNode, script } from '../lib/processes';

type Step = (args: string[]) => Promise<Tally> | Promise<void>;

async function types() {
  for (const project of ['.', 'mobile'])
    await runNode([script('typescript/bin/tsc'), '-p', project]);
}

const steps = new Map<string, Step>([
  ['lint', (args) => runNode([commandOf('eslint', 'bin/eslint.js'), '--max-warnings=0', ...args])],
  ['format', () => runNode([script('prettier/bin/prettier.cjs'), '--check', '.'])],
  ['types', types],
  ['server', vitest],
  ['app', jest],
  ['layout', layout],
  ['bundles', checkBundles],
  ['permissions', checkPermissions],
  ['e2e', playwright],
  ['package', checkPackage],
]);

/** Leading step names choose the steps, and what follows them goes to each step's tool. */
function choose(args: string[]): { names: string[]; toolArgs: string[] } {
  const all = [...steps.keys()];
  // The package step installs the whole project again, so it waits to be asked for.
  if (args.length === 0) return { names: all.filter((name) => name !== 'package'), toolArgs: [] };
  if (args[0] === 'all') return { names: all, toolArgs: [] };
  const end = [...args, ''].findIndex((arg) => !steps.has(arg));
  if (end === 0) throw new Failure(`There is no step "${args[0]}". Choose all, ${all.join(', ')}.`);
  return { names: args.slice(0, end), toolArgs: args.slice(end) };
}

export async function test(args: string[]): Promise<void> {
  const { names, toolArgs } = choose(args);
  // React leaves its test hooks out of a production build.
  delete process.env.NODE_ENV;
  mkdirSync(cacheDir, { recursive: true });

  let passed = 0;
  let skipped = 0;
  for (const name of names) {
    console.log(`\n== ${name}`);
    try {
      const tally = await steps.get(name)?.(toolArgs);
      passed += tally?.passed ?? 0;
      skipped += tally?.skipped ?? 0;
    } catch (error) {
      console.error(error instanceof Failure ? error.message : error);
      throw new Failure(`The ${name} step failed. To run it alone: npm test -- ${name}`);
    }
  }
  console.log(`\nSteps passed: ${names.join(', ')}`);
  if (passed > 0) console.log(`${passed} passed, 0 failed${skipped ? `, ${skipped} skipped` : ''}`);
}
