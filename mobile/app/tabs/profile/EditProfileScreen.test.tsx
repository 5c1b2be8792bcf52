import { act, screen, waitFor } from '@testing-library/react-native';

import { coldStart, enterPin, press, type } from '@/testing/app-driver';
import { device } from '@/testing/device';
import { openEditor, returnToApp } from '@/testing/profile-driver';
import { standIn } from '@/testing/stand-in';

const NAME = 'Display name';
const PHONE = 'Phone (optional)';
const saveButton = () => screen.getByRole('button', { name: 'Save changes' });
const acceptChanges = () =>
  standIn.on('PATCH /me', ({ data, body }) => (data.me = { ...data.me, ...body }));

beforeEach(async () => {
  acceptChanges();
  await openEditor();
});

test('a refetch fills an untouched field and never a touched one', async () => {
  await type(NAME, 'Tomas Kovac');
  standIn.data.me = { ...standIn.data.me, fullName: 'Someone Else', phone: '+33612345678' };
  await returnToApp();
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

test('the old name, typed back while the new one was being saved, is a change', async () => {
  standIn.loseReply('PATCH /me', standIn.routes['PATCH /me']);
  await type(NAME, 'Tomas Kovac');
  await press('Save changes');
  await screen.findByText('This may have been saved');
  await type(NAME, 'Tomas Reyes');
  await press('Close');
  await press('Wait');

  acceptChanges();
  await returnToApp();
  await screen.findByText(/^What you sent first was saved/);
  await waitFor(() => expect(saveButton()).toBeEnabled());
  await press('Save changes');
  await screen.findByRole('button', { name: 'Edit profile' });
  expect(standIn.data.me.fullName).toBe('Tomas Reyes');
});

test('a number with two readings is saved only once one is tapped', async () => {
  await press(/^Country: United Kingdom/);
  await type('Search by name or code', '49');
  await press(/Germany/);
  await type(PHONE, '49 171 2345678');
  await press('Save changes');
  await screen.findByRole('button', { name: 'Use +49 491 712345678' });
  await press('Use +49 171 2345678');
  expect(screen.getByLabelText(PHONE)).toHaveDisplayValue('0171 2345678');
  expect(screen.queryByText(/This could be/)).toBeNull();
  await press('Save changes');
  await screen.findByText('Profile saved');
  expect(standIn.callsTo('PATCH /me').map(({ body }) => body)).toEqual([
    { phone: '+491712345678' },
  ]);
});

test('the screen and its discard question say that a photo saves apart', async () => {
  expect(screen.getByText(/A photo saves by itself, without/)).toBeOnTheScreen();
  await type(NAME, 'Tomas Kovac');
  await press('Close');
  expect(screen.getByText(/A photo saves by itself, and is not discarded/)).toBeOnTheScreen();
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
