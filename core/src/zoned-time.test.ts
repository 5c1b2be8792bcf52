import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyDate, holds } from './testing/properties';
import { inEveryZone } from './testing/zones';
import { dateInZone, datesOfSpan, instantOf, wallTimeOf } from './zoned-time';

inEveryZone(() => {
  test("today is the organisation's date", () => {
    const now = Date.parse('2027-12-31T10:30:00Z');
    const zones = ['Pacific/Pago_Pago', 'Europe/London', 'Pacific/Kiritimati'];
    const dates = zones.map((zone) => dateInZone(now, zone));
    expect(dates).toEqual(['2027-12-30', '2027-12-31', '2028-01-01']);
  });

  test.each([
    ['in winter', 'Europe/Berlin', '2027-03-28', '01:59', '2027-03-28T00:59:00.000Z'],
    ['in summer', 'Europe/Berlin', '2027-03-28', '03:00', '2027-03-28T01:00:00.000Z'],
    ['that comes twice', 'Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
    ['in a quarter-hour zone', 'Asia/Kathmandu', '2027-03-08', '00:00', '2027-03-07T18:15:00.000Z'],
  ])('converts a time %s both ways', (_, zone, date, time, instant) => {
    expect(instantOf({ date, time }, zone)).toBe(instant);
    expect(wallTimeOf(instant, zone)).toEqual({ date, time });
  });

  test.each([
    ['Europe/Berlin', '2027-03-28', '02:30'],
    ['America/Santiago', '2027-09-05', '00:00'],
    ['Pacific/Apia', '2011-12-30', '12:00'],
  ])('%s skips %s %s', (zone, date, time) => {
    expect(instantOf({ date, time }, zone)).toBeUndefined();
  });
});

test('a night shift touches two dates, unless it ends at midnight', () => {
  const until = (endsAt) => datesOfSpan({ startsAt: '2027-03-08T13:00:00Z', endsAt }, 'Asia/Tokyo');
  expect(until('2027-03-08T15:00:00Z')).toEqual({ startDate: '2027-03-08', endDate: '2027-03-08' });
  expect(until('2027-03-08T15:01:00Z')).toEqual({ startDate: '2027-03-08', endDate: '2027-03-09' });
});

test('any instant shows the time that Intl shows, and that time leads back to itself', () => {
  const zone = fc.constantFrom('Europe/London', 'America/Santiago', 'Australia/Lord_Howe');
  holds(
    fc.property(anyDate, fc.nat(1439), zone, (day, minutes, timeZone) => {
      const instant = new Date(Date.parse(day) + minutes * 60_000);
      const wall = wallTimeOf(instant.toISOString(), timeZone);
      expect(`${wall.date} ${wall.time}:00`).toBe(instant.toLocaleString('sv', { timeZone }));
      expect(wallTimeOf(instantOf(wall, timeZone), timeZone)).toEqual(wall);
    }),
  );
});
