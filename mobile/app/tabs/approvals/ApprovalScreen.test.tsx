import { screen } from '@testing-library/react-native';

import { openApp, press, type } from '@/testing/app-driver';
import { approvalDetail, employee, leaveApproval, user } from '@/testing/fixtures';
import { page, standIn } from '@/testing/stand-in';

const DECIDE = 'POST /approvals/:id/decision';
const sent = () => standIn.callsTo(DECIDE).map(({ body }) => body);

async function openApproval(changes = {}) {
  standIn.data.me = user(employee, { role: 'superior', hasReports: true });
  const approval = leaveApproval(1, changes);
  standIn.data.approvals = [approval];
  // As on the server, an item that has left the inbox can still be read.
  standIn.on('GET /approvals/:id', () => approvalDetail(approval));
  standIn.on(DECIDE, ({ data }) => data.approvals.pop());
  await openApp();
  await press(/^Approvals/, 'tab');
  await press(/Imani Cole/);
}

test('approving asks first, then returns to the inbox', async () => {
  await openApproval();
  expect(await screen.findByText('12 → 7')).toBeOnTheScreen();
  expect(screen.queryByText('Recorded by')).toBeNull();
  await press('Approve');
  expect(sent()).toEqual([]);
  await press('Yes, approve');
  expect(await screen.findByText('Nothing to decide')).toBeOnTheScreen();
  expect(sent()).toEqual([{ approve: true, note: '' }]);
});

test('rejecting with only spaces is blocked, and with a note asks first', async () => {
  await openApproval();
  await type('Note (required to reject)', '   ');
  await press('Reject');
  expect(await screen.findByText('Note required')).toBeOnTheScreen();
  expect(sent()).toEqual([]);

  await type('Note (required to reject)', 'Short-staffed');
  await press('Reject');
  expect(sent()).toEqual([]);
  await press('Yes, reject');
  expect(await screen.findByText('Nothing to decide')).toBeOnTheScreen();
  expect(sent()).toEqual([{ approve: false, note: 'Short-staffed' }]);
});

test('beside sick leave, the balance is named as that of annual leave', async () => {
  await openApproval({ leaveTypeName: 'Sick leave', deductsAnnual: false });
  expect(await screen.findByText('Annual leave left in 2027')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByText('Annual leave left in 2027: 12 days')).toBeOnTheScreen();
});

test('leave that an admin recorded is not shown as asked for by its owner', async () => {
  await openApproval({ recordedById: 'admin' });
  expect(await screen.findByText('Recorded by')).toBeOnTheScreen();
  expect(screen.getByText('An administrator')).toBeOnTheScreen();
});

test('a refused approval stays open with the reason', async () => {
  await openApproval();
  standIn.refuse(DECIDE, { code: 'insufficient_balance', message: 'Insufficient balance' });
  await press('Approve');
  await press('Yes, approve');
  expect(await screen.findByText('Insufficient balance')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeEnabled();
});

test("a night shift in the leave shows under the requester's name, with both its dates", async () => {
  const shift = {
    id: 'shift',
    post: 'North gate',
    startsAt: '2027-03-27T22:00:00.000Z',
    endsAt: '2027-03-28T05:00:00.000Z',
  };
  await openApproval({ shifts: [shift], shiftCount: 1 });
  expect(await screen.findByText("Imani Cole's shifts on these dates")).toBeOnTheScreen();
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

  for (const route of ['GET /approvals', 'GET /approvals/count', 'GET /approvals/:id']) {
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

const overlap = (number, fullName) => ({
  id: `overlap-${number}`,
  userId: `user-${number}`,
  fullName,
  employeeNo: `E${number}`,
  startDate: '2027-03-08',
  endDate: '2027-03-09',
  halfDay: false,
});

test('who else is away or has asked is named, the handover too, and the rest are a tap away', async () => {
  standIn.on('GET /approvals/:id/overlaps', () => page([overlap(4, 'Dana Fourth')]));
  await openApproval({
    handover: { ...employee, fullName: 'Hal Handover' },
    handoverLeave: 'Pending',
    teamOverlaps: [overlap(1, 'Ana First')],
    teamOverlapCount: 40,
    pendingOverlaps: [overlap(2, 'Ben Second')],
    pendingOverlapCount: 1,
  });
  expect(await screen.findByText('Ana First · E1')).toBeOnTheScreen();
  expect(screen.getByText('Ben Second · E2')).toBeOnTheScreen();
  expect(screen.getByText(/^The handover colleague, Hal Handover, has asked/)).toBeOnTheScreen();
  await press('Show all 40 approved');
  expect(await screen.findByText('Dana Fourth · E4')).toBeOnTheScreen();
  expect(standIn.callsTo('GET /approvals/:id/overlaps')[0].params.status).toBe('Approved');
});

test('the inbox row counts shifts and overlaps, and both screens mark a leaver', async () => {
  const { requester } = leaveApproval(1);
  await openApproval({
    requester: { ...requester, active: false },
    shiftCount: 5,
    teamOverlaps: [overlap(1, 'Ana'), overlap(2, 'Ben'), overlap(3, 'Cy')],
    teamOverlapCount: 300,
  });
  expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByText('Falls on 5 guard shifts')).toBeOnTheScreen();
  expect(screen.getByText(/^Also away: Ana .*, Ben .* and 298 more$/)).toBeOnTheScreen();
  expect(screen.getByText(/· Deactivated$/)).toBeOnTheScreen();
});

test('a request that was reassigned while open says so', async () => {
  await openApproval();
  const problem = { code: 'not_found', message: 'This request could not be found' };
  for (const route of [DECIDE, 'GET /approvals/:id']) standIn.refuse(route, problem);
  await press('Approve');
  await press('Yes, approve');
  expect(await screen.findByText('This request was reassigned')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('leaving the second part of a split returns to the first, with its note and no question', async () => {
  const first = leaveApproval(1, { startDate: '2027-12-30', endDate: '2027-12-31' });
  const second = leaveApproval(2, { startDate: '2028-01-03', endDate: '2028-01-04' });
  await openApproval({ ...first, otherParts: [second] });
  standIn.on('GET /approvals/:id', ({ id }) =>
    approvalDetail(
      id === first.id ? { ...first, otherParts: [second] } : { ...second, otherParts: [first] },
    ),
  );
  await type('Note (required to reject)', 'Enjoy');

  for (const wayOut of [['Back'], [/The 2027 part/], ['Approve', 'Yes, approve']]) {
    await press(/The 2028 part/);
    await screen.findByText('The 2027 part');
    for (const name of wayOut) await press(name);
    expect(await screen.findByDisplayValue('Enjoy')).toBeOnTheScreen();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  }
  expect(standIn.callsTo(DECIDE)).toMatchObject([{ id: second.id, body: { note: '' } }]);
});
