import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { coldStart, enterPin, installSession, openApp, press } from '@/testing/app-driver';
import { device, netInfo } from '@/testing/device';
import { untilSaved } from '@/testing/device-driver';
import { balance, leaveRequest } from '@/testing/fixtures';
import { standIn } from '@/testing/stand-in';

const BANNER = 'Offline, showing saved data';
const [netInfoSettings] = netInfo.configure.mock.lastCall;
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const never = () => new Promise(() => {});

const fromProxy =
  (status, data) =>
  ({ config }) =>
    Promise.reject(new AxiosError('', AxiosError.ERR_BAD_RESPONSE, config, {}, { status, data }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("netinfo's own check, which calls another host, is off", () => {
  expect(netInfoSettings.reachabilityShouldRun()).toBe(false);
});

test('check 9: in airplane mode History shows saved items and the banner, and submit is disabled', async () => {
  standIn.data.leaveRequests = [leaveRequest(1)];
  await openApp();
  await act(async () => device.setConnected(false));
  await press('History', 'tab');
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  expect(screen.getByText('Annual leave')).toBeOnTheScreen();
  await press('Home', 'tab');
  await press(/New leave/);
  expect(await screen.findByRole('button', { name: 'Submit request' })).toBeDisabled();

  await act(async () => device.setConnected(true));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Submit request' })).toBeEnabled());
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('a cold start offline shows the saved balance with its time, then recovers', async () => {
  await openApp();
  await untilSaved('"remaining":12');
  device.setConnected(false);
  standIn.data.balances = [balance({ remaining: 7 })];
  await coldStart();
  await enterPin();
  await screen.findByText('12 days remaining');
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  expect(screen.getByText(/^As of/)).toBeOnTheScreen();

  await act(async () => device.setConnected(true));
  await screen.findByText('7 days remaining');
  expect(screen.queryByText(/^As of|^Offline/)).toBeNull();
});

test.each([
  ['nothing', null],
  ['junk', '{"timestamp":'],
])('offline with %s saved is a state of its own', async (_, stored) => {
  // The library logs junk in development.
  const quiet = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockReturnValue());
  await installSession();
  if (stored) await AsyncStorage.setItem('saved-data', stored);
  device.setConnected(false);
  await coldStart();
  await enterPin();
  await screen.findByText('Nothing saved on this device yet');
  await act(async () => device.setConnected(true));
  await screen.findByText('12 days remaining');
  quiet.forEach((spy) => spy.mockRestore());
});

test.each([
  ['a timeout', (route) => standIn.timeOut(route)],
  ['a 503', (route) => standIn.refuse(route, { code: 'unavailable', message: 'No database' })],
  ["a proxy's 502", (route) => standIn.on(route, fromProxy(502, '<h1>Bad Gateway</h1>'))],
  ['a 502 in JSON', (route) => standIn.on(route, fromProxy(502, { code: 502, message: 'Down' }))],
  ['a Wi-Fi login page', (route) => standIn.on(route, () => '<html>')],
])('%s on one read means offline, without flapping, until it is answered', async (_, fail) => {
  await openApp();
  await press('History', 'tab');
  const changes = [];
  const stop = onlineManager.subscribe((online) => changes.push(online));
  fail('GET /balance');
  await press('Home', 'tab');
  await screen.findByText(BANNER);
  await pass(10_000);
  expect(changes).toEqual([false]);

  standIn.on('GET /balance', () => balance({ remaining: 7 }));
  await screen.findByText('7 days remaining');
  expect(changes).toEqual([false, true]);
  stop();
});

test('a saved balance says how old it is until the server confirms it', async () => {
  await openApp();
  await untilSaved('"remaining":12');
  standIn.on('GET /balance', never);
  await coldStart();
  await screen.findByText('12 days remaining', { includeHiddenElements: true }, { interval: 1 });
  expect(screen.getByText(/^As of/, { includeHiddenElements: true })).toBeTruthy();
});

test('after a change, neither the old balance nor an answer from before it passes as fresh', async () => {
  const request = leaveRequest(1);
  standIn.data.leaveRequests = [request];
  standIn.on('POST /leave-requests/:id/cancel', () => ({ ...request, status: 'Cancelled' }));
  await openApp();
  await press('History', 'tab');
  const waiting = [];
  standIn.on('GET /balance', () => new Promise((resolve) => waiting.push(resolve)));
  await press('Home', 'tab');
  const fromBefore = waiting.splice(0);
  expect(fromBefore).not.toEqual([]);

  await press('History', 'tab');
  await press(/Annual leave/);
  await press('Cancel request');
  await press('Yes, cancel it');
  expect(standIn.callsTo('POST /leave-requests/:id/cancel')).toHaveLength(1);
  await press('Back');
  await press('Home', 'tab');
  fromBefore.forEach((answer) => answer(balance()));
  await pass(10);
  expect(screen.getByText(/^As of/)).toBeOnTheScreen();
});

test('left open, the balance gains its time, and tapping its tab refreshes it', async () => {
  await openApp();
  standIn.data.balances = [balance({ remaining: 7 })];
  expect(screen.queryByText(/^As of/)).toBeNull();
  await pass(61_000);
  expect(screen.getByText(/^As of/)).toBeOnTheScreen();

  await press('Home', 'tab');
  expect(await screen.findByText('7 days remaining')).toBeOnTheScreen();
  expect(screen.queryByText(/^As of/)).toBeNull();
});
