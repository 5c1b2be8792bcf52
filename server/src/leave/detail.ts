import { chargedDates } from '@employee-leave/core/leave/day-marks';
import { fromTenths } from '@employee-leave/core/leave/days';
import { canManageLeaveOf, type Viewer } from '@employee-leave/core/permissions';
import type {
  LeaveRequestDetail,
  LinkedPart,
  TimelineEvent,
} from '@employee-leave/core/schemas/leave';

import { prepared } from '../db/prepared';
import type { Db, LeaveEventRow } from '../db/tables';
import { loadDirectory, type Directory } from '../people/directory';
import {
  findSuperiorName,
  toLeaveRequest,
  type FoundRequest,
  type StoredRequest,
} from './requests';

const findParts = (db: Db, splitIds: string[]) =>
  db
    .selectFrom('leaveRequests')
    .select(['id', 'splitId', 'startDate', 'endDate', 'tenths', 'status', 'givenBack'])
    .where('splitId', 'in', splitIds)
    .orderBy('startDate')
    .execute();

/** Loads, in one query, the other parts of those requests that were split at New Year. */
export async function loadOtherParts(db: Db, requests: StoredRequest[]) {
  const splitIds = requests.map(({ splitId }) => splitId).filter((id) => id !== null);
  const parts = splitIds.length > 0 ? await findParts(db, splitIds) : [];
  return (request: StoredRequest): LinkedPart[] =>
    parts
      .filter((part) => part.splitId === request.splitId && part.id !== request.id)
      .map(({ id, startDate, endDate, tenths, status, givenBack }) => {
        return {
          id,
          startDate,
          endDate,
          days: fromTenths(tenths),
          status,
          givenBack: givenBack === 1,
        };
      });
}

const findEvents = prepared((db, p: { id: string }) =>
  db
    .selectFrom('leaveEvents')
    .selectAll()
    .where('requestId', '=', p.id)
    .orderBy('at')
    .orderBy('id'),
);

const endings = { Approved: 'approved', Rejected: 'rejected', Cancelled: 'cancelled' } as const;

// Submitting and deciding each happen once, so the request's own columns record them.
function timelineOf(request: StoredRequest, events: LeaveEventRow[], people: Directory) {
  const { status, userId, recordedById, approverId, submittedAt, decidedAt } = request;
  const line = (kind: TimelineEvent['kind'], at: string, by: string, note: string | null) => {
    return { kind, at, actorName: people.person(by).fullName, note, summary: null };
  };
  const eventsWhile = (then: LeaveEventRow['status']) =>
    events
      .filter((event) => event.status === then)
      .map(({ kind, at, actorId, note, summary }) => ({
        ...line(kind, at, actorId, note),
        summary,
      }));

  const first = line(
    recordedById ? 'recorded' : 'submitted',
    submittedAt,
    recordedById ?? userId,
    null,
  );
  const ending =
    status !== 'Pending' && decidedAt
      ? [line(endings[status], decidedAt, approverId ?? userId, request.decisionNote)]
      : [];
  return [first, ...eventsWhile('Pending'), ...ending, ...eventsWhile('Approved')];
}

export async function toDetail(
  db: Db,
  viewer: Viewer,
  { request, owner }: FoundRequest,
): Promise<LeaveRequestDetail> {
  const { userId, approverId, handoverUserId, recordedById } = request;
  const events = await findEvents(db, request);
  const actorIds = [approverId, recordedById, ...events.map(({ actorId }) => actorId)];
  const people = await loadDirectory(db, [userId, handoverUserId, ...actorIds]);
  const otherPartsOf = await loadOtherParts(db, [request]);
  const hasDatesToGiveBack = request.status === 'Approved' && !request.givenBack;
  return {
    ...toLeaveRequest(request, viewer.id),
    ownerName: people.person(userId).fullName,
    superiorName: await findSuperiorName(db, userId),
    canGiveBack: hasDatesToGiveBack && canManageLeaveOf(viewer, owner),
    chargedDates: chargedDates(request),
    handover: handoverUserId === null ? null : people.person(handoverUserId),
    timeline: timelineOf(request, events, people),
    otherParts: otherPartsOf(request),
  };
}
