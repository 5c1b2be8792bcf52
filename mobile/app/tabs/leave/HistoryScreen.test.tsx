import { act, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { openApp, press } from '@/testing/app-driver';
import { device } from '@/testing/device';
import { leaveRequest } from '@/testing/fixtures';
import { page, standIn } from '@/testing/stand-in';

const ROUTE = 'GET /leave-requests';
const pagesAsked = () => new Set(standIn.callsTo(ROUTE).map(({ params }) => params.cursor));
const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 20)));

const onPage = (number) => leaveRequest(number + 1, { leaveTypeName: `Page ${number}` });

async function scrollThroughFivePages() {
  standIn.on(ROUTE, ({ params: { cursor } }) => {
    const number = Number(cursor ?? 0);
    return page([onPage(number)], { nextCursor: number < 4 ? String(number + 1) : null });
  });
  await openApp();
  await press('History', 'tab');
  for (const number of [1, 2, 3, 4]) {
    await act(async () => screen.UNSAFE_getByType(FlatList).props.onEndReached());
    await screen.findByText(`Page ${number}`);
  }
  standIn.calls = [];
}

test('back from a request, a long list keeps its pages and learns what the request did', async () => {
  standIn.data.leaveRequests = [{ ...onPage(4), status: 'Approved' }];
  await scrollThroughFivePages();
  await press(/Page 4/);
  await screen.findByText(/^Submitted by/);
  await press('Back');
  await settle();
  expect(screen.getByRole('button', { name: /Page 4/ })).toHaveTextContent(/Approved/);
  expect(pagesAsked()).toEqual(new Set());

  await press('Home', 'tab');
  await settle();
  expect(pagesAsked()).toEqual(new Set([null, '1']));
});

test('after a change, a long list is refreshed whole', async () => {
  standIn.data.leaveRequests = [onPage(4)];
  standIn.on('POST /leave-requests/:id/cancel', () => ({ ...onPage(4), status: 'Cancelled' }));
  await scrollThroughFivePages();
  await press(/Page 4/);
  await press('Cancel request');
  await press('Yes, cancel it');
  await settle();
  await press('Back');
  await waitFor(() => expect(pagesAsked().size).toBe(5));
});

test('pulling a long list refreshes only its top', async () => {
  await scrollThroughFivePages();
  await act(() => screen.UNSAFE_getByType(FlatList).props.refreshControl.props.onRefresh());
  expect(pagesAsked()).toEqual(new Set([null, '1']));
});

test('a short history is filtered offline, and says how old it is', async () => {
  const nextYear = { startDate: '2028-01-03', endDate: '2028-01-04' };
  standIn.data.leaveRequests = [
    leaveRequest(1, { leaveTypeName: 'Waiting' }),
    leaveRequest(2, { leaveTypeName: 'Granted now', status: 'Approved' }),
    leaveRequest(3, { leaveTypeName: 'Granted later', status: 'Approved', ...nextYear }),
  ];
  const rows = () => screen.queryAllByText(/^(Waiting|Granted)/).map(({ props }) => props.children);
  await openApp();
  await press('History', 'tab');
  await screen.findByText('3 total');
  await act(async () => device.setConnected(false));
  await press('Approved', 'tab');
  expect(rows()).toEqual(['Granted now', 'Granted later']);
  expect(screen.getByText(/^As of/)).toBeOnTheScreen();
  await press(/^Year/);
  await press('2028');
  expect(rows()).toEqual(['Granted later']);
});

test('offline, a filter of a long history never passes for empty', async () => {
  await scrollThroughFivePages();
  await act(async () => device.setConnected(false));
  await press('Rejected', 'tab');
  expect(screen.getByText('Nothing saved on this device yet')).toBeOnTheScreen();
});

test('offline, a request shows the days of a recount that only the list has seen', async () => {
  standIn.data.leaveRequests = [leaveRequest(1)];
  await openApp();
  await press('History', 'tab');
  await press(/Annual leave/);
  await screen.findByText(/^Submitted by/);
  standIn.data.leaveRequests = [leaveRequest(1, { days: 4 })];
  await press('Back');
  await screen.findByText('4 days');
  await act(async () => device.setConnected(false));
  await press(/Annual leave/);
  expect(screen.getByText('4')).toBeOnTheScreen();
});
