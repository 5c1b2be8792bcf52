import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { issueSetupCode } from './setup/create-organisation';
import { allRows, breakTable, openTestDatabase, postgresUrl } from './testing/database';
import { approve, invitationForm, organisationForm } from './testing/organisation';
import { quarters, upload } from './testing/photos';
import { buildWorld } from './testing/route-table';
import { ok, outcome, startServer } from './testing/server';

const photo = await quarters().png().toBuffer();

// A kill seldom lands between two writes of one call, so here the last write is made to fail.
// prettier-ignore
const changes = [
  ['a split request', 'leaveRequests', (w) => w.ask(w.owner, '2027-12-30', '2028-01-04', { leaveTypeId: w.sick.id }), 'new.year = 2028'],
  ['a swap', 'guardExchanges', (w) => approve(w.superior, w.accepted)],
  ['a holiday', 'leaveEvents', (w) => w.admin.post('/admin/holidays', { date: w.request.startDate, name: 'Feast' })],
  ['an invitation', 'allowances', (w) => w.admin.post('/admin/users', invitationForm({ entitledDays: 12 }))],
  ['a deactivation', 'guardExchanges', (w) => w.change(w.owner, { active: false })],
  ['the deletion of a shift', 'guardShifts', (w) => w.admin.delete(`/admin/guard-shifts/${w.asked.requesterShiftId}`)],
  ['a new photo', 'users', (w) => upload(w.owner, photo)],
  ['a sign-in with a code', 'sessions', (w) => w.server.nobody.post('/auth/sign-in', { email: w.owner.email, code: w.code })],
  ['a new organisation', 'sessions', (w) => w.server.nobody.post('/orgs', organisationForm(w.setupCode))],
];

test.for(changes)('%s that fails at its end stores nothing', async ([, table, change, when]) => {
  const server = await startServer({ log: () => undefined });
  const world = await buildWorld(server);
  const { code } = await ok(world.admin.post(`/admin/users/${world.owner.id}/code`));
  const setupCode = await issueSetupCode(server);
  const stored = async () => (await allRows(server.db)).map((rows) => new Set(rows));

  const before = await stored();
  await breakTable(server.db, table, { when });
  expect(await outcome(change({ ...world, code, setupCode }))).toBe('500 internal');
  expect(await stored()).toEqual(before);
});

// What a killed process wrote survives in the system's cache, so no kill can show this.
test.skipIf(postgresUrl)('SQLite syncs each commit to the disk', async () => {
  const { rows } = await sql`pragma synchronous`.execute(await openTestDatabase());
  const FULL = 2;
  expect(rows).toEqual([{ synchronous: FULL }]);
});
