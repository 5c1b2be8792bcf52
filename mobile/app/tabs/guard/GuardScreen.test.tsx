import { screen, waitFor } from '@testing-library/react-native';

import { openApp, press } from '@/testing/app-driver';
import { colleague, employee } from '@/testing/fixtures';
import { shiftOf } from '@/testing/fixtures/guard';
import { standIn } from '@/testing/stand-in';

const approved = (rest = {}) => ({
  id: '00000000-0000-4000-8000-000000000301',
  requesterId: employee.id,
  requester: employee,
  requesterShift: shiftOf(employee, 10, { removed: false }),
  colleagueId: colleague.id,
  colleague,
  colleagueShift: shiftOf(colleague, 11, { removed: false }),
  status: 'Approved',
  unseen: false,
  ...rest,
});

test('My shifts shows running ones too, and a free one starts an exchange', async () => {
  standIn.data.shifts = [
    shiftOf(employee, 10, { post: 'Running', startsAt: '2020-01-01T06:00:00.000Z' }),
    shiftOf(employee, 11, { post: 'Offered', inExchange: true }),
    shiftOf(employee, 12, { post: 'Free' }),
  ];
  await openApp();
  await press('Guard', 'tab');
  expect(await screen.findByText('On duty')).toBeOnTheScreen();
  expect(screen.getByText('In an exchange')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Running|Offered/ })).toBeNull();

  await press(/Free/);
  await press('Request exchange');
  expect(await screen.findByText('Choose a colleague')).toBeOnTheScreen();
  expect(screen.queryByText('Choose one of your shifts')).toBeNull();
});

test('a decided exchange is opened first, reported as seen, and marked for that visit', async () => {
  standIn.data.exchanges = [approved({ unseen: true })];
  standIn.on('POST /guard-exchanges/seen', ({ data }) => (data.exchanges = [approved()]));
  await openApp();
  expect(standIn.callsTo('POST /guard-exchanges/seen')).toEqual([]);
  await press(/^Guard/, 'tab');
  expect(await screen.findByLabelText('New')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('tab', { name: 'Sent' })).toBeSelected());
  expect(screen.getByLabelText('New')).toBeOnTheScreen();
  expect(standIn.callsTo('POST /guard-exchanges/seen').map(({ body }) => body)).toEqual([
    { ids: [approved().id] },
  ]);

  await press('My shifts', 'tab');
  await press('Sent', 'tab');
  expect(await screen.findByText('Approved')).toBeOnTheScreen();
  expect(screen.queryByLabelText('New')).toBeNull();
});

test('an exchange does not say "You take" of a shift that was removed', async () => {
  const colleagueShift = shiftOf(colleague, 11, { removed: true });
  standIn.data.exchanges = [approved({ colleagueShift })];
  await openApp();
  await press('Guard', 'tab');
  await press('Sent', 'tab');
  expect(await screen.findByText(/An administrator removed this shift/)).toBeOnTheScreen();
  expect(screen.getByText('You give')).toBeOnTheScreen();
  expect(screen.queryByText('You take')).toBeNull();
});
