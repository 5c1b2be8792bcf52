import { expect, test } from 'vitest';

import { namesOfZone, readTimeZone } from './time-zones';

test.each([
  ['Europe/London', 'Europe/London'],
  ['america/new_york', 'America/New_York'],
  ['africa/dar_es_salaam', 'Africa/Dar_es_Salaam'],
  ['asia/kolkata', 'Asia/Kolkata'],
  ['utc', 'UTC'],
])('reads the zone %s', (typed, zone) => {
  expect(readTimeZone(typed)).toBe(zone);
});

test.each(['', 'Mars/Olympus', 'BST', 'ist', '+01:00', 'T1200+0100', '2027-03-08T00:00Z'])(
  '%j is no zone',
  (typed) => {
    expect(readTimeZone(typed)).toBeUndefined();
  },
);

test('a renamed zone is found by either name', () => {
  expect(namesOfZone('Europe/Kyiv')).toContain('Europe/Kiev');
  expect(namesOfZone('Asia/Calcutta')).toContain('Asia/Kolkata');
  expect(namesOfZone('Europe/Kyiv')).not.toContain('Europe/Athens');
});
