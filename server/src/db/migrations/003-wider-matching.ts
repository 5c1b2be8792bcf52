import { email } from '@employee-leave/core/schemas/fields';
import { sql } from 'kysely';

import { searchColumns } from '../../people/search';
import type { Engine } from '../engine';
import type { Db } from '../tables';

/** Typed text is folded further than at first, so what was stored must be folded again to match. */
export async function widerMatching(db: Db, engine: Engine): Promise<void> {
  const text = sql.raw(engine === 'sqlite' ? 'text' : 'text collate "C"');
  await sql`alter table users add column "numberKey" ${text} not null default ''`.execute(db);

  const users = await db
    .selectFrom('users')
    .select(['id', 'email', 'fullName', 'employeeNo', 'department'])
    .execute();
  const taken = new Set(users.map((user) => user.email));
  for (const user of users) {
    const { sortName, searchText, numberKey } = searchColumns(user);
    const clean = email.safeParse(user.email).data;
    // Of two spellings of one address, the second is left for the admin to correct.
    const address = clean === undefined || taken.has(clean) ? user.email : clean;
    taken.add(address);
    await db
      .updateTable('users')
      .set({ sortName, searchText, numberKey, email: address })
      .where('id', '=', user.id)
      .execute();
  }

  await sql`create index "usersByNumber" on users ("orgId", "numberKey")`.execute(db);
}
