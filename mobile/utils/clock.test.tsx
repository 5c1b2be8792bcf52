import { screen } from '@testing-library/react-native';

import { openApp, press } from '@/testing/app-driver';
import { leaveRequest } from '@/testing/fixtures';
import { standIn } from '@/testing/stand-in';

import { formatShift } from './time-formats';

// An older phone: it has Kyiv only as Kiev, and was made before Coyhaique had a zone.
const missing = ['Europe/Kyiv', 'America/Coyhaique'];
const { DateTimeFormat } = Intl;
jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
  if (missing.includes(options?.timeZone)) throw new RangeError('Invalid timezone name!');
  return new DateTimeFormat(locale, options);
});

test.each([
  ['Europe/Kyiv', '1 Mar 2027, 11:00'],
  ['America/Coyhaique', '1 Mar 2027, 09:00 UTC'],
])('a phone that lacks %s shows 09:00 UTC as %s', async (timeZone, shown) => {
  standIn.data.org.timeZone = timeZone;
  standIn.data.leaveRequests = [leaveRequest(1)];
  await openApp();
  await press('History', 'tab');
  await press(/8 – 12 Mar/);
  expect(await screen.findByText(shown)).toBeOnTheScreen();
});

test('a shift in UTC says so', () => {
  const shift = { startsAt: '2027-03-08T06:00:00Z', endsAt: '2027-03-08T14:00:00Z' };
  const org = { timeZone: 'America/Coyhaique', today: '2027-03-01' };
  expect(formatShift(shift, org)).toBe('Mon 8 Mar, 06:00 – 14:00 UTC');
});
