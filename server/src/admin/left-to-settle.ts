import { addDays } from '@employee-leave/core/calendar-date';
import { chargedDays } from '@employee-leave/core/leave/day-marks';
import { sumDays } from '@employee-leave/core/leave/days';
import type { LeftToSettle } from '@employee-leave/core/schemas/people';
import { dateInZone } from '@employee-leave/core/zoned-time';

import type { Db } from '../db/tables';
import { countShiftsNotOver } from '../guard/shifts';
import { findOwner } from '../people/users';
import { notFound } from '../refusal';
import { instant, type Services } from '../services';

const readPending = (db: Db, userId: string) =>
  db
    .selectFrom('leaveRequests')
    .select(({ fn }) => [
      fn.countAll<number>().as('pendingRequests'),
      fn.min<number | null>('year').as('firstPendingYear'),
    ])
    .where('userId', '=', userId)
    .where('status', '=', 'Pending')
    .executeTakeFirstOrThrow();

async function readApprovedAfter(db: Db, userId: string, today: string) {
  const requests = await db
    .selectFrom('leaveRequests')
    .select(['year', 'startDate', 'endDate', 'halfDay', 'dayMarks'])
    .where('userId', '=', userId)
    .where('status', '=', 'Approved')
    .where('endDate', '>', today)
    .orderBy('endDate')
    .execute();
  const startDate = addDays(today, 1);
  const toCome = requests.map(({ year, halfDay, endDate, ...marks }) => ({
    year,
    days: chargedDays({ ...marks, halfDay: halfDay === 1 }, { startDate, endDate }),
  }));
  return {
    futureApprovedDays: sumDays(...toCome.map(({ days }) => days)),
    firstApprovedYear: toCome.find(({ days }) => days > 0)?.year ?? null,
  };
}

async function countActiveReports(db: Db, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('users')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('superiorId', '=', userId)
    .where('active', '=', 1)
    .executeTakeFirstOrThrow();
  return count;
}

export async function readLeftToSettle(
  { db, clock }: Services,
  { orgId, timeZone }: { orgId: string; timeZone: string },
  id: string,
): Promise<LeftToSettle> {
  if (!(await findOwner(db, { id, orgId }))) notFound('user');
  const now = clock();
  return {
    ...(await readPending(db, id)),
    ...(await readApprovedAfter(db, id, dateInZone(now, timeZone))),
    shifts: await countShiftsNotOver(db, id, instant(now)),
    reports: await countActiveReports(db, id),
  };
}
