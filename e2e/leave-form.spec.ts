import { addDays } from '@employee-leave/core/calendar-date';

import { button, confirm, expect, fillLeave, shown, signIn, submitLeave, test } from './support';

for (const [device, organisation] of [
  ['Pacific/Kiritimati', 'America/Anchorage'],
  ['Pacific/Pago_Pago', 'Asia/Tokyo'],
]) {
  test.describe(`on a device in ${device}, for an organisation in ${organisation}`, () => {
    test.use({ timezoneId: device, orgTimeZone: organisation });

    test('the picked dates are the stored dates, with the count that the form showed', async ({
      page,
      org,
    }) => {
      const week = org.week(1);
      await org.admin.api.post('/admin/holidays', { date: week.day(2), name: 'Founding day' });
      const dates = { startDate: week.startDate, endDate: addDays(week.endDate, 1) };
      await signIn(page, org.employee);
      await fillLeave(page, dates);
      await expect(page.getByLabel('Start date')).toHaveAttribute('min', org.today);
      await expect(
        shown(page, new RegExp(`^Mon ${Number(week.startDate.slice(8))} `)),
      ).toBeVisible();
      await expect(page.getByText(/^4\s*working days$/)).toBeVisible();
      await submitLeave(page);
      expect(await org.employee.api.get('/leave-requests')).toMatchObject({
        items: [{ ...dates, days: 4 }],
      });
    });
  });
}

test('leave over New Year shows each year, and its parts link to each other', async ({
  page,
  org,
}) => {
  const next = org.year + 1;
  await signIn(page, org.employee);
  await fillLeave(page, { startDate: `${org.year}-12-25`, endDate: `${next}-01-07` });
  await expect(page.getByText(new RegExp(`^5\\s*working days in ${org.year}$`))).toBeVisible();
  await expect(page.getByText(new RegExp(`^7\\s*days left in ${next}$`))).toBeVisible();
  await submitLeave(page);
  await page.getByRole('button', { name: `The ${next} part` }).click();
  await expect(shown(page, new RegExp(`7 Jan ${next}$`))).toBeVisible();
  await expect(page.getByRole('button', { name: `The ${org.year} part` })).toBeVisible();

  await button(page, 'Cancel request').click();
  await expect(page.getByRole('dialog')).toContainText(`The ${org.year} part stays pending.`);
  await confirm(page, 'Yes, cancel it');
  await expect(shown(page, 'Cancelled by Emil Novak')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, new RegExp(`^The ${next} part.*Cancelled`))).toBeVisible();
});

test('a half day counts 0.5, and a weekend is refused', async ({ page, org }) => {
  await signIn(page, org.employee);
  await fillLeave(page, org.week().days(5, 6));
  await expect(shown(page, 'Selected dates contain no working days')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Half day' })).toBeDisabled();

  await page.getByLabel('Start date').fill(org.week().day(0));
  await page.getByLabel('End date').fill(org.week().day(0));
  await page.getByRole('switch', { name: 'Half day' }).press('Space');
  await expect(page.getByText(/^11.5\s*days left after this$/)).toBeVisible();
  await submitLeave(page);
  await expect(shown(page, '0.5 · Half day')).toBeVisible();
});

test('dates can be typed digit by digit', async ({ page, org }) => {
  await signIn(page, org.employee);
  await button(page, 'New leave').click();
  // The 3rd of March reads the same in either order of day and month.
  await page.getByLabel('Start date').pressSequentially(`0303${org.year + 1}`);
  await expect(page.getByLabel('Start date')).toHaveValue(`${org.year + 1}-03-03`);
  await expect(page.getByLabel('End date')).toHaveValue(`${org.year + 1}-03-03`);
});

test('a submit whose answer was lost is filed once, and opens by itself', async ({ page, org }) => {
  await signIn(page, org.employee);
  await fillLeave(page, org.week());
  await page.route('**/leave-requests', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await submitLeave(page);
  await expect(shown(page, 'Submitted by Emil Novak')).toBeVisible();
  expect(await org.employee.api.get('/leave-requests')).toMatchObject({ total: 1 });
});

test('someone without an approver is told so and cannot submit', async ({ page, org }) => {
  await signIn(page, org.admin);
  await fillLeave(page, org.week());
  await expect(shown(page, 'No approver assigned, contact your administrator')).toBeVisible();
  await expect(button(page, 'Submit request')).toBeDisabled();
});

test('closing a filled form asks first', async ({ page, org }) => {
  await signIn(page, org.employee);
  await fillLeave(page, org.week(), 'Wedding');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(button(page, /^Keep /)).toBeHidden();
  await expect(page.getByLabel('Reason')).toHaveValue('Wedding');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(shown(page, '12 days remaining')).toBeVisible();
});
