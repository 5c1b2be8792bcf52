import { act, screen, waitFor } from '@testing-library/react-native';

import { choose, openApp, pickDate, press, type } from '@/testing/app-driver';
import { device } from '@/testing/device';
import {
  annualLeave,
  balance,
  colleague,
  employee,
  leaveRequest,
  sickLeave,
  user,
} from '@/testing/fixtures';
import { standIn } from '@/testing/stand-in';

const SUBMIT = 'POST /leave-requests';

async function fillIn() {
  await openApp();
  await press('New leave');
  // The pickers keep a time of day, which must not move the date.
  await pickDate('Start date', new Date(2027, 2, 8, 0, 5));
  await pickDate('End date', new Date(2027, 2, 12, 23, 55));
  await type('Reason', '  Family visit ');
}

test('counts the days on the device and sends the picked dates', async () => {
  standIn.data.holidays = [{ id: 'holiday', date: '2027-03-10', name: 'Founding day' }];
  const request = leaveRequest(1, { days: 4 });
  standIn.on(SUBMIT, ({ data }) => ({ items: (data.leaveRequests = [request]) }));
  await fillIn();
  await choose('Handover colleague (optional)', colleague.id);
  expect(screen.getByText('4')).toBeOnTheScreen();
  expect(screen.getByText('8')).toBeOnTheScreen();

  await press('Submit request');
  expect(await screen.findByText('Submitted by Tomas Reyes')).toBeOnTheScreen();
  expect(standIn.callsTo(SUBMIT).map(({ body }) => body)).toEqual([
    {
      leaveTypeId: annualLeave.id,
      startDate: '2027-03-08',
      endDate: '2027-03-12',
      halfDay: false,
      reason: 'Family visit',
      handoverUserId: colleague.id,
    },
  ]);
});

test('leave that does not deduct shows no balance', async () => {
  await fillIn();
  expect(screen.getByText('days left after this')).toBeOnTheScreen();
  await choose('Leave type', sickLeave.id);
  expect(screen.queryByText('days left after this')).toBeNull();
  expect(screen.getByText('working days')).toBeOnTheScreen();
});

test('names what is missing or too long, and sends nothing', async () => {
  await openApp();
  await press('New leave');
  await press('Submit request');
  expect(await screen.findByText('Start date is required')).toBeOnTheScreen();
  expect(screen.getByText('Reason is required')).toBeOnTheScreen();

  await type('Reason', '🙂'.repeat(501));
  expect(screen.getByText('Reason can have at most 500 characters')).toBeOnTheScreen();
  await type('Reason', '🙂'.repeat(500));
  expect(screen.queryByText(/^Reason (is|can)/)).toBeNull();
  expect(standIn.callsTo(SUBMIT)).toEqual([]);
});

test("shows the server's refusal and keeps the form", async () => {
  standIn.refuse(SUBMIT, { code: 'overlap', message: 'These dates overlap another request' });
  await fillIn();
  await press('Submit request');
  expect(await screen.findByText('These dates overlap another request')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('  Family visit ');
});

test('a stored request whose reply is lost is never counted twice, and then opens', async () => {
  let answerSettling;
  const request = leaveRequest(1);
  standIn.loseReply(SUBMIT, ({ data }) => {
    data.leaveRequests = [request];
    data.balances = [balance({ reserved: 5 }), balance({ year: 2028 })];
    return { items: [request] };
  });
  const settled = new Promise((resolve) => (answerSettling = resolve));
  standIn.on('POST /writes/settle', () => settled);
  await fillIn();
  await press('Submit request');
  await screen.findByText('This may have been saved');

  standIn.calls = [];
  await act(async () => device.setAppState('background'));
  await act(async () => device.setAppState('active'));
  await waitFor(() => expect(standIn.callsTo('GET /balance')).not.toEqual([]));
  await waitFor(() => expect(screen.queryByText(/^As of/)).toBeNull());
  expect(screen.getByText('7')).toBeOnTheScreen();
  expect(screen.queryByText('2')).toBeNull();

  await act(async () => answerSettling({ saved: true, answer: { items: [request] } }));
  expect(await screen.findByText('Submitted by Tomas Reyes')).toBeOnTheScreen();
});

test('with Half day on, the end moves with the start', async () => {
  await openApp();
  await press('New leave');
  await pickDate('Start date', new Date(2027, 9, 20));
  await press('Half day', 'switch');
  await pickDate('Start date', new Date(2027, 9, 13));
  expect(screen.getByRole('button', { name: 'End date: Wed 13 Oct' })).toBeOnTheScreen();
  expect(screen.getByText('0.5')).toBeOnTheScreen();
});

test('a refused date stops being red once another field mends it', async () => {
  const message = 'Annual leave cannot start in the past';
  standIn.refuse(SUBMIT, { code: 'date_out_of_range', message, field: 'startDate' });
  await fillIn();
  await pickDate('Start date', new Date(2027, 1, 26));
  await press('Submit request');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  await choose('Leave type', sickLeave.id);
  expect(screen.queryByText(message)).toBeNull();
});

test('the count names a year that is not this one', async () => {
  await openApp();
  await press('New leave');
  await pickDate('Start date', new Date(2028, 2, 6));
  expect(screen.getByText('working day in 2028')).toBeOnTheScreen();
  expect(screen.getByText('days left in 2028')).toBeOnTheScreen();
});

test('without holidays, the count says that it may be too high', async () => {
  standIn.refuse('GET /holidays', { code: 'internal', message: 'Something went wrong' });
  await fillIn();
  expect(screen.getByText('5')).toBeOnTheScreen();
  expect(screen.getByText(/^Holidays could not be loaded/)).toBeOnTheScreen();
});

test("offline, the count uses one's own week, and names the dates that cost nothing", async () => {
  standIn.data.me = user(employee, { weekendDays: [1, 2, 3] });
  standIn.data.holidays = [{ id: 'holiday', date: '2027-03-11', name: 'Founding day' }];
  await fillIn();
  await act(async () => device.setConnected(false));
  await pickDate('End date', new Date(2027, 2, 14));
  expect(screen.getByText('3')).toBeOnTheScreen();
  expect(screen.getByText('Mon 8 – Wed 10 Mar: days off')).toBeOnTheScreen();
  expect(screen.getByText('Thu 11 Mar: Founding day')).toBeOnTheScreen();
});

test('a submitted request shows even when the connection drops straight after', async () => {
  standIn.on(SUBMIT, () => {
    for (const route of ['GET /me', 'GET /leave-requests', 'GET /leave-requests/:id'])
      standIn.timeOut(route);
    return { items: [leaveRequest(1)] };
  });
  await fillIn();
  await press('Submit request');
  expect(await screen.findByText('Mon 8 – Fri 12 Mar 2027')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for')).toBeOnTheScreen();
});
