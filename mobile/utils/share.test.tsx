import { openApp } from '@/testing/app-driver';
import { device } from '@/testing/device';
import { goAway } from '@/testing/device-driver';
import { pictures } from '@/testing/pictures';
import { act } from '@testing-library/react-native';

import { endSession } from '@/hooks/auth/session';

import { shareFile } from './share';

const file = {
  name: 'leave.csv',
  bytes: Uint8Array.of(65),
  mimeType: 'text/csv',
  UTI: 'public.text',
};
const isKept = () => [...pictures.files.keys()].some((uri) => uri.endsWith(file.name));

jest.useFakeTimers();

beforeEach(async () => {
  await openApp();
  await shareFile(file);
});

test('a shared file waits for the chosen app to read it, but not beyond the lock', async () => {
  expect(device.sharedFiles).toEqual([file]);
  await goAway(() => jest.advanceTimersByTime(60_000));
  expect(isKept()).toBe(true);
  await goAway(() => jest.advanceTimersByTime(5 * 60_000));
  expect(isKept()).toBe(false);
});

test('signing out deletes a shared file', async () => {
  await act(() => endSession());
  expect(isKept()).toBe(false);
});
