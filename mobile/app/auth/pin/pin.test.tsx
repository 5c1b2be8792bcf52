import { screen, waitFor } from '@testing-library/react-native';

import { checkPin, pinStatus } from '@/hooks/auth/pin';
import { saveServerAddress } from '@/hooks/auth/server-address';
import { coldStart, enterPin, installSession, openApp, PIN, press } from '@/testing/app-driver';
import { crypto, device } from '@/testing/device';
import {
  choosePin,
  enterWrongPins,
  heading,
  savedData,
  signInWithPassword,
} from '@/testing/device-driver';
import { employee } from '@/testing/fixtures';
import { SERVER, standIn } from '@/testing/stand-in';

const PIN_KEY = `pin.${employee.id}`;
const home = () => screen.findByText('12 days remaining');

afterEach(() => jest.restoreAllMocks());

test('the first sign-in sets a PIN, refuses a mismatch, and stores only a salted hash', async () => {
  await saveServerAddress(SERVER);
  await coldStart();
  await signInWithPassword();
  await heading('Choose a PIN');
  await enterPin('111111');
  await enterPin('111112');
  expect(screen.getByText('The PINs did not match. Start again.')).toBeOnTheScreen();

  // A one-time code is spent by now, so a restart must not cost the session.
  await coldStart();
  await choosePin();
  await home();
  const { salt, hash } = JSON.parse(device.keychain.get(PIN_KEY));
  expect(hash).toBe(await crypto.digestStringAsync('sha256', `${salt}:${PIN}`));
  expect(salt).toHaveLength(36);
  expect(JSON.stringify(standIn.calls.map(({ body }) => body))).not.toMatch(`${PIN}|${hash}`);
});

test('check 8: five wrong PINs return to full sign-in, and then to PIN set-up', async () => {
  await installSession();
  await coldStart();
  await enterWrongPins(1);
  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  await enterWrongPins(4);
  await heading('Sign in');
  expect(screen.getByText(/^Too many wrong PINs/)).toBeOnTheScreen();
  expect(standIn.callsTo('POST /auth/sign-out')).toHaveLength(1);
  expect([...device.keychain.keys()]).toEqual(['keys']);
  expect(await savedData()).toBeNull();

  await signInWithPassword();
  await heading('Choose a PIN');
});

test('a restart after four wrong PINs leaves one try, and the right PIN restores five', async () => {
  await installSession();
  await coldStart();
  await enterWrongPins(4);
  await coldStart();
  await screen.findByText('1 try left.');
  expect(screen.queryByText(/Wrong PIN/)).toBeNull();
  await enterPin();
  await home();
  expect((await pinStatus(employee.id)).triesLeft).toBe(5);
});

test('a try is counted before it is checked', async () => {
  await installSession();
  const hashing = jest.spyOn(crypto, 'digestStringAsync').mockReturnValue(new Promise(() => {}));
  void checkPin(employee.id, PIN);
  await waitFor(() => expect(hashing).toHaveBeenCalled());
  expect((await pinStatus(employee.id)).triesLeft).toBe(4);
});

/** What the keychain held before and after each of its changes: all that a kill could leave. */
async function keychainStatesDuring(steps) {
  const states = [];
  for (const method of ['set', 'delete']) {
    jest.spyOn(device.keychain, method).mockImplementation(function (...args) {
      Map.prototype[method].apply(this, args);
      states.push([...this]);
    });
  }
  await steps();
  await heading('Sign in');
  jest.restoreAllMocks();
  return states;
}

test.each([
  ['the last wrong PIN', 4, () => enterWrongPins(1), 3],
  ['"Forgot your PIN?"', 0, () => press('Forgot your PIN?').then(() => press('Yes, sign out')), 2],
])('a kill at any point of %s ends in sign-in and PIN set-up', async (_, wrong, steps, count) => {
  await installSession();
  await coldStart();
  await enterWrongPins(wrong);
  const states = await keychainStatesDuring(steps);
  expect(states).toHaveLength(count);

  for (const state of states) {
    device.keychain.clear();
    state.forEach(([key, value]) => device.keychain.set(key, value));
    await coldStart();
    await heading('Sign in');
    await signInWithPassword();
    await heading('Choose a PIN');
  }
});

test('"Not you?" hands the phone over, and keeps the PIN and its count', async () => {
  await installSession();
  await coldStart();
  await enterWrongPins(2);
  await press('Not you?');
  expect(device.keychain.has('session')).toBe(true);
  await press('Yes, sign out');
  await signInWithPassword();
  await screen.findByText('3 tries left.');
  await enterPin();
  await home();
});

test.each(['{"hash', 'null', '{}', '{"hash":null}'])(
  'a PIN damaged to %s ends the session and offers no set-up',
  async (junk) => {
    await installSession();
    device.keychain.set(PIN_KEY, junk);
    await coldStart();
    await screen.findByText(/^Your PIN no longer works/);
    expect(device.keychain.has('session')).toBe(false);
  },
);

async function openChangePin() {
  await openApp();
  await press('Profile', 'tab');
  await press(/Change PIN/);
  await heading('Current PIN');
}

test('Change PIN needs the old one, and then only the new one unlocks', async () => {
  await openChangePin();
  await enterPin();
  await choosePin('246802', 'Choose a new PIN');
  await screen.findByText('PIN changed');
  await coldStart();
  await enterPin();
  await screen.findByText('Wrong PIN. 4 tries left.');
  await enterPin('246802');
  await home();
});

test('Change PIN shares its count with the lock', async () => {
  await openChangePin();
  await enterWrongPins(3);
  await coldStart();
  await screen.findByText('2 tries left.');
  await enterWrongPins(2);
  await heading('Sign in');
});
