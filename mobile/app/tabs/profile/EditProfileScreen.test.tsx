import { act, screen, waitFor } from '@testing-library/react-native';

import { coldStart, enterPin, openApp, press, type } from '@/testing/app-driver';
import { device } from '@/testing/device';
import { standIn } from '@/testing/stand-in';

const NAME = 'Display name';
const PHONE = 'Phone (optional)';
const saveButton = () => screen.getByRole('button', { name: 'Save changes' });
const acceptChanges = () =>
  standIn.on('PATCH /me', ({ data, body }) => (data.me = { ...data.me, ...body }));

beforeEach(async () => {
  acceptChanges();
  await openApp();
  await press('Profile', 'tab');
  await press('Edit profile');
});

test('a refetch fills an untouched field and never a touched one', async () => {
  await type(NAME, 'Tomas Kovac');
  standIn.data.me = { ...standIn.data.me, fullName: 'Someone Else', phone: '+33612345678' };
  await act(async () => device.setAppState('background'));
  await act(async () => device.setAppState('active'));
  await waitFor(() => expect(screen.getByLabelText(PHONE)).toHaveDisplayValue('06 12 34 56 78'));
  expect(screen.getByLabelText(NAME)).toHaveDisplayValue('Tomas Kovac');

  await press('Save changes');
  await screen.findByText('Profile saved');
  expect(standIn.callsTo('PATCH /me').map(({ body }) => body)).toEqual([
    { fullName: 'Tomas Kovac' },
  ]);
});

test('Save needs a change and a connection', async () => {
  await type(NAME, 'Tomas  Reyes ');
  expect(saveButton()).toBeDisabled();
  await type(NAME, 'Tomas');
  expect(saveButton()).toBeEnabled();
  await act(async () => device.setConnected(false));
  expect(saveButton()).toBeDisabled();
});

test('after a timeout the old name can be saved again, since the new one may have arrived', async () => {
  standIn.timeOut('PATCH /me');
  await type(NAME, 'Tomas Kovac');
  await press('Save changes');
  await screen.findByRole('button', { name: 'Retry' });

  acceptChanges();
  await type(NAME, 'Tomas Reyes');
  await act(async () => device.setConnected(true));
  await waitFor(() => expect(saveButton()).toBeEnabled());
  await press('Save changes');
  expect(standIn.callsTo('PATCH /me').at(-1).body).toEqual({ fullName: 'Tomas Reyes' });
});

test('a number is saved for the chosen country', async () => {
  await type(PHONE, '0612345678');
  await press(/^Country: United Kingdom/);
  await type('Search by name or code', '+33');
  await press(/France/);
  expect(screen.getByLabelText(PHONE)).toHaveDisplayValue('06 12 34 56 78');
  await press('Save changes');
  expect(await screen.findByText('+33 6 12 34 56 78')).toBeOnTheScreen();
});

test.each([
  ['discarded', ['Close', 'Discard']],
  ['saved', ['Save changes']],
])('typing outlives the app until it is %s', async (_, buttons) => {
  await type(NAME, 'Tomas Kovac');
  await coldStart();
  await enterPin();
  expect(await screen.findByDisplayValue('Tomas Kovac')).toBeOnTheScreen();

  for (const name of buttons) await press(name);
  await screen.findByRole('button', { name: 'Edit profile' });
  await coldStart();
  await enterPin();
  await screen.findByText(/days remaining/);
  expect(screen.queryByLabelText(NAME)).toBeNull();
});
