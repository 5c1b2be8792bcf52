import type { Page, Route } from '@playwright/test';

import {
  button,
  enterPassword,
  expect,
  expectAccessible,
  openApproval,
  openTab,
  shown,
  signIn,
  test,
} from './support';
import {
  chooseFile,
  confirmPhoto,
  openEditor,
  quarters,
  savedProfile,
} from './support/profile-screens';

const name = (page: Page) => page.getByLabel('Display name');
const phone = (page: Page) => page.getByLabel('Phone (optional)');
const save = (page: Page) => button(page, 'Save changes');

test('a new name and phone show everywhere, and the superior can call', async ({
  page,
  org,
  newDevice,
}) => {
  await org.requestLeave(org.employee, org.week());
  await openEditor(page, org.employee);
  await expect(shown(page, 'Set by your administrator')).toBeVisible();
  await expect(save(page)).toBeDisabled();
  await expectAccessible(page);

  await name(page).fill('  Rene\u0301e\u00a0 O’Dara ');
  await phone(page).fill('02079460123');
  await save(page).click();
  await expect(shown(page, 'Profile saved')).toBeVisible();
  await expect(shown(page, '+44 20 7946 0123')).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'Home');
  await expect(page.getByRole('heading', { name: 'Renée O’Dara' })).toBeVisible();

  const superior = await newDevice();
  await signIn(superior, org.superior);
  await openApproval(superior, 'Renée O’Dara');
  await expect(button(superior, /Call \+44 20 7946 0123/)).toBeVisible();
});

test('only a real change can be saved, and only that is sent', async ({ page, org }) => {
  await org.employee.api.patch('/me', { phone: '+33612345678' });
  await openEditor(page, org.employee);
  await expect(button(page, /^Country: France/)).toBeVisible();
  await name(page).fill(' Emil  Novak ');
  await phone(page).fill('+33 6.12.34.56.78');
  await expect(save(page)).toBeDisabled();

  await phone(page).fill('');
  await org.employee.api.patch('/me', { fullName: 'Changed Elsewhere' });
  const request = page.waitForRequest((sent) => sent.method() === 'PATCH');
  await phone(page).press('Enter');
  expect((await request).postDataJSON()).toEqual({ phone: null });
  await expect(page.getByRole('heading', { name: 'Changed Elsewhere' })).toBeVisible();
  await expect(shown(page, 'Not added')).toBeVisible();
});

test('errors show on leaving a field, and clear when mended', async ({ page, org }) => {
  await openEditor(page, org.employee);
  await name(page).fill('a'.repeat(101));
  await expect(shown(page, '101 / 100')).toBeVisible();
  await phone(page).fill('020 7946 09');
  await expect(page.getByRole('alert')).toHaveText([/at most 100 characters/]);
  await name(page).fill('\u200b');
  await expect(page.getByRole('alert')).toHaveText([
    /Name is required/,
    /This number is too short for the United Kingdom/,
  ]);
  await expectAccessible(page);

  await name(page).fill('林');
  await phone(page).fill('020 7946 0123');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('the country follows the number, and can be chosen by keyboard alone', async ({
  page,
  org,
}) => {
  await openEditor(page, org.employee);
  await phone(page).pressSequentially('+62812 3456780');
  await expect(button(page, /^Country: Indonesia/)).toBeVisible();
  await expect(phone(page)).toHaveValue('+62812 3456780');
  await page.keyboard.press('Shift+Tab');
  await expect(phone(page)).toHaveValue('0812-3456-780');

  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog').getByLabel('Search by name or code')).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.type('fran');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'This number is too long for France')).toBeVisible();
  await expect(page.getByLabel('Search by name or code')).toBeHidden();
  await expect(button(page, /^Country: France/)).toBeFocused();

  await page.keyboard.press('Tab');
  await page.keyboard.type('612345678');
  await page.keyboard.press('Enter');
  await expect(shown(page, '+33 6 12 34 56 78')).toBeVisible();
});

test('a number with two readings offers both', async ({ page, org }) => {
  await org.admin.api.patch('/admin/org', { country: 'SG' });
  await page.setViewportSize({ width: 320, height: 568 });
  await openEditor(page, org.employee);
  await phone(page).fill('0034 622 34 56 78');
  await save(page).click();
  await expect(button(page, /^Use \+46/)).toBeInViewport({ ratio: 0.9 });
  await expectAccessible(page);
  await button(page, /^Use \+34/).click();
  await expect(button(page, /^Country: Spain/)).toBeVisible();
  await save(page).click();
  await expect(shown(page, '+34 622 34 56 78')).toBeVisible();
});

test('after a save that ends behind the cropper, the old name is a change', async ({
  page,
  org,
}) => {
  await openEditor(page, org.employee);
  const held = new Promise<Route>((hold) => void page.route('**/me', hold, { times: 1 }));
  await name(page).fill('Emil Kovac');
  await save(page).click();
  await chooseFile(page, await quarters().jpeg().toBuffer());
  await expect(button(page, 'Next')).toBeVisible();
  await (await held).continue();
  await expect(shown(page, 'Profile saved')).toBeVisible();
  await confirmPhoto(page);

  await expect(name(page)).toHaveValue('Emil Kovac');
  await name(page).fill('Emil Novak');
  await save(page).click();
  await expect(page.getByRole('heading', { name: 'Emil Novak' })).toBeVisible();
  expect(await savedProfile(org.employee)).toMatchObject({ fullName: 'Emil Novak' });
});

test('a failed save keeps the input for Retry', async ({ page, org }) => {
  await openEditor(page, org.employee);
  await name(page).fill('Emil Kovac');
  await phone(page).fill('02079460123');
  await page.route('**/me', (route) => route.abort());
  await phone(page).press('Enter');
  await expect(shown(page, 'This may have been saved')).toBeVisible();
  await expect(button(page, 'Retry')).toBeDisabled();

  await page.unroute('**/me');
  await expect(shown(page, /^Not saved/)).toBeVisible();
  await button(page, 'Retry').click();
  await expect(shown(page, 'Profile saved')).toBeVisible();
  expect(await savedProfile(org.employee)).toMatchObject({
    fullName: 'Emil Kovac',
    phone: '+442079460123',
  });
});

test('closing, going back and reloading each ask first', async ({ page, org }) => {
  await openEditor(page, org.employee);
  await name(page).fill('Emil Kovac');

  for (const leave of [() => button(page, 'Close').click(), () => page.goBack()]) {
    await leave();
    await expect(shown(page, 'Discard your changes?')).toBeVisible();
    await button(page, 'Keep editing').click();
    await expect(button(page, 'Keep editing')).toBeHidden();
    await expect(name(page)).toHaveValue('Emil Kovac');
  }

  const question = page.waitForEvent('dialog');
  const reloading = page.evaluate('location.reload()');
  expect((await question).type()).toBe('beforeunload');
  await (await question).dismiss();
  await reloading;

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await button(page, 'Edit profile').click();
  await expect(name(page)).toHaveValue('Emil Novak');
});

test('long names fit a narrow screen at double text size', async ({ page, org }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openEditor(page, org.employee);
  await page.addStyleTag({ content: 'html { font-size: 32px }' });
  const right = async (locator: ReturnType<typeof name>) => {
    const box = await locator.boundingBox();
    return box ? box.x + box.width : Infinity;
  };

  for (const fullName of ['W'.repeat(100), 'عبد الرحمن '.repeat(9).trim(), '🌸 山田太郎']) {
    expect(await right(phone(page))).toBeLessThanOrEqual(320);
    await name(page).fill(fullName);
    await expect(save(page)).toBeInViewport({ ratio: 1 });
    await save(page).click();
    expect(await right(page.getByRole('heading', { name: fullName }))).toBeLessThanOrEqual(320);
    await button(page, 'Edit profile').click();
  }
});

test('changing the password needs the current one', async ({ page, org }) => {
  const password = 'lantern by the north gate';
  await signIn(page, org.employee);
  await openTab(page, 'Profile');
  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill('not the one');
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat password').fill(password);
  await button(page, 'Save password').click();
  await expect(shown(page, 'The current password is not right')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Current password').fill(org.employee.password);
  await button(page, 'Save password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page, 'Yes, sign out').click();
  await enterPassword(page, { ...org.employee, password });
  await expect(page.getByRole('heading', { name: 'Enter your PIN' })).toBeVisible();
});
