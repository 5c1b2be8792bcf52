import { Kysely, PostgresDialect, PostgresDriver, type DatabaseConnection } from 'kysely';
import pg from 'pg';

import { DatabaseUnavailable } from './engine';
import type { Db, Tables } from './tables';

// The app gives up on a call after 15 seconds, and should hear of the outage before that.
const CONNECT_TIMEOUT_MS = 10_000;

// SQLSTATE classes: connection, resources, shutdown, system; and a standby after a failover.
const outageCodes = /^(08|53|57|58|25006)/;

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

export function openPostgres(connectionString: string): Db {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });

  // Unheard, these events would end the process. The pool drops the connection by itself, and a
  // query that was using it fails on its own.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const dialect = new PostgresDialect({ pool });
  dialect.createDriver = () => new OutageAwareDriver({ pool });
  return new Kysely<Tables>({ dialect });
}
