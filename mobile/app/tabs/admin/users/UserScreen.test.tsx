import { act, screen } from '@testing-library/react-native';

import { openApp, press } from '@/testing/app-driver';
import { choosePerson } from '@/testing/choose-person';
import { colleague, employee, superior, user } from '@/testing/fixtures';
import { standIn } from '@/testing/stand-in';

const PATCH = 'PATCH /admin/users/:id';
const sentTo = (route) => standIn.callsTo(route).map(({ body }) => body);

async function openUser(changes) {
  standIn.data.me = user(employee, { role: 'admin' });
  standIn.data.users = [user(colleague, changes), user(superior, { role: 'superior' })];
  standIn.on(PATCH, ({ data, body }) => Object.assign(data.users[0], body));
  await openApp();
  await press(/^Administration/);
  await press(/^Users/);
  await press(/Imani Cole/);
  await screen.findByText('imani@example.org');
}

test('Edit user waits for the current values', async () => {
  await openUser();
  let answer;
  standIn.on('GET /admin/users/:id', () => new Promise((resolve) => (answer = resolve)));
  await press('Edit user');
  expect(screen.queryByLabelText('Position')).toBeNull();
  await act(async () => answer(user(colleague, { position: 'Warden' })));
  expect(await screen.findByLabelText('Position')).toHaveDisplayValue('Warden');
});

test('the form says first what no superior and another week bring about', async () => {
  await openUser();
  await press('Edit user');
  await screen.findByLabelText('Position');
  expect(screen.queryByText(/nobody to decide|recounts/)).toBeNull();
  await choosePerson('Superior', 'Nobody');
  expect(screen.getByText(/open requests and exchanges will have nobody/)).toBeOnTheScreen();
  await press('Own working week', 'switch');
  for (const day of ['Sunday', 'Monday']) await press(day, 'checkbox');
  expect(screen.getByText(/^Saving recounts their .* not started/)).toBeOnTheScreen();
  await press('Save changes');
  expect(sentTo(PATCH)).toEqual([]);
  await press('Yes, change it');
  expect(await screen.findByText('Tue, Wed, Thu, Fri, Sun')).toBeOnTheScreen();
  expect(sentTo(PATCH)).toEqual([{ superiorId: null, weekendDays: [1, 6] }]);
});

test('a successor who is one of the reports is told apart before the move', async () => {
  const route = 'POST /admin/users/:id/move-reports';
  standIn.on(route, () => ({ moved: 3 }));
  await openUser({ role: 'superior', hasReports: true });
  standIn.data.users[1].superiorId = colleague.id;
  await press('Move all reports to…');
  await choosePerson('New superior', 'Rosa Marek');
  expect(await screen.findByText(/^Rosa Marek is one of these reports/)).toBeOnTheScreen();
  await press('Move reports');
  expect(await screen.findByText('Reports moved')).toBeOnTheScreen();
  expect(sentTo(route)).toEqual([{ superiorId: superior.id }]);
});

test('reactivating someone without a password offers a new code', async () => {
  standIn.on('POST /admin/users/:id/code', () => ({ code: 'K7QM-2XWD-9HRT' }));
  await openUser({ active: false, needsPassword: true });
  await press('Reactivate');
  await press('Yes, issue it');
  expect(await screen.findByText('K7QM-2XWD-9HRT')).toBeOnTheScreen();
});

test('reactivating someone with a password offers none, since a code would void it', async () => {
  await openUser({ active: false });
  await press('Reactivate');
  await screen.findByText('User reactivated');
  expect(screen.queryByText('Issue a new code?')).toBeNull();
});
