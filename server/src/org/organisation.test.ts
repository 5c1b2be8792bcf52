import { expect, test } from 'vitest';

import { startTeam } from '../testing/organisation';
import { ok, outcome, readAll } from '../testing/server';

test("today and this year are the organisation's, and follow its zone at once", async () => {
  const { server, admin } = await startTeam({ timeZone: 'Asia/Kathmandu' });
  const today = async () => (await admin.read('/org')).today;
  server.setTime('2026-12-31T18:14:59.999Z');
  expect([await today(), (await admin.read('/balance')).year]).toEqual(['2026-12-31', 2026]);
  server.advance(1);
  expect([await today(), (await admin.read('/balance')).year]).toEqual(['2027-01-01', 2027]);
  await ok(admin.patch('/admin/org', { timeZone: 'America/Lima' }));
  expect(await today()).toBe('2026-12-31');
});

test('settings change one by one, and a week needs a working day', async () => {
  const { admin } = await startTeam();
  const patch = (changes) => admin.patch('/admin/org', changes);
  await ok(patch({ weekendDays: [] }));
  await ok(patch({ name: 'Quay' }));
  expect(await ok(patch({}))).toMatchObject({ name: 'Quay', weekendDays: [], country: 'GB' });
  for (const weekendDays of [[0, 1, 2, 3, 4, 5, 6], [7]]) {
    expect(await outcome(patch({ weekendDays }))).toBe('400 invalid weekendDays');
  }
});

test('holidays are listed by date, from last year on, and a date has only one', async () => {
  const { admin, employee, addHoliday } = await startTeam();
  for (const date of ['2031-01-01', '2025-12-31', '2027-12-25', '2026-01-01', '2027-01-01']) {
    await addHoliday(date);
  }
  const dates = async (url) => (await readAll(employee, url, 2)).map(({ date }) => date);
  expect(await dates('/holidays')).toEqual([
    '2026-01-01',
    '2027-01-01',
    '2027-12-25',
    '2031-01-01',
  ]);
  expect(await dates('/holidays?year=2025')).toEqual(['2025-12-31']);
  const again = admin.post('/admin/holidays', { date: '2027-12-25', name: 'Again' });
  expect(await outcome(again)).toBe('409 duplicate date');
});
