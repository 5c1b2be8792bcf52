import type { Kysely } from 'kysely';

import type { AccountTables } from './accounts';
import type { GuardTables } from './guard';
import type { LeaveTables } from './leave';
import type { PeopleTables } from './people';

export type * from './accounts';
export type * from './guard';
export type * from './leave';
export type * from './people';

export interface Tables extends AccountTables, PeopleTables, LeaveTables, GuardTables {
  migrations: { version: number };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
