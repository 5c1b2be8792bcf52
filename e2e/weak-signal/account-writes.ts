import { randomUUID } from 'node:crypto';

import { button, choosePin, connect, fill, heading } from '../support';
import { chooseFile, confirmPhoto, givePhoto, quarters } from '../support/profile-screens';
import { holds, openAs, submits } from './steps';

const NEW_PASSWORD = 'a quiet harbour';
const picture = () => quarters().jpeg().toBuffer();

const passwordWorks = (server, email) => () =>
  connect(server.url)
    .post('/auth/sign-in', { email, password: NEW_PASSWORD })
    .then(
      () => 1,
      () => 0,
    );

async function enterCode(page, email, code) {
  await page.goto('/app/');
  await button(page, 'Use a one-time code').click();
  await fill(page, { 'E-mail': email, 'One-time code': code });
}

const pinSetUp = (page) => heading(page, 'Choose a PIN');

export const accountWrites = {
  'Edit profile': {
    saved: 'Profile saved',
    send: submits('Save changes'),
    async open({ page, org }) {
      await openAs(page, org.employee, 'profile/edit');
      await fill(page, { 'Display name': 'Emil Novák' });
      return holds(org.employee, '/me', ({ fullName }) => fullName === 'Emil Novák');
    },
  },
  'Upload a photo': {
    saved: 'Photo updated',
    async send(page) {
      if (await button(page, 'Retry upload').isVisible())
        return button(page, 'Retry upload').click();
      await chooseFile(page, await picture());
      await confirmPhoto(page);
    },
    async open({ page, org }) {
      await openAs(page, org.employee, 'profile');
      return holds(org.employee, '/me', ({ photoUrl }) => photoUrl);
    },
  },
  'Remove the photo': {
    saved: 'Photo removed',
    async send(page) {
      for (const step of ['Change photo', 'Remove photo', 'Remove'])
        await button(page, step).click();
    },
    async open({ page, org }) {
      await givePhoto(page, org.employee, await picture());
      await openAs(page, org.employee, 'profile');
      return holds(org.employee, '/me', ({ photoUrl }) => !photoUrl);
    },
  },
  'Change password': {
    saved: 'Password changed',
    send: submits('Save password'),
    async open({ page, org, server }) {
      await openAs(page, org.employee, 'profile/password');
      await fill(page, {
        'Current password': org.employee.password,
        'New password': NEW_PASSWORD,
        'Repeat password': NEW_PASSWORD,
      });
      return passwordWorks(server, org.employee.email);
    },
  },
  'Choose a first password': {
    saved: 'Password saved',
    send: submits('Save password'),
    cannotLeave: true,
    async open({ page, org, server }) {
      const { user, code } = await org.invite();
      await enterCode(page, user.email, code);
      await button(page, 'Sign in').click();
      await choosePin(page);
      await fill(page, { 'New password': NEW_PASSWORD, 'Repeat password': NEW_PASSWORD });
      return passwordWorks(server, user.email);
    },
  },
  'Sign in with a code': {
    shows: pinSetUp,
    unconfirmed: 'The server has not answered',
    send: submits('Sign in'),
    cannotLeave: true,
    async open({ page, org }) {
      const path = `/admin/users/${org.employee.id}`;
      const { code } = await org.admin.api.post(`${path}/code`);
      await enterCode(page, org.employee.email, code);
      return holds(org.admin, path, ({ needsPassword }) => needsPassword);
    },
  },
  'Create an organisation': {
    shows: pinSetUp,
    send: submits('Create organisation'),
    async open({ page, server }) {
      const email = `${randomUUID()}@example.org`;
      await page.goto('/app/');
      await button(page, 'Create organisation').click();
      await fill(page, {
        'Set-up code': await server.command('setup-code'),
        'Organisation name': 'North Quay',
        'Your name': 'Amara Okafor',
        'E-mail': email,
        Password: NEW_PASSWORD,
        'Repeat password': NEW_PASSWORD,
      });
      return passwordWorks(server, email);
    },
  },
};
