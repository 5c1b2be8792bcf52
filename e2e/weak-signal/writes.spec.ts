import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { button, expect, openTab, shown, test as base } from '../support';
import { accountWrites } from './account-writes';
import { adminWrites } from './admin-writes';
import { startLink } from './link';
import { staffWrites } from './staff-writes';

const test = base.extend({
  link: async ({ server, guard }, use) => {
    const link = await startLink(server.url);
    guard.origins.add(link.url);
    await use(link);
    link.stop();
  },
  baseURL: ({ link }, use) => use(link.url),
  database: async ({ server }, use) => {
    const database = new Sqlite(join(server.dataDir, 'employee-leave.db'), { readonly: true });
    await use(database);
    database.close();
  },
});

const UNCONFIRMED = 'This may have been saved';
const saying = (page, words) => page.getByText(words).filter({ visible: true });
const notSaved = (page) => saying(page, /not (been )?saved|was not|cannot be reached/i);
// Not by role: a sheet that is closed while it fades in never becomes a dialog.
const sheets = (page) => page.locator('[aria-modal]');

async function leave(page) {
  await expect(sheets(page)).toHaveCount(0);
  const exit = button(page, 'Close').or(button(page, 'Back'));
  if (await exit.isVisible()) await exit.click();
  else await openTab(page, 'Home');
}

/**
 * Each row opens its screen and gives a function that counts its effect on the server. It is done
 * when the toast says `saved`, or the screen `shows` the result.
 */
const writes = { ...staffWrites, ...accountWrites, ...adminWrites };

for (const [name, write] of Object.entries(writes)) {
  const { open, send, saved, shows, unconfirmed = UNCONFIRMED, cannotLeave } = write;

  test(`${name}: the request is lost, and then the reply`, async ({
    page,
    org,
    server,
    link,
    database,
  }) => {
    const timesStored = await open({ page, org, server, database });
    link.writes = 0;

    async function sendAndLose(fault, expectedTimes) {
      link.spoilNextWrite(fault);
      await send(page);
      await expect(shown(page, unconfirmed)).toBeVisible();
      expect(await timesStored()).toBe(expectedTimes);
    }

    await sendAndLose('request lost', 0);
    await expect(notSaved(page)).toBeHidden();
    link.recover();
    await expect(saying(page, /It did not get through\.$/)).toBeVisible();
    await expect(shown(page, unconfirmed)).toBeHidden();
    expect(await link.deliverLate()).toBe(409);
    expect([link.writes, await timesStored()]).toEqual([1, 0]);

    await sendAndLose('reply lost', 1);
    link.recover();
    await expect(shows?.(page) ?? shown(page, saved)).toBeVisible();
    await expect(shown(page, unconfirmed)).toBeHidden();
    await expect(notSaved(page)).toBeHidden();
    expect([link.writes, await timesStored()]).toEqual([2, 1]);
  });

  test(`${name}: the reply is slow while the user edits and leaves`, async ({
    page,
    org,
    server,
    link,
    database,
  }) => {
    const timesStored = await open({ page, org, server, database });
    link.writes = 0;
    link.spoilNextWrite('reply slow');
    await send(page);
    await expect.poll(timesStored).toBe(1);

    const editable = page.locator(
      ':is(input, textarea):read-write, select:enabled, [type=date]:enabled',
    );
    await expect(editable.filter({ visible: true })).toHaveCount(0);
    if (!cannotLeave) {
      await leave(page);
      await expect(notSaved(page)).toBeHidden();
      if (await saying(page, UNCONFIRMED).isVisible()) await button(page, 'Close anyway').click();
      await expect(sheets(page)).toHaveCount(0);
    }

    link.recover();
    await expect(saved ? shown(page, saved) : shows(page)).toBeVisible();
    await expect(notSaved(page)).toBeHidden();
    expect([link.writes, await timesStored()]).toEqual([1, 1]);
  });
}
