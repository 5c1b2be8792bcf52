import { screen } from '@testing-library/react-native';

import { choose, openApp, pickDate, press, type } from '@/testing/app-driver';
import { annualLeave, colleague, leaveRequest, sickLeave } from '@/testing/fixtures';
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

test('a retry after a timeout keeps its idempotency key, and an edit gets a new one', async () => {
  standIn.timeOut(SUBMIT);
  await fillIn();
  async function send(label) {
    await screen.findByRole('button', { name: label, disabled: false });
    await press(label);
    await screen.findByText('The server took too long to answer. Try again.');
  }
  await send('Submit request');
  await send('Retry');
  await type('Reason', 'Wedding');
  await send('Submit request');

  const [first, retry, edited] = standIn
    .callsTo(SUBMIT)
    .map(({ config }) => config.headers['Idempotency-Key']);
  expect(first).toMatch(/^[\da-f-]{36}$/);
  expect(retry).toBe(first);
  expect(edited).toMatch(/^[\da-f-]{36}$/);
  expect(edited).not.toBe(first);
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
