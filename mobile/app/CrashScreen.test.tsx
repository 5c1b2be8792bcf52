import { screen } from '@testing-library/react-native';

import { coldStart, enterPin, installSession, press } from '@/testing/app-driver';
import { device } from '@/testing/device';
import { heading } from '@/testing/device-driver';
import { standIn } from '@/testing/stand-in';

beforeEach(async () => {
  // React logs what a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  standIn.data.me.fullName = { notText: true };
  await installSession();
  await coldStart();
  await heading('Something went wrong');
});

test('after a crash, trying again leads through the lock back into the app', async () => {
  standIn.reset();
  await press('Try again');
  await enterPin();
  expect(await screen.findByText(/days remaining/)).toBeOnTheScreen();
});

test('a crash that keeps coming back can be left by signing out', async () => {
  await press('Try again');
  await heading('Something went wrong');
  await press('Sign out');
  await heading('Sign in');
  expect(device.keychain.has('session')).toBe(false);
});
