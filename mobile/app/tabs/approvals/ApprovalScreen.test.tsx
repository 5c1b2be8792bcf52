import { screen } from '@testing-library/react-native';

import { openApp, press, type } from '@/testing/app-driver';
import { employee, leaveApproval, user } from '@/testing/fixtures';
import { standIn } from '@/testing/stand-in';

const DECIDE = 'POST /approvals/:id/decision';
const sent = () => standIn.callsTo(DECIDE).map(({ body }) => body);

async function openApproval(changes = {}) {
  standIn.data.me = user(employee, { role: 'superior', hasReports: true });
  const approval = leaveApproval(1, changes);
  standIn.data.approvals = [approval];
  // As on the server, an item that has left the inbox can still be read.
  standIn.on('GET /approvals/:id', () => approval);
  standIn.on(DECIDE, ({ data }) => data.approvals.pop());
  await openApp();
  await press(/^Approvals/, 'tab');
  await press(/Imani Cole/);
}

test('approving asks first, then returns to the inbox', async () => {
  await openApproval();
  expect(await screen.findByText('12 → 7')).toBeOnTheScreen();
  await press('Approve');
  expect(sent()).toEqual([]);
  await press('Yes, approve');
  expect(await screen.findByText('Nothing to decide')).toBeOnTheScreen();
  expect(sent()).toEqual([{ approve: true, note: '' }]);
});

test('rejecting with only spaces is blocked, and a note mends it', async () => {
  await openApproval();
  await type('Note (required to reject)', '   ');
  await press('Reject');
  expect(await screen.findByText('Note required')).toBeOnTheScreen();
  expect(sent()).toEqual([]);

  await type('Note (required to reject)', 'Short-staffed');
  await press('Reject');
  expect(await screen.findByText('Nothing to decide')).toBeOnTheScreen();
  expect(sent()).toEqual([{ approve: false, note: 'Short-staffed' }]);
});

test('a refused approval stays open with the reason', async () => {
  await openApproval();
  standIn.refuse(DECIDE, { code: 'insufficient_balance', message: 'Insufficient balance' });
  await press('Approve');
  await press('Yes, approve');
  expect(await screen.findByText('Insufficient balance')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeEnabled();
});

test("a night shift in the leave shows both its dates on the organisation's clock", async () => {
  const shift = {
    id: 'shift',
    post: 'North gate',
    startsAt: '2027-03-27T22:00:00.000Z',
    endsAt: '2027-03-28T05:00:00.000Z',
  };
  await openApproval({ shifts: [shift] });
  expect(await screen.findByText('Sat 27 Mar, 22:00 – Sun 28 Mar, 06:00')).toBeOnTheScreen();
});

test('on a slow link, balances from before a decision carry their time', async () => {
  await openApproval();
  standIn.data.approvals.unshift(leaveApproval(2, { leaveTypeName: 'Study leave' }));
  await press('Back');
  await screen.findByText('Study leave');
  await press(/Annual leave/);
  await screen.findByText('12 → 7');
  expect(screen.queryByText(/^As of/)).toBeNull();

  for (const route of ['GET /approvals', 'GET /approvals/:id']) {
    standIn.on(route, () => new Promise(() => {}));
  }
  await press('Approve');
  await press('Yes, approve');
  await screen.findByRole('tab', { name: 'Approvals, 1 waiting' });
  await screen.findByText(/^As of/);
  await press(/Study leave/);
  await screen.findByText('12 → 7');
  expect(await screen.findByText(/^As of/)).toBeOnTheScreen();
});
