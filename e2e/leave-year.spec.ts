import { addDays, weekdayOf } from '@employee-leave/core/calendar-date';

import {
  button,
  decide,
  expect,
  expectAccessible,
  expectFacts,
  fill,
  fillLeave,
  heading,
  openBalance,
  openPerson,
  openTab,
  shown,
  signIn,
  submitLeave,
  test,
  unlock,
} from './support';
import { stored, untilSaved } from './support/device';

const setAllowance = (org, person, year, figures) =>
  org.admin.api.put(`/admin/users/${person.id}/allowances/${year}`, figures);

function fridayBefore(date: string) {
  const sinceFriday = (weekdayOf(date) + 2) % 7;
  return addDays(date, -(sinceFriday || 7));
}

test('ill during approved leave: the days come back, and the dates are free', async ({
  page,
  org,
  newDevice,
}) => {
  const week = org.week();
  await decide(org.superior, await org.requestLeave(org.employee, week), true);
  await signIn(page, org.superior);
  await openPerson(page, 'Emil Novak');
  await expect(shown(page, '7 days remaining')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Annual leave.*Approved/).click();
  await button(page, 'Give days back').click();
  await fill(page, { 'Not taken from': week.day(2) });
  await expect(page.getByText(/^3\s*days to give back$/)).toBeVisible();
  await button(page, 'Give days back').click();
  await expect(shown(page, 'Note required')).toBeVisible();
  await expectAccessible(page);
  await fill(page, { Note: 'Ill, with a certificate' });
  await button(page, 'Give days back').click();
  await expect(shown(page, 'Days given back by Sofia Marin')).toBeVisible();
  await expectFacts(page, { 'Working days': '2' });
  await expectAccessible(page);

  const employee = await newDevice();
  await signIn(employee, org.employee);
  await expect(shown(employee, '10 days remaining')).toBeVisible();
  await expect(employee.getByRole('tab', { name: /^History, 1 / })).toBeVisible();
  await button(employee, /^New .*3 days given back/).click();
  await expect(shown(employee, 'Ill, with a certificate')).toBeVisible();
  await expect(shown(employee, /Ask Sofia Marin or an administrator/)).toBeVisible();
  await expect(button(employee, 'Give days back')).toBeHidden();
  await button(employee, 'Back').click();
  await expect(employee.getByRole('tab', { name: 'History', exact: true })).toBeVisible();
  await fillLeave(employee, week.days(2, 4));
  await employee.getByLabel('Leave type').selectOption({ label: 'Sick leave' });
  await submitLeave(employee);

  await button(page, 'Give days back').click();
  await expect(shown(page, /· 2 days, 3 given back$/)).toBeVisible();
  await fill(page, { Note: 'Approved by mistake' });
  await button(page, 'Give days back').click();
  await expect(heading(page, 'Leave request')).toBeVisible();
  await expectFacts(page, { 'Working days': '0' });
  await expect(button(page, 'Give days back')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, /^Annual leave.*Given back$/)).toBeVisible();
  await expect(shown(page, '12 available · 0 reserved · 0 used').last()).toBeVisible();
  expect(await stored(page)).not.toMatch(/certificate|mistake|Family visit/);
});

test("last Friday's emergency day is recorded, and approved only by the superior", async ({
  page,
  org,
  newDevice,
}) => {
  await org.setAllowance(org.employee, org.year - 1, 12);
  async function record(device, date: string, outcome: RegExp) {
    await button(device, 'Record leave').click();
    await expect(shown(device, outcome)).toBeVisible();
    await fill(device, { 'Start date': date, Reason: 'Burst pipe' });
    await expect(device.getByText(/^1\s*working day/)).toBeVisible();
    await expectAccessible(device);
    await button(device, 'Record leave').click();
  }
  const friday = fridayBefore(org.today);
  await signIn(page, org.superior);
  await openPerson(page, 'Emil Novak');
  await record(page, friday, /is approved at once/);
  await expect(shown(page, 'Recorded by Sofia Marin')).toBeVisible();
  await expect(shown(page, 'Approved by Sofia Marin')).toBeVisible();

  const admin = await newDevice();
  await signIn(admin, org.admin);
  await button(admin, /^Administration/).click();
  await button(admin, /^Users/).click();
  await button(admin, /Emil Novak/).click();
  await button(admin, /^Leave/).click();
  await record(admin, addDays(friday, -1), /waits for Sofia Marin/);
  await expect(shown(admin, 'Recorded by Amara Okafor')).toBeVisible();
  await expectFacts(admin, { 'Waiting for': 'Sofia Marin' });
  await expect(button(admin, 'Approve or reject')).toBeHidden();
});

test("recording last year's leave warns once it reaches the carried days", async ({
  page,
  org,
}) => {
  const { year } = org;
  await org.setAllowance(org.employee, year - 1, 6);
  await org.admin.api.put(`/admin/carry-limits/${year}`, { days: 5 });
  const friday = fridayBefore(`${year - 1}-07-01`);
  const warning = shown(page, `This may lower the 5 days carried into ${year}.`);
  await signIn(page, org.superior);
  await openPerson(page, 'Emil Novak');
  await button(page, 'Record leave').click();
  await fill(page, { 'Start date': addDays(friday, -1), 'End date': friday });
  await expect(warning).toBeVisible();
  await fill(page, { 'Start date': friday });
  await expect(page.getByText(/^5\s*days left/)).toBeVisible();
  await expect(warning).toBeHidden();
});

test("a leaver's request says that they are deactivated", async ({ page, org }) => {
  await org.requestLeave(org.employee, org.week());
  await org.admin.api.patch(`/admin/users/${org.employee.id}`, { active: false });
  await signIn(page, org.superior);
  await openPerson(page, 'Emil Novak');
  await button(page, /^Annual leave.*Pending$/).click();
  await expect(heading(page, 'Leave request')).toBeVisible();
  await expect(button(page, /Emil Novak.*Deactivated$/)).toBeVisible();
});

test('a decision that arrives beneath the lock is not seen until the PIN is entered', async ({
  page,
  org,
}) => {
  const request = await org.requestLeave(org.employee, org.week());
  const overview = () => org.employee.api.get('/me/leave');
  await signIn(page, org.employee);
  await decide(org.superior, request, true);
  await page.goto(`/app/requests/${request.id}`);
  await untilSaved(page, '"kind\\":\\"approved');
  expect(await overview()).toMatchObject({ unseenCount: 1 });
  await unlock(page);
  await expect.poll(overview).toMatchObject({ unseenCount: 0 });
});

test("a superior goes from a report's pending request to its approval", async ({ page, org }) => {
  await org.requestLeave(org.employee, org.week());
  await signIn(page, org.superior);
  await openPerson(page, 'Emil Novak');
  await button(page, /^Annual leave.*Pending$/).click();
  await button(page, 'Approve or reject').click();
  await expect(button(page, 'Approve')).toBeEnabled();
});

test('a guard who works Thursday to Sunday pays for weekend shifts, also offline', async ({
  page,
  org,
  context,
}) => {
  await org.admin.api.patch(`/admin/users/${org.employee.id}`, { weekendDays: [1, 2, 3] });
  await signIn(page, org.employee);
  await untilSaved(page, 'Sick leave');
  await context.setOffline(true);
  await fillLeave(page, org.week().days(5, 6));
  await expect(page.getByText(/^2\s*working days$/)).toBeVisible();
  await fill(page, { 'Start date': org.week().day(4) });
  await expect(page.getByText(/^3\s*working days$/)).toBeVisible();
  await context.setOffline(false);
  await submitLeave(page);
  await expectFacts(page, { 'Working days': '3' });
});

test('16.8 days stay exact, a mid-year start ends with the year, and changes have a name', async ({
  page,
  org,
}) => {
  const joiner = await org.addPerson({ entitledDays: undefined });
  const figures = { entitledDays: 16.8, laterYearsDays: 25, note: 'Joined in July' };
  await setAllowance(org, joiner, org.year, figures);
  await org.requestLeave(joiner, { ...org.week().days(0, 0), halfDay: true });
  await signIn(page, joiner);
  await openBalance(page);
  await expectFacts(page, { Remaining: '16.8', Available: '16.3' });
  await expect(shown(page, /^Entitled days .* → 16\.8$/)).toBeVisible();
  await expect(shown(page, /^Amara Okafor, .* · Joined in July$/).first()).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Year/).click();
  await button(page, String(org.year + 1)).click();
  await expectFacts(page, { Entitled: '25', Available: '25' });
});

test('pending days are not carried, and typed carried days leave the entitled ones', async ({
  page,
  org,
}) => {
  const { year, admin } = org;
  const guard = await org.addPerson({ entitledDays: undefined });
  await setAllowance(org, guard, year - 1, { entitledDays: 20 });
  await admin.api.put(`/admin/carry-limits/${year}`, { days: 25 });
  const monday = addDays(fridayBefore(`${year - 1}-07-01`), 3);
  const twelveDays = { userId: guard.id, startDate: monday, endDate: addDays(monday, 15) };
  const pending = await org.requestLeave(admin, twelveDays);

  await signIn(page, guard);
  await openBalance(page);
  await expectFacts(page, { Entitled: '20', [`Carried from ${year - 1}`]: '+ 8' });
  await expect(shown(page, /25 days would carry .* 3 days would lapse/)).toBeVisible();

  await decide(org.superior, pending, false, 'Was at work');
  await setAllowance(org, guard, year + 1, { carriedDays: 4 });
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(shown(page, '40 days remaining')).toBeVisible();
  await openBalance(page);
  await button(page, /^Year/).click();
  await button(page, String(year + 1)).click();
  await expectFacts(page, { Entitled: '20', [`Carried from ${year}`]: '+ 4', Available: '24' });
});
