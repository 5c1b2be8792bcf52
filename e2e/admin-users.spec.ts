import {
  button,
  choose,
  confirm,
  connect,
  decide,
  expect,
  expectAccessible,
  fill,
  heading,
  openSection,
  shown,
  signIn,
  test,
  unlock,
} from './support';
import { choosePerson } from './support/choose-person';
import { addShift } from './support/guard-duty';

const CODE = /^\w{4}-\w{4}-\w{4}$/;

async function openUsers(page, org) {
  await signIn(page, org.admin);
  await openSection(page, 'Users');
}

async function openUser(page, org, { fullName }) {
  await openUsers(page, org);
  await button(page, new RegExp(`^${fullName}`)).click();
}

test('inviting names each refusal, then shows a code that is stored nowhere', async ({
  page,
  org,
  server,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const days = `Annual leave days in ${org.year}`;
  const email = `nia@${org.domain}`;
  await openUsers(page, org);
  await button(page, 'Invite user').click();
  await fill(page, {
    'Full name': 'Nia Park',
    'E-mail': org.employee.email.toUpperCase(),
    'Employee number': org.employee.employeeNo,
    [days]: '12,35',
  });
  for (const [refusal, mend] of [
    ['Enter 0 to 366 days, in steps of 0.1', { [days]: ' ' }],
    ['Someone already has an account with this e-mail', { 'E-mail': email }],
    ['Someone already has this employee number', { 'Employee number': 'E-900' }],
  ]) {
    await button(page, 'Invite').click();
    await expect(shown(page, refusal)).toBeVisible();
    await fill(page, mend);
  }
  await button(page, 'Invite').click();
  const code = await shown(page, CODE).innerText();
  for (const fact of ['Nia Park', email, server.url, /lasts 7 days/]) {
    await expect(shown(page, fact)).toBeVisible();
  }
  await expectAccessible(page);

  for (const leave of [() => button(page, 'Close').click(), () => page.goBack()]) {
    await leave();
    await confirm(page, 'Keep the code open');
  }
  await button(page, 'Copy').click();
  await expect(shown(page, 'Code copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(code);
  const stored = () => page.evaluate('JSON.stringify([location, history.state, localStorage])');
  expect(await stored()).not.toContain(code);
  await button(page, 'Done').click();
  await expect(button(page, /^Nia Park.*No approver/)).toBeVisible();
  await expect.poll(stored).toContain('Nia Park');
  expect(await stored()).not.toContain(code);
  const { user } = await connect(server.url).post('/auth/sign-in', { email, code });
  expect(user.fullName).toBe('Nia Park');
});

test('a new code asks first, and a browser with a share sheet can share it', async ({
  page,
  org,
  server,
}) => {
  await page.addInitScript('navigator.share = async ({ text }) => { window.shared = text; }');
  await openUser(page, org, org.employee);
  await expect(shown(page, 'Sofia Marin · E-101')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Issue a new code').click();
  await confirm(page, 'Yes, issue it');
  const code = await shown(page, CODE).innerText();
  await button(page, 'Share').click();
  await expect.poll(() => page.evaluate('window.shared')).toContain(`One-time code: ${code}`);
  const { user } = await connect(server.url).post('/auth/sign-in', {
    email: org.employee.email,
    code,
  });
  expect(user.needsPassword).toBe(true);
});

test('an edit sends only what changed, and a refused role keeps the form', async ({
  page,
  org,
}) => {
  await openUser(page, org, org.superior);
  await button(page, 'Edit user').click();
  await expect(button(page, 'Save changes')).toBeDisabled();
  await org.superior.api.patch('/me', { fullName: 'Sofia Marin-Ito' });
  await fill(page, { Position: 'Site manager' });
  await choose(page, 'Role', 'Employee');
  await button(page, 'Save changes').click();
  await expect(shown(page, /^People still report to this user/)).toBeVisible();

  await choose(page, 'Role', 'Superior');
  await choosePerson(page, 'Superior', 'Nobody');
  const sent = page.waitForRequest((request) => request.method() === 'PATCH');
  await button(page, 'Save changes').click();
  expect((await sent).postDataJSON()).toEqual({ position: 'Site manager', superiorId: null });
  for (const fact of ['Sofia Marin-Ito', 'Site manager', 'No approver']) {
    await expect(shown(page, fact)).toBeVisible();
  }
});

test('deactivating a superior flags their reports, and can be undone', async ({ page, org }) => {
  await openUser(page, org, org.superior);
  await button(page, 'Deactivate').click();
  await expect(button(page, /^1 direct report/)).toBeVisible();
  await button(page, 'Yes, deactivate').click();
  await expect(button(page, 'Reactivate')).toBeVisible();
  await expect(button(page, 'Issue a new code')).toBeHidden();
  await expect(org.superior.api.get('/me')).rejects.toMatchObject({ status: 401 });

  await button(page, 'Back').click();
  await expect(button(page, /^Emil Novak.*No approver/)).toBeVisible();
  await button(page, /^Sofia Marin.*Deactivated/).click();
  await button(page, 'Reactivate').click();
  await expect(button(page, 'Deactivate')).toBeVisible();
  expect((await org.employee.api.get('/me')).approver.id).toBe(org.superior.id);
});

test('deactivating says what is left, and leads to where each is settled', async ({
  page,
  org,
}) => {
  const { superior, admin } = org;
  await decide(admin, await org.requestLeave(superior, org.week()), true);
  await org.requestLeave(superior, org.week(1));
  await addShift(org, superior, org.week(2).day(0), 'North quay');
  await addShift(org, org.employee, org.week(2).day(0), 'Main gate');
  await openUser(page, org, superior);
  await button(page, 'Deactivate').click();
  await expect(button(page, /^1 pending request/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /^5 future approved days/).click();
  await expect(heading(page, 'Sofia Marin')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^1 shift/).click();
  await button(page, /^Delete/).click();
  await confirm(page, 'Yes, delete it');
  await expect(shown(page, 'Shift deleted')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^1 direct report/).click();
  await choosePerson(page, 'New superior', admin.fullName);
  await expectAccessible(page);
  await button(page, 'Move reports').click();
  await expect(button(page, /^1 pending request/)).toBeVisible();
  await expect(button(page, /^1 (shift|direct report)/)).toHaveCount(0);
  expect((await org.employee.api.get('/me')).approver.id).toBe(admin.id);

  await button(page, 'Yes, deactivate').click();
  await expect(button(page, 'Reactivate')).toBeVisible();
  await expect(button(page, /^5 future approved days/)).toBeVisible();
});

test('an admin who gives up the role lands on Home, unless they are the last', async ({
  page,
  org,
}) => {
  await openUser(page, org, org.admin);
  await button(page, 'Edit user').click();
  await choose(page, 'Role', 'Superior');
  await expect(shown(page, /^You will lose the admin screens/)).toBeVisible();
  await button(page, 'Save changes').click();
  await expect(shown(page, /^This is the last active administrator/)).toBeVisible();

  await org.addPerson({ role: 'admin' });
  await button(page, 'Save changes').click();
  await expect(shown(page, '12 days remaining')).toBeVisible();
  await expect(button(page, /^Administration/)).toBeHidden();

  await page.goto('/app/admin/users');
  await unlock(page);
  await expect(shown(page, '12 days remaining')).toBeVisible();
});

test('an admin who deactivates themselves is signed out, unless they are the last', async ({
  page,
  org,
}) => {
  await openUser(page, org, org.admin);
  await button(page, 'Deactivate').click();
  await button(page, 'Yes, deactivate').click();
  await expect(shown(page, /^This is the last active administrator/)).toBeVisible();

  await org.addPerson({ role: 'admin' });
  await button(page, 'Yes, deactivate').click();
  await expect(shown(page, /^You deactivated your account/)).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a long list mounts a window of rows, and anyone can be found and chosen', async ({
  page,
  org,
}) => {
  test.slow();
  for (let count = 0; count < 300; count += 1) await org.invite({ role: 'superior' });
  const { user: last } = await org.invite({ fullName: 'Zoë Zhang', role: 'superior' });
  await openUsers(page, org);
  const rows = button(page, /^Colleague/);
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(button(page, /^Zoë Zhang/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
  expect(await rows.count()).toBeLessThan(150);

  await fill(page, { Search: 'nobody at all' });
  await expect(shown(page, 'Nobody matches')).toBeVisible();
  await fill(page, { Search: 'novak' });
  await button(page, /^Emil Novak/).click();
  await button(page, 'Edit user').click();
  await button(page, /^Superior: Sofia Marin/).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Search').fill('zoe');
  await expect(button(page, /^Zoë Zhang/)).toBeInViewport();
  await expectAccessible(page);
  await button(page, /^Zoë Zhang/).click();
  await expect(sheet).toBeHidden();
  await button(page, 'Save changes').click();
  await expect(button(page, 'Edit user')).toBeVisible();
  expect((await org.employee.api.get('/me')).superiorId).toBe(last.id);
});
