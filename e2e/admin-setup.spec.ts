import { randomBytes } from 'node:crypto';

import { addDays } from '@employee-leave/core/calendar-date';

import { comingWeek } from '../scripts/lib/dates';
import {
  button,
  choose,
  choosePin,
  confirm,
  connect,
  expect,
  expectAccessible,
  fill,
  openSection,
  shown,
  signIn,
  test,
} from './support';
import { choosePerson } from './support/choose-person';

const password = 'a long walk to the gate';

test('an organisation is set up wholly through the admin screens', async ({
  page,
  server,
  newDevice,
}) => {
  test.slow();
  const domain = `${randomBytes(4).toString('hex')}.example.org`;
  await page.goto('/app/');
  await button(page, /Create (an )?organisation/).click();
  await fill(page, {
    'Set-up code': await server.command('setup-code'),
    'Organisation name': 'Harbour',
    'Your name': 'Amara Okafor',
    'E-mail': `amara@${domain}`,
    Password: password,
    'Repeat password': password,
  });
  await button(page, 'Create organisation').click();
  await choosePin(page);
  const nobody = connect(server.url);
  const { token } = await nobody.post('/auth/sign-in', { email: `amara@${domain}`, password });
  const api = connect(server.url, token);
  const { today } = await api.get('/org');
  const year = Number(today.slice(0, 4));
  const week = comingWeek(today, 0);

  async function invite(fullName, employeeNo, role, superior, days) {
    await fill(page, {
      'Full name': fullName,
      'E-mail': `${employeeNo}@${domain}`,
      'Employee number': employeeNo,
      [`Annual leave days in ${year}`]: days,
    });
    await choose(page, 'Role', role);
    await choosePerson(page, 'Superior', superior);
    await expectAccessible(page);
    await button(page, 'Invite').click();
    const code = await shown(page, /^\w{4}-\w{4}-\w{4}$/).innerText();
    await button(page, 'Done').click();
    await confirm(page, 'Yes, close');
    return code;
  }

  await test.step('the next steps lead through the first superior and the admin', async () => {
    await button(page, /^Administration/).click();
    await expect(button(page, /^Set your own allowance/)).toBeVisible();
    await expectAccessible(page);
    await button(page, /^Invite your first people/).click();
    await invite('Sofia Marin', 's1', 'Superior', 'Amara Okafor', '20');

    await button(page, /^Choose your own approver/).click();
    await choosePerson(page, 'Superior', 'Sofia Marin');
    await expectAccessible(page);
    await button(page, 'Save changes').click();

    await button(page, /^Set your own allowance/).click();
    await fill(page, { [`Entitled days in ${year}`]: '25', 'Carried days': '1,5' });
    await expectAccessible(page);
    await button(page, 'Save allowance').click();
    await expect(button(page, /^Users/)).toBeVisible();
    await expect(shown(page, 'Next steps')).toBeHidden();
  });

  const code = await test.step('an employee', async () => {
    await button(page, /^Users/).click();
    await button(page, 'Invite user').click();
    const issued = await invite('Emil Novak', 'e1', 'Employee', 'Sofia Marin', '12,5');
    await expect(button(page, /Emil Novak/)).toBeVisible();
    await expect(shown(page, 'No approver')).toBeHidden();
    await expectAccessible(page);
    return issued;
  });

  await test.step('a leave type and a holiday', async () => {
    await openSection(page, 'Allowances');
    await expect(button(page, /^Emil Novak.*12\.5 of 12\.5 left/)).toBeVisible();
    await expectAccessible(page);

    await openSection(page, 'Calendar');
    await expect(page.getByRole('heading', { name: 'Calendar' })).toBeVisible();

    await openSection(page, 'Leave types');
    await button(page, 'New leave type').click();
    await fill(page, { Name: 'Study leave' });
    await page.getByRole('switch', { name: 'Deducts from annual leave' }).click();
    await expectAccessible(page);
    await button(page, 'Save leave type').click();
    await expect(button(page, /Study leave.*Deducts from annual leave/)).toBeVisible();
    await expectAccessible(page);

    await openSection(page, 'Holidays');
    await expect(shown(page, `No holidays in ${year}`)).toBeVisible();
    await button(page, 'New holiday').click();
    await fill(page, { Name: 'Founders day', Date: week.startDate });
    await expectAccessible(page);
    await button(page, 'Add holiday').click();
    await expect(button(page, /^Delete Founders day/)).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('the organisation, and a night shift on its clock', async () => {
    await openSection(page, 'Organisation');
    await fill(page, { 'Organisation name': 'Harbour Security' });
    await fill(page, { 'Search by city': 'dubai' });
    await expectAccessible(page);
    await button(page, 'Asia/Dubai').click();
    await choose(page, 'Country', 'United Arab Emirates');
    await page.getByRole('checkbox', { name: 'Friday' }).click();
    await page.getByRole('checkbox', { name: 'Sunday' }).click();
    await expectAccessible(page);
    await button(page, 'Save changes').click();
    await expect(page.getByRole('dialog')).toContainText('will show other clock times');
    expect((await api.get('/org')).name).toBe('Harbour');
    await confirm(page, 'Yes, change it');

    await button(page, /^Guard shifts/).click();
    await expect(shown(page, 'No upcoming shifts')).toBeVisible();
    await button(page, 'New shift').click();
    await choosePerson(page, 'Guard', 'Emil Novak');
    await fill(page, {
      Post: 'Main gate',
      'Start date': week.endDate,
      'Start time': '22:00',
      'End time': '06:00',
    });
    await expect(page.getByLabel('End date')).toHaveValue(addDays(week.endDate, 1));
    await expectAccessible(page);
    await button(page, 'Add shift').click();
    await expect(shown(page, 'Shift added')).toBeVisible();
    await button(page, 'Close').click();
    await expect(shown(page, /^Fri .*, 22:00 – Sat .*, 06:00$/)).toBeVisible();
    await expectAccessible(page);
  });

  expect(await api.get('/org')).toMatchObject({
    name: 'Harbour Security',
    timeZone: 'Asia/Dubai',
    country: 'AE',
    weekendDays: [5, 6],
  });
  expect(await api.get(`/balance?year=${year}`)).toMatchObject({ remaining: 26.5 });
  expect(await api.get(`/balance?year=${year + 1}`)).toMatchObject({ remaining: 25 });
  expect((await api.get('/admin/guard-shifts')).items).toMatchObject([
    {
      startsAt: `${week.endDate}T18:00:00.000Z`,
      endsAt: `${addDays(week.endDate, 1)}T02:00:00.000Z`,
    },
  ]);

  await test.step('the employee lives by all of it', async () => {
    const joined = await nobody.post('/auth/sign-in', { email: `e1@${domain}`, code });
    await connect(server.url, joined.token).put('/me/password', { password });
    const phone = await newDevice();
    await signIn(phone, { email: `e1@${domain}`, password });
    await expect(shown(phone, '12.5 days remaining')).toBeVisible();
    await expect(button(phone, /^Administration/)).toBeHidden();
    await button(phone, 'New leave').click();
    await choose(phone, 'Leave type', 'Study leave');
    await fill(phone, { 'Start date': week.startDate, 'End date': week.endDate, Reason: 'Exams' });
    await button(phone, 'Submit request').click();
    await expect(shown(phone, 'Sofia Marin')).toBeVisible();
    // Monday is the holiday, and Friday is now a weekend day.
    expect(await api.get(`/balance?userId=${joined.user.id}`)).toMatchObject({ reserved: 3 });
  });
});
