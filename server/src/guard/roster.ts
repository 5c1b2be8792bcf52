import type { AssignedShift, NewGuardShift } from '@employee-leave/core/schemas/guard';
import type { Page } from '@employee-leave/core/schemas/lists';
import type { TimeSpan } from '@employee-leave/core/zoned-time';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';

import { inWindow, mapPage, toPage, windowOf, type PageQuery, type PageWindow } from '../db/keyset';
import type { Locked } from '../db/locks';
import { prepared, preparedFirst } from '../db/prepared';
import type { Db } from '../db/tables';
import { loadDirectory, toPerson } from '../people/persons';
import { findUserRow } from '../people/users';
import { notFound, refuse } from '../refusal';
import { instant, MINUTE_MS } from '../services';
import { refuseClash } from './clashes';
import { cancelExchangesOfShift } from './exchanges';
import { findShift, selectShifts } from './shifts';

const HOUR_MS = 60 * MINUTE_MS;

type RosterQuery = PageQuery & { userId?: string };

const findLongestShift = preparedFirst((db, p: { orgId: string }) =>
  db.selectFrom('organisations').select('longestShiftHours').where('id', '=', p.orgId),
);

const findFirstStart = preparedFirst((db, p: { orgId: string; now: string; endsBy: string }) =>
  db
    .selectFrom('guardShifts')
    // As an expression, or the planner would look for it among all past shifts.
    .select(sql<string | null>`min("startsAt" || '')`.as('startsAt'))
    .where('orgId', '=', p.orgId)
    .where('endsAt', '>', p.now)
    .where('endsAt', '<=', p.endsBy)
    .where('startsAt', '<', p.now),
);

/** Where the first page begins, so that it skips the past: at the earliest running shift, or now. */
async function rosterStart(db: Db, orgId: string, now: string): Promise<string> {
  const hours = (await findLongestShift(db, { orgId }))?.longestShiftHours ?? 0;
  const endsBy = instant(Date.parse(now) + hours * HOUR_MS);
  return (await findFirstStart(db, { orgId, now, endsBy }))?.startsAt ?? now;
}

const findRosterBy = (column: 'orgId' | 'userId') =>
  prepared((db, p: PageWindow & { id: string; now: string }) =>
    selectShifts(db)
      .where(column, '=', p.id)
      .where('endsAt', '>', p.now)
      .$call(inWindow(p, ['startsAt', 'id'])),
  );

const findRoster = { all: findRosterBy('orgId'), ofUser: findRosterBy('userId') };

async function readRoster(db: Db, orgId: string, now: string, query: RosterQuery) {
  const window = windowOf(query);
  if (query.userId) {
    const own = await findRoster.ofUser(db, { ...window, id: query.userId, now });
    return own.filter((shift) => shift.orgId === orgId);
  }
  const afterKey = window.afterKey || (await rosterStart(db, orgId, now));
  return findRoster.all(db, { ...window, afterKey, id: orgId, now });
}

/** The organisation's running and upcoming shifts, soonest first. */
export async function listRoster(
  db: Db,
  orgId: string,
  now: string,
  query: RosterQuery,
): Promise<Page<AssignedShift>> {
  const rows = await readRoster(db, orgId, now, query);
  const people = await loadDirectory(
    db,
    rows.map(({ userId }) => userId),
  );
  const page = toPage(rows, query.limit, 'startsAt');
  return mapPage(page, (shift) => ({ ...shift, user: people.person(shift.userId) }));
}

async function noteLength({ db, org }: Locked, { startsAt, endsAt }: TimeSpan): Promise<void> {
  const longestShiftHours = Math.ceil((Date.parse(endsAt) - Date.parse(startsAt)) / HOUR_MS);
  if (longestShiftHours <= org.longestShiftHours) return;
  await db
    .updateTable('organisations')
    .set({ longestShiftHours })
    .where('id', '=', org.id)
    .execute();
}

export async function assignShift(locked: Locked, input: NewGuardShift): Promise<AssignedShift> {
  const { db, org } = locked;
  const user = await findUserRow(db, { id: input.userId, orgId: org.id });
  if (!user?.active) refuse('invalid', 'Choose an active user for this shift', 'userId');
  await refuseClash(locked, { userId: user.id, shift: input });
  const shift = { ...input, id: newId(), orgId: org.id };
  await db.insertInto('guardShifts').values(shift).execute();
  await noteLength(locked, shift);
  return { ...shift, user: toPerson(user) };
}

export async function deleteShift(locked: Locked, id: string): Promise<void> {
  const { db, org, now } = locked;
  if (!(await findShift(db, { id, orgId: org.id }))) notFound('shift');
  await cancelExchangesOfShift(locked, id);
  await db.updateTable('guardShifts').set({ deletedAt: now }).where('id', '=', id).execute();
}
