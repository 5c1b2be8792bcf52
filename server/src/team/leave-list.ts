import type { CalendarDate } from '@employee-leave/core/calendar-date';
import { chargedDays } from '@employee-leave/core/leave/day-marks';
import type { Page } from '@employee-leave/core/schemas/lists';
import type { TeamLeave, TeamLeaveQuery } from '@employee-leave/core/schemas/team';

import { toPage, windowOf } from '../db/keyset';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { loadDirectory } from '../people/directory';
import { placesAway, walkLeave, type FoundLeave, type Selection } from './walk';

const findTypeNames = prepared((db, p: { orgId: string }) =>
  db.selectFrom('leaveTypes').select(['id', 'name']).where('orgId', '=', p.orgId),
);

/** Adds each request's person, type and days, in two queries for all. */
export async function toTeamLeave(
  db: Db,
  { viewer, range }: Selection,
  found: FoundLeave[],
): Promise<TeamLeave[]> {
  if (found.length === 0) return [];
  const userIds = found.map(({ userId }) => userId);
  const people = await loadDirectory(db, userIds);
  const types = await findTypeNames(db, viewer);
  const typeNames = new Map(types.map(({ id, name }) => [id, name]));

  return found.map((row) => {
    const leave = { ...row, halfDay: row.halfDay === 1 };
    return {
      leaveTypeName: typeNames.get(leave.leaveTypeId) ?? '',
      days: chargedDays(leave),
      daysInRange: chargedDays(leave, range),
      user: { active: leave.active, ...people.person(leave.userId) },
      ...leave,
    };
  });
}

// A cursor holds an id and one text, so the rest of a request's place in the list shares that text.
const placeOf = ({ userId, startDate, sortName }: FoundLeave) =>
  `${userId} ${startDate} ${sortName}`;

export async function listTeamLeave(
  db: Db,
  selection: Selection,
  today: CalendarDate,
  query: TeamLeaveQuery,
): Promise<Page<TeamLeave>> {
  const { afterKey, afterId, limit } = windowOf(query);
  const [userId = '', startDate = '', ...nameParts] = afterKey.split(' ');
  const wasListed = (leave: FoundLeave) =>
    leave.userId === userId && leave.startDate + leave.id <= startDate + afterId;
  const isWanted = (leave: FoundLeave) =>
    query.only !== 'away' || placesAway(leave, selection.range, today).length > 0;

  const found = [];
  for await (const batch of walkLeave(db, selection, {
    sortName: nameParts.join(' '),
    id: userId,
  })) {
    for (const leave of batch) {
      if (!wasListed(leave) && isWanted(leave)) found.push({ place: placeOf(leave), ...leave });
    }
    if (found.length > limit) break;
  }
  const { items, nextCursor } = toPage(found, limit, 'place');
  return { items: await toTeamLeave(db, selection, items), nextCursor };
}
