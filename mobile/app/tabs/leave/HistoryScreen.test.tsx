import { act, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { openApp, press } from '@/testing/app-driver';
import { device } from '@/testing/device';
import { leaveRequest } from '@/testing/fixtures';
import { page, standIn } from '@/testing/stand-in';

const ROUTE = 'GET /leave-requests';
const pagesAsked = () => new Set(standIn.callsTo(ROUTE).map(({ params }) => params.cursor));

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
  standIn.calls = [];
  await press('Back');
  // Coming back refreshes the user too, and would have started on the list with it.
  await waitFor(() => expect(standIn.callsTo('GET /me')).not.toEqual([]));
  expect(screen.getByRole('button', { name: /Page 4/ })).toHaveTextContent(/Approved/);
  expect(pagesAsked()).toEqual(new Set());

  await press('Home', 'tab');
  await waitFor(() => expect(pagesAsked()).toEqual(new Set([null, '1'])));
});

test('after a change, a long list is refreshed whole', async () => {
  standIn.data.leaveRequests = [onPage(4)];
  standIn.on('POST /leave-requests/:id/cancel', () => ({ ...onPage(4), status: 'Cancelled' }));
  await scrollThroughFivePages();
  await press(/Page 4/);
  await press('Cancel request');
  await press('Yes, cancel it');
  await screen.findByText('Request cancelled');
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

test('offline, a long history is filtered as far as it is saved, and says so', async () => {
  const partial = /^This list is partial/;
  standIn.on(ROUTE, ({ params: { cursor } }) =>
    cursor ? new Promise(() => {}) : page([onPage(0)], { nextCursor: '1', total: 51 }),
  );
  await openApp();
  await press('History', 'tab');
  await screen.findByText('51 total');
  await act(async () => device.setConnected(false));
  expect(screen.queryByText(partial)).toBeNull();
  await press('Pending', 'tab');
  expect(screen.getByText('Page 0')).toBeOnTheScreen();
  expect(screen.getByText(partial)).toBeOnTheScreen();
  await press('Rejected', 'tab');
  expect(screen.getByText('No saved requests match')).toBeOnTheScreen();
});

test('offline, a request shows the days of a recount that only the list has seen', async () => {
  standIn.data.leaveRequests = [leaveRequest(1)];
  await openApp();
  await press('History', 'tab');
  await press(/Annual leave/);
  await screen.findByText(/^Submitted by/);
  standIn.data.leaveRequests = [leaveRequest(1, { days: 4 })];
  await press('Back');
  await screen.findByText(/· 4 days$/);
  await act(async () => device.setConnected(false));
  await press(/Annual leave/);
  expect(screen.getByText('4')).toBeOnTheScreen();
});

test('offline, a filter saved on an earlier visit gives way to the newer rows', async () => {
  standIn.on(ROUTE, ({ params: { cursor, status } }) => {
    if (cursor) return new Promise(() => {});
    return status ? page([]) : page([onPage(0)], { nextCursor: '1' });
  });
  await openApp();
  await press('History', 'tab');
  await press('Pending', 'tab');
  await screen.findByText('No requests match');

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 120_000);
  standIn.on(ROUTE, ({ params: { cursor } }) =>
    cursor ? new Promise(() => {}) : page([onPage(1)], { nextCursor: '1', total: 52 }),
  );
  await press('All', 'tab');
  await screen.findByText('52 total');
  await act(async () => device.setConnected(false));
  await press('Pending', 'tab');
  clock.mockRestore();
  expect(screen.getByText('Page 1')).toBeOnTheScreen();
});
