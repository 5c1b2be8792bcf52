import { act, screen } from '@testing-library/react-native';

import { openApp, press } from '@/testing/app-driver';
import { device } from '@/testing/device';
import { balance, employee, leaveApproval, user } from '@/testing/fixtures';
import { standIn } from '@/testing/stand-in';

test('shows the balance as the server gives it', async () => {
  standIn.data.balances = [balance({ entitledDays: 15, used: 3, remaining: 12, reserved: 5 })];
  await openApp();
  expect(screen.getByText('12 days remaining')).toBeOnTheScreen();
  expect(screen.getByText('7 available · 5 reserved · 3 used')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /Approvals/ })).toBeNull();
});

test('refreshes on focus and on returning to the foreground', async () => {
  await openApp();
  await press('History', 'tab');
  standIn.data.balances = [balance({ remaining: 7 })];
  await press('Home', 'tab');
  expect(await screen.findByText('7 days remaining')).toBeOnTheScreen();

  standIn.data.balances = [balance({ remaining: -1.5 })];
  await act(async () => device.setAppState('background'));
  await act(async () => device.setAppState('active'));
  expect(await screen.findByText('−1.5 days remaining')).toBeOnTheScreen();
});

test('a superior sees how many items wait, and the badge follows any tab change', async () => {
  standIn.data.me = user(employee, { role: 'superior', hasReports: true });
  standIn.data.approvals = [leaveApproval(1)];
  await openApp();
  expect(await screen.findByRole('tab', { name: 'Approvals, 1 waiting' })).toBeOnTheScreen();

  standIn.data.approvals.push(leaveApproval(2));
  await press('History', 'tab');
  expect(await screen.findByRole('tab', { name: 'Approvals, 2 waiting' })).toBeOnTheScreen();
});

test('a balance that could not be refreshed says when it is from', async () => {
  await openApp();
  expect(screen.queryByText(/^As of/)).toBeNull();
  standIn.timeOut('GET /balance');
  await press('History', 'tab');
  await press('Home', 'tab');
  expect(await screen.findByText(/^As of/)).toBeOnTheScreen();
  expect(screen.getByText('12 days remaining')).toBeOnTheScreen();
});

test('a year without days says why', async () => {
  standIn.data.balances = [balance({ entitledDays: 0, remaining: 0 })];
  await openApp();
  expect(screen.getByText('No allowance is set for 2027')).toBeOnTheScreen();
});
