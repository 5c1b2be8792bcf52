import { screen, waitFor } from '@testing-library/react-native';

import { openApp, press, type } from '@/testing/app-driver';
import { device } from '@/testing/device';
import { balance, colleague, employee, leaveApproval, teamLeave, user } from '@/testing/fixtures';
import { standIn } from '@/testing/stand-in';

const lastParams = (route) => standIn.callsTo(route).at(-1)?.params;

async function openView(view) {
  standIn.data.me = user(employee, { role: 'superior', hasReports: true });
  await openApp();
  await press(/^Approvals/, 'tab');
  await press(view, 'tab');
}

test('unlocking counts what is waiting without fetching it', async () => {
  standIn.data.me = user(employee, { role: 'superior', hasReports: true });
  standIn.data.approvals = [leaveApproval(1), leaveApproval(2)];
  await openApp();
  await screen.findByRole('tab', { name: 'Approvals, 2 waiting' });
  expect(standIn.callsTo('GET /approvals')).toEqual([]);
  await press(/^Approvals/, 'tab');
  expect(await screen.findByRole('tab', { name: 'Waiting (2)' })).toBeSelected();
});

test('a day says how many are away, and its pending row opens the approval', async () => {
  standIn.data.teamDays = [{ date: '2027-03-08', approved: 2, pending: 1, holiday: null }];
  standIn.data.approvals = [leaveApproval(1)];
  await openView('Calendar');
  await screen.findByText('No leave on this day');
  standIn.data.teamLeave = [teamLeave(1)];
  await press('Monday 8, 3 away (1 pending)');
  await press(/Imani Cole/);
  expect(lastParams('GET /team/leave')).toMatchObject({
    from: '2027-03-08',
    to: '2027-03-08',
    only: 'away',
  });
  expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
});

test('a month that could not be loaded does not pass for an empty one', async () => {
  standIn.refuse('GET /team/calendar', { code: 'internal', message: 'Something went wrong' });
  await openView('Calendar');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Nobody away/)).toBeNull();
});

test('Download shares the month in view, and never a page that a Wi-Fi login sent', async () => {
  const file = (text) => () => new TextEncoder().encode(text).buffer;
  await openView('Calendar');
  await press('Previous month');
  standIn.on('GET /team/leave.csv', file('<html>'));
  await press('Download February 2027');
  expect(await screen.findByText(/^The file could not be downloaded/)).toBeOnTheScreen();
  expect(device.sharedFiles).toEqual([]);

  standIn.on('GET /team/leave.csv', file('\ufeffEmployee number'));
  await press('Download February 2027');
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(lastParams('GET /team/leave.csv')).toEqual({
    scope: 'team',
    from: '2027-02-01',
    to: '2027-02-28',
  });
  expect(screen.queryByText(/^The file could not be/)).toBeNull();
});

test("People shows each report's days left, and asks the server to search", async () => {
  const days = balance({ entitledDays: 12.8, carriedDays: 1.2, remaining: 4 });
  standIn.data.reports = [{ ...colleague, active: true, balance: days }];
  await openView('People');
  expect(await screen.findByText('4 of 14 left')).toBeOnTheScreen();
  await type('Search', ' cole ');
  await waitFor(() => expect(lastParams('GET /team/people').q).toBe('cole'));
});
