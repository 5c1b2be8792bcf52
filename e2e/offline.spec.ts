import {
  balanceAge,
  decide,
  expect,
  expectAccessible,
  fillLeave,
  openTab,
  shown,
  signIn,
  test,
} from './support';
import { untilSaved } from './support/device';

const banner = (page) => shown(page, 'Offline, showing saved data').last();

test('check 9: in airplane mode History shows saved items and the banner, and submit is disabled', async ({
  page,
  org,
  context,
}) => {
  const request = await org.requestLeave(org.employee, org.week().days(0, 4));
  await signIn(page, org.employee);
  await untilSaved(page, request.id);
  await untilSaved(page, 'Sick leave');
  await context.setOffline(true);
  await expect(banner(page)).toBeVisible();
  await openTab(page, 'History');
  await expect(page.getByRole('button', { name: /Annual leave.*Pending/ })).toBeVisible();
  await expect(banner(page)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Rejected' }).click();
  await expect(shown(page, 'No requests match')).toBeVisible();
  await openTab(page, 'Home');
  await fillLeave(page, org.week(1));
  await expect(shown(page, /^As of/)).toBeVisible();
  const submit = page.getByRole('button', { name: 'Submit request' });
  await expect(submit).toBeDisabled();

  await context.setOffline(false);
  await expect(submit).toBeEnabled();
  await expect(banner(page)).toBeHidden();
});

test('offline, an approver can read the inbox and decide nothing', async ({
  page,
  org,
  context,
}) => {
  const request = await org.requestLeave(org.employee, org.week().days(0, 4));
  await signIn(page, org.superior);
  await openTab(page, 'Approvals');
  await untilSaved(page, request.id);
  await page.getByRole('button', { name: /Emil Novak/ }).click();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Approve' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Reject' })).toBeDisabled();
});

test('a balance from before a change says so until the refresh gets through', async ({
  page,
  org,
}) => {
  await org.requestLeave(org.employee, org.week().days(0, 4));
  await signIn(page, org.employee);
  await expect(page.getByText('7 available · 5 reserved · 0 used')).toBeVisible();
  await openTab(page, 'History');
  await page.getByRole('button', { name: /Annual leave.*Pending/ }).click();
  await page.route('**/balance?*', (route) => route.abort());
  await page.getByRole('button', { name: 'Cancel request' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await expect(page.getByText('Request cancelled')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openTab(page, 'Home');
  await expect(balanceAge(page)).toBeVisible();
  await expect(banner(page)).toBeVisible();

  await page.unrouteAll();
  await expect(page.getByText('12 available · 0 reserved · 0 used')).toBeVisible();
  await expect(balanceAge(page)).toBeHidden();
});

test('a call gives up at 15 seconds, and the app recovers by itself', async ({ page, org }) => {
  const request = await org.requestLeave(org.employee, org.week().days(0, 4));
  await signIn(page, org.employee);
  await openTab(page, 'History');
  await decide(org.superior, request, true);
  await page.route('**/balance?*', () => {});
  const start = Date.now();
  await openTab(page, 'Home');
  await expect(balanceAge(page)).toBeVisible();
  await expect(banner(page)).toBeVisible({ timeout: 25_000 });
  expect(Date.now() - start).toBeGreaterThanOrEqual(15_000);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(page.getByText('7 days remaining')).toBeVisible({ timeout: 25_000 });
  await expect(banner(page)).toBeHidden();
});
