import { act, screen } from '@testing-library/react-native';

import { openApp, press } from '@/testing/app-driver';
import { device } from '@/testing/device';
import { leaveRequest, statement } from '@/testing/fixtures';
import { standIn } from '@/testing/stand-in';

import { describeYearEnd } from './year-end';

test("one's own balance opens offline, with the requests and changes behind it", async () => {
  const february = { startDate: '2027-02-08', endDate: '2027-02-12', status: 'Approved' };
  standIn.data.statements = [
    statement({
      taken: 2,
      requests: [leaveRequest(1, { ...february, days: 2, givenBackDays: 3 })],
      changes: [
        {
          id: 'change',
          at: '2027-02-01T09:00:00.000Z',
          actorName: 'Amara Okafor',
          year: 2027,
          field: 'entitledDays',
          from: 10,
          to: 12,
          note: 'Five years of service',
        },
      ],
    }),
  ];
  await openApp();
  await act(async () => device.setConnected(false));
  await press(/^Annual leave 2027/);
  expect(await screen.findByText('− 2')).toBeOnTheScreen();
  expect(screen.getByText('Taken · 3 days given back')).toBeOnTheScreen();
  expect(screen.getByText(/10 → 12$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Amara Okafor, 1 Feb.*Five years of service$/)).toBeOnTheScreen();
  expect(screen.getByText(/^As of/)).toBeOnTheScreen();
});

test("an employee reads each year's holidays", async () => {
  standIn.data.holidays = [
    { id: 'spring', date: '2027-03-10', name: 'Founding day' },
    { id: 'winter', date: '2028-01-03', name: 'Winter day' },
  ];
  await openApp();
  await press(/^Annual leave 2027/);
  await press('Holidays in 2027');
  expect(await screen.findByText('Wed 10 Mar 2027')).toBeOnTheScreen();
  expect(screen.queryByText('Winter day')).toBeNull();
  await press(/^Year/);
  await press('2028');
  expect(screen.getByText('Winter day')).toBeOnTheScreen();
});

test.each([
  [
    { limit: 5, carries: 5, lapses: 3 },
    'If the available days stay unused, 5 days would carry into 2028 and 3 days would lapse. The limit is 5 days.',
  ],
  [
    { limit: 0, carries: 0, lapses: 1, yearEnded: true },
    'When 2027 ended, no days carried into 2028 and 1 day lapsed.',
  ],
  [
    { limit: 5, carries: 8, lapses: 0, yearEnded: true, isTyped: true },
    'When 2027 ended, 8 days carried into 2028 and no days lapsed. An administrator set the carried days.',
  ],
  [{ limit: 5, carries: 0, lapses: 0 }, undefined],
])('the year end of %j is put into words', (carryOut, words) => {
  expect(describeYearEnd({ year: 2027, carryOut })).toBe(words);
});
