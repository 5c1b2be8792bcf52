import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { coldStart, installSession, openApp, press } from '@/testing/app-driver';
import { device } from '@/testing/device';
import {
  choosePin,
  heading,
  savedData,
  signInWithPassword,
  untilSaved,
} from '@/testing/device-driver';
import { balance, colleague, leaveRequest, user } from '@/testing/fixtures';
import { page, SERVER, standIn } from '@/testing/stand-in';

import { saveServerAddress } from './server-address';
import { signOut } from '../api/sign-out';

const throttledSaves = () => act(() => new Promise((resolve) => setTimeout(resolve, 500)));
const keystoreFailure = () => {
  throw new Error('The keystore is not available');
};

afterEach(() => jest.restoreAllMocks());

test('a plain sign-out keeps the PIN, so the next sign-in meets the lock', async () => {
  await openApp();
  await act(signOut);
  await signInWithPassword();
  await heading('Enter your PIN');
});

test('a 401 returns to sign-in and wipes what was saved', async () => {
  await openApp();
  await untilSaved('Tomas Reyes');
  standIn.refuse('GET /leave-requests', { code: 'unauthenticated', message: 'Sign in again' });
  await press('History', 'tab');
  await screen.findByText('Your session has ended. Sign in again.');
  await throttledSaves();
  expect(await savedData()).toBeNull();
  expect(device.keychain.has('session')).toBe(false);
});

test('a second user sees nothing of the first, whose late answers go nowhere', async () => {
  const clearPhotos = jest.spyOn(Image, 'clearDiskCache');
  const theirs = leaveRequest(1, { leaveTypeName: 'Study leave' });
  standIn.data.leaveRequests = [theirs];
  await openApp();
  await untilSaved('Study leave');
  const late = {};
  late.promise = new Promise((resolve) => (late.resolve = resolve));
  standIn.on('GET /leave-requests', () => late.promise);
  await press('History', 'tab');
  clearPhotos.mockClear();
  await act(signOut);
  expect(clearPhotos).toHaveBeenCalled();
  await throttledSaves();
  expect(await savedData()).toBeNull();

  standIn.data.me = user(colleague);
  standIn.data.balances = [balance({ remaining: 3 })];
  standIn.on('GET /leave-requests', () => page([]));
  await signInWithPassword();
  await choosePin('246802');
  await screen.findByText('3 days remaining');
  late.resolve(page([theirs]));
  await throttledSaves();
  await act(async () => device.setConnected(false));
  await press('History', 'tab');
  await screen.findByText('No leave requests yet');
  expect(await savedData()).toContain('Imani Cole');
  expect(await savedData()).not.toMatch(/Study leave|Tomas Reyes/);
});

test("a late 401 for the last session does not end the next user's", async () => {
  await openApp();
  standIn.refuse('late', { code: 'unauthenticated', message: 'Sign in again' });
  let release;
  const held = new Promise((resolve) => (release = resolve));
  standIn.on('GET /leave-requests', (call) => held.then(() => standIn.routes.late(call)));
  await press('History', 'tab');
  await act(signOut);
  standIn.on('GET /leave-requests', () => page([]));
  await signInWithPassword();
  await heading('Enter your PIN');
  release();
  await throttledSaves();
  expect(device.keychain.has('session')).toBe(true);
});

test.each([
  ['holds junk', () => ['session', 'keys'].forEach((key) => device.keychain.set(key, '{"tok'))],
  ['holds another shape', () => device.keychain.set('session', '{"token":1}')],
  ['cannot be read', () => jest.spyOn(device.keychain, 'get').mockImplementation(keystoreFailure)],
])('a secret store that %s starts at sign-in, which works', async (_, damage) => {
  await installSession();
  damage();
  await coldStart();
  await signInWithPassword();
  await heading('Enter your PIN');
});

test('a secret store that cannot be written says so at sign-in', async () => {
  await saveServerAddress(SERVER);
  jest.spyOn(device.keychain, 'set').mockImplementation(keystoreFailure);
  await coldStart();
  await signInWithPassword();
  await screen.findByText(/^This device could not store your sign-in/);
});

test('secrets left by an earlier install are cleared', async () => {
  await installSession();
  await AsyncStorage.clear();
  await coldStart();
  expect([...device.keychain]).toEqual([['keys', '']]);
});
