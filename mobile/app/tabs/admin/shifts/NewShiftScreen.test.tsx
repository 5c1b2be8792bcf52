import { addDays } from '@employee-leave/core/calendar-date';
import { screen } from '@testing-library/react-native';

import { openApp, pickDate, press, type } from '@/testing/app-driver';
import { choosePerson } from '@/testing/choose-person';
import { colleague, employee, user } from '@/testing/fixtures';
import { page, standIn } from '@/testing/stand-in';

beforeEach(async () => {
  standIn.data.me = user(employee, { role: 'admin' });
  standIn.data.org.timeZone = 'Pacific/Kiritimati';
  standIn.data.users = [standIn.data.me, user(colleague)];
  standIn.on('GET /admin/guard-shifts', () => page([]));
  standIn.on('POST /admin/guard-shifts', ({ body }) => body);
  await openApp();
  await press(/^Administration/);
  await press(/^Guard shifts/);
  await press('New shift');

  await choosePerson('Guard', colleague.fullName);
  await type('Post', 'Main gate');
});

test("the phone's pickers give a night shift on the organisation's clock", async () => {
  await pickDate('Start date', new Date(2099, 2, 8, 12));
  await pickDate('Start time', new Date(2001, 0, 10, 22, 0));
  await pickDate('End time', new Date(2001, 0, 10, 6, 30));
  expect(screen.getByRole('button', { name: 'End date: 9 Mar 2099' })).toBeOnTheScreen();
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

test('a shift repeats on the chosen weekdays, and the form keeps its values for the next', async () => {
  const today = new Date().toISOString().slice(0, 10);
  const [from, until] = [addDays(today, 3), addDays(today, 23)];
  await pickDate('Start date', new Date(`${from}T12:00`));
  await pickDate('Start time', new Date(2001, 0, 10, 6, 0));
  await pickDate('End time', new Date(2001, 0, 10, 14, 0));
  await press('Sunday', 'checkbox');
  await press('Monday', 'checkbox');
  await press('Add shift');
  expect(await screen.findByText('Choose the last date')).toBeOnTheScreen();
  await pickDate('Until', new Date(`${until}T12:00`));
  await press('Add shift');
  expect(await screen.findByText('Shifts added')).toBeOnTheScreen();

  await type('Post', 'North quay');
  await press('Add shift');
  const repeat = { weekdays: [1, 0], until };
  expect(standIn.callsTo('POST /admin/guard-shifts').map(({ body }) => body)).toMatchObject([
    { userId: colleague.id, post: 'Main gate', repeat },
    { userId: colleague.id, post: 'North quay', repeat },
  ]);
});
