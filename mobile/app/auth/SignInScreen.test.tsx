import { screen } from '@testing-library/react-native';

import { signOut } from '@/hooks/api/sign-out';
import { saveServerAddress } from '@/hooks/auth/server-address';
import { coldStart, enterPin, installSession, press, type } from '@/testing/app-driver';
import { choosePin } from '@/testing/device-driver';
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
  expect(screen.queryByText(/in place of the password/)).toBeNull();
});

test('a code in the password field is pointed out, and signs in with one tap', async () => {
  const accept = standIn.routes[SIGN_IN];
  standIn.refuse(SIGN_IN, { code: 'bad_credentials', message: 'Wrong e-mail or password' });
  await saveServerAddress(SERVER);
  await coldStart();
  await type('E-mail', 'tomas@example.org');
  await type('Password', 'ab12-cd34-ef56');
  await press('Sign in');
  await screen.findByText(/in place of the password/);

  standIn.on(SIGN_IN, accept);
  await press('Sign in with it as a code');
  await screen.findByText('Choose a PIN');
  expect(standIn.callsTo(SIGN_IN)[1].body).toEqual({
    email: 'tomas@example.org',
    code: 'AB12CD34EF56',
  });
});

test('a code leads to a new PIN, then to a password typed twice, also after a restart', async () => {
  await installSession();
  await signOut();
  standIn.data.me.needsPassword = true;
  standIn.on('PUT /me/password', ({ data }) => Object.assign(data.me, { needsPassword: false }));
  await coldStart();
  await type('Password', 'typed by mistake');
  await press('Forgot your password?');
  expect(screen.getByText(/Ask your administrator for a code/)).toBeOnTheScreen();
  await type('E-mail', ' Tomas@Example.org ');
  await type('One-time code', 'ab12 - cd34');
  await press('Sign in');
  await choosePin('246802');
  await screen.findByText('Choose a password');
  expect(standIn.callsTo(SIGN_IN)[0].body).toEqual({
    email: 'tomas@example.org',
    code: 'AB12CD34',
  });

  await coldStart();
  await enterPin('246802');
  await press('Sign out');
  expect(screen.getByText(/you will need a new code/)).toBeOnTheScreen();
  await press('Go back');
  await type('New password', 'short');
  await press('Save password');
  expect(await screen.findByText('Password needs at least 8 characters')).toBeOnTheScreen();
  await type('New password', 'a longer phrase');
  await type('Repeat password', 'a longer phrasr');
  await press('Save password');
  expect(await screen.findByText('The two passwords are not the same')).toBeOnTheScreen();
  await type('Repeat password', 'a longer phrase');
  await press('Save password');
  expect(await screen.findByText('12 days remaining')).toBeOnTheScreen();
  expect(standIn.callsTo('PUT /me/password').map(({ body }) => body)).toEqual([
    { password: 'a longer phrase' },
  ]);
});
