import { once } from 'node:events';

import { yearOf } from '@employee-leave/core/calendar-date';
import { dateInZone } from '@employee-leave/core/zoned-time';

import { comingWeek } from '../scripts/lib/dates';
import { serverBundle } from '../scripts/lib/paths';
import { end, spawnNode } from '../scripts/lib/processes';
import {
  approve,
  button,
  choose,
  choosePin,
  confirm,
  expect,
  expectAccessible,
  fill,
  fillLeave,
  openApproval,
  openSection,
  openTab,
  shown,
  submitLeave,
  test as base,
} from './support';
import { choosePerson } from './support/choose-person';
import { clockSettings } from './support/clock';

const test = base.extend({
  /** All that its operator knows of it is what it prints. */
  emptyServer: async ({ guard }, use) => {
    const settings = { HOST: '127.0.0.1', PORT: '0', DATA_DIR: test.info().outputPath('data') };
    const server = spawnNode([serverBundle, 'serve'], {
      env: { ...settings, ...clockSettings() },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    try {
      const printed = String(await once(server.stdout, 'data'));
      const [, url, setupCode] = /running at (http:\S+:\d+).*\nSet-up code: (\S+)/.exec(printed);
      guard.origins.add(url);
      await use({ url, setupCode });
    } finally {
      await end(server);
    }
  },
});

test('from an empty server to 7 days remaining, through the screens alone', async ({
  page: admin,
  emptyServer,
  newDevice,
}) => {
  test.slow();
  const today = dateInZone(Date.now(), 'Europe/London');

  async function invite(name, role, superior) {
    await button(admin, 'Invite user').click();
    await fill(admin, {
      'Full name': name,
      'E-mail': `${role}@example.org`,
      'Employee number': role,
      [`Annual leave days in ${yearOf(today)}`]: '12',
    });
    await choose(admin, 'Role', role);
    await choosePerson(admin, 'Superior', superior);
    await button(admin, 'Invite').click();
    const code = await shown(admin, /^\w{4}-\w{4}-\w{4}$/).innerText();
    await button(admin, 'Done').click();
    await confirm(admin, 'Yes, close');
    return code;
  }

  async function join(email, code) {
    const page = await newDevice();
    await page.goto(emptyServer.url);
    await button(page, 'Use a one-time code').click();
    await fill(page, { 'E-mail': email, 'One-time code': code.toLowerCase() });
    await expectAccessible(page);
    await button(page, 'Sign in').click();
    await choosePin(page);
    await fill(page, { 'New password': 'password1', 'Repeat password': 'password1' });
    await button(page, 'Save password').click();
    await expect(shown(page, /too common/)).toBeVisible();
    await expectAccessible(page);
    await fill(page, {
      'New password': 'tea at the north gate',
      'Repeat password': 'tea at the north gate',
    });
    await button(page, 'Save password').click();
    await expect(shown(page, '12 days remaining')).toBeVisible();
    return page;
  }

  await admin.goto(emptyServer.url);
  await expect(shown(admin, /^This server is new/)).toBeVisible();
  await expectAccessible(admin);
  await button(admin, 'Create organisation').click();
  await fill(admin, {
    'Set-up code': 'AAAA-AAAA-AAAA-AAAA',
    'Organisation name': 'Harbour Security',
    'Your name': 'Amara Okafor',
    'E-mail': 'admin@example.org',
    Password: 'a long walk to the gate',
    'Repeat password': 'a long walk to the gate',
  });
  await expect(admin.getByLabel('Time zone')).toHaveValue('Europe/London');
  await expect(admin.getByLabel('Country')).toHaveValue('GB');
  await button(admin, 'Create organisation').click();
  await expect(shown(admin, /^This set-up code is not right/)).toBeInViewport();
  await expectAccessible(admin);
  await fill(admin, { 'Set-up code': emptyServer.setupCode });
  await button(admin, 'Create organisation').click();
  await choosePin(admin);

  await openSection(admin, 'Users');
  const superiorCode = await invite('Sofia Marin', 'Superior', 'Amara Okafor');
  const employeeCode = await invite('Emil Novak', 'Employee', 'Sofia Marin');

  const employee = await join('employee@example.org', employeeCode);
  await fillLeave(employee, comingWeek(today));
  await submitLeave(employee);

  const superior = await join('superior@example.org', superiorCode);
  await openApproval(superior, 'Emil Novak');
  await approve(superior);
  await expect(shown(superior, 'Nothing to decide')).toBeVisible();

  await button(employee, 'Back').click();
  await expect(shown(employee, '7 days remaining')).toBeVisible();
  await openTab(employee, 'History');
  await expect(
    employee.getByRole('button', { name: /Annual leave.*5 days.*Approved/ }),
  ).toBeVisible();
});
