import { formatShiftTitle } from './time-formats';

const org = { timeZone: 'UTC', today: '2027-03-01' };
const linesOf = (startsAt, endsAt) => formatShiftTitle({ startsAt, endsAt }, org).split('\n');

test("a day shift's title is one line, and a night shift's has a line for each end", () => {
  expect(linesOf('2027-03-08T06:00Z', '2027-03-08T14:00Z')).toEqual(['Mon 8 Mar, 06:00 – 14:00']);
  expect(linesOf('2027-03-08T22:00Z', '2027-03-09T06:00Z')).toEqual([
    'Mon 8 Mar, 22:00 –',
    'Tue 9 Mar, 06:00',
  ]);
});
