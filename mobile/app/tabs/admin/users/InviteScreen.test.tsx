import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { choose, openApp, press, type } from '@/testing/app-driver';
import { choosePerson } from '@/testing/choose-person';
import { colleague, employee, superior, user } from '@/testing/fixtures';
import { SERVER, standIn } from '@/testing/stand-in';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const code = 'K7QM-2XWD-9HRT';

async function invite() {
  standIn.data.me = user(employee, { role: 'admin' });
  standIn.data.users = [standIn.data.me, user(superior, { role: 'superior' })];
  standIn.on('POST /admin/users', () => ({ user: user(colleague), code }));
  await openApp();
  await press(/^Administration/);
  await press(/^Users/);
  await press('Invite user');
  await type('Full name', 'Imani Cole');
  await type('E-mail', 'Imani@example.org ');
  await type('Employee number', 'E-0013');
  await choosePerson('Superior', superior.fullName);
  await type('Department', 'Security');
  await type('Position', 'Guard');
  await choose('Role', 'superior');
  await press('Own working week', 'switch');
  await press('Saturday', 'checkbox');
  await press('Works on holidays', 'switch');
  await type('Annual leave days in 2027', '12,5');
  await type('Annual leave days in later years', '16.8');
  await press('Invite');
  await screen.findByText(code);
}

test('the share sheet gets all that the invited person needs', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await invite();
  expect(standIn.callsTo('POST /admin/users')[0].body).toMatchObject({
    email: 'imani@example.org',
    superiorId: superior.id,
    entitledDays: 12.5,
  });
  await press('Share');
  const [{ message }] = share.mock.lastCall;
  for (const fact of [code, SERVER, 'imani@example.org', '7 days']) expect(message).toContain(fact);
});

test('leaving asks first until the code is really on the clipboard', async () => {
  await invite();
  setStringAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await press('Copy');
  expect(await screen.findByText(/could not be copied/)).toBeOnTheScreen();
  await press('Done');
  await press('Keep the code open');

  await press('Copy');
  expect(setStringAsync).toHaveBeenLastCalledWith(code);
  await press('Done');
  expect(await screen.findByRole('button', { name: 'Invite user' })).toBeOnTheScreen();
  expect(screen.queryByText(code)).toBeNull();
});

test('inviting another keeps what a team has in common, and asks about the code first', async () => {
  await invite();
  await press('Invite another');
  await press('Yes, invite another');
  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: /^Superior: Rosa Marek/ })).toBeOnTheScreen();
  await type('Full name', 'Nia Park');
  await type('E-mail', 'nia@example.org');
  await type('Employee number', 'E-0014');
  await press('Invite');
  await screen.findByText(code);
  expect(standIn.callsTo('POST /admin/users')[1].body).toEqual({
    fullName: 'Nia Park',
    email: 'nia@example.org',
    employeeNo: 'E-0014',
    role: 'employee',
    department: 'Security',
    position: 'Guard',
    superiorId: superior.id,
    weekendDays: [0],
    worksHolidays: true,
    entitledDays: 12.5,
    laterYearsDays: 16.8,
  });
});
