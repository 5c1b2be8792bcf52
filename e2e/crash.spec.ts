import { stored, untilSaved } from './support/device';
import {
  button,
  enterPassword,
  expect,
  expectAccessible,
  heading,
  openTab,
  shown,
  signIn,
  test,
  unlock,
} from './support';

const CRASHED = 'Something went wrong';
const ACCOUNT = '**/me';

/** Makes the server's answer hold a name that no screen can draw. */
async function crash(page) {
  await page.route(ACCOUNT, async (route) => {
    const me = await (await route.fetch()).json();
    await route.fulfill({ json: { ...me, fullName: { notText: true } } });
  });
  await openTab(page, 'Home');
  await expect(heading(page, CRASHED)).toBeVisible();
}

test('after a crash, Try again drops the saved cause and leads through the lock', async ({
  page,
  org,
}) => {
  await signIn(page, org.employee);
  await crash(page);
  await expectAccessible(page);
  await untilSaved(page, 'notText');

  await page.unroute(ACCOUNT);
  await button(page, 'Try again').click();
  await unlock(page);
  await expect(heading(page, 'Emil Novak')).toBeVisible();
});

test('a crash that comes back can be left by signing out', async ({ page, org }) => {
  await signIn(page, org.employee);
  await crash(page);
  await Promise.all([page.waitForResponse(ACCOUNT), button(page, 'Try again').click()]);
  await expect(heading(page, CRASHED)).toBeVisible();

  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await stored(page)).not.toContain(org.employee.email);

  await page.unroute(ACCOUNT);
  await enterPassword(page, org.employee);
  await unlock(page);
  await expect(shown(page, /days remaining$/)).toBeVisible();
});
