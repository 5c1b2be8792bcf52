import { screen } from '@testing-library/react-native';

import { choose, openApp, pickDate, press, type } from '@/testing/app-driver';
import { colleague, employee, user } from '@/testing/fixtures';
import { page, standIn } from '@/testing/stand-in';

test("the phone's pickers give a night shift on the organisation's clock", async () => {
  standIn.data.me = user(employee, { role: 'admin' });
  standIn.data.org.timeZone = 'Pacific/Kiritimati';
  standIn.data.users = [standIn.data.me, user(colleague)];
  standIn.on('GET /admin/guard-shifts', () => page([]));
  standIn.on('POST /admin/guard-shifts', ({ body }) => body);
  await openApp();
  await press(/^Administration/);
  await press(/^Guard shifts/);
  await press('New shift');

  await choose('Guard', colleague.id);
  await type('Post', 'Main gate');
  await pickDate('Start date', new Date(2099, 2, 8, 12));
  await pickDate('Start time', new Date(2001, 0, 10, 22, 0));
  await pickDate('End time', new Date(2001, 0, 10, 6, 30));
  expect(screen.getByRole('button', { name: 'End date: Mon 9 Mar 2099' })).toBeOnTheScreen();
  await press('Add shift');

  expect(await screen.findByText('Shift added')).toBeOnTheScreen();
  expect(standIn.callsTo('POST /admin/guard-shifts').map(({ body }) => body)).toEqual([
    {
      userId: colleague.id,
      post: 'Main gate',
      startsAt: '2099-03-08T08:00:00.000Z',
      endsAt: '2099-03-08T16:30:00.000Z',
    },
  ]);
});
