import { rangesOverlap, type DateRange } from '@employee-leave/core/calendar-date';
import { heldRanges } from '@employee-leave/core/leave/day-marks';
import type { OverlapStatus, TeamOverlap } from '@employee-leave/core/schemas/approvals';
import { sql } from 'kysely';

import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Directory } from '../people/directory';

// With the status as a parameter, SQLite would plan the query again on each call.
const findWithStatus = (status: OverlapStatus) =>
  prepared((db, p: DateRange & { approverId: string }) =>
    db
      .selectFrom('users as u')
      .innerJoin('leaveRequests as r', 'r.userId', 'u.id')
      .select(['r.id', 'userId', 'startDate', 'endDate', 'halfDay', 'dayMarks'])
      .where('u.superiorId', '=', p.approverId)
      .where('u.active', '=', 1)
      .where('status', '=', sql.lit(status))
      .where('endDate', '>=', p.startDate)
      .where('startDate', '<=', p.endDate)
      .orderBy('startDate')
      .orderBy('r.id'),
  );

const findTeamLeave = { Approved: findWithStatus('Approved'), Pending: findWithStatus('Pending') };

export type OverlapRow = Awaited<ReturnType<typeof findTeamLeave.Approved>>[number];

/** Whose item it is, and the dates that it concerns. */
export interface Subject {
  userId: string;
  ranges: DateRange[];
}

export const shareADate = (some: DateRange[], others: DateRange[]) =>
  some.some((range) => others.some((other) => rangesOverlap(range, other)));

/** The shortest range that holds all of these. Of none, it holds no date. */
export function enclosing(ranges: DateRange[]): DateRange {
  const all = { startDate: '9999-12-31', endDate: '0001-01-01' };
  for (const { startDate, endDate } of ranges) {
    if (startDate < all.startDate) all.startDate = startDate;
    if (endDate > all.endDate) all.endDate = endDate;
  }
  return all;
}

/** Loads, in one query, what leave the approver's other active reports hold on each item's dates. */
export async function loadOverlaps(
  db: Db,
  approverId: string,
  status: OverlapStatus,
  subjects: Subject[],
): Promise<(subject: Subject) => OverlapRow[]> {
  const dates = enclosing(subjects.flatMap(({ ranges }) => ranges));
  const rows = await findTeamLeave[status](db, { ...dates, approverId });
  const teamLeave = rows.map((row) => ({ row, held: heldRanges(row) }));
  return ({ userId, ranges }) =>
    teamLeave
      .filter(({ row, held }) => shareADate(held, ranges) && row.userId !== userId)
      .map(({ row }) => row);
}

/** Of leave with dates given back, it names only the stretch that meets the item. */
export function toOverlap(row: OverlapRow, { ranges }: Subject, people: Directory): TeamOverlap {
  const { id, userId } = row;
  const met = heldRanges(row).filter((held) => shareADate([held], ranges));
  const { startDate, endDate } = enclosing(met);
  const { fullName, employeeNo } = people.person(userId);
  return { id, userId, fullName, employeeNo, startDate, endDate, halfDay: row.halfDay === 1 };
}
