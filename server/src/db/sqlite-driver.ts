import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDriver,
  type DatabaseConnection,
  type QueryResult,
  type SqliteDatabase,
} from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';

const LOCK_WAIT_MS = 5000;
const MAX_PAUSE_MS = 25;

export const isLocked = (error: unknown) =>
  error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');

/**
 * Waits for another process's write lock by trying again, and lets other calls use the connection
 * between tries. SQLite's own busy timeout would stop this whole process for as long.
 */
export class PatientSqliteDriver extends SqliteDriver {
  readonly #file: SqliteDatabase;
  #connection?: DatabaseConnection;

  constructor(file: SqliteDatabase) {
    super({ database: file });
    this.#file = file;
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const only = await super.acquireConnection();
    return (this.#connection ??= {
      executeQuery: (query) => this.#execute(only, query),
      streamQuery: (query, chunkSize) => only.streamQuery(query, chunkSize),
    });
  }

  // A deferred transaction that has read cannot wait for the lock: it fails when it first writes.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  async #execute<Row>(only: DatabaseConnection, query: CompiledQuery): Promise<QueryResult<Row>> {
    const giveUpAt = performance.now() + LOCK_WAIT_MS;
    for (let tries = 1; ; tries += 1) {
      try {
        return await only.executeQuery<Row>(query);
      } catch (error) {
        const canWait = isLocked(error) && !this.#file.inTransaction;
        if (!canWait || performance.now() > giveUpAt) throw error;
      }
      await super.releaseConnection();
      await sleep(Math.min(tries, MAX_PAUSE_MS));
      await super.acquireConnection();
    }
  }
}
