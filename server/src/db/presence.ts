import { sql } from 'kysely';
import { Socket } from 'node:net';
import pg from 'pg';

import type { Db } from './tables';

// Every running server shares this PostgreSQL lock, and a restore takes it for itself. It ends with
// its connection, so a server that crashed leaves nothing to clear.
const LOCK = '4120772, hashtext(current_schema)';
const RETRY_MS = 1000;
const LOCK_NOT_AVAILABLE = '55P03';

/** Shows `restore` that a server is running, until the function that this returns is called. */
export async function announceServer(connectionString: string): Promise<() => void> {
  let socket: Socket;
  let retry: NodeJS.Timeout;

  async function connect(): Promise<void> {
    socket = new Socket().once('close', () => (retry = setTimeout(connect, RETRY_MS)));
    const client = new pg.Client({ connectionString, stream: () => socket, keepAlive: true });
    // An outage is reported by the calls that meet it; here it only leads to the next try.
    client.on('error', () => undefined);
    try {
      await client.connect();
      await client.query(`select pg_advisory_lock_shared(${LOCK})`);
    } catch {
      socket.destroy();
    }
  }

  await connect();
  return () => {
    clearTimeout(retry);
    socket.removeAllListeners('close').destroy();
  };
}

/** Keeps servers from starting until the transaction ends. False if one is running already. */
export async function keepServersOut(transaction: Db): Promise<boolean> {
  try {
    // Long enough for PostgreSQL to notice a server that has just stopped.
    await sql`set local lock_timeout = '1s'`.execute(transaction);
    await sql`select pg_advisory_xact_lock(${sql.raw(LOCK)})`.execute(transaction);
    await sql`set local lock_timeout = default`.execute(transaction);
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE) return false;
    throw error;
  }
}
