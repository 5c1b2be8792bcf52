import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { emptyLocation, openTestDatabase } from '../testing/database';
import { openDatabase } from './connection';
import { migrate, migrations } from './migrate';

const addTable = async (db) => void (await sql`create table extra (n integer)`.execute(db));
const versionOf = async (db) => (await db.selectFrom('migrations').selectAll().execute()).length;

test('a failed migration changes nothing, not even those before it in the run', async () => {
  const db = await openTestDatabase();
  const fail = () => Promise.reject(new Error('Broken'));
  await expect(migrate(db, [...migrations, addTable, fail])).rejects.toThrow('Broken');
  expect(await versionOf(db)).toBe(migrations.length);
  await expect(sql`select n from extra`.execute(db)).rejects.toThrow(/extra/);
});

test('each migration runs once, and an older server refuses the result', async () => {
  const location = await emptyLocation();
  const db = await openTestDatabase(location);
  await migrate(db, [...migrations, addTable]);
  await migrate(db, [...migrations, addTable]);
  expect(await versionOf(db)).toBe(migrations.length + 1);
  await expect(openDatabase(location)).rejects.toThrow(/newer release/);
});
