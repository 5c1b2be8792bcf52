import { isDuringLeave } from '@employee-leave/core/guard/clash';
import type { OrgClock } from '@employee-leave/core/guard/shift-plan';
import type { AssignedShift, GuardShift } from '@employee-leave/core/schemas/guard';
import { wallTimeOf } from '@employee-leave/core/zoned-time';
import { sql } from 'kysely';

import { engineOf } from '../db/engine';
import { groupBy } from '../db/group-by';
import type { Db } from '../db/tables';
import { findLiveLeave } from '../leave/requests';
import { loadDirectory } from '../people/directory';

export type RosterScope = OrgClock & { orgId: string };

const END_OF_TIME = '9999-12-31';

const todayOf = ({ now, timeZone }: OrgClock) => wallTimeOf(now, timeZone).date;

/** Adds each shift's guard and, if they will not come, why. */
export async function withGuards(
  db: Db,
  scope: RosterScope,
  shifts: GuardShift[],
): Promise<AssignedShift[]> {
  const userIds = [...new Set(shifts.map(({ userId }) => userId))];
  const dates = { startDate: todayOf(scope), endDate: END_OF_TIME };
  const leaveOf = groupBy(await findLiveLeave(db, { ...dates, userIds }), 'userId');
  const guards = await loadDirectory(db, userIds);
  const coverNeedOf = (shift: GuardShift): AssignedShift['needsCover'] => {
    if (!guards.isActive(shift.userId)) return 'deactivated';
    return isDuringLeave(shift, leaveOf(shift.userId), scope.timeZone) ? 'leave' : null;
  };
  return shifts.map((shift) => ({
    ...shift,
    user: guards.person(shift.userId),
    needsCover: coverNeedOf(shift),
  }));
}

const plusDays = (db: Db, column: string, days: number) =>
  engineOf(db) === 'sqlite'
    ? sql<string>`date(${sql.ref(column)}, ${`${days} days`})`
    : sql<string>`to_char(${sql.ref(column)}::date + ${days}::integer, 'YYYY-MM-DD')`;

/**
 * The ids of the few shifts that could need cover, so that the whole roster need not be read.
 * Leave is widened by a day each way, since the database does not know the time zone.
 */
export function selectCoverCandidates(db: Db, scope: RosterScope) {
  const people = db.selectFrom('users as u').where('u.orgId', '=', scope.orgId);
  const ofDeactivated = people
    .innerJoin('guardShifts as s', 's.userId', 'u.id')
    .select('s.id')
    .where('u.active', '=', 0)
    .where('s.endsAt', '>', scope.now);
  const nearLeave = people
    .innerJoin('leaveRequests as r', 'r.userId', 'u.id')
    .innerJoin('guardShifts as s', 's.userId', 'u.id')
    .select('s.id')
    .where('r.status', '=', 'Approved')
    .where('r.endDate', '>=', todayOf(scope))
    .where('s.endsAt', '>', plusDays(db, 'r.startDate', -1))
    .where('s.startsAt', '<', plusDays(db, 'r.endDate', 2));
  return ofDeactivated.unionAll(nearLeave);
}
