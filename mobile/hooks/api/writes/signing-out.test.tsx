import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { coldStart, enterPin, openApp, pickDate, press, type } from '@/testing/app-driver';
import { choosePin, heading, signInWithPassword } from '@/testing/device-driver';
import { colleague, leaveRequest, user } from '@/testing/fixtures';
import { standIn } from '@/testing/stand-in';

const SUBMIT = 'POST /leave-requests';
const SETTLE = 'POST /writes/settle';
const WARNING = /^You have not been told yet whether a change was saved/;
const submitted = { items: [leaveRequest(1)] };

afterEach(() => jest.restoreAllMocks());

/** Leaves the leave form while its write has no answer. Gives ways for the server to go on. */
async function submitAndLeave() {
  let answer;
  standIn.on(SUBMIT, () => new Promise((resolve) => (answer = resolve)));
  await openApp();
  await press('New leave');
  await pickDate('Start date', new Date(2027, 2, 8));
  await type('Reason', 'Family visit');
  await press('Submit request');
  await press('Close');
  await press('Close anyway');
  const key = standIn.callsTo(SUBMIT)[0].config.headers['Idempotency-Key'];
  return {
    store: () => standIn.receipts.set(key, submitted),
    reply: () => act(async () => answer(submitted)),
  };
}

async function askToSignOut() {
  await press('Profile', 'tab');
  await press('Sign out');
  await screen.findByText('Sign out?');
}

async function confirmSignOut() {
  await press('Yes, sign out');
  await heading('Sign in');
}

async function signInAgain() {
  await signInWithPassword();
  await heading('Enter your PIN');
  await enterPin();
  await screen.findByText(/days? remaining/);
}

test('signing out warns of a write under way, and the next sign-in tells its outcome once', async () => {
  const server = await submitAndLeave();
  await askToSignOut();
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
  await confirmSignOut();
  server.store();
  await server.reply();
  expect(screen.queryByText('Request submitted')).toBeNull();

  await coldStart();
  await signInAgain();
  expect(await screen.findByText('Request submitted')).toBeOnTheScreen();
  await askToSignOut();
  expect(screen.queryByText(WARNING)).toBeNull();
  await confirmSignOut();
  await signInAgain();
  expect(standIn.callsTo(SETTLE)).toHaveLength(1);
});

test('the outcome waits for its own user while a colleague has the phone', async () => {
  const sender = standIn.data.me;
  await submitAndLeave();
  await askToSignOut();
  await confirmSignOut();

  standIn.data.me = user(colleague);
  await signInWithPassword();
  await choosePin('246802');
  await askToSignOut();
  expect(screen.queryByText(WARNING)).toBeNull();
  expect(standIn.callsTo(SETTLE)).toEqual([]);
  await confirmSignOut();

  standIn.data.me = sender;
  await signInAgain();
  expect(await screen.findByText(/^Your leave request was not submitted/)).toBeOnTheScreen();
});

test('an outcome that was learnt behind the lock outlasts "Not you?"', async () => {
  (await submitAndLeave()).store();
  await coldStart();
  await waitFor(() => expect(standIn.callsTo(SETTLE)).toHaveLength(1));
  await press('Not you?');
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
  await confirmSignOut();
  await signInAgain();
  expect(await screen.findByText('Request submitted')).toBeOnTheScreen();
});

test('a write too old for the server to remember is dropped, not called unsaved', async () => {
  await submitAndLeave();
  await askToSignOut();
  await confirmSignOut();
  const now = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 31 * 24 * 3600_000);
  await signInAgain();
  expect(standIn.callsTo(SETTLE)).toEqual([]);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain('write');
});
