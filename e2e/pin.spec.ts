import {
  choosePin,
  confirm,
  connect,
  enterPassword,
  enterPin,
  expect,
  expectAccessible,
  heading,
  PIN,
  shown,
  signIn,
  test,
  unlock,
} from './support';
import { enterWrongPins, goAway, stored, untilSaved } from './support/device';

test('the first sign-in sets a PIN, which never leaves the device', async ({ page, org }) => {
  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData()));
  await page.goto('/app/');
  await enterPassword(page, org.employee);
  await expect(heading(page, 'Choose a PIN')).toBeVisible();
  await expectAccessible(page);
  await enterPin(page, 'Choose a PIN', '111111');
  await enterPin(page, 'Confirm your PIN', '111112');
  await expect(page.getByText('The PINs did not match. Start again.')).toBeVisible();
  await expectAccessible(page);

  for (const digit of PIN) await page.getByRole('button', { name: digit, exact: true }).tap();
  await expect(heading(page, 'Confirm your PIN')).toBeVisible();
  for (const key of '१३५۷۹０') await page.locator('body').dispatchEvent('keydown', { key });
  await expect(page.getByText('12 days remaining')).toBeVisible();
  expect(sent.join() + (await stored(page))).not.toContain(PIN);
});

test('check 8: five wrong PINs return to full sign-in', async ({ page, org, server }) => {
  await signIn(page, org.employee);
  await untilSaved(page, org.employee.fullName);
  const { token } = await page.evaluate(() => JSON.parse(localStorage.session));
  await page.reload();
  await enterWrongPins(page, 4);
  await expect(page.getByText('Wrong PIN. 1 try left.')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByText('1 try left.', { exact: true })).toBeVisible();
  await enterWrongPins(page, 1);
  await expect(page.getByText(/^Too many wrong PINs/)).toBeVisible();
  await expect.poll(() => stored(page)).toBe('{}');
  await expect(() => expect(connect(server.url, token).get('/me')).rejects.toThrow()).toPass();

  await enterPassword(page, org.employee);
  await choosePin(page, '246802');
  await expect(page.getByText('12 days remaining')).toBeVisible();
});

test('"Forgot your PIN?" works offline and leads to PIN set-up', async ({ page, org, context }) => {
  await signIn(page, org.employee);
  await goAway(page, 5);
  await context.setOffline(true);
  await page.getByRole('button', { name: /^Forgot your PIN/ }).click();
  await confirm(page, 'Yes, sign out');
  await expect.poll(() => stored(page)).toBe('{}');
  await context.setOffline(false);
  await enterPassword(page, org.employee);
  await expect(heading(page, 'Choose a PIN')).toBeVisible();
});

test('Change PIN needs the old one and shares the count', async ({ page, org }) => {
  await signIn(page, org.employee);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Change PIN' }).click();
  await enterWrongPins(page, 2, 'Current PIN');
  await expect(page.getByText('Wrong PIN. 3 tries left.')).toBeVisible();
  await expectAccessible(page);
  await goAway(page, 5);
  await expect(heading(page, 'Enter your PIN')).toBeVisible();
  await expect(page.getByText('3 tries left.', { exact: true })).toBeVisible();
  await unlock(page);

  await enterPin(page, 'Current PIN');
  await enterPin(page, 'Choose a new PIN', '246802');
  await enterPin(page, 'Confirm your PIN', '246802');
  await expect(page.getByText('PIN changed')).toBeVisible();
  await page.reload();
  await enterPin(page, 'Enter your PIN');
  await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
  await unlock(page, '246802');
});

test('the lock comes after five minutes, and keeps a form and its sheet out of reach', async ({
  page,
  org,
}) => {
  await signIn(page, org.employee);
  await page.getByRole('button', { name: 'New leave' }).click();
  const reason = page.getByLabel('Reason');
  await reason.fill('Hospital visit');
  await goAway(page, 4.9);
  await page.keyboard.type('!');
  await goAway(page, 5);
  await unlock(page);
  await expect(reason).toHaveValue('Hospital visit!');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(heading(page, 'Discard your changes?')).toBeVisible();
  await goAway(page, -1);
  await expect(heading(page, 'Enter your PIN')).toBeVisible();
  expect(await page.locator('body').innerText()).not.toMatch(/leave|Discard/i);
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/leave|Discard|Hospital/i);
  const reached = new Set();
  for (let presses = 0; presses < 30; presses += 1) {
    await page.keyboard.press('Tab');
    reached.add(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  reached.delete(null);
  expect([...reached].sort()).toEqual([...'0123456789', 'Delete', 'Forgot your PIN?', 'Not you?']);
  await page.keyboard.press('Escape');

  await unlock(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(reason).toHaveValue('Hospital visit!');
});

test("the browser's back and forward move nothing under the lock", async ({ page, org }) => {
  await signIn(page, org.employee);
  await page.getByRole('button', { name: 'New leave' }).click();
  await expect(page).toHaveURL(/new-leave$/);
  await goAway(page, 5);
  await expect(heading(page, 'Enter your PIN')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(/new-leave$/);
  await page.goBack();
  await unlock(page);
  await expect(heading(page, 'New leave request')).toBeVisible();

  await page.goBack();
  await expect(page.getByText('12 days remaining')).toBeVisible();
  await goAway(page, 5);
  await expect(heading(page, 'Enter your PIN')).toBeVisible();
  await page.goForward();
  await unlock(page);
  await expect(page.getByText('12 days remaining')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test('a deep link meets the lock, and opens after it', async ({ page, org }) => {
  const request = await org.requestLeave(org.employee, org.week().days(0, 4));
  await signIn(page, org.employee);
  await page.goto(`/app/requests/${request.id}`);
  await expect(page.getByText('Family visit')).toBeAttached();
  await expect(page.getByText('Family visit')).toBeHidden();
  await unlock(page);
  await expect(page.getByText('Family visit')).toBeVisible();
});

test('the whole keypad shows on a small phone, under the longest name', async ({ page, org }) => {
  const fullName = 'W'.repeat(100);
  await org.employee.api.patch('/me', { fullName });
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, org.employee);
  await page.reload();
  await expect(heading(page, 'Enter your PIN')).toBeInViewport({ ratio: 1 });
  await expect(shown(page, fullName)).toBeInViewport({ ratio: 1 });
  for (const name of ['Forgot your PIN?', 'Not you?']) {
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }
});
