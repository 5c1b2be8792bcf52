import { deriveBalance } from '@employee-leave/core/leave/balance';
import type { Balance } from '@employee-leave/core/schemas/leave';
import { sql, type Expression, type SqlBool } from 'kysely';

import { toDays } from '../db/columns';
import { isIn, prepared } from '../db/prepared';
import type { Db } from '../db/tables';

export type BalanceOf = (userId: string, year: number) => Balance;

/** Loads, in two queries, the balances of the users and years that a condition picks. */
function balanceLoader<Wanted extends object>(picks: (db: Db, p: Wanted) => Expression<SqlBool>) {
  const findAllowances = prepared((db, p: Wanted) =>
    db.selectFrom('allowances').selectAll().where(picks(db, p)),
  );

  // Grouped in the order of the leaveTallies index, so no request is read and nothing is sorted.
  const findTallies = prepared((db, p: Wanted) =>
    db
      .selectFrom('leaveRequests')
      .select(({ fn, selectFrom }) => [
        'userId',
        'year',
        'status',
        selectFrom('leaveTypes')
          .select('deductsAnnual')
          .whereRef('leaveTypes.id', '=', 'leaveTypeId')
          .as('deductsAnnual'),
        fn.sum<number>('halves').as('halves'),
        fn.countAll<number>().as('count'),
      ])
      .where(picks(db, p))
      .groupBy(['year', 'userId', 'status', 'leaveTypeId']),
  );

  return async (db: Db, wanted: Wanted): Promise<BalanceOf> => {
    const allowances = await findAllowances(db, wanted);
    const tallies = await findTallies(db, wanted);
    return (userId, year) => {
      const isAsked = (row: { userId: string; year: number }) =>
        row.year === year && row.userId === userId;
      const allowance = allowances.find(isAsked);
      return deriveBalance(
        year,
        allowance && {
          entitledDays: toDays(allowance.entitledHalves),
          carriedDays: toDays(allowance.carriedHalves),
        },
        tallies.filter(isAsked).map(({ status, deductsAnnual, halves, count }) => ({
          status,
          deductsAnnual: deductsAnnual === 1,
          days: toDays(halves),
          count,
        })),
      );
    };
  };
}

export const loadBalances = balanceLoader(
  (db, p: { userIds: string[]; years: number[] }) =>
    sql`${isIn(db, 'userId', p.userIds)} and ${isIn(db, 'year', p.years)}`,
);

// SQLite builds a table for each list, even of one value, which costs more than the query.
const loadOne = balanceLoader(
  (_db, p: { userId: string; year: number }) => sql`"userId" = ${p.userId} and year = ${p.year}`,
);

export async function readBalance(db: Db, userId: string, year: number): Promise<Balance> {
  return (await loadOne(db, { userId, year }))(userId, year);
}
