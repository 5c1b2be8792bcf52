import { mkdirSync, mkdtempSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { beforeEach, expect, test, vi } from 'vitest';

import { remove } from '../lib/files';
import { buildIfStale } from './freshness';

let root;
let make;

function write(path, text) {
  mkdirSync(dirname(join(root, path)), { recursive: true });
  writeFileSync(join(root, path), text);
}

async function builds() {
  make.mockClear();
  await buildIfStale(root, { output: 'dist/part', inputs: ['src/**'], make });
  return make.mock.calls.length > 0;
}

beforeEach(async () => {
  root = mkdtempSync(join(tmpdir(), 'employee-leave-build-'));
  make = vi.fn(async () => write('dist/part/out.js', 'built'));
  write('src/a.ts', 'one');
  await builds();
  return () => remove(root);
});

test('a new file time or a changed test leaves the build fresh', async () => {
  utimesSync(join(root, 'src/a.ts'), 0, 0);
  write('src/a.test.ts', 'test');
  write('src/testing/help.ts', 'help');
  expect(await builds()).toBe(false);
});

test.each([
  ['a changed input', () => write('src/a.ts', 'two')],
  ['a new input', () => write('src/b.ts', '')],
  ['a deleted input', () => remove(join(root, 'src/a.ts'))],
  ['a deleted output', () => remove(join(root, 'dist/part/out.js'))],
])('%s is built, once', async (_, change) => {
  change();
  expect([await builds(), await builds()]).toEqual([true, false]);
});

test('a failed build is not fresh, even once the edit is undone', async () => {
  write('src/a.ts', 'broken');
  make.mockImplementationOnce(async () => {
    write('dist/part/out.js', 'built');
    throw new Error('Failed half-way');
  });
  await expect(builds()).rejects.toThrow('Failed half-way');
  write('src/a.ts', 'one');
  expect(await builds()).toBe(true);
});

test('an edit made during a build is built next time', async () => {
  write('src/a.ts', 'two');
  make.mockImplementationOnce(async () => write('src/a.ts', 'three'));
  expect([await builds(), await builds()]).toEqual([true, true]);
});
