import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { openTestDatabase, postgresUrl } from '../testing/database';
import { approve, invitationForm, organisationForm } from '../testing/organisation';
import { quartersOf } from '../testing/photos';
import { ok, outcome, startServer } from '../testing/server';
import { openDump } from './testing/dumps';
import known from './testing/release-0.1.0.json';

const rosterRead = known.reads.find(({ url }) => url === '/admin/guard-shifts');

const openFirstRelease = (edits = '') => openDump('release-0.1.0', edits);

test('what the first release stored reads back whole, and can be worked on', async () => {
  const { client, nobody } = await startServer({ db: await openFirstRelease() });
  const [employee, superior] = [client(known.employeeToken), client(known.superiorToken)];

  for (const { token, url, body } of known.reads)
    expect(await client(token).read(url), url).toMatchObject(body);
  for (const url of [known.photoUrl, `${known.photoUrl}?size=small`]) {
    expect(await quartersOf((await employee.get(url)).bytes)).toEqual(Array(4).fill('red'));
  }

  const { key, form, body } = known.retry;
  const headers = { 'idempotency-key': key };
  expect(await ok(employee.post('/leave-requests', form, { headers }))).toMatchObject(body);
  for (const credentials of known.signIns) await ok(nobody.post('/auth/sign-in', credentials));
  await ok(
    nobody.post('/orgs', {
      ...organisationForm(known.setupCode),
      admin: { ...known.signIns[0], fullName: 'New', email: 'new@example.org' },
    }),
  );

  const { items } = await superior.read('/approvals');
  expect(items.map(({ kind }) => kind).sort()).toEqual(['exchange', 'leave', 'leave']);
  for (const item of items) await ok(approve(superior, item));
  expect(await employee.read('/balance?year=2027')).toMatchObject({ used: 6, remaining: 6 });
  expect(await employee.read('/balance?year=2028')).toMatchObject({ used: 2, remaining: 12.5 });
});

test('a shift from the first release stays on the roster while it runs', async () => {
  const { client, setTime } = await startServer({ db: await openFirstRelease() });
  const { token, url, body } = rosterRead;
  // The first call keeps the session alive until the second.
  for (const now of ['2027-03-20T09:00:00Z', '2027-04-01T22:00:01Z']) {
    setTime(now);
    expect(await client(token).read(url), now).toMatchObject(body);
  }
});

test('names, numbers and e-mails from the first release match what is typed now', async () => {
  const db = await openFirstRelease(`
    update users set "fullName" = 'Kjær', "searchText" = 'kjær', email = 'o’neil@example.org'
      where "employeeNo" = 'E5';
    update users set email = 'mailto:user4@example.org' where "employeeNo" = 'E6';`);
  const admin = (await startServer({ db })).client(rosterRead.token);
  const emailsOf = async (q) => (await admin.read(`/admin/users?q=${q}`)).items.map((u) => u.email);

  expect(await emailsOf('Kj%C3%A6r')).toEqual(["o'neil@example.org"]);
  expect(await emailsOf('user4')).toEqual(['user4@example.org', 'mailto:user4@example.org']);
  const invited = admin.post(
    '/admin/users',
    invitationForm({ email: 'new@example.org', employeeNo: 'e5' }),
  );
  expect(await outcome(invited)).toBe('409 duplicate employeeNo');
});

test.skipIf(postgresUrl)(
  'a change to the schema is a new migration, which the first release gets too',
  async () => {
    async function schemaOf(db) {
      const { rows } =
        await sql`select sql from sqlite_master where sql is not null order by name`.execute(db);
      return rows.map((row) => row.sql.replace(/\s+/g, ' '));
    }
    expect(await schemaOf(await openFirstRelease())).toEqual(
      await schemaOf(await openTestDatabase()),
    );
  },
);

test('exchanges that ended before the upgrade count as seen, and open ones do not', async () => {
  const db = await openFirstRelease(
    `update "guardExchanges" set "lapsesAt" = '2999-01-01T00:00:00.000Z';`,
  );
  const { client } = await startServer({ db });
  const [employee, superior] = [client(known.employeeToken), client(known.superiorToken)];
  expect((await employee.read('/guard-duty')).unseen.sent).toBe(0);
  const { items } = await superior.read('/approvals');
  await ok(
    approve(
      superior,
      items.find(({ kind }) => kind === 'exchange'),
    ),
  );
  expect((await employee.read('/guard-duty')).unseen.sent).toBe(1);
});
