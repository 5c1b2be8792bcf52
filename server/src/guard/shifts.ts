import type { AssignedShift, GuardShift } from '@employee-leave/core/schemas/guard';
import type { Page } from '@employee-leave/core/schemas/lists';
import type { TimeSpan } from '@employee-leave/core/zoned-time';
import { sql } from 'kysely';

import { inWindow, mapPage, toPage, windowOf, type PageQuery, type PageWindow } from '../db/keyset';
import { isIn, prepared, preparedFirst } from '../db/prepared';
import type { Db } from '../db/tables';
import { loadDirectory } from '../people/persons';

type RosterQuery = PageQuery & { userId?: string };

const shifts = (db: Db) =>
  db
    .selectFrom('guardShifts')
    .select(['id', 'orgId', 'userId', 'startsAt', 'endsAt', 'post'])
    .where('deletedAt', 'is', null);

export const findShift = preparedFirst((db, p: { id: string; orgId: string }) =>
  shifts(db).where('id', '=', p.id).where('orgId', '=', p.orgId),
);

export const findShiftsDuring = prepared((db, p: TimeSpan & { userIds: string[] }) =>
  shifts(db)
    .where(isIn(db, 'userId', p.userIds))
    .where('endsAt', '>', p.startsAt)
    .where('startsAt', '<', p.endsAt)
    .orderBy('startsAt'),
);

const findUpcoming = prepared((db, p: PageWindow & { userId: string; now: string }) =>
  shifts(db)
    .where('userId', '=', p.userId)
    // Implied by the next line, but it lets the index skip the past.
    .where('endsAt', '>', p.now)
    .where('startsAt', '>', p.now)
    .$call(inWindow(p, ['startsAt', 'id'])),
);

export async function listUpcomingShifts(
  db: Db,
  userId: string,
  now: string,
  query: PageQuery,
): Promise<Page<GuardShift>> {
  const rows = await findUpcoming(db, { userId, now, ...windowOf(query) });
  return toPage(rows, query.limit, 'startsAt');
}

const findFirstStart = preparedFirst((db, p: { orgId: string; now: string }) =>
  db
    .selectFrom('guardShifts')
    // As an expression, or the planner would look for it among all past shifts.
    .select(sql<string | null>`min("startsAt" || '')`.as('startsAt'))
    .where('orgId', '=', p.orgId)
    .where('endsAt', '>', p.now),
);

const findRosterBy = (column: 'orgId' | 'userId') =>
  prepared((db, p: PageWindow & { id: string; now: string }) =>
    shifts(db)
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
  // The first page begins at the earliest shift that has not ended, and so skips the past.
  const afterKey = window.afterKey || (await findFirstStart(db, { orgId, now }))?.startsAt;
  return afterKey ? findRoster.all(db, { ...window, afterKey, id: orgId, now }) : [];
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

export async function setShiftOwner(db: Db, id: string, userId: string): Promise<void> {
  await db.updateTable('guardShifts').set({ userId }).where('id', '=', id).execute();
}
