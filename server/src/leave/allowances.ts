import type { LeaveAllowance } from '@employee-leave/core/schemas/allowance';
import type { Page } from '@employee-leave/core/schemas/lists';
import type { AllowanceHolder } from '@employee-leave/core/schemas/people';
import { sql } from 'kysely';

import { toDays, toHalves } from '../db/columns';
import { mapPage, toPage, type PageQuery } from '../db/keyset';
import type { Locked } from '../db/locks';
import type { Db } from '../db/tables';
import { selectActivePeople, toPerson } from '../people/persons';

export async function listAllowances(
  db: Db,
  orgId: string,
  query: PageQuery & { q?: string; year: number },
): Promise<Page<AllowanceHolder>> {
  const rows = await selectActivePeople(db, orgId, query)
    .leftJoin('allowances', (join) => join.onRef('userId', '=', 'id').on('year', '=', query.year))
    .select(['entitledHalves', 'carriedHalves'])
    .execute();
  return mapPage(toPage(rows, query.limit, 'sortName'), (row) => ({
    ...toPerson(row),
    allowance:
      row.entitledHalves === null || row.carriedHalves === null
        ? null
        : { entitledDays: toDays(row.entitledHalves), carriedDays: toDays(row.carriedHalves) },
  }));
}

export async function setAllowance(db: Db, allowance: LeaveAllowance): Promise<void> {
  const halves = {
    entitledHalves: toHalves(allowance.entitledDays),
    carriedHalves: toHalves(allowance.carriedDays),
  };
  await db
    .insertInto('allowances')
    .values({ userId: allowance.userId, year: allowance.year, ...halves })
    .onConflict((conflict) => conflict.columns(['userId', 'year']).doUpdateSet(halves))
    .execute();
}

/** Gives active users without an allowance for the next year this year's entitled days. */
export async function copyAllowances({ db, org }: Locked, fromYear: number): Promise<number> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('allowances')
    .columns(['userId', 'year', 'entitledHalves', 'carriedHalves'])
    .expression(
      db
        .selectFrom('allowances')
        .innerJoin('users', 'users.id', 'allowances.userId')
        .select(['userId', sql`year + 1`.as('next'), 'entitledHalves', sql`0`.as('carried')])
        .where('orgId', '=', org.id)
        .where('active', '=', 1)
        .where('year', '=', fromYear),
    )
    .onConflict((conflict) => conflict.columns(['userId', 'year']).doNothing())
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows);
}
