import type { DateRange } from '@employee-leave/core/calendar-date';
import { liveLeaveStatuses, type LeaveStatus } from '@employee-leave/core/leave/status';
import type { LeaveRequest, LeaveRequestPage } from '@employee-leave/core/schemas/leave';
import { sql } from 'kysely';

import { toDays } from '../db/columns';
import { inWindow, mapPage, toPage, windowOf, type PageQuery, type PageWindow } from '../db/keyset';
import { prepared, preparedFirst } from '../db/prepared';
import type { Db } from '../db/tables';

export const selectRequests = (db: Db) =>
  db
    .selectFrom('leaveRequests as r')
    .innerJoin('leaveTypes as t', 't.id', 'r.leaveTypeId')
    .select([
      'r.id',
      'r.userId',
      'r.leaveTypeId',
      't.name as leaveTypeName',
      't.deductsAnnual',
      'r.startDate',
      'r.endDate',
      'r.halfDay',
      'r.halves',
      'r.reason',
      'r.handoverUserId',
      'r.status',
      'r.approverId',
      'r.decisionNote',
      'r.submittedAt',
      'r.decidedAt',
      'r.splitId',
    ]);

export type StoredRequest = Awaited<
  ReturnType<ReturnType<typeof selectRequests>['executeTakeFirstOrThrow']>
>;

export function toLeaveRequest(row: StoredRequest): LeaveRequest {
  return {
    id: row.id,
    userId: row.userId,
    leaveTypeId: row.leaveTypeId,
    leaveTypeName: row.leaveTypeName,
    deductsAnnual: row.deductsAnnual === 1,
    startDate: row.startDate,
    endDate: row.endDate,
    halfDay: row.halfDay === 1,
    days: toDays(row.halves),
    reason: row.reason,
    handoverUserId: row.handoverUserId,
    status: row.status,
    approverId: row.approverId,
    decisionNote: row.decisionNote,
    submittedAt: row.submittedAt,
    decidedAt: row.decidedAt,
  };
}

const findWithOwner = preparedFirst((db, p: { id: string }) =>
  selectRequests(db)
    .innerJoin('users as u', 'u.id', 'r.userId')
    .select(['u.orgId', 'u.superiorId'])
    .where('r.id', '=', p.id),
);

/** The request, and its owner for the caller's permission check. */
export async function findRequest(db: Db, id: string) {
  const request = await findWithOwner(db, { id });
  if (!request) return undefined;
  const { userId, orgId, superiorId } = request;
  return { request, owner: { id: userId, orgId, superiorId } };
}

export type FoundRequest = NonNullable<Awaited<ReturnType<typeof findRequest>>>;

/** The user's Pending and Approved requests that share a date with the range. */
export const findLiveLeave = prepared((db, p: DateRange & { userId: string }) =>
  db
    .selectFrom('leaveRequests')
    .select(['startDate', 'endDate', 'status', 'halfDay'])
    .where('userId', '=', p.userId)
    .where('status', 'in', liveLeaveStatuses)
    .where('endDate', '>=', p.startDate)
    .where('startDate', '<=', p.endDate),
);

interface HistoryFilter {
  userId: string;
  status: LeaveStatus | null;
  year: number | null;
}

const passes = (p: HistoryFilter) =>
  sql<boolean>`r."userId" = ${p.userId}
    and r.status = coalesce(${p.status}, r.status) and r.year = coalesce(${p.year}, r.year)`;

const findHistory = prepared((db, p: HistoryFilter & PageWindow) =>
  selectRequests(db)
    .where(passes(p))
    .$call(inWindow(p, ['r.submittedAt', 'r.id'], 'desc')),
);

const countHistory = preparedFirst((db, p: HistoryFilter) =>
  db
    .selectFrom('leaveRequests as r')
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .where(passes(p)),
);

export async function listHistory(
  db: Db,
  userId: string,
  query: PageQuery & { status?: LeaveStatus; year?: number },
): Promise<LeaveRequestPage> {
  const filter = { userId, status: query.status ?? null, year: query.year ?? null };
  const rows = await findHistory(db, { ...filter, ...windowOf(query, 'desc') });
  const { items, nextCursor } = mapPage(toPage(rows, query.limit, 'submittedAt'), toLeaveRequest);
  const isWhole = !query.cursor && !nextCursor;
  const total = isWhole ? items.length : ((await countHistory(db, filter))?.total ?? 0);
  return { items, nextCursor, total };
}
