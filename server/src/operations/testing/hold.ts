import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

export const patiently = { timeout: 60_000, interval: 10 };

const waitingFor = (pids: string) =>
  `select pid from pg_locks where not granted and pg_blocking_pids(pid) && array(${pids})`;
const held = waitingFor('select pg_backend_pid()');

/** Stops calls on PostgreSQL at their write to a table, by which time they have made their checks. */
export async function holdWrites({ databaseUrl }, table: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table "${table}" in share mode`);
  const count = async (query: string) => (await client.query(query)).rowCount;
  return {
    caught: () => vi.waitUntil(() => count(held), patiently),
    /** The calls that were caught, and those that wait for them. */
    waiting: () => count(`${held} union ${waitingFor(held)}`),
    release: () => client.query('rollback'),
  };
}

/**
 * Sends `second` while `first` is between its checks and its write to the table, and lets it get as
 * far as it can. Left to chance, two calls almost never meet there.
 */
export async function interleave(location, table: string, first, second) {
  const hold = await holdWrites(location, table);
  const calls = [first()];
  await hold.caught();
  let overtook = false;
  calls.push(second().finally(() => (overtook = true)));
  await vi.waitUntil(async () => overtook || (await hold.waiting()) > 1, patiently);
  await hold.release();
  return Promise.all(calls);
}
