import { addDays, weekdayOf } from '@employee-leave/core/calendar-date';

import {
  button,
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
import { choosePerson } from './support/choose-person';
import { addShift, addShiftPair, cutOffServer } from './support/guard-duty';

const toggle = (page, name) => page.getByRole('switch', { name }).click();

test('the allowance form opens on current figures, and sends only what changed', async ({
  page,
  org,
}) => {
  const path = `/admin/users/${org.employee.id}/allowances/${org.year}`;
  const entitled = `Entitled days in ${org.year}`;
  await decide(org.superior, await org.requestLeave(org.employee, org.week()), true);
  await signIn(page, org.admin);
  await openSection(page, 'Allowances');
  await button(page, /^Emil Novak.*7 of 12 left$/).click();
  await expect(field(page, entitled)).toHaveValue('12');
  await expect(button(page, 'Save allowance')).toBeDisabled();
  await org.admin.api.put(path, { laterYearsDays: 25 });
  await fill(page, { [entitled]: '16,8', Note: 'Part-time' });
  await expect(shown(page, '11.8')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save allowance').click();
  await expect(shown(page, 'Allowance saved')).toBeVisible();

  await org.admin.api.put(path, { entitledDays: 14 });
  await button(page, /^Emil Novak/).click();
  await expect(field(page, entitled)).toHaveValue('14');
  await expect(field(page, 'Entitled days in later years')).toHaveValue('25');
});

test('days carry up to the limit, and a typed figure above what was left is flagged', async ({
  page,
  org,
}) => {
  const lastYear = org.year - 1;
  await org.admin.api.put(`/admin/users/${org.employee.id}/allowances/${lastYear}`, {
    entitledDays: 8,
  });
  await signIn(page, org.admin);
  await openSection(page, 'Allowances');
  await button(page, /^Carry limit: 0 days/).click();
  await expect(shown(page, /^The days that each person has left at the end of/)).toBeVisible();
  await fill(page, { 'Days that may be carried': '5', Note: 'Staff agreement' });
  await expect(shown(page, /change at once/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save limit').click();

  await button(page, /^Emil Novak.*17 of 17 left$/).click();
  await expect(field(page, 'Carried days')).toHaveAttribute('placeholder', 'Automatic: 5');
  await fill(page, { 'Carried days': '9' });
  await expect(shown(page, /^This is more than the 8 days/)).toBeVisible();
  await button(page, 'Save allowance').click();
  await button(page, /^Emil Novak.*21 of 21 left.*9 carried, but \d+ has 8 left$/).click();
  await fill(page, { 'Carried days': '' });
  await button(page, 'Save allowance').click();
  await expect(button(page, /^Emil Novak.*17 of 17 left$/)).toBeVisible();

  await button(page, /^Carry limit: 5 days/).click();
  await expect(shown(page, /Staff agreement$/)).toBeVisible();
});

test("the allowance list marks who has none, and never shows another year's days", async ({
  page,
  org,
}) => {
  await signIn(page, org.admin);
  await openSection(page, 'Allowances');
  await expect(button(page, /^Emil Novak.*12 of 12 left/)).toBeVisible();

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
  await choosePerson(page, 'Guard', 'Emil Novak');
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
  await expect(shown(page, 'Shift added')).toBeVisible();
  await button(page, 'Close').click();
  await expect(shown(page, /, 02:00 – 06:00$/)).toBeVisible();
});

test("deleting one person's shift cancels its open exchange", async ({ page, org }) => {
  await (await addShiftPair(org, org.employee, org.superior)).ask();
  await signIn(page, org.admin);
  await openSection(page, 'Guard shifts');
  await expect(button(page, /^Delete/)).toHaveCount(2);
  await choosePerson(page, 'Shifts of', 'Sofia Marin');
  await expect(button(page, /^Delete/)).toHaveCount(1);
  await button(page, /^Delete Sofia Marin's shift/).click();
  await confirm(page, 'Yes, delete it');
  await expect(shown(page, 'No upcoming shifts')).toBeVisible();
  await choosePerson(page, 'Shifts of', 'Everyone');
  await expect(button(page, /^Delete/)).toHaveAccessibleName(/Emil Novak/);
  expect((await org.employee.api.get('/guard-exchanges')).items[0].status).toBe('Cancelled');
});

test('the organisation needs a working day, and only changes are sent', async ({ page, org }) => {
  const workdays = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
  await signIn(page, org.admin);
  await openSection(page, 'Organisation');
  for (const day of workdays) await page.getByRole('checkbox', { name: day }).click();
  await expect(shown(page, /^Saving recounts pending and approved leave/)).toBeVisible();
  await button(page, 'Save changes').click();
  await confirm(page, 'Yes, change it');
  await expect(shown(page, 'At least one day of the week must be a working day')).toBeVisible();
  for (const day of workdays) await page.getByRole('checkbox', { name: day }).click();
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
  await openSection(page, 'Users');
  await button(page, lists.Users).click();
  await expect(button(page, 'Issue a new code')).toBeDisabled();
  await expect(button(page, 'Deactivate')).toBeDisabled();
  await button(page, `Allowance for ${org.year}`).click();
  await expect(shown(page, 'Editing needs a connection')).toBeVisible();
  await button(page, 'Close').click();
  await openSection(page, 'Leave types');
  await button(page, lists['Leave types']).click();
  await toggle(page, 'Active');
  await expect(button(page, 'Save leave type')).toBeDisabled();
});
