import {
  daysBetween,
  rangesOverlap,
  type CalendarDate,
  type DateRange,
} from '@employee-leave/core/calendar-date';
import { chargedPlaces, heldRanges } from '@employee-leave/core/leave/day-marks';
import { liveLeaveStatuses } from '@employee-leave/core/leave/status';
import type { Viewer } from '@employee-leave/core/permissions';
import type { TeamQuery } from '@employee-leave/core/schemas/team';
import { sql } from 'kysely';
import { setImmediate as letOtherCallsRun } from 'node:timers/promises';

import { groupBy } from '../db/group-by';
import { isIn, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { refuse } from '../refusal';

const PEOPLE_AT_A_TIME = 50;

/** Whose leave a call asks for, and on which dates. */
export interface Selection {
  scope: TeamQuery['scope'];
  viewer: Viewer;
  department: string | null;
  range: DateRange;
}

export function selectionFor(viewer: Viewer, query: TeamQuery): Selection {
  const { scope, department, from, to } = query;
  if (scope === 'org' && viewer.role !== 'admin') {
    refuse('forbidden', "Only an administrator can see the whole organisation's leave");
  }
  return { scope, viewer, department: department || null, range: { startDate: from, endDate: to } };
}

/** A place in the order of names. */
export interface NamePlace {
  sortName: string;
  id: string;
}

const findPeopleBy = (column: 'superiorId' | 'orgId') =>
  prepared((db, p: NamePlace & { belongTo: string; department: string | null }) =>
    db
      .selectFrom('users')
      .select(['id', 'sortName', 'active'])
      .where(column, '=', p.belongTo)
      .where(sql<boolean>`department = coalesce(${p.department}, department)`)
      .where(sql<boolean>`("sortName", id) >= (${p.sortName}, ${p.id})`)
      .orderBy('sortName')
      .orderBy('id')
      .limit(sql.lit(PEOPLE_AT_A_TIME + 1)),
  );

const findPeople = { team: findPeopleBy('superiorId'), org: findPeopleBy('orgId') };

const findLeave = prepared((db, p: DateRange & { userIds: string[] }) =>
  db
    .selectFrom('leaveRequests')
    .select([
      'id',
      'userId',
      'leaveTypeId',
      'startDate',
      'endDate',
      'status',
      'halfDay',
      'dayMarks',
    ])
    .where(isIn(db, 'userId', p.userIds))
    .where('status', 'in', liveLeaveStatuses)
    .where('startDate', '<=', p.endDate)
    .where('endDate', '>=', p.startDate)
    .orderBy('startDate')
    .orderBy('id'),
);

type LeaveRow = Awaited<ReturnType<typeof findLeave>>[number];

export type FoundLeave = LeaveRow & { sortName: string; active: boolean };

/**
 * The Pending and Approved requests that hold a date of the range, by name and then by date. It
 * reads a few people at a time, so that a large organisation neither fills the memory nor makes
 * other calls wait.
 */
export async function* walkLeave(
  db: Db,
  { scope, viewer, department, range }: Selection,
  from: NamePlace = { sortName: '', id: '' },
): AsyncGenerator<FoundLeave[]> {
  const belongTo = scope === 'org' ? viewer.orgId : viewer.id;
  const holdsADate = (row: LeaveRow) => heldRanges(row).some((held) => rangesOverlap(held, range));
  for (let next: NamePlace | undefined = from; next;) {
    const found = await findPeople[scope](db, { ...next, belongTo, department });
    const people = found.slice(0, PEOPLE_AT_A_TIME);
    const userIds = people.map(({ id }) => id);
    const rows = await findLeave(db, { ...range, userIds });

    const leaveOf = groupBy(rows.filter(holdsADate), 'userId');
    // Node 20 copies a row ten times faster when the spread comes last.
    yield people.flatMap(({ id, sortName, active }) =>
      leaveOf(id).map((row) => ({ sortName, active: active === 1, ...row })),
    );

    next = found[PEOPLE_AT_A_TIME];
    if (next) await letOtherCallsRun();
  }
}

/**
 * The places in the range of the dates on which the request keeps its owner from work. A
 * deactivated person is away only in the past.
 */
export function placesAway(leave: FoundLeave, range: DateRange, today: CalendarDate): number[] {
  const places = chargedPlaces(leave, range);
  if (leave.active) return places;
  const placeOfToday = daysBetween(range.startDate, today);
  return places.filter((place) => place < placeOfToday);
}
