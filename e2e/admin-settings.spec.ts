import { addDays, weekdayOf } from '@employee-leave/core/calendar-date';

import {
  button,
  choose,
  confirm,
  decide,
  expect,
  expectAccessible,
  field,
  fill,
  openSection,
  shown,
  signIn,
  test,
  unlock,
} from './support';
import { addShift, addShiftPair, cutOffServer } from './support/guard-duty';

const toggle = (page, name) => page.getByRole('switch', { name }).click();

test('the allowance form waits for the stored figures of that user and year', async ({
  page,
  org,
}) => {
  await decide(org.superior, await org.requestLeave(org.employee, org.week()), true);
  await signIn(page, org.admin);
  await openSection(page, 'Allowances');
  await button(page, /^Emil Novak.*12 days$/).click();
  await expect(field(page, 'Entitled days')).toHaveValue('12');
  await expect(shown(page, 'Used5 days')).toBeVisible();
  await fill(page, { 'Entitled days': '3', 'Carried days': '0,5' });
  await expect(shown(page, 'Remaining−1.5 days')).toBeVisible();
  await button(page, 'Save allowance').click();
  await expect(shown(page, 'Allowance saved')).toBeVisible();

  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  await page.route('**/balance?*userId=*', (route) => held.then(() => route.continue()));
  await button(page, /^Emil Novak.*3 days.*0\.5 carried/).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(field(page, 'Entitled days')).toBeHidden();
  answer();
  await expect(field(page, 'Entitled days')).toHaveValue('3');
  await expect(field(page, 'Carried days')).toHaveValue('0.5');
  await button(page, 'Close').click();

  await org.setAllowance(org.employee, org.year + 1, 20, 2);
  await button(page, `Year: ${org.year}`).click();
  await confirm(page, String(org.year + 1));
  await button(page, /^Emil Novak.*20 days.*2 carried/).click();
  await expect(field(page, 'Entitled days')).toHaveValue('20');
  await expect(field(page, 'Carried days')).toHaveValue('2');
  await expect(shown(page, `−1.5 days left in ${org.year}`)).toBeVisible();
});

test("the allowance list marks who has none, and never shows another year's days", async ({
  page,
  org,
}) => {
  await signIn(page, org.admin);
  await openSection(page, 'Allowances');
  await expect(button(page, /^Emil Novak.*12 days/)).toBeVisible();

  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  await page.route('**/admin/allowances?*', (route) => held.then(() => route.continue()));
  await button(page, `Year: ${org.year}`).click();
  await confirm(page, String(org.year - 1));
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(button(page, /^Emil Novak/)).toBeHidden();
  answer();
  await expect(button(page, /^Emil Novak.*No allowance/)).toBeVisible();
  await expectAccessible(page);
});

test('a leave type in use can be retired, but cannot stop deducting', async ({ page, org }) => {
  await org.requestLeave(org.employee, org.week());
  await signIn(page, org.admin);
  await openSection(page, 'Leave types');
  await button(page, /^Annual leave/).click();
  await fill(page, { Name: 'sick leave' });
  await toggle(page, 'Deducts from annual leave');
  await toggle(page, 'Active');
  await button(page, 'Save leave type').click();
  await expect(shown(page, 'There is already a leave type with this name')).toBeVisible();
  await fill(page, { Name: 'Vacation' });
  await button(page, 'Save leave type').click();
  await expect(shown(page, /^Requests already use this type/)).toBeVisible();
  await expectAccessible(page);
  await toggle(page, 'Deducts from annual leave');
  await button(page, 'Save leave type').click();
  await expect(button(page, /^Vacation.*Deducts from annual leave.*Inactive/)).toBeVisible();
  expect((await org.employee.api.get('/leave-types')).items).toHaveLength(2);
});

test('a holiday is shown in its year, and deleting one recounts leave', async ({ page, org }) => {
  const date = org.week().day(2);
  await org.admin.api.post('/admin/holidays', { name: 'Founders day', date });
  const request = await org.requestLeave(org.employee, org.week());
  expect(request.days).toBe(4);
  await signIn(page, org.admin);
  await openSection(page, 'Holidays');
  await button(page, 'New holiday').click();
  await fill(page, { Name: 'Harbour day', Date: date });
  await button(page, 'Add holiday').click();
  await expect(shown(page, /is already a holiday$/)).toBeVisible();
  await fill(page, { Date: `${org.year + 3}-05-01` });
  await button(page, 'Add holiday').click();
  await expect(shown(page, 'Harbour day')).toBeVisible();

  await button(page, `Year: ${org.year + 3}`).click();
  await confirm(page, String(org.year));
  await button(page, /^Delete Founders day/).click();
  await confirm(page, 'Yes, delete it');
  await expect(shown(page, 'Holiday deleted')).toBeVisible();
  await expect(shown(page, `No holidays in ${org.year}`)).toBeVisible();
  expect((await org.employee.api.get(`/leave-requests/${request.id}`)).days).toBe(5);
});

test('a shift is refused by name when the clocks skip it or it clashes', async ({ page, org }) => {
  const endOfMarch = `${org.year + 1}-03-31`;
  const clocksChange = addDays(endOfMarch, -weekdayOf(endOfMarch));
  await addShift(org, org.employee, clocksChange, 'North quay');
  await signIn(page, org.admin);
  await openSection(page, 'Guard shifts');
  await button(page, 'New shift').click();
  await choose(page, 'Guard', 'Emil Novak');
  await fill(page, {
    Post: 'Main gate',
    'Start date': clocksChange,
    'Start time': '01:30',
    'End time': '07:00',
  });
  await button(page, 'Add shift').click();
  await expect(shown(page, /^The clocks skip 01:30 on \d+ Mar/)).toBeVisible();
  await fill(page, { 'Start time': '02:00' });
  await button(page, 'Add shift').click();
  await expect(shown(page, /^Emil Novak has another shift during/)).toBeVisible();
  await fill(page, { 'End time': '06:00' });
  await button(page, 'Add shift').click();
  await expect(shown(page, /, 02:00 – 06:00$/)).toBeVisible();
});

test("deleting one person's shift cancels its open exchange", async ({ page, org }) => {
  await (await addShiftPair(org, org.employee, org.superior)).ask();
  await signIn(page, org.admin);
  await openSection(page, 'Guard shifts');
  await expect(button(page, /^Delete/)).toHaveCount(2);
  await choose(page, 'Shifts of', 'Sofia Marin');
  await expect(button(page, /^Delete/)).toHaveCount(1);
  await button(page, /^Delete Sofia Marin's shift/).click();
  await confirm(page, 'Yes, delete it');
  await expect(shown(page, 'No upcoming shifts')).toBeVisible();
  await choose(page, 'Shifts of', 'Everyone');
  await expect(button(page, /^Delete/)).toHaveAccessibleName(/Emil Novak/);
  expect((await org.employee.api.get('/guard-exchanges')).items[0].status).toBe('Cancelled');
});

test('the organisation needs a working day, and only changes are sent', async ({ page, org }) => {
  const workdays = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
  await signIn(page, org.admin);
  await openSection(page, 'Organisation');
  for (const day of workdays) await toggle(page, day);
  await button(page, 'Save changes').click();
  await expect(shown(page, 'At least one day of the week must be a working day')).toBeVisible();
  for (const day of workdays) await toggle(page, day);
  await expect(button(page, 'Save changes')).toBeDisabled();

  await org.admin.api.patch('/admin/org', { weekendDays: [5] });
  await fill(page, { 'Organisation name': 'Quay Watch' });
  await button(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Quay Watch' })).toBeVisible();
  expect((await org.admin.api.get('/org')).weekendDays).toEqual([5]);
});

test('offline after a cold start, each list shows and nothing can be changed', async ({
  page,
  org,
}) => {
  await addShift(org, org.employee, org.week().day(0), 'Main gate');
  await org.admin.api.post('/admin/holidays', { name: 'Founders day', date: org.week().day(4) });
  const lists = {
    Users: /^Emil Novak/,
    'Leave types': /^Sick leave/,
    Holidays: /^Delete Founders day/,
    'Guard shifts': /^Delete Emil Novak/,
  };
  await signIn(page, org.admin);
  for (const [section, row] of Object.entries(lists)) {
    await openSection(page, section);
    await expect(button(page, row)).toBeVisible();
  }
  await expect.poll(() => page.evaluate("localStorage['saved-data']")).toContain('Main gate');

  await cutOffServer(page);
  await page.goto('/app/admin');
  await unlock(page);
  await expect(shown(page, 'Offline, showing saved data')).toBeVisible();
  for (const section of ['Holidays', 'Guard shifts']) {
    await openSection(page, section);
    await expect(button(page, lists[section])).toBeDisabled();
  }
  await openSection(page, 'Allowances');
  await expect(button(page, /^Copy/)).toBeDisabled();
  await openSection(page, 'Users');
  await button(page, lists.Users).click();
  await expect(button(page, 'Issue a new code')).toBeDisabled();
  await expect(button(page, 'Deactivate')).toBeDisabled();
  await button(page, `Allowance for ${org.year}`).click();
  await expect(shown(page, 'Nothing saved on this device yet')).toBeVisible();
  await button(page, 'Close').click();
  await openSection(page, 'Leave types');
  await button(page, lists['Leave types']).click();
  await toggle(page, 'Active');
  await expect(button(page, 'Save leave type')).toBeDisabled();
});
