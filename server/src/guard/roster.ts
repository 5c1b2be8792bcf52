import { expandPlan } from '@employee-leave/core/guard/shift-plan';
import type {
  AddedShifts,
  AssignedShift,
  NewGuardShift,
  RosterQuery,
} from '@employee-leave/core/schemas/guard';
import type { Page } from '@employee-leave/core/schemas/lists';
import { v7 as newId } from 'uuid';

import { inWindow, toPage, windowOf } from '../db/keyset';
import type { Db } from '../db/tables';
import { toPerson } from '../people/directory';
import { findUserRow } from '../people/users';
import { notFound, refuse, valueOf } from '../refusal';
import type { Locked } from '../writes/locks';
import { refuseClash } from './clashes';
import { selectCoverCandidates, withGuards, type RosterScope } from './cover';
import { cancelExchangesOfShift } from './exchanges';
import { findShift, selectShiftsNotOver } from './shifts';

/** Some candidates for cover turn out to be covered, so they are read well beyond one page. */
const CANDIDATES_AT_ONCE = 1000;

async function readShifts(db: Db, scope: RosterScope, query: RosterQuery) {
  let shifts = selectShiftsNotOver(db, scope.now).where('orgId', '=', scope.orgId);
  if (query.userId) shifts = shifts.where('userId', '=', query.userId);
  if (query.only) shifts = shifts.where('id', 'in', selectCoverCandidates(db, scope));
  const rows = await shifts.$call(inWindow(windowOf(query), ['startsAt', 'id'])).execute();
  return toPage(await withGuards(db, scope, rows), query.limit, 'startsAt');
}

async function readUncoveredShifts(db: Db, scope: RosterScope, query: RosterQuery) {
  const uncovered = [];
  let { cursor } = query;
  do {
    const candidates = await readShifts(db, scope, { ...query, cursor, limit: CANDIDATES_AT_ONCE });
    uncovered.push(...candidates.items.filter(({ needsCover }) => needsCover));
    cursor = candidates.nextCursor ?? undefined;
  } while (cursor && uncovered.length <= query.limit);
  return toPage(uncovered, query.limit, 'startsAt');
}

/** The organisation's running and upcoming shifts, soonest first. */
export function listRoster(
  db: Db,
  scope: RosterScope,
  query: RosterQuery,
): Promise<Page<AssignedShift>> {
  return query.only ? readUncoveredShifts(db, scope, query) : readShifts(db, scope, query);
}

/** Adds a shift with all its repeats, or refuses them all. */
export async function assignShifts(locked: Locked, input: NewGuardShift): Promise<AddedShifts> {
  const { db, org, now } = locked;
  const { userId, post } = input;
  const user = await findUserRow(db, { id: userId, orgId: org.id });
  if (!user?.active) refuse('invalid', 'Choose an active user for this shift', 'userId');
  const spans = valueOf(expandPlan(input, { now, timeZone: org.timeZone }));
  await refuseClash(locked, { userId, shifts: spans });
  const shifts = spans.map((span) => ({ ...span, id: newId(), orgId: org.id, userId, post }));
  await db.insertInto('guardShifts').values(shifts).execute();
  const first = shifts[0] ?? notFound('shift');
  return { ...first, user: toPerson(user), needsCover: null, count: shifts.length };
}

export async function deleteShift(locked: Locked, id: string): Promise<void> {
  const { db, org, now } = locked;
  if (!(await findShift(db, { id, orgId: org.id }))) notFound('shift');
  await cancelExchangesOfShift(locked, id);
  await db.updateTable('guardShifts').set({ deletedAt: now }).where('id', '=', id).execute();
}
