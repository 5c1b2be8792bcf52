import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { endSession } from '@/hooks/auth/session';
import { coldStart, enterPin, openApp, press, type } from '@/testing/app-driver';
import { device } from '@/testing/device';
import { colleague, user } from '@/testing/fixtures';
import { expoImage, picker, pictures } from '@/testing/pictures';
import { confirmPhoto, openEditor, pick, returnToApp } from '@/testing/profile-driver';
import { standIn } from '@/testing/stand-in';

const UPLOAD = 'POST /me/photo';
const sentPicture = jest.fn();

beforeEach(() => {
  standIn.on(UPLOAD, ({ data, body }) => {
    sentPicture(pictures.files.get(body.getParts()[0].uri));
    return (data.me = { ...data.me, photoUrl: '/photos/new' });
  });
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['Choose from library', picker.launchImageLibraryAsync],
  ['Take photo', picker.launchCameraAsync],
])('%s crops, shrinks and uploads a file, then deletes it', async (source, launch) => {
  await openEditor();
  await pick(source);
  await confirmPhoto('Photo updated');

  expect(launch).toHaveBeenCalledWith(
    expect.objectContaining({ allowsEditing: true, aspect: [1, 1] }),
  );
  const [{ body, config }] = standIn.callsTo(UPLOAD);
  expect(config.headers['Content-Type']).toBe('multipart/form-data');
  expect(body.getParts()).toMatchObject([
    { fieldName: 'photo', uri: expect.stringMatching(/^file:.*\.webp$/), type: 'image/webp' },
  ]);
  expect(sentPicture.mock.lastCall[0]).toMatchObject({ width: 512, height: 512 });
  expect(pictures.left()).toEqual([]);
});

test('an oblong picture loses its sides, and one that compresses badly still fits', async () => {
  picker.launchImageLibraryAsync.mockImplementation(async () =>
    pictures.picked({ width: 8064, height: 6048, bytesPerPixel: 2 }),
  );
  await openEditor();
  await pick();
  await confirmPhoto('Photo updated');
  const { size, crop } = sentPicture.mock.lastCall[0];
  expect(size).toBeLessThanOrEqual(300_000);
  expect(crop).toEqual({ originX: 64, originY: 0, width: 384, height: 384 });
  expect(pictures.left()).toEqual([]);
});

test.each([
  ['Choose from library', picker.requestMediaLibraryPermissionsAsync, /access to your photos/],
  ['Take photo', picker.requestCameraPermissionsAsync, /access to the camera/],
])('%s without permission offers Settings', async (source, ask, hint) => {
  ask.mockResolvedValue({ granted: false, canAskAgain: false });
  await openEditor();
  await pick(source);
  expect(await screen.findByText(hint)).toBeOnTheScreen();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('limited access opens the library, and cancelling there is silent', async () => {
  const limited = { granted: true, accessPrivileges: 'limited' };
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(limited);
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await openEditor();
  await pick();
  expect(picker.launchImageLibraryAsync).toHaveBeenCalled();
  expect(screen.queryByText(/Settings|Try again|New photo/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Add photo' })).toBeEnabled();
});

test('a damaged picture is refused, and no copy stays', async () => {
  picker.launchImageLibraryAsync.mockImplementation(async () => pictures.picked({ damaged: true }));
  await openEditor();
  await pick();
  expect(await screen.findByText(/damaged or incomplete/)).toBeOnTheScreen();
  expect(pictures.left()).toEqual([]);
});

test('a pick that took long enough to lock the app waits behind the lock', async () => {
  picker.launchCameraAsync.mockImplementation(async () => {
    device.setAppState('background');
    const now = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => now() + 6 * 60_000);
    device.setAppState('active');
    return pictures.picked();
  });
  await openEditor();
  await pick('Take photo');
  await screen.findByText('Enter your PIN');
  expect(screen.queryByRole('button', { name: 'Use photo' })).toBeNull();
  await enterPin();
  await confirmPhoto('Photo updated');
});

describe('when the phone ends the app', () => {
  async function endBehindPicker() {
    picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
    await openEditor();
    await type('Display name', 'Tomas Kovac');
    await pick('Take photo');
    picker.getPendingResultAsync.mockResolvedValueOnce(pictures.picked());
    await coldStart();
  }

  test('behind the picker, the pick and the typing come back', async () => {
    await endBehindPicker();
    await enterPin();
    await confirmPhoto('Photo updated');
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Tomas Kovac');
  });

  test('they never come back to another user', async () => {
    await endBehindPicker();
    await act(() => endSession());
    standIn.data.me = user(colleague);
    await openApp();
    await waitFor(() => expect(picker.getPendingResultAsync).toHaveBeenCalledTimes(2));
    expect(screen.queryByText(/New photo|Edit profile/)).toBeNull();
    expect([...pictures.files.values()].join()).not.toContain('Kovac');
    expect(pictures.left()).toEqual([]);
  });

  test('a photo that failed is offered again, until it is discarded', async () => {
    standIn.timeOut(UPLOAD);
    await openEditor();
    await pick();
    await confirmPhoto();
    await returnToApp();
    await screen.findByRole('button', { name: 'Retry upload' });

    await coldStart();
    await enterPin();
    await screen.findByRole('button', { name: 'Use photo' });
    await press('Close');
    await press('Discard');
    expect(pictures.left()).toEqual([]);
  });
});

test('signing out asks about an unsent photo, then leaves no picture behind', async () => {
  standIn.refuse(UPLOAD, { code: 'bad_photo', message: 'This file is empty' });
  await openEditor();
  await pick();
  await confirmPhoto();
  await screen.findByText('Photo not saved. This file is empty');
  expect(pictures.left()).toHaveLength(1);

  expoImage.Image.clearDiskCache.mockClear();
  await press('Close');
  await press('Sign out');
  expect(screen.getByText(/^Your new photo may not have arrived/)).toBeOnTheScreen();
  await press('Yes, sign out');
  await waitFor(() => expect([...pictures.files.keys()]).toEqual([]));
  expect(expoImage.Image.clearDiskCache).toHaveBeenCalled();
});
