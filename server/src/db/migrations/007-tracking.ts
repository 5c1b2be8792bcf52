import { sql } from 'kysely';

import type { Db } from '../tables';

/** A team is read in the order of its names. */
export async function tracking(db: Db): Promise<void> {
  const statements = `
    drop index "usersBySuperior";
    create index "usersBySuperior" on users ("superiorId", "sortName", id, active)`;
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}
