import { rangesOverlap, type DateRange } from '@employee-leave/core/calendar-date';
import { givenBackRanges, heldRanges } from '@employee-leave/core/leave/day-marks';
import { fromTenths } from '@employee-leave/core/leave/days';
import { liveLeaveStatuses, type LeaveStatus } from '@employee-leave/core/leave/status';
import { canReadRecordsOf, type Viewer } from '@employee-leave/core/permissions';
import type { LeaveRequest, LeaveRequestPage } from '@employee-leave/core/schemas/leave';
import { expressionBuilder } from 'kysely';

import { inWindow, mapPage, toPage, windowOf, type PageQuery, type PageWindow } from '../db/keyset';
import { isIn, prepared, preparedFirst } from '../db/prepared';
import type { Db, LeaveRequestRow } from '../db/tables';
import { notFound } from '../refusal';

export const selectRequests = (db: Db) =>
  db
    .selectFrom('leaveRequests as r')
    .innerJoin('leaveTypes as t', 't.id', 'r.leaveTypeId')
    .select([
      'r.id',
      'r.userId',
      'r.leaveTypeId',
      't.name as leaveTypeName',
      'r.deductsAnnual',
      'r.startDate',
      'r.endDate',
      'r.halfDay',
      'r.tenths',
      'r.dayMarks',
      'r.givenBack',
      'r.givenBackTenths',
      'r.unseen',
      'r.recordedById',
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

export function toLeaveRequest(row: StoredRequest, viewerId: string): LeaveRequest {
  return {
    id: row.id,
    userId: row.userId,
    leaveTypeId: row.leaveTypeId,
    leaveTypeName: row.leaveTypeName,
    deductsAnnual: row.deductsAnnual === 1,
    startDate: row.startDate,
    endDate: row.endDate,
    halfDay: row.halfDay === 1,
    days: fromTenths(row.tenths),
    reason: row.reason,
    handoverUserId: row.handoverUserId,
    status: row.status,
    approverId: row.approverId,
    decisionNote: row.decisionNote,
    submittedAt: row.submittedAt,
    decidedAt: row.decidedAt,
    givenBack: row.givenBack === 1,
    givenBackDays: fromTenths(row.givenBackTenths),
    givenBackDates: givenBackRanges(row),
    recordedById: row.recordedById,
    unseen: row.unseen === 1 && row.userId === viewerId,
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
  const row = await findWithOwner(db, { id });
  if (!row) return undefined;
  const { orgId, superiorId, ...request } = row;
  return { request, owner: { id: request.userId, orgId, superiorId } };
}

export type FoundRequest = NonNullable<Awaited<ReturnType<typeof findRequest>>>;

export function readableBy(viewer: Viewer, found: FoundRequest | undefined): FoundRequest {
  return found && canReadRecordsOf(viewer, found.owner) ? found : notFound('request');
}

export async function findReadable(db: Db, viewer: Viewer, id: string): Promise<FoundRequest> {
  return readableBy(viewer, await findRequest(db, id));
}

const findSuperior = preparedFirst((db, p: { userId: string }) =>
  db
    .selectFrom('users as u')
    .innerJoin('users as s', 's.id', 'u.superiorId')
    .select('s.fullName')
    .where('u.id', '=', p.userId)
    .where('s.active', '=', 1),
);

/** Who decides the user's requests. Null if their superior is missing or deactivated. */
export async function findSuperiorName(db: Db, userId: string): Promise<string | null> {
  return (await findSuperior(db, { userId }))?.fullName ?? null;
}

const findLive = prepared((db, p: DateRange & { userIds: string[] }) =>
  db
    .selectFrom('leaveRequests')
    .select(['userId', 'startDate', 'endDate', 'dayMarks', 'status', 'halfDay'])
    .where(isIn(db, 'userId', p.userIds))
    .where('status', 'in', liveLeaveStatuses)
    .where('endDate', '>=', p.startDate)
    .where('startDate', '<=', p.endDate),
);

/**
 * The stretches of these users' Pending and Approved leave that share a date with the range. A
 * request with dates given back from its middle is two stretches.
 */
export async function findLiveLeave(db: Db, wanted: DateRange & { userIds: string[] }) {
  if (wanted.userIds.length === 0) return [];
  const rows = await findLive(db, wanted);
  return rows.flatMap(({ userId, status, halfDay, ...marked }) =>
    heldRanges(marked)
      .filter((range) => rangesOverlap(range, wanted))
      .map((range) => ({ ...range, userId, status, halfDay: halfDay === 1 })),
  );
}

interface HistoryFilter {
  userId: string;
  status?: LeaveStatus;
  year?: number;
}

function matchesFilter({ userId, status, year }: HistoryFilter) {
  const eb = expressionBuilder<{ r: LeaveRequestRow }, 'r'>();
  const conditions = [eb('r.userId', '=', userId)];
  if (status) conditions.push(eb('r.status', '=', status));
  if (year) conditions.push(eb('r.year', '=', year));
  return eb.and(conditions);
}

const selectHistory = (db: Db, filter: HistoryFilter, window: PageWindow) =>
  selectRequests(db)
    .where(matchesFilter(filter))
    .$call(inWindow(window, ['r.submittedAt', 'r.id'], 'desc'));

const selectTotal = (db: Db, filter: HistoryFilter) =>
  db
    .selectFrom('leaveRequests as r')
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .where(matchesFilter(filter));

// History is nearly always read without a filter, so only that form is prepared.
const findUnfiltered = prepared((db, p: PageWindow & { userId: string }) =>
  selectHistory(db, { userId: p.userId }, p),
);
const countUnfiltered = prepared((db, p: { userId: string }) =>
  selectTotal(db, { userId: p.userId }),
);

export async function listHistory(
  db: Db,
  viewerId: string,
  query: PageQuery & HistoryFilter,
): Promise<LeaveRequestPage> {
  const window = windowOf(query, 'desc');
  const isFiltered = query.status !== undefined || query.year !== undefined;
  const rows = await (isFiltered
    ? selectHistory(db, query, window).execute()
    : findUnfiltered(db, { ...window, userId: query.userId }));
  const page = mapPage(toPage(rows, query.limit, 'submittedAt'), (row) =>
    toLeaveRequest(row, viewerId),
  );
  if (!query.cursor && !page.nextCursor) return { ...page, total: page.items.length };
  const [count] = await (isFiltered
    ? selectTotal(db, query).execute()
    : countUnfiltered(db, query));
  return { ...page, total: count?.total ?? 0 };
}
