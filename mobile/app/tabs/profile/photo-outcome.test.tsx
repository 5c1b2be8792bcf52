import { act, screen, waitFor } from '@testing-library/react-native';
import { CanceledError } from 'axios';

import { press } from '@/testing/app-driver';
import { device } from '@/testing/device';
import { pictures } from '@/testing/pictures';
import {
  chooseInPhotoMenu,
  confirmPhoto,
  openEditor,
  pick,
  returnToApp,
} from '@/testing/profile-driver';
import { standIn } from '@/testing/stand-in';

const UPLOAD = 'POST /me/photo';
const MAY_BE_SAVED = 'This may have been saved';

const storing =
  (photoUrl) =>
  ({ data }) =>
    (data.me = { ...data.me, photoUrl });
const store = storing('/photos/new');

const untilCancelled = ({ config }) =>
  new Promise((_, reject) =>
    config.signal.addEventListener('abort', () => reject(new CanceledError())),
  );

async function sendPhoto() {
  await openEditor();
  await pick();
  await confirmPhoto();
}

test('an upload whose reply is lost cannot be discarded, and turns out to be saved', async () => {
  standIn.loseReply(UPLOAD, store);
  await sendPhoto();
  await screen.findByText(MAY_BE_SAVED);
  expect(screen.queryByText(/Discard photo|not saved/)).toBeNull();

  await returnToApp();
  await screen.findByText('Photo updated');
  expect(screen.queryByText(MAY_BE_SAVED)).toBeNull();
  expect(await screen.findByRole('button', { name: 'Change photo' })).toBeEnabled();
  expect(standIn.callsTo(UPLOAD)).toHaveLength(1);
});

test('a cancelled upload keeps the picture for Retry', async () => {
  standIn.on(UPLOAD, untilCancelled);
  await sendPhoto();
  await press('Cancel upload');
  await screen.findByText('Photo not saved. You cancelled the upload.');
  expect(pictures.left()).toHaveLength(1);

  standIn.on(UPLOAD, store);
  await press('Retry upload');
  await screen.findByText('Photo updated');
  expect(pictures.left()).toEqual([]);
});

test('cancelling an upload that has arrived says so', async () => {
  standIn.on(UPLOAD, (call) => {
    standIn.receipts.set(call.config.headers.get('Idempotency-Key'), store(call));
    return untilCancelled(call);
  });
  await sendPhoto();
  await press('Cancel upload');
  await screen.findByText(/^Too late to cancel/);
  expect(screen.queryByText('Discard photo')).toBeNull();
});

test('a photo confirmed offline is not sent, and can be discarded', async () => {
  await openEditor();
  await pick();
  await act(async () => device.setConnected(false));
  await confirmPhoto();
  expect(screen.getByRole('button', { name: 'Retry upload' })).toBeDisabled();
  await press('Discard photo');
  expect(pictures.left()).toEqual([]);
});

test.each([
  ['reply', (route) => standIn.loseReply(route, storing(null)), /^Photo removed/, 'Add photo'],
  ['request', (route) => standIn.timeOut(route), /^Your photo was not removed/, 'Change photo'],
])('a removal whose %s is lost is settled once the server is back', async (_, fail, told, name) => {
  standIn.data.me.photoUrl = '/photos/old';
  fail('DELETE /me/photo');
  await openEditor();
  await chooseInPhotoMenu('Remove photo', 'Remove');
  await screen.findByText(MAY_BE_SAVED);
  expect(screen.getByRole('button', { name: 'Change photo' })).toBeDisabled();

  await returnToApp();
  await screen.findByText(told);
  expect(screen.queryByText(/may have been saved|cannot be reached/)).toBeNull();
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
});
