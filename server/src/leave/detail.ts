import type {
  LeaveRequestDetail,
  LinkedPart,
  TimelineEvent,
} from '@employee-leave/core/schemas/leave';

import { toDays } from '../db/columns';
import { isIn, prepared } from '../db/prepared';
import type { Db, RecountRow } from '../db/tables';
import { loadDirectory, type Directory } from '../people/persons';
import { toLeaveRequest, type StoredRequest } from './requests';

const findParts = prepared((db, p: { splitIds: string[] }) =>
  db
    .selectFrom('leaveRequests')
    .select(['id', 'splitId', 'startDate', 'endDate', 'halves', 'status'])
    .where(isIn(db, 'splitId', p.splitIds))
    .where('splitId', 'is not', null)
    .orderBy('startDate'),
);

const findRecounts = prepared((db, p: { id: string }) =>
  db.selectFrom('recounts').selectAll().where('requestId', '=', p.id).orderBy('at').orderBy('id'),
);

/** Loads, in one query, the other parts of those requests that were split at New Year. */
export async function loadOtherParts(db: Db, requests: StoredRequest[]) {
  const splitIds = requests.map(({ splitId }) => splitId).filter((id) => id !== null);
  const parts = splitIds.length > 0 ? await findParts(db, { splitIds }) : [];
  return (request: StoredRequest): LinkedPart[] =>
    parts
      .filter((part) => part.splitId === request.splitId && part.id !== request.id)
      .map((part) => ({ ...part, days: toDays(part.halves) }));
}

const endings = { Approved: 'approved', Rejected: 'rejected', Cancelled: 'cancelled' } as const;

// Submitting and deciding each happen once, so the request's own columns record them.
function timelineOf(request: StoredRequest, recounts: RecountRow[], people: Directory) {
  const event = (kind: TimelineEvent['kind'], at: string, by: string, note: string | null) => ({
    kind,
    at,
    actorName: people.person(by).fullName,
    note,
  });
  const recountsWhile = (status: RecountRow['status']) =>
    recounts
      .filter((recount) => recount.status === status)
      .map(({ at, actorId, note }) => event('recounted', at, actorId, note));

  const { status, userId, approverId, submittedAt, decidedAt, decisionNote } = request;
  const events = [event('submitted', submittedAt, userId, null), ...recountsWhile('Pending')];
  if (status !== 'Pending' && decidedAt) {
    events.push(event(endings[status], decidedAt, approverId ?? userId, decisionNote));
  }
  return [...events, ...recountsWhile('Approved')];
}

export async function toDetail(db: Db, request: StoredRequest): Promise<LeaveRequestDetail> {
  const { userId, approverId, handoverUserId } = request;
  const recounts = await findRecounts(db, request);
  const actorIds = recounts.map(({ actorId }) => actorId);
  const people = await loadDirectory(db, [userId, approverId, handoverUserId, ...actorIds]);
  const otherPartsOf = await loadOtherParts(db, [request]);
  return Object.assign(toLeaveRequest(request), {
    handover: handoverUserId === null ? null : people.person(handoverUserId),
    timeline: timelineOf(request, recounts, people),
    otherParts: otherPartsOf(request),
  });
}
