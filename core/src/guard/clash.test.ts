import { expect, test } from 'vitest';

import { findClash } from './clash';

const span = (from: string, to: string) => ({
  startsAt: `2027-03-08T${from}:00.000Z`,
  endsAt: `2027-03-08T${to}:00.000Z`,
});
const shift = span('08:00', '16:00');

test.each([
  ['00:00', '08:00', undefined],
  ['16:00', '20:00', undefined],
  ['00:00', '08:01', 'shift'],
  ['15:59', '20:00', 'shift'],
  ['10:00', '11:00', 'shift'],
])('08:00 to 16:00 against %s to %s is %s', (from, to, clash) => {
  expect(findClash(shift, { shifts: [span(from, to)], leave: [] }, 'UTC')).toBe(clash);
});

test.each([
  ['Asia/Tokyo', {}, 'leave'],
  ['Asia/Shanghai', {}, undefined],
  ['Asia/Tokyo', { halfDay: true }, undefined],
  ['Asia/Tokyo', { status: 'Pending' }, undefined],
])('in %s, leave on the next day with %j is %s', (zone, changes, clash) => {
  const day = { startDate: '2027-03-09', endDate: '2027-03-09' };
  const leave = [{ ...day, status: 'Approved', halfDay: false, ...changes }];
  expect(findClash(shift, { shifts: [], leave }, zone)).toBe(clash);
});
