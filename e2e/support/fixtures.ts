import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { remove } from '../../scripts/lib/files';
import { startServer, type RunningServer } from '../../scripts/lib/server';
import { clockScript, clockSettings } from './clock';
import { createTestOrg, type TestOrg } from './organisation';
import { watch, type Guard } from './watch';

interface TestFixtures {
  /** The organisation's zone. Set it with `test.use`; the device's is `timezoneId`. */
  orgTimeZone: string;
  org: TestOrg;
  /** Another device with storage of its own, such as the superior's phone. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** What the test's pages did wrong. Any entry fails the test. */
  guard: Guard;
}

interface WorkerFixtures {
  /** The built server, shared by the tests of one worker. */
  server: RunningServer;
}

async function prepare(context: BrowserContext, guard: Guard) {
  watch(context, guard);
  await context.addInitScript(clockScript());
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, use) => {
      const dataDir = mkdtempSync(join(tmpdir(), 'employee-leave-e2e-'));
      const server = await startServer(dataDir, { settings: clockSettings() });
      await use(server);
      await server.stop();
      remove(dataDir);
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  orgTimeZone: ['Europe/London', { option: true }],

  org: async ({ server, orgTimeZone }, use) => use(await createTestOrg(server, orgTimeZone)),

  guard: async ({ server }, use) => {
    const faults: string[] = [];
    await use({ origins: new Set([server.url]), faults });
    expect(faults, 'uncaught errors and requests to other hosts').toEqual([]);
  },

  context: async ({ context, guard }, use) => {
    await prepare(context, guard);
    await use(context);
  },

  newDevice: async ({ browser, guard }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await prepare(context, guard);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
