import { act, screen, waitFor } from '@testing-library/react-native';

import { openApp, press } from '@/testing/app-driver';
import { device } from '@/testing/device';
import { balance, employee, leaveApproval, leaveRequest, shiftOf, user } from '@/testing/fixtures';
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

const summary = (number, changes) =>
  leaveRequest(number, { deciderName: 'Rosa Marek', ...changes });

test('Coming up says who decides or decided, and shows the next shift', async () => {
  standIn.data.leaveOverview.comingUp = [
    summary(1, { status: 'Approved', decidedAt: '2027-02-28T12:00:00.000Z' }),
    summary(2),
  ];
  standIn.data.shifts = [shiftOf(employee, 10)];
  await openApp();
  expect(await screen.findByText('Approved yesterday by Rosa Marek')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for Rosa Marek')).toBeOnTheScreen();
  expect(screen.getByText('Main gate')).toBeOnTheScreen();
});

test('a count tile opens the requests that it counts', async () => {
  const nextYear = { startDate: '2028-01-03', endDate: '2028-01-04' };
  standIn.data.leaveRequests = [
    leaveRequest(1, { leaveTypeName: 'Leave: waiting' }),
    leaveRequest(2, { leaveTypeName: 'Leave: granted', status: 'Approved' }),
    leaveRequest(3, { leaveTypeName: 'Leave: next year', status: 'Approved', ...nextYear }),
  ];
  const rows = () => screen.queryAllByText(/^Leave: /).map(({ props }) => props.children);
  await openApp();
  await press(/^Approved/);
  await waitFor(() => expect(rows()).toEqual(['Leave: granted']));
  await press(/^Home/, 'tab');
  await press('History');
  await waitFor(() => expect(rows()).toHaveLength(3));
});

test('the Approved list counts given-back requests apart, as the tile leaves them out', async () => {
  standIn.data.leaveRequests = [
    leaveRequest(1, { status: 'Approved' }),
    leaveRequest(2, { status: 'Approved' }),
    leaveRequest(3, { status: 'Approved', givenBack: true }),
  ];
  await openApp();
  await press(/^Approved/);
  expect(await screen.findByText('2 approved · 1 given back')).toBeOnTheScreen();
  await press('All', 'tab');
  expect(await screen.findByText('3 total')).toBeOnTheScreen();
});

test('a decision is marked on Home and History until it is opened', async () => {
  const rejected = summary(1, { status: 'Rejected', unseen: true });
  standIn.data.leaveRequests = [rejected];
  standIn.data.leaveOverview = { comingUp: [], unseen: [rejected], unseenCount: 1 };
  standIn.on('POST /leave-requests/:id/seen', ({ data }) => {
    rejected.unseen = false;
    data.leaveOverview = { comingUp: [], unseen: [], unseenCount: 0 };
    return {};
  });
  await openApp();
  expect(await screen.findByRole('button', { name: /Rejected by Rosa Marek/ })).toBeOnTheScreen();
  await press(/^History, 1 /, 'tab');
  await screen.findByLabelText('New');
  await press(/Annual leave/);
  await screen.findByText(/^Submitted by/);
  await press('Back');
  expect(await screen.findByRole('tab', { name: 'History' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('New')).toBeNull();
  expect(standIn.callsTo('POST /leave-requests/:id/seen')).toHaveLength(1);
});

test('unlocking fetches no list for the sake of its total', async () => {
  standIn.data.me = user(employee, { role: 'superior', hasReports: true });
  await openApp();
  const lists = standIn.calls.filter(({ route }) => /(approvals|guard-exchanges)$/.test(route));
  expect(lists).toEqual([]);
});
