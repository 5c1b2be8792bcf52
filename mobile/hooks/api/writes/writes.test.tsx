import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { coldStart, enterPin, openApp, pickDate, press, type } from '@/testing/app-driver';
import { device } from '@/testing/device';
import { leaveRequest } from '@/testing/fixtures';
import { standIn } from '@/testing/stand-in';

const SUBMIT = 'POST /leave-requests';
const SETTLE = 'POST /writes/settle';
const CANCEL = 'POST /leave-requests/:id/cancel';
const UNCONFIRMED = 'This may have been saved';
const NOT_SAVED = 'Not saved. It did not get through.';

const stores = ({ data }) => ({ items: (data.leaveRequests = [leaveRequest(1)]) });
const keysSent = () =>
  standIn.callsTo(SUBMIT).map(({ config }) => config.headers['Idempotency-Key']);
const setConnected = (connected) => act(async () => device.setConnected(connected));

async function fillIn() {
  await openApp();
  await press('New leave');
  await pickDate('Start date', new Date(2027, 2, 8));
  await type('Reason', 'Family visit');
}

/** Holds a route's answer back. Gives the function that lets it through. */
function holdBack(route, answer) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  standIn.on(route, (call) => released.then(() => answer(call)));
  return () => act(async () => release());
}

/** Submits while the server answers reads, but not the question of what became of the write. */
async function submitUnconfirmed() {
  const settle = standIn.routes[SETTLE];
  standIn.timeOut(SETTLE);
  await press('Submit request');
  await screen.findByText(UNCONFIRMED);
  await setConnected(false);
  await setConnected(true);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled());
  return () => standIn.on(SETTLE, settle);
}

test('a write that never arrived is called not saved, and is sent again only by a tap', async () => {
  standIn.timeOut(SUBMIT);
  await fillIn();
  await press('Submit request');
  expect(await screen.findByText(NOT_SAVED)).toBeOnTheScreen();
  expect(screen.queryByText(UNCONFIRMED)).toBeNull();
  expect(standIn.callsTo(SETTLE).map(({ body }) => body.key)).toEqual(keysSent());
  expect(keysSent()).toHaveLength(1);

  standIn.on(SUBMIT, stores);
  await press('Retry');
  expect(await screen.findByText('Request submitted')).toBeOnTheScreen();
  expect(new Set(keysSent()).size).toBe(2);
});

test('edited input is not sent while the first write is unconfirmed, nor once it was saved', async () => {
  standIn.loseReply(SUBMIT, stores);
  await fillIn();
  const letServerTell = await submitUnconfirmed();
  await type('Reason', 'Something else');
  await press('Submit request');
  expect(await screen.findByText(UNCONFIRMED)).toBeOnTheScreen();

  letServerTell();
  await press('Submit request');
  expect(await screen.findByText(/^What you sent first was saved/)).toBeOnTheScreen();
  expect(await screen.findByText('Submitted by Tomas Reyes')).toBeOnTheScreen();
  expect(keysSent()).toHaveLength(1);
});

test('edited input is sent once the first write is known to be lost', async () => {
  standIn.timeOut(SUBMIT);
  await fillIn();
  const letServerTell = await submitUnconfirmed();
  await type('Reason', 'Something else');
  letServerTell();
  standIn.on(SUBMIT, stores);
  await press('Submit request');
  expect(await screen.findByText('Request submitted')).toBeOnTheScreen();
  expect(standIn.callsTo(SUBMIT).map(({ body }) => body.reason)).toEqual([
    'Family visit',
    'Something else',
  ]);
});

test('fields are locked while sending, and a refusal reaches someone who has left', async () => {
  standIn.refuse(SUBMIT, { code: 'overlap', message: 'These dates overlap' });
  const answer = holdBack(SUBMIT, standIn.routes[SUBMIT]);
  await fillIn();
  await press('Submit request');
  expect(screen.getByRole('button', { name: /^Start date/ })).toBeDisabled();
  await act(async () => screen.getByLabelText('Reason').props.onChangeText('Something else'));
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Family visit');

  await press('Close');
  expect(screen.getByText(new RegExp(`^${UNCONFIRMED}`))).toBeOnTheScreen();
  await press('Close anyway');
  await answer();
  expect(await screen.findByText(/was not submitted\. These dates overlap$/)).toBeOnTheScreen();
});

test('a write that was under way when the app closed is settled after the next start', async () => {
  holdBack(SUBMIT, stores);
  await fillIn();
  await press('Submit request');
  standIn.receipts.set(keysSent()[0], stores(standIn));
  await coldStart();
  await enterPin();
  expect(await screen.findByText('Request submitted')).toBeOnTheScreen();

  await coldStart();
  await enterPin();
  await screen.findByText(/days? remaining/);
  expect(standIn.callsTo(SETTLE)).toHaveLength(1);
  expect(keysSent()).toHaveLength(1);
});

test('offline, an open question cannot send, and neither can the keyboard', async () => {
  standIn.data.leaveRequests = [leaveRequest(1)];
  await openApp();
  await press(/^History/, 'tab');
  await press(/^Annual leave/);
  await press('Cancel request');
  await setConnected(false);
  expect(screen.getByRole('button', { name: 'Yes, cancel it' })).toBeDisabled();
  expect(standIn.callsTo(CANCEL)).toEqual([]);

  await press('Keep request');
  await press('Back');
  await press('Profile', 'tab');
  await press('Edit profile');
  await type('Display name', 'Tom');
  await act(async () => fireEvent(screen.getByLabelText(/^Phone/), 'submitEditing'));
  expect(screen.queryByText(UNCONFIRMED)).toBeNull();
});
