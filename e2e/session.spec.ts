import sharp from 'sharp';

import { choosePin, enterPassword, expect, heading, signIn, test, unlock } from './support';
import { enterWrongPins, stored, untilSaved } from './support/device';

async function signOut(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await expect(heading(page, 'Sign in')).toBeVisible();
}

async function secondTab(context) {
  const tab = await context.newPage();
  await tab.goto('/app/');
  return tab;
}

async function givePhoto(server, { token }) {
  const create = { width: 64, height: 64, channels: 3, background: 'teal' };
  const body = new FormData();
  body.set('photo', new Blob([await sharp({ create }).jpeg().toBuffer()]), 'photo.jpg');
  const headers = { Authorization: `Bearer ${token}` };
  const answer = await fetch(`${server.url}/me/photo`, { method: 'POST', headers, body });
  return (await answer.json()).photoUrl;
}

test('a second user sees nothing of the first, online or offline', async ({
  page,
  org,
  context,
  server,
}) => {
  const next = await org.addPerson({ fullName: 'Noor Haddad', entitledDays: 3 });
  await org.requestLeave(org.employee, { ...org.week().days(0, 4), reason: 'Hospital visit' });
  const photoUrl = await givePhoto(server, org.employee);
  const photo = page.waitForResponse((response) => response.url().includes(photoUrl));
  await signIn(page, org.employee);
  await (await photo).finished();
  await untilSaved(page, 'Hospital visit');
  await signOut(page);
  await expect.poll(() => stored(page)).not.toMatch(/saved-data|session/);

  await enterPassword(page, next);
  await choosePin(page, '246802');
  await expect(page.getByText('3 days remaining')).toBeVisible();
  await untilSaved(page, '/leave-requests');
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('No leave requests yet')).toBeVisible();
  expect((await page.content()) + (await stored(page))).not.toMatch(/Hospital|Emil Novak/);
  const fromCache = page.evaluate((url) => fetch(url).then(() => 'found'), (await photo).url());
  await expect(fromCache).rejects.toThrow('Failed to fetch');
});

test("other people's reasons are never stored", async ({ page, org }) => {
  const leave = { ...org.week().days(0, 4), reason: 'Hospital visit' };
  const request = await org.requestLeave(org.employee, leave);
  await page.addInitScript(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (value.includes('Hospital')) setItem.call(this, 'leaked', 'yes');
      setItem.call(this, key, value);
    };
  });
  await signIn(page, org.superior);
  await page.getByRole('tab', { name: 'Approvals' }).click();
  await untilSaved(page, request.id);
  for (const path of ['approvals', 'requests']) {
    await page.goto(`/app/${path}/${request.id}`);
    await unlock(page);
    await expect(page.getByText('Hospital visit')).toBeVisible();
    const before = await stored(page);
    await page.getByRole('button', { name: 'Back' }).click();
    await expect.poll(() => stored(page)).not.toBe(before);
  }
  expect(await stored(page)).not.toMatch(/leaked|Hospital/);
});

test('a deactivated user is signed out at the next call', async ({ page, org }) => {
  await signIn(page, org.employee);
  await untilSaved(page, '/leave-requests');
  await org.admin.api.patch(`/admin/users/${org.employee.id}`, { active: false });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/saved-data|session/);
});

test('tabs follow a sign-out, and a sign-in as someone else', async ({ page, org, context }) => {
  const next = await org.addPerson({ fullName: 'Noor Haddad', entitledDays: 3 });
  await signIn(page, org.employee);
  const tab = await secondTab(context);
  await unlock(tab);
  await signOut(page);
  await expect(heading(tab, 'Sign in')).toBeVisible();

  await enterPassword(page, next);
  await expect(heading(tab, 'Choose a PIN')).toBeVisible();
  await choosePin(page, '246802');
  // Left at set-up, the other tab would let anyone replace that PIN.
  await unlock(tab, '246802');
  await expect(tab.getByText('3 days remaining')).toBeVisible();
  await untilSaved(page, 'Noor Haddad');
  expect((await tab.content()) + (await stored(page))).not.toContain('Emil Novak');
});

test("a tab that missed the change of user leaves the new user's data alone", async ({
  page,
  org,
  context,
}) => {
  await signIn(page, org.employee);
  const asleep = await context.newPage();
  await asleep.addInitScript(() =>
    addEventListener('storage', (event) => event.stopImmediatePropagation()),
  );
  await asleep.goto('/app/');
  await unlock(asleep);
  await signOut(page);
  await enterPassword(page, org.admin);
  await choosePin(page);
  await untilSaved(page, org.admin.email);

  await asleep.getByRole('tab', { name: 'History' }).click();
  await expect(heading(asleep, 'Enter your PIN')).toBeVisible();
  expect(await stored(page)).not.toContain(org.employee.email);
  await page.reload();
  await unlock(page);
  await expect(heading(page, org.admin.fullName)).toBeVisible();
});

test('tabs share five tries', async ({ page, org, context }) => {
  await signIn(page, org.employee);
  await page.reload();
  const tab = await secondTab(context);
  await enterWrongPins(page, 2);
  await expect(tab.getByText('3 tries left.', { exact: true })).toBeVisible();
  await enterWrongPins(tab, 2);
  await expect(page.getByText('1 try left.')).toBeVisible();
  await enterWrongPins(page, 1);
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(heading(tab, 'Sign in')).toBeVisible();
});
