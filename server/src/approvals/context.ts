import { yearOf } from '@employee-leave/core/calendar-date';
import { heldRanges } from '@employee-leave/core/leave/day-marks';
import { LISTED_IN_ITEM, type Approval } from '@employee-leave/core/schemas/approvals';
import { datesOfSpan } from '@employee-leave/core/zoned-time';

import type { Session } from '../auth/sessions';
import type { Db } from '../db/tables';
import { partiesTo, shiftsOf, toExchange, type StoredExchange } from '../guard/exchanges';
import { loadBalances, orgTodayFor } from '../leave/balances';
import { loadOtherParts } from '../leave/detail';
import { toLeaveRequest, type StoredRequest } from '../leave/requests';
import { loadDirectory } from '../people/directory';
import { loadOverlaps, toOverlap } from './overlaps';
import { loadShiftsDuringLeave } from './shifts';

export type InboxEntry = { id: string; at: string } & (
  { request: StoredRequest } | { exchange: StoredExchange }
);

export const leaveEntry = (request: StoredRequest) => ({
  id: request.id,
  at: request.submittedAt,
  request,
});

export const exchangeEntry = (exchange: StoredExchange) => ({
  id: exchange.id,
  at: exchange.createdAt,
  exchange,
});

/** Whose item it is, the dates that it concerns, and the year whose balance it shows. */
export function subjectOf(entry: InboxEntry, timeZone: string) {
  if ('request' in entry) {
    const { request } = entry;
    return {
      entry,
      userId: request.userId,
      ranges: heldRanges(request),
      year: yearOf(request.startDate),
    };
  }
  const { requesterShift, colleagueShift } = shiftsOf(entry.exchange);
  const given = datesOfSpan(requesterShift, timeZone);
  const ranges = [given, datesOfSpan(colleagueShift, timeZone)];
  return { entry, userId: entry.exchange.requesterId, ranges, year: yearOf(given.startDate) };
}

const peopleIn = (entry: InboxEntry) =>
  'request' in entry
    ? [entry.request.userId, entry.request.handoverUserId]
    : partiesTo(entry.exchange);

/** Adds what the approver needs in order to decide. Each kind of fact is one query for all. */
export async function toApprovals(
  db: Db,
  { id: approverId, orgId, timeZone }: Session,
  now: string,
  entries: InboxEntry[],
  shiftLimit = LISTED_IN_ITEM,
): Promise<Approval[]> {
  if (entries.length === 0) return [];
  const subjects = entries.map((entry) => subjectOf(entry, timeZone));
  const requests = entries.flatMap((entry) => ('request' in entry ? entry.request : []));

  const overlapsOf = await loadOverlaps(db, approverId, 'Approved', subjects);
  const items = subjects.map((subject) => {
    const overlaps = overlapsOf(subject);
    return { subject, listed: overlaps.slice(0, LISTED_IN_ITEM), overlapCount: overlaps.length };
  });
  const people = await loadDirectory(db, [
    ...entries.flatMap(peopleIn),
    ...items.flatMap(({ listed }) => listed.map(({ userId }) => userId)),
  ]);
  const balanceOf = await loadBalances(db, {
    ...orgTodayFor({ orgId, timeZone }, Date.parse(now)),
    userIds: [...new Set(subjects.map(({ userId }) => userId))],
    years: [...new Set(subjects.map(({ year }) => year))],
  });
  const otherPartsOf = await loadOtherParts(db, requests);
  const shiftsDuring = await loadShiftsDuringLeave(db, requests, timeZone);

  return items.map(({ subject: { entry, userId, ranges, year }, listed, overlapCount }) => {
    const context = {
      requester: Object.assign(people.person(userId), {
        phone: people.phone(userId),
        active: people.isActive(userId),
      }),
      balance: balanceOf(userId, year),
      teamOverlaps: listed.map((row) => toOverlap(row, { userId, ranges }, people)),
      teamOverlapCount: overlapCount,
    };
    if ('exchange' in entry) {
      return { ...toExchange(entry.exchange, people, now), ...context, kind: 'exchange' };
    }
    const { request } = entry;
    const shifts = shiftsDuring(request, ranges);
    return Object.assign(toLeaveRequest(request, approverId), context, {
      kind: 'leave' as const,
      handover: request.handoverUserId === null ? null : people.person(request.handoverUserId),
      otherParts: otherPartsOf(request),
      shifts: shifts.slice(0, shiftLimit),
      shiftCount: shifts.length,
    });
  });
}
