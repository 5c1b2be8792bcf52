import { screen } from '@testing-library/react-native';

import { saveServerAddress } from '@/hooks/auth/server-address';
import { coldStart, enterPin, press, type } from '@/testing/app-driver';
import { SERVER, standIn } from '@/testing/stand-in';

const SIGN_IN = 'POST /auth/sign-in';

test('without a built-in address, the server is asked for, checked and remembered', async () => {
  await coldStart();
  await type('Server address', 'elsewhere.example.org');
  await press('Continue');
  expect(
    await screen.findByText('No Employee Leave server answered at https://elsewhere.example.org'),
  ).toBeOnTheScreen();

  await type('Server address', ` ${SERVER.toUpperCase()}/app/history `);
  await press('Continue');
  await screen.findByLabelText('E-mail');
  await coldStart();
  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

test('wrong credentials keep the form', async () => {
  standIn.refuse(SIGN_IN, { code: 'bad_credentials', message: 'Wrong e-mail or password' });
  await saveServerAddress(SERVER);
  await coldStart();
  await type('E-mail', 'tomas@example.org');
  await type('Password', 'not the one');
  await press('Sign in');
  expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('tomas@example.org');
});

test('a code leads to the PIN, then to choosing a password, also after a restart', async () => {
  standIn.data.me.needsPassword = true;
  standIn.on('PUT /me/password', ({ data }) => Object.assign(data.me, { needsPassword: false }));
  await saveServerAddress(SERVER);
  await coldStart();
  await type('Password', 'typed by mistake');
  await press('Use a one-time code');
  await type('E-mail', ' Tomas@Example.org ');
  await type('One-time code', 'ab12 - cd34');
  await press('Sign in');
  await enterPin();
  await enterPin();
  await screen.findByText('Choose a password');
  expect(standIn.callsTo(SIGN_IN)[0].body).toEqual({
    email: 'tomas@example.org',
    code: 'AB12CD34',
  });

  await coldStart();
  await enterPin();
  await press('Sign out');
  expect(screen.getByText(/you will need a new code/)).toBeOnTheScreen();
  await press('Go back');
  await type('New password', 'short');
  await press('Save password');
  expect(await screen.findByText('Password needs at least 8 characters')).toBeOnTheScreen();
  await type('New password', 'a longer phrase');
  await press('Save password');
  expect(await screen.findByText('12 days remaining')).toBeOnTheScreen();
});
