import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { postgresUrl } from '../testing/database';
import { giveBack } from '../testing/organisation';
import { ok, outcome, readAll, startServer } from '../testing/server';
import { openDump } from './testing/dumps';
import known from './testing/schema-3.json';

// The last database that stored half days and had no carry limits, with the answers that it gave.
async function upgrade() {
  const server = await startServer({ db: await openDump('schema-3') });
  server.setTime(known.now);
  const clients = Object.entries(known.tokens).map(([name, token]) => [name, server.client(token)]);
  return { db: server.db, ...Object.fromEntries(clients) };
}

const storedRequests = known.reads.map(({ body }) => body).filter((body) => 'status' in body);
const startingOn = (date) => storedRequests.find(({ startDate }) => startDate === date);

test('every request and stored allowance reads as it did', async () => {
  const { admin } = await upgrade();
  expect(storedRequests).toHaveLength(11);
  for (const { url, body } of known.reads) expect(await admin.read(url), url).toMatchObject(body);
});

test('a carried figure above 0 becomes a typed one, and 0 becomes automatic', async () => {
  const { admin, employee, colleague } = await upgrade();
  await ok(admin.put('/admin/carry-limits/2027', { days: 30 }));
  expect(await employee.read('/balance/statement')).toMatchObject({
    carriedDays: 2.5,
    carriedIsTyped: true,
  });
  // 25 days, less a half day taken and three still pending.
  expect(await colleague.read('/balance/statement')).toMatchObject({
    carriedDays: 21.5,
    carriedIsTyped: false,
  });
});

test('a live request is charged for the dates that made up its days', async () => {
  const { admin, superior } = await upgrade();
  const detail = ({ id }) => admin.read(`/leave-requests/${id}`);
  for (const request of storedRequests.filter(({ status }) => /Pending|Approved/.test(status))) {
    const { chargedDates, halfDay } = await detail(request);
    expect(chargedDates.length / (halfDay ? 2 : 1), request.startDate).toBe(request.days);
  }
  // Filed when Friday and Saturday had become the weekend.
  const lateFiled = startingOn('2027-03-04');
  expect((await detail(lateFiled)).chargedDates).toEqual([
    '2027-03-04',
    '2027-03-07',
    '2027-03-08',
  ]);
  const christmas = giveBack(superior, startingOn('2026-12-23'), '2026-12-24', '2026-12-28');
  expect(await ok(christmas)).toMatchObject({ days: 4, givenBackDays: 2 });
});

test('what was decided before counts as seen', async () => {
  const { employee } = await upgrade();
  expect(await employee.read('/me/leave')).toMatchObject({ unseen: [], unseenCount: 0 });
});

test('a submit key from before still gives its request, as it is now', async () => {
  const { employee } = await upgrade();
  const { key, form } = known.retry;
  const send = (body) =>
    employee.post('/leave-requests', body, { headers: { 'idempotency-key': key } });
  const before = await readAll(employee, '/leave-requests', 50);
  expect((await ok(send(form))).items).toMatchObject(
    ['2026-12-23', '2027-01-01'].map((date) => ({ id: startingOn(date).id, status: 'Approved' })),
  );
  expect(await outcome(send({ ...form, reason: 'Edited' }))).toBe('409 duplicate');
  expect(await readAll(employee, '/leave-requests', 50)).toEqual(before);
});

test('a submit key from before settles as saved, and stays repeatable', async () => {
  const { employee, colleague } = await upgrade();
  const { key, form } = known.retry;
  expect(await ok(employee.post('/writes/settle', { key }))).toEqual({ saved: true });
  expect(await ok(colleague.post('/writes/settle', { key }))).toEqual({ saved: false });
  await ok(employee.post('/leave-requests', form, { headers: { 'idempotency-key': key } }));
});

test('the same weekend in another order recounts nothing', async () => {
  const { admin } = await upgrade();
  const { weekendDays } = await admin.read('/org');
  const details = () =>
    Promise.all(storedRequests.map(({ id }) => admin.read(`/leave-requests/${id}`)));
  const before = await details();
  await ok(admin.patch('/admin/org', { weekendDays: weekendDays.toReversed() }));
  expect(await details()).toEqual(before);
});

test.skipIf(postgresUrl)('no index copies a reason or a note any more', async () => {
  const { db } = await upgrade();
  const { rows } = await sql`select columns.name from pragma_index_list('leaveRequests') indexes,
    pragma_index_info(indexes.name) columns`.execute(db);
  const indexed = rows.map(({ name }) => name);
  expect(indexed).toContain('submittedAt');
  expect(indexed.filter((name) => name === 'reason' || name === 'decisionNote')).toEqual([]);
});
