import { afterEach, expect, test, vi } from 'vitest';

import { cancel, startTeam } from '../testing/organisation';
import { ok } from '../testing/server';

afterEach(() => vi.unstubAllEnvs());

const cases = [
  { dates: ['2027-03-08', '2027-03-12'], days: { 2027: 5 } },
  { dates: ['2027-03-08', '2027-03-12'], holiday: '2027-03-10', days: { 2027: 4 } },
  { dates: ['2027-03-08', '2027-03-15'], holiday: '2027-03-13', days: { 2027: 6 } },
  { dates: ['2027-03-13', '2027-03-14'], days: {} },
  { dates: ['2027-03-10', '2027-03-10'], halfDay: true, days: { 2027: 0.5 } },
  { dates: ['2027-03-13', '2027-03-13'], halfDay: true, days: {} },
  { dates: ['2027-03-10', '2027-03-10'], halfDay: true, holiday: '2027-03-10', days: {} },
  // The clocks change during these two.
  { dates: ['2027-03-26', '2027-03-29'], days: { 2027: 2 } },
  { dates: ['2027-10-29', '2027-11-01'], days: { 2027: 2 } },
  { dates: ['2028-02-28', '2028-03-01'], days: { 2028: 3 } },
  { dates: ['2027-12-27', '2028-01-04'], days: { 2027: 5, 2028: 2 } },
  { dates: ['2027-12-27', '2028-01-04'], holiday: '2028-01-03', days: { 2027: 5, 2028: 1 } },
  { dates: ['2027-12-31', '2028-01-02'], days: { 2027: 1 } },
  { dates: ['2027-03-11', '2027-03-14'], weekendDays: [5, 6], days: { 2027: 2 } },
  { dates: ['2027-03-08', '2027-03-14'], weekendDays: [0], days: { 2027: 6 } },
  { dates: ['2027-03-08', '2027-03-14'], weekendDays: [], days: { 2027: 7 } },
  { dates: ['2027-06-01', '2028-05-31'], days: { 2027: 154, 2028: 108 } },
];

test.each([
  ['Pacific/Kiritimati', -840, 'Pacific/Honolulu'],
  ['Pacific/Pago_Pago', 660, 'Pacific/Auckland'],
  ['Europe/London', 0, 'Europe/London'],
])('working days and dates hold with the server in %s', async (serverZone, offset, timeZone) => {
  vi.stubEnv('TZ', serverZone);
  expect(new Date('2027-01-01').getTimezoneOffset()).toBe(offset);
  const { admin, employee, allow, ask, addHoliday } = await startTeam({ timeZone });
  await allow(employee, 2027, 366);
  await allow(employee, 2028, 366);

  for (const { dates, halfDay, holiday, weekendDays = [6, 0], days } of cases) {
    await ok(admin.patch('/admin/org', { weekendDays }));
    const added = holiday && (await addHoliday(holiday));
    const { body } = await ask(employee, ...dates, { halfDay });

    const parts = body.items ?? [];
    const daysByYear = parts.map((part) => [part.startDate.slice(0, 4), part.days]);
    expect(Object.fromEntries(daysByYear), dates.join()).toEqual(days);
    if (parts.length === 0) {
      const message = 'Selected dates contain no working days';
      expect(body).toEqual({ code: 'no_working_days', message });
    }
    for (const part of parts) {
      const year = part.startDate.slice(0, 4);
      expect(await ok(cancel(employee, part))).toMatchObject({
        startDate: dates[0].startsWith(year) ? dates[0] : `${year}-01-01`,
        endDate: dates[1].startsWith(year) ? dates[1] : `${year}-12-31`,
      });
    }
    if (added) await ok(admin.delete(`/admin/holidays/${added.id}`));
  }
});
