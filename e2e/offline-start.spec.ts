import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { writeServiceWorker } from '../scripts/build/service-worker';
import { filesIn, remove } from '../scripts/lib/files';
import { cacheDir, root } from '../scripts/lib/paths';
import { startServer } from '../scripts/lib/server';
import { balanceAge, expect, heading, signIn, test as base, unlock } from './support';
import { clockSettings } from './support/clock';
import { untilSaved } from './support/device';
import { createTestOrg } from './support/organisation';

const test = base.extend({
  serviceWorkers: 'allow',
  /** A copy of the build with a server of its own, to stop, start and upgrade. */
  async site({}, use) {
    mkdirSync(cacheDir, { recursive: true });
    const folder = mkdtempSync(join(cacheDir, 'site-'));
    for (const part of ['server', 'web']) {
      cpSync(join(root, 'dist', part), join(folder, 'dist', part), { recursive: true });
    }
    const start = (PORT) =>
      startServer(join(folder, 'data'), {
        cli: join(folder, 'dist', 'server', 'cli.js'),
        settings: { ...clockSettings(), PORT },
      });
    let server = await start('0');
    const { port } = new URL(server.url);
    await use({
      url: server.url,
      port,
      webDir: join(folder, 'dist', 'web'),
      org: await createTestOrg(server, 'Europe/London'),
      stop: () => server.stop(),
      start: async () => (server = await start(port)),
    });
    await server.stop();
    remove(folder);
  },
  async baseURL({ site, guard }, use) {
    guard.origins.add(site.url);
    await use(site.url);
  },
});

const untilShellKept = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

async function useOnce(page, org) {
  const request = await org.requestLeave(org.employee, org.week().days(0, 4));
  await signIn(page, org.employee);
  await untilSaved(page, request.id);
  await untilSaved(page, 'entitledDays');
  await untilShellKept(page);
}

/** Opens a page with nothing but the worker to draw on. */
async function expectSavedHome(page, path) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await page.goto(path);
  await unlock(page);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('7 available · 5 reserved · 0 used')).toBeVisible();
  await expect(balanceAge(page)).toBeVisible();
  await expect(
    page.getByRole('alert').getByText('Offline, showing saved data').first(),
  ).toBeVisible();
}

test('the app starts with no network, and keeps only its own files', async ({
  page,
  site,
  context,
}) => {
  await useOnce(page, site.org);
  await site.stop();
  await context.setOffline(true);
  await expectSavedHome(page, '/app');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Change PIN' })).toBeVisible();

  const kept = await page.evaluate(async () => {
    const all = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(all.map((cache) => cache.keys()))).flat().map(({ url }) => url);
  });
  expect(kept.length).toBeGreaterThan(0);
  const files = filesIn(site.webDir).map((file) => `/app${file.slice(site.webDir.length)}`);
  expect(files).toEqual(expect.arrayContaining(kept.map((url) => new URL(url).pathname)));
});

test('the app starts with the server stopped, behind a proxy too, and recovers', async ({
  page,
  site,
}) => {
  await useOnce(page, site.org);
  await site.stop();
  await expectSavedHome(page, '/app/history');

  const proxy = createServer((_request, response) => response.writeHead(502).end('Bad Gateway'));
  await once(proxy.listen(site.port, '127.0.0.1'), 'listening');
  await expectSavedHome(page, '/app/').finally(() => proxy.close().closeAllConnections());

  await site.start();
  await expect(balanceAge(page)).toBeHidden();
  await expect(page.getByText('Offline, showing saved data')).toHaveCount(0);
});

/** Gives every script a new name, as a release does, and marks the page. */
async function upgrade(webDir) {
  for (const file of filesIn(webDir).filter((file) => /\.(html|js)(\.br|\.gz)?$/.test(file))) {
    const text = readFileSync(file, 'utf8');
    rmSync(file);
    if (/\.(br|gz)$/.test(file)) continue;
    const renamed = (words) => words.replace(/-([\da-f]{32})\.js/g, '-$1-next.js');
    writeFileSync(renamed(file), renamed(text).replace('<body>', '<body data-release="next">'));
  }
  await writeServiceWorker(webDir);
}

test('an upgrade arrives with the next load, and an open page carries on', async ({
  page,
  site,
  context,
}) => {
  await page.goto('/app/');
  await untilShellKept(page);
  await upgrade(site.webDir);

  const next = await context.newPage();
  await next.goto('/app/');
  await expect(next.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(heading(next, 'Sign in')).toBeVisible();
  const nextWorkerIsReady = async () => !!(await navigator.serviceWorker.ready).waiting;
  await expect.poll(() => next.evaluate(nextWorkerIsReady)).toBe(true);

  // This screen is in a file of the old build that the server no longer has.
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.getByRole('button', { name: 'Create organisation' }).click();
  await expect(page.getByLabel('Set-up code')).toBeVisible();
});
