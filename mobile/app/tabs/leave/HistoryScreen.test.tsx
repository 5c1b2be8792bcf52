import { act, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { openApp, press } from '@/testing/app-driver';
import { leaveRequest } from '@/testing/fixtures';
import { page, standIn } from '@/testing/stand-in';

const ROUTE = 'GET /leave-requests';
const pagesAsked = () => new Set(standIn.callsTo(ROUTE).map(({ params }) => params.cursor));
const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 20)));

test('keeps all its pages under a request, and only the first two on another tab', async () => {
  standIn.on(ROUTE, ({ params: { cursor } }) => {
    const number = Number(cursor ?? 0);
    const request = leaveRequest(number + 1, { leaveTypeName: `Page ${number}` });
    return page([request], { nextCursor: number < 4 ? String(number + 1) : null });
  });
  await openApp();
  await press('History', 'tab');
  for (const number of [1, 2, 3, 4]) {
    await act(async () => screen.UNSAFE_getByType(FlatList).props.onEndReached());
    await screen.findByText(`Page ${number}`);
  }

  await press(/Page 4/);
  await press('Back');
  await settle();
  expect(screen.getByText('Page 4')).toBeOnTheScreen();

  standIn.calls = [];
  await press('Home', 'tab');
  await settle();
  expect(pagesAsked()).toEqual(new Set([null, '1']));
});
