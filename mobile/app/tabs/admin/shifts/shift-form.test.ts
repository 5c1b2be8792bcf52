import { describeRepeats, emptyShift, shiftForm } from './shift-form';

const userId = '00000000-0000-4000-8000-000000000012';

function read(values, timeZone = 'Europe/London') {
  const form = shiftForm(timeZone, () => Date.parse('2027-03-01T09:00Z'));
  const { data, error } = form.safeParse({ ...emptyShift, userId, post: 'Main gate', ...values });
  return data
    ? [data.startsAt, data.endsAt]
    : error.issues.map(({ path, message }) => `${path}: ${message}`);
}

test.each([
  ['a day shift', '2027-03-08', '06:00', '', '14:00', '2027-03-08T06:00', '2027-03-08T14:00'],
  ['a night shift', '2027-12-31', '22:00', '', '06:00', '2027-12-31T22:00', '2028-01-01T06:00'],
  ['one to midnight', '2027-03-08', '16:00', '', '00:00', '2027-03-08T16:00', '2027-03-09T00:00'],
  ['24 hours', '2027-03-08', '08:00', '', '08:00', '2027-03-08T08:00', '2027-03-09T08:00'],
  [
    '48 hours',
    '2027-03-08',
    '08:00',
    '2027-03-10',
    '08:00',
    '2027-03-08T08:00',
    '2027-03-10T08:00',
  ],
  ['a short night', '2027-03-27', '22:00', '', '06:00', '2027-03-27T22:00', '2027-03-28T05:00'],
  ['a running one', '2027-03-01', '06:00', '', '14:00', '2027-03-01T06:00', '2027-03-01T14:00'],
])('reads %s', (_name, startDate, startsAt, endDate, endsAt, ...instants) => {
  expect(read({ startDate, startsAt, endDate, endsAt })).toEqual(
    instants.map((utc) => `${utc}:00.000Z`),
  );
});

test.each([
  [
    '2027-03-28',
    '01:30',
    '',
    '09:00',
    'startsAt: The clocks skip 01:30 on 28 Mar 2027. Choose another time',
  ],
  [
    '2027-03-27',
    '18:00',
    '',
    '01:00',
    'endsAt: The clocks skip 01:00 on 28 Mar 2027. Choose another time',
  ],
  ['2027-03-08', '22:00', '2027-03-08', '06:00', 'endsAt: A shift must end after it starts'],
  ['2027-03-08', '06:00', '2027-03-11', '06:01', 'endsAt: A shift can last at most 72 hours'],
  ['2026-03-08', '06:00', '', '14:00', 'endsAt: This shift is already over'],
  ['9999-12-31', '22:00', '', '06:00', 'startsAt: The start must be in the years 2000 to 2999'],
  ['', '06:00', '', '14:00', 'startDate: Start date is required'],
  ['2027-03-08', '06:00', '', '', 'endsAt: End time is required'],
])('refuses %s %s to %s %s', (startDate, startsAt, endDate, endsAt, refusal) => {
  expect(read({ startDate, startsAt, endDate, endsAt })[0]).toBe(refusal);
});

test('repeats are counted, and refused beyond a year ahead', () => {
  const values = { startDate: '2027-03-07', startsAt: '06:00', endsAt: '14:00', weekdays: [1, 5] };
  expect(describeRepeats({ ...values, until: '2027-04-04' }, '2027-03-01')).toBe(
    'Adds 8 shifts: Mon 8 Mar – Fri 2 Apr 2027',
  );
  expect(read({ ...values, until: '2028-03-02' })).toEqual([
    'until: A shift can repeat until 1 Mar 2028 at the latest',
  ]);
});
