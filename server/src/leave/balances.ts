import { deriveBalance } from '@employee-leave/core/leave/balance';
import type { Balance } from '@employee-leave/core/schemas/leave';

import { toDays } from '../db/columns';
import { isIn, prepared } from '../db/prepared';
import type { Db } from '../db/tables';

interface Wanted {
  userIds: string[];
  years: number[];
}

const findAllowances = prepared((db, p: Wanted) =>
  db
    .selectFrom('allowances')
    .selectAll()
    .where(isIn(db, 'userId', p.userIds))
    .where(isIn(db, 'year', p.years)),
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
    .where(isIn(db, 'userId', p.userIds))
    .where(isIn(db, 'year', p.years))
    .groupBy(['year', 'userId', 'status', 'leaveTypeId']),
);

export type BalanceOf = (userId: string, year: number) => Balance;

/** Loads the balances of any number of users and years in two queries. */
export async function loadBalances(db: Db, wanted: Wanted): Promise<BalanceOf> {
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
}

export async function readBalance(db: Db, userId: string, year: number): Promise<Balance> {
  return (await loadBalances(db, { userIds: [userId], years: [year] }))(userId, year);
}
