import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { holdWrites } from '../operations/testing/hold';
import { emptyLocation, openTestDatabase, postgresUrl } from '../testing/database';
import { addOrganisation, startTeam } from '../testing/organisation';
import { outcome, startServer, tally } from '../testing/server';
import { sqlitePath } from './data-folder';
import { WAIT_LIMIT_MS } from './engine';
import { queueForLock } from './lock-queue';

async function startTeamOnDisk() {
  const location = await emptyLocation();
  const server = await startServer({ db: await openTestDatabase(location), log: () => undefined });
  return { ...(await startTeam({}, server)), location };
}

function useFakeTime(...toFake) {
  vi.useFakeTimers({ toFake });
  onTestFinished(() => vi.useRealTimers());
}

test.skipIf(postgresUrl)("reads go on while writes wait for another program's lock", async () => {
  const { employee, ask, server, location } = await startTeamOnDisk();
  const other = new Sqlite(sqlitePath(location.dataDir));
  onTestFinished(() => other.close());
  useFakeTime('performance');

  other.exec('begin immediate');
  const writes = tally(['08', '09', '10'].map((day) => ask(employee, `2027-03-${day}`)));
  const loneStatement = sql`delete from "signInFailures"`.execute(server.db);
  for (const url of ['/health', '/me', '/balance']) await employee.read(url);
  other.exec('commit');
  expect(await writes).toEqual({ 201: 3 });
  await loneStatement;

  other.exec('begin immediate');
  const ticking = setInterval(() => vi.advanceTimersByTime(1000), 1);
  onTestFinished(() => clearInterval(ticking));
  expect(await outcome(ask(employee, '2027-03-11'))).toBe('503 unavailable');
});

test.runIf(postgresUrl)(
  "calls behind one organisation's lock leave others a connection",
  async () => {
    const { employee, ask, server, location } = await startTeamOnDisk();
    const { admin: outsider } = await addOrganisation(server);

    const hold = await holdWrites(location, 'leaveRequests');
    const submits = tally(Array.from({ length: 15 }, () => ask(employee, '2027-03-08')));
    await hold.caught();
    await outsider.read('/balance');
    expect(await hold.waiting()).toBeLessThanOrEqual(2);
    await hold.release();
    expect(await submits).toEqual({ 201: 1, '409 overlap': 14 });
  },
);

test.runIf(postgresUrl)('a call that gave up waiting for its turn is never run', async () => {
  const db = await openTestDatabase();
  useFakeTime('setTimeout', 'clearTimeout');
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const holders = [1, 2].map(() => queueForLock(db, 'lock', () => held));
  const late = vi.fn();
  const refused = expect(queueForLock(db, 'lock', late)).rejects.toThrow(/too long/);
  await vi.advanceTimersByTimeAsync(0);
  await vi.advanceTimersByTimeAsync(WAIT_LIMIT_MS);
  await refused;

  release('done');
  expect(await Promise.all(holders)).toEqual(['done', 'done']);
  expect(await queueForLock(db, 'lock', async () => 'next')).toBe('next');
  expect(late).not.toHaveBeenCalled();
});
