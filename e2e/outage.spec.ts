import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { remove } from '../scripts/lib/files';
import { startServer } from '../scripts/lib/server';
import { postgresPrograms, startCluster } from '../server/src/operations/testing/cluster';
import { button, expect, fillLeave, openTab, shown, signIn, test } from './support';
import { clockSettings } from './support/clock';
import { createTestOrg } from './support/organisation';

test.skip(!postgresPrograms, 'PG_BIN does not name the folder of initdb and pg_ctl');

let dataDir, cluster, server;

test.beforeAll(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'employee-leave-e2e-'));
  cluster = await startCluster();
  server = await startServer(dataDir, {
    settings: { ...clockSettings(), DATABASE_URL: cluster.url },
  });
});

test.afterAll(async () => {
  await server?.stop();
  await cluster?.remove();
  remove(dataDir);
});

test('while PostgreSQL is down the app shows saved data and keeps the form, then recovers', async ({
  newDevice,
  guard,
}) => {
  guard.origins.add(server.url);
  const page = await newDevice({ baseURL: server.url });
  const org = await createTestOrg(server, 'Europe/London');
  await org.requestLeave(org.employee, org.week(0).days(0, 1));
  const banner = shown(page, 'Offline, showing saved data').last();
  const pending = page.getByRole('button', { name: /Annual leave.*Pending/ });
  await signIn(page, org.employee);
  await openTab(page, 'History');
  await expect(pending).toBeVisible();

  await cluster.stop();
  await openTab(page, 'Home');
  await openTab(page, 'History');
  await expect(banner).toBeVisible();
  await expect(pending).toBeVisible();
  await cluster.start();
  await expect(banner).toBeHidden();

  await openTab(page, 'Home');
  await fillLeave(page, org.week(1).days(0, 2), 'Moving house');
  await expect(page.getByText('left after this')).toBeVisible();
  await page.route('**/leave-requests', (route) => cluster.stop().then(() => route.continue()), {
    times: 1,
  });
  await button(page, 'Submit request').click();
  await expect(page.getByText('This may have been saved')).toBeVisible();
  await expect(button(page, 'Retry')).toBeDisabled();
  await expect(page.getByLabel('Reason')).toHaveValue('Moving house');

  await cluster.start();
  await expect(page.getByText(/^Not saved/)).toBeVisible({ timeout: 30_000 });
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'Leave request', exact: true })).toBeVisible();
  expect(await org.employee.api.get('/balance')).toMatchObject({ reserved: 5 });
});
