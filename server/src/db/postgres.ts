import {
  CompiledQuery,
  Kysely,
  PostgresDialect,
  PostgresDriver,
  sql,
  type DatabaseConnection,
} from 'kysely';
import { Socket } from 'node:net';
import pg from 'pg';

import { DatabaseUnavailable, WAIT_LIMIT_MS } from './engine';
import type { Db, Tables } from './tables';

const SILENCE_LIMIT_MS = WAIT_LIMIT_MS + 2000;
// Shorter than the wait, so that those queued behind a process that froze with a lock get through.
const STALL_LIMIT_MS = 5000;

// The locks rely on each statement seeing the latest commits, whatever the database's default.
const begin = 'begin isolation level read committed';
// Set for each transaction, since a pooler in between may refuse or share a connection's settings.
const beginWithLimits = `${begin}; set local statement_timeout = ${WAIT_LIMIT_MS}; set local idle_in_transaction_session_timeout = ${STALL_LIMIT_MS}`;

// SQLSTATE classes: connection, resources, shutdown or timeout, system; a standby after a failover;
// and a stalled transaction.
const outageCodes = /^(08|53|57|58|25006|25P03)/;

function unavailable(cause: unknown): never {
  // Node reports a host with several addresses as one error without a message.
  const first: unknown = cause instanceof AggregateError ? cause.errors[0] : cause;
  throw new DatabaseUnavailable(first instanceof Error ? first.message : String(first), { cause });
}

function rethrow(error: unknown): never {
  if (error instanceof pg.DatabaseError && !outageCodes.test(error.code ?? '')) throw error;
  unavailable(error);
}

/** Tells a lost connection apart from a query that the database refused. */
class OutageAwareDriver extends PostgresDriver {
  readonly #watched = new WeakSet<DatabaseConnection>();

  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection().catch(unavailable);
    if (!this.#watched.has(connection)) {
      this.#watched.add(connection);
      const execute = connection.executeQuery.bind(connection);
      connection.executeQuery = <Row>(query: Parameters<typeof execute>[0]) =>
        execute<Row>(query).catch(rethrow);
    }
    return connection;
  }
}

/**
 * TCP takes a quarter of an hour to give up on a peer that vanished. pg's `query_timeout` would not
 * do: it returns the connection to the pool with the query still running.
 */
function impatientSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_LIMIT_MS, () => socket.destroy(new Error('it does not answer')));
}

/** In another encoding, names in most scripts would be refused one by one, long after the start. */
export async function requireUnicode(db: Db): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  const encoding = rows[0]?.server_encoding;
  // SQL_ASCII stores the bytes as they come.
  if (encoding === 'UTF8' || encoding === 'SQL_ASCII') return;
  throw new Error(`its encoding is ${encoding}. Create it with the encoding UTF8.`);
}

export async function holdsOrganisation(db: Db): Promise<boolean> {
  const table = await sql`select 1 where to_regclass('organisations') is not null`.execute(db);
  if (table.rows.length === 0) return false;
  return (await sql`select 1 from organisations limit 1`.execute(db)).rows.length > 0;
}

export function openPostgres(connectionString: string, { timeLimits = true } = {}): Db {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: WAIT_LIMIT_MS,
    // An unused connection is closed before its silence could count against it.
    idleTimeoutMillis: WAIT_LIMIT_MS,
    stream: timeLimits ? impatientSocket : undefined,
    keepAlive: true,
  });

  // Unheard, these events would end the process. The pool drops the connection by itself, and a
  // query that was using it fails on its own.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const driver = new OutageAwareDriver({ pool });
  driver.beginTransaction = async (connection) => {
    await connection.executeQuery(CompiledQuery.raw(timeLimits ? beginWithLimits : begin));
  };
  const dialect = new PostgresDialect({ pool });
  dialect.createDriver = () => driver;
  return new Kysely<Tables>({ dialect });
}
