import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';

import { confirmSuccess } from '@/components/ui/Toast';
import { coldStart, enterPin, installSession, openApp, press, type } from '@/testing/app-driver';
import { device } from '@/testing/device';
import { goAway, heading, untilSaved } from '@/testing/device-driver';
import { leaveRequest } from '@/testing/fixtures';
import { standIn } from '@/testing/stand-in';

const MINUTE = 60_000;
const lock = () => screen.queryByRole('heading', { name: 'Enter your PIN' });
const setClockBy = (milliseconds) => jest.setSystemTime(Date.now() + milliseconds);
const lockByAbsence = () => goAway(() => setClockBy(5 * MINUTE));
const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openForm() {
  await openApp();
  await press(/New leave/);
  await screen.findByLabelText('Reason');
}

test('a cold start shows the lock alone, also offline', async () => {
  await openApp();
  await untilSaved('"remaining":12');
  device.setConnected(false);
  await coldStart();
  await screen.findByText('12 days remaining', { includeHiddenElements: true });
  expect(screen.queryByText('12 days remaining')).toBeNull();
  expect(screen.queryByRole('tab')).toBeNull();
  await enterPin();
  expect(screen.getByText('12 days remaining')).toBeOnTheScreen();
});

test('the app locks after five minutes in the background, and no sooner', async () => {
  await openApp();
  await goAway(() => setClockBy(5 * MINUTE - 1000));
  await goAway(() => setClockBy(5 * MINUTE - 1000));
  expect(lock()).toBeNull();
  await lockByAbsence();
  expect(lock()).toBeOnTheScreen();
});

test.each([
  ['to before it left', () => setClockBy(-1000)],
  [
    'to hide a long absence',
    () => {
      jest.advanceTimersByTime(20 * MINUTE);
      setClockBy(-19 * MINUTE);
    },
  ],
])('a clock set back %s locks', async (_, meanwhile) => {
  await openApp();
  await goAway(meanwhile);
  expect(lock()).toBeOnTheScreen();
});

test('the app and an open sheet are blank from the moment of leaving', async () => {
  await openForm();
  await type('Reason', 'Hospital visit');
  await press('Close');
  await heading('Discard your changes?');
  const covers = () => screen.queryAllByTestId('away-cover', { includeHiddenElements: true });
  await act(async () => device.setAppState('inactive'));
  expect(covers()).toHaveLength(2);
  await act(async () => device.setAppState('active'));
  expect(covers()).toHaveLength(0);
});

test('a half-filled form and its sheet hide under the lock, and come back', async () => {
  await openForm();
  await type('Reason', 'Hospital visit');
  await press('Close');
  await lockByAbsence();
  expect(screen.queryByLabelText('Reason')).toBeNull();
  const windows = screen
    .UNSAFE_queryAllByType(Modal)
    .filter(({ props }) => props.visible !== false);
  expect(windows).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  await enterPin();
  await press('Keep editing');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Hospital visit');
});

test('the back button does nothing under the lock', async () => {
  await openForm();
  await lockByAbsence();
  await act(async () => device.pressBack());
  await enterPin();
  expect(screen.getByLabelText('Reason')).toBeOnTheScreen();
  await act(async () => device.pressBack());
  expect(screen.queryByLabelText('Reason')).toBeNull();
});

test('a link that wakes the app waits for the PIN', async () => {
  const request = leaveRequest(1);
  standIn.data.leaveRequests = [request];
  await openApp();
  await goAway(() => {
    setClockBy(5 * MINUTE);
    device.openLink(`employee-leave://app/requests/${request.id}`);
  });
  await heading('Enter your PIN');
  expect(screen.queryByText('Family visit', { includeHiddenElements: true })).toBeNull();
  await enterPin();
  await screen.findByText('Family visit');
});

test('only the lock speaks while it shows', async () => {
  await openApp();
  await press('History', 'tab');
  standIn.refuse('GET /leave-requests', { code: 'internal', message: 'History failed' });
  await lockByAbsence();
  await screen.findByText('History failed', { includeHiddenElements: true });
  await act(async () => confirmSuccess('Request submitted'));
  await enterPin('000000');
  expect(spoken()).toEqual(['Wrong PIN. 4 tries left.']);
  await enterPin();
  await waitFor(() => expect(spoken()).toContain('Request submitted'));
});

test('a confirmation that comes after sign-out is not shown to the next user', async () => {
  await installSession();
  confirmSuccess('Request submitted');
  await coldStart();
  await enterPin();
  expect(screen.queryByText('Request submitted')).toBeNull();
});
