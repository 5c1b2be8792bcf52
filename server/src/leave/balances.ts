import { yearOf, type CalendarDate } from '@employee-leave/core/calendar-date';
import { deriveBalance } from '@employee-leave/core/leave/balance';
import { firstYearBehind, type Ledger } from '@employee-leave/core/leave/ledger';
import type { LeaveStatus } from '@employee-leave/core/leave/status';
import type { Balance } from '@employee-leave/core/schemas/leave';
import { dateInZone } from '@employee-leave/core/zoned-time';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Flag } from '../db/columns';
import { groupBy } from '../db/group-by';
import { isIn, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Locked } from '../writes/locks';

/** The organisation, and its date, which says what years have ended. */
export interface OrgToday {
  orgId: string;
  today: CalendarDate;
}

export function orgTodayFor(viewer: { orgId: string; timeZone: string }, nowMs: number): OrgToday {
  return { orgId: viewer.orgId, today: dateInZone(nowMs, viewer.timeZone) };
}

export function orgToday({ org, now }: Locked): OrgToday {
  return orgTodayFor({ orgId: org.id, timeZone: org.timeZone }, Date.parse(now));
}

export const findCarryLimits = prepared((db, p: { orgId: string }) =>
  db
    .selectFrom('carryLimits')
    .select(['year', 'tenths'])
    .where('orgId', '=', p.orgId)
    .orderBy('year'),
);

interface TallyYears {
  /** The years from this one up to `firstYear` matter only for the days that they carry. */
  carryingFrom: number;
  firstYear: number;
  lastYear: number;
}

// Both tallies are grouped in the order of the leaveTallies index, so no request is read.
const fullTallies = (db: Db, p: TallyYears) =>
  db
    .selectFrom('leaveRequests')
    .select(['userId', 'year', 'status', 'deductsAnnual'])
    .select(({ fn }) => [
      fn.sum<number>('tenths').as('tenths'),
      sql<number>`count(*) - sum("givenBack")`.as('count'),
    ])
    .where('year', '>=', p.firstYear)
    .where('year', '<=', p.lastYear)
    .groupBy(['userId', 'year', 'status', 'deductsAnnual']);

/** Carrying treats pending days as used, so one sum is all that is needed of an earlier year. */
const earlierTallies = (db: Db, p: TallyYears) =>
  db
    .selectFrom('leaveRequests')
    .select(({ fn }) => [
      'userId',
      'year',
      sql<LeaveStatus>`'Approved'`.as('status'),
      sql<Flag>`1`.as('deductsAnnual'),
      fn.sum<number>('tenths').as('tenths'),
      sql<number>`0`.as('count'),
    ])
    .where('year', '>=', p.carryingFrom)
    .where('year', '<', p.firstYear)
    .where(sql<SqlBool>`status in ('Pending', 'Approved') and "deductsAnnual" = 1`)
    .groupBy(['userId', 'year']);

function ledgerQueries<Users extends object>(isWanted: (db: Db, p: Users) => Expression<SqlBool>) {
  return {
    allowances: prepared((db, p: Users) =>
      db
        .selectFrom('allowances')
        .selectAll()
        .where(isWanted(db, p))
        .orderBy('userId')
        .orderBy('year'),
    ),
    tallies: prepared((db, p: Users & TallyYears) =>
      earlierTallies(db, p)
        .where(isWanted(db, p))
        .unionAll(fullTallies(db, p).where(isWanted(db, p))),
    ),
  };
}

// SQLite builds a table for each list, even of one value, so one user's id is not sent as a list.
const queriesForOneUser = ledgerQueries(
  (_db, p: { userId: string }) => sql`"userId" = ${p.userId}`,
);
const queriesForManyUsers = ledgerQueries((db, p: { userIds: string[] }) =>
  isIn(db, 'userId', p.userIds),
);

type BalancesWanted = OrgToday & { userIds: string[]; years: number[] };

/**
 * Loads, in three queries, what the balances of these users and years are derived from. Earlier
 * years' requests are summed only as far back as carried days reach.
 */
export async function loadLedgers(
  db: Db,
  wanted: BalancesWanted,
): Promise<(userId: string) => Ledger> {
  const { userIds, years } = wanted;
  const queries = userIds.length === 1 ? queriesForOneUser : queriesForManyUsers;
  const users = { userIds, userId: userIds[0] ?? '' };
  const thisYear = yearOf(wanted.today);
  const carryLimits = await findCarryLimits(db, wanted);
  const allowancesOf = groupBy(await queries.allowances(db, users), 'userId');
  const entitlementsOf = (id: string) => ({ thisYear, carryLimits, allowances: allowancesOf(id) });

  const [firstYear, lastYear] = [Math.min(...years), Math.max(...years)];
  const yearsBehind = userIds.map((id) => firstYearBehind(entitlementsOf(id), firstYear));
  const carryingFrom = Math.min(firstYear, ...yearsBehind);
  const rows = await queries.tallies(db, { carryingFrom, firstYear, lastYear, ...users });
  const tallies = rows.map((row) => ({ ...row, deductsAnnual: row.deductsAnnual === 1 }));
  const talliesOf = groupBy(tallies, 'userId');
  return (userId) => ({ tallies: talliesOf(userId), ...entitlementsOf(userId) });
}

export async function readLedger(db: Db, org: OrgToday, userId: string, years: number[]) {
  return (await loadLedgers(db, { userIds: [userId], years, ...org }))(userId);
}

export type BalanceOf = (userId: string, year: number) => Balance;

export async function loadBalances(db: Db, wanted: BalancesWanted): Promise<BalanceOf> {
  const ledgerOf = await loadLedgers(db, wanted);
  return (userId, year) => deriveBalance(ledgerOf(userId), year);
}

export async function readBalance(db: Db, org: OrgToday, userId: string, year: number) {
  return deriveBalance(await readLedger(db, org, userId, [year]), year);
}
