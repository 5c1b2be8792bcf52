import { SqliteAdapter } from 'kysely';

import type { Db } from './tables';

export type Engine = 'sqlite' | 'postgres';

/** The app gives up on a call after 15 seconds, and should hear of an outage before that. */
export const WAIT_LIMIT_MS = 10_000;

export function engineOf(db: Db): Engine {
  return db.getExecutor().adapter instanceof SqliteAdapter ? 'sqlite' : 'postgres';
}

/** The database cannot be reached or cannot take work at the moment. A later call may succeed. */
export class DatabaseUnavailable extends Error {}
