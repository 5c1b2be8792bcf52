import { rangesOverlap, yearOf, type DateRange } from '@employee-leave/core/calendar-date';
import { spansOverlap } from '@employee-leave/core/guard/clash';
import type { Approval } from '@employee-leave/core/schemas/approvals';
import { datesOfSpan, type TimeSpan } from '@employee-leave/core/zoned-time';
import { sql } from 'kysely';

import type { Session } from '../auth/sessions';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { partiesTo, shiftsOf, toExchange, type StoredExchange } from '../guard/exchanges';
import { findShiftsDuring } from '../guard/shifts';
import { loadBalances } from '../leave/balances';
import { loadOtherParts } from '../leave/detail';
import { toLeaveRequest, type StoredRequest } from '../leave/requests';
import { loadDirectory } from '../people/persons';
import { DAY_MS, instant } from '../services';

export type InboxEntry = { id: string; at: string } & (
  { request: StoredRequest } | { exchange: StoredExchange }
);

const findTeamLeave = prepared((db, p: DateRange & { approverId: string }) =>
  db
    .selectFrom('users as u')
    .innerJoin('leaveRequests as r', 'r.userId', 'u.id')
    .select(['r.id', 'userId', 'fullName', 'employeeNo', 'startDate', 'endDate', 'halfDay'])
    .where('u.superiorId', '=', p.approverId)
    // With a bound status, SQLite plans again on each call in case leaveWaiting applies.
    .where('status', '=', sql.lit('Approved'))
    .where('endDate', '>=', p.startDate)
    .where('startDate', '<=', p.endDate)
    .orderBy('startDate')
    .orderBy('r.id'),
);

/** Whose item it is, the dates that it concerns, and the year whose balance it shows. */
function subjectOf(entry: InboxEntry, timeZone: string) {
  if ('request' in entry) {
    const { request } = entry;
    return { entry, userId: request.userId, ranges: [request], year: yearOf(request.startDate) };
  }
  const { requesterShift, colleagueShift } = shiftsOf(entry.exchange);
  const given = datesOfSpan(requesterShift, timeZone);
  const ranges = [given, datesOfSpan(colleagueShift, timeZone)];
  return { entry, userId: entry.exchange.requesterId, ranges, year: yearOf(given.startDate) };
}

function enclosing(ranges: DateRange[]): DateRange {
  return ranges.reduce((all, { startDate, endDate }) => ({
    startDate: startDate < all.startDate ? startDate : all.startDate,
    endDate: endDate > all.endDate ? endDate : all.endDate,
  }));
}

/** A span that holds these dates in every time zone. */
function spanAround({ startDate, endDate }: DateRange): TimeSpan {
  return {
    startsAt: instant(Date.parse(startDate) - DAY_MS),
    endsAt: instant(Date.parse(endDate) + 2 * DAY_MS),
  };
}

async function loadShiftsDuringLeave(db: Db, requests: StoredRequest[], timeZone: string) {
  const userIds = requests.map(({ userId }) => userId);
  const shifts =
    requests.length > 0
      ? await findShiftsDuring(db, { ...spanAround(enclosing(requests)), userIds })
      : [];
  return (request: StoredRequest) => {
    const own = shifts.filter(({ userId }) => userId === request.userId);
    if (own.length === 0) return own;
    // The exact test needs the time zone and is slow, so it sees only the shifts nearby.
    const nearby = spanAround(request);
    return own.filter(
      (shift) =>
        spansOverlap(shift, nearby) && rangesOverlap(datesOfSpan(shift, timeZone), request),
    );
  };
}

/** Adds what the approver needs in order to decide. Each kind of fact is one query for all. */
export async function toApprovals(
  db: Db,
  { id: approverId, timeZone }: Session,
  now: string,
  entries: InboxEntry[],
): Promise<Approval[]> {
  if (entries.length === 0) return [];
  const subjects = entries.map((entry) => subjectOf(entry, timeZone));
  const requests = entries.flatMap((entry) => ('request' in entry ? entry.request : []));

  const people = await loadDirectory(
    db,
    entries.flatMap((entry) =>
      'request' in entry
        ? [entry.request.userId, entry.request.handoverUserId]
        : partiesTo(entry.exchange),
    ),
  );
  const balanceOf = await loadBalances(db, {
    userIds: [...new Set(subjects.map(({ userId }) => userId))],
    years: [...new Set(subjects.map(({ year }) => year))],
  });
  const { startDate, endDate } = enclosing(subjects.flatMap(({ ranges }) => ranges));
  const teamLeave = await findTeamLeave(db, { approverId, startDate, endDate });
  const otherPartsOf = await loadOtherParts(db, requests);
  const shiftsDuring = await loadShiftsDuringLeave(db, requests, timeZone);

  return subjects.map(({ entry, userId, ranges, year }) => {
    const context = {
      requester: Object.assign(people.person(userId), { phone: people.phone(userId) }),
      balance: balanceOf(userId, year),
      teamOverlaps: teamLeave
        .filter((leave) => ranges.some((r) => rangesOverlap(r, leave)) && leave.userId !== userId)
        .map((leave) => ({ ...leave, halfDay: leave.halfDay === 1 })),
    };
    if ('exchange' in entry) {
      return { ...toExchange(entry.exchange, people, now), ...context, kind: 'exchange' };
    }
    const { request } = entry;
    return Object.assign(toLeaveRequest(request), context, {
      kind: 'leave' as const,
      handover: request.handoverUserId === null ? null : people.person(request.handoverUserId),
      otherParts: otherPartsOf(request),
      shifts: shiftsDuring(request),
    });
  });
}
