import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { openApp, press } from '@/testing/app-driver';
import { device } from '@/testing/device';

jest.mock('@/components/ui/tab-role', () => jest.requireActual('../components/ui/tab-role'));

const OFFLINE = 'Offline, showing saved data';
const timesSpoken = (message) =>
  AccessibilityInfo.announceForAccessibility.mock.calls.filter(([said]) => said === message).length;

function tab(name, position) {
  return Platform.OS === 'ios'
    ? screen.getByRole('button', { name, value: { text: `tab, ${position}` } })
    : screen.getByRole('tab', { name });
}

test("tabs are announced as tabs, in each platform's way", async () => {
  await openApp();
  expect(tab('Home', '1 of 4')).toBeSelected();
  await act(async () => device.openLink('employee-leave://app/history'));
  await screen.findByText('No leave requests yet');
  expect(tab('History', '2 of 4')).toBeSelected();
  expect(tab('Approved', '3 of 5')).not.toBeSelected();
});

test('going offline is spoken once, however many screens are mounted', async () => {
  await openApp();
  await press('New leave');
  await act(async () => device.setConnected(false));
  expect(timesSpoken(OFFLINE)).toBe(1);
});

test('a refused field speaks its error when it is reached', async () => {
  await openApp();
  await press('New leave');
  await press('Submit request');
  await waitFor(() =>
    expect(screen.getByLabelText('Reason').props.accessibilityHint).toMatch(/^Error: .*required/),
  );
});
