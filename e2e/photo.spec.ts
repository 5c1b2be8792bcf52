import type { Page, Route } from '@playwright/test';

import { button, expect, expectAccessible, openTab, shown, signIn, test, unlock } from './support';
import { goAway } from './support/device';
import {
  chooseFile,
  coloursOf,
  confirmPhoto,
  givePhoto,
  openEditor,
  postPhoto,
  quarters,
  savedProfile,
  storedPhoto,
  UPRIGHT,
} from './support/profile-screens';

const newPhoto = () => quarters().jpeg().toBuffer();
const oldPhoto = () => quarters().rotate(180).jpeg().toBuffer();
const UPSIDE_DOWN = [...UPRIGHT].reverse();

/** Keeps the next upload from the server until the test lets it go. */
async function holdUpload(page: Page): Promise<{ held: Promise<Route> }> {
  let hold: (route: Route) => void;
  const held = new Promise<Route>((resolve) => (hold = resolve));
  await page.route('**/me/photo', (route) => hold(route), { times: 1 });
  return { held };
}

/** Checks, by pixel, what the avatar on Profile shows. */
async function expectAvatar(page: Page, colours: readonly string[]) {
  const avatar = button(page, 'Enlarge photo');
  await expect(async () => {
    const { x = 0, y = 0 } = (await avatar.boundingBox()) ?? {};
    const clip = { x: x + 30, y: y + 30, width: 36, height: 36 };
    expect(await coloursOf(await page.screenshot({ clip }))).toEqual(colours);
  }).toPass({ timeout: 10_000 });
}

test('a new photo shows at once; on failure the old returns, and Retry needs no pick', async ({
  page,
  org,
}) => {
  await givePhoto(page, org.employee, await oldPhoto());
  await openEditor(page, org.employee);
  const { held } = await holdUpload(page);
  await chooseFile(page, await newPhoto());
  await confirmPhoto(page);
  await expect(page.getByRole('progressbar', { name: 'Photo upload' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Close').click();
  await expectAvatar(page, UPRIGHT);
  await openTab(page, 'Home');
  await (await held).abort();
  await expect(shown(page, /^Your new photo was not saved/)).toBeVisible();

  await openTab(page, 'Profile');
  await expectAvatar(page, UPSIDE_DOWN);
  await expectAccessible(page);
  await button(page, 'Sign out').click();
  await button(page, 'Go back').click();
  await button(page, 'Retry upload').click();
  await expect(shown(page, 'Photo updated')).toBeVisible();
  await expectAvatar(page, UPRIGHT);
  expect(await coloursOf(await storedPhoto(page, org.employee))).toEqual(UPRIGHT);
});

test('a cancelled upload keeps its crop, and cannot arrive afterwards', async ({ page, org }) => {
  await givePhoto(page, org.employee, await oldPhoto());
  await signIn(page, org.employee);
  await openTab(page, 'Profile');
  const { held } = await holdUpload(page);
  await chooseFile(page, await newPhoto());
  await confirmPhoto(page);
  const headers = (await held).request().headers();
  await button(page, 'Cancel upload').click();
  await expect(shown(page, /^Photo not saved. You cancelled/)).toBeVisible();
  await expectAvatar(page, UPSIDE_DOWN);

  // The bytes reach the server after the app has let go.
  const late = await postPhoto(page, org.employee, await newPhoto(), headers['idempotency-key']);
  expect(await late.json()).toMatchObject({ code: 'not_saved' });
  expect(await coloursOf(await storedPhoto(page, org.employee))).toEqual(UPSIDE_DOWN);

  await button(page, 'Retry upload').click();
  await expect(shown(page, 'Photo updated')).toBeVisible();
  await expectAvatar(page, UPRIGHT);
});

test('a double tap on Use photo does not reach the tab beneath', async ({ page, org }) => {
  await signIn(page, org.employee);
  await openTab(page, 'Profile');
  await chooseFile(page, await newPhoto());
  await button(page, 'Next').click();
  // A stopped clock keeps the two taps together, however busy the machine is.
  const { x = 0, y = 0 } = (await button(page, 'Use photo').boundingBox()) ?? {};
  await page.clock.install();
  await page.clock.pauseAt((await page.evaluate<number>('Date.now()')) + 5000);
  await page.touchscreen.tap(x + 10, y + 10);
  await page.clock.runFor(300);
  await page.touchscreen.tap(x + 10, y + 10);
  await page.clock.resume();
  await expect(button(page, 'Change photo')).toBeVisible();
  await expect(page).toHaveURL(/profile$/);
});

test('a photo that failed to load is tried again at the next refresh', async ({ page, org }) => {
  await givePhoto(page, org.employee, await newPhoto());
  await page.route('**/photos/*', (route) => route.fulfill({ status: 500 }));
  await signIn(page, org.employee);
  const failed = page.waitForResponse(/photos\/[^?]*$/);
  await openTab(page, 'Profile');
  await failed;
  await page.unroute('**/photos/*');
  await goAway(page, 1);
  await expectAvatar(page, UPRIGHT);
});

test('progress follows the bytes on a slow connection', async ({ page, org, context }) => {
  await openEditor(page, org.employee);
  await chooseFile(page, await quarters(512, 512, 120).png().toBuffer());
  const network = await context.newCDPSession(page);
  await network.send('Network.enable');
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 30_000,
  });
  await confirmPhoto(page);
  await expect(shown(page, /^Uploading photo, [1-9]\d%$/)).toBeVisible();
  await expect(shown(page, 'Photo updated')).toBeVisible({ timeout: 30_000 });
});

test('a picked photo is not dropped without a question', async ({ page, org }) => {
  await openEditor(page, org.employee);
  await page.getByLabel('Display name').fill('Emil Kovac');
  await chooseFile(page, await newPhoto());
  await page.getByLabel('Zoom').fill('2');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(button(page, 'Keep editing')).toBeHidden();
  await expect(page.getByLabel('Zoom')).toHaveValue('2');

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(page.getByLabel('Display name')).toHaveValue('Emil Kovac');
  expect(await savedProfile(org.employee)).toMatchObject({ photoUrl: null });
});

test('the crop survives the lock', async ({ page, org }) => {
  await openEditor(page, org.employee);
  await chooseFile(page, await newPhoto());
  await page.getByLabel('Zoom').fill('3');
  await page.evaluate(`{
    const show = (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    };
    show('hidden');
    const now = Date.now;
    Date.now = () => now() + 6 * 60_000;
    show('visible');
  }`);
  await expect(page.getByLabel('Zoom')).toBeHidden();
  await unlock(page);
  await expect(page.getByLabel('Zoom')).toHaveValue('3');
  await confirmPhoto(page, 'Photo updated');
});

test('the photo enlarges, and removing it brings the initials back', async ({ page, org }) => {
  await givePhoto(page, org.employee, await newPhoto());
  await signIn(page, org.employee);
  await openTab(page, 'Profile');
  await button(page, 'Enlarge photo').click();
  await expect(page.getByRole('dialog', { name: 'Your photo' }).locator('img')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await button(page, 'Change photo').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'Photo removed')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(0);
  expect(await savedProfile(org.employee)).toMatchObject({ photoUrl: null });
});

test('lists load the small photo, which is kept until sign-out', async ({ page, org }) => {
  await givePhoto(page, org.employee, await newPhoto());
  await org.requestLeave(org.employee, org.week());
  const fetched: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes('/photos/')) fetched.push(new URL(request.url()).search);
  });
  const photo = button(page, /Emil Novak/).locator('img');
  const kept = `caches.open('photos').then((cache) => cache.keys()).then((keys) => keys.length)`;

  await signIn(page, org.superior);
  await openTab(page, 'Approvals');
  await expect(photo).toBeVisible();
  await expect.poll(() => page.evaluate(kept)).toBe(1);
  await page.reload();
  await unlock(page);
  await expect(photo).toBeVisible();
  expect(fetched).toEqual(['?size=small']);

  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await button(page, 'Yes, sign out').click();
  await expect.poll(() => page.evaluate(kept)).toBe(0);
});
