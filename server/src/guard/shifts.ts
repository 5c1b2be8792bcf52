import type { ListedShift } from '@employee-leave/core/schemas/guard';
import type { Page } from '@employee-leave/core/schemas/lists';
import type { TimeSpan } from '@employee-leave/core/zoned-time';

import { inWindow, mapPage, toPage, windowOf, type PageQuery } from '../db/keyset';
import { isIn, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { loadInExchange } from './exchanges';

const selectShifts = (db: Db) =>
  db
    .selectFrom('guardShifts')
    .select(['id', 'orgId', 'userId', 'startsAt', 'endsAt', 'post'])
    .where('deletedAt', 'is', null);

/** Running and upcoming shifts. */
export const selectShiftsNotOver = (db: Db, now: string) =>
  selectShifts(db).where('endsAt', '>', now);

export const findShift = (db: Db, { id, orgId }: { id: string; orgId: string }) =>
  selectShifts(db).where('id', '=', id).where('orgId', '=', orgId).executeTakeFirst();

export const findShiftsDuring = prepared((db, p: TimeSpan & { userIds: string[] }) =>
  selectShiftsNotOver(db, p.startsAt)
    .where(isIn(db, 'userId', p.userIds))
    .where('startsAt', '<', p.endsAt)
    .orderBy('userId')
    .orderBy('endsAt'),
);

/** One person's shifts never overlap, so the first to end is the first to start. */
export const findNextShift = (db: Db, userId: string, now: string) =>
  selectShiftsNotOver(db, now)
    .where('userId', '=', userId)
    .orderBy('endsAt')
    .limit(1)
    .executeTakeFirst();

export async function countShiftsNotOver(db: Db, userId: string, now: string): Promise<number> {
  const { count } = await selectShiftsNotOver(db, now)
    .where('userId', '=', userId)
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listShifts(
  db: Db,
  { userId, withRunning, now }: { userId: string; withRunning: boolean; now: string },
  query: PageQuery,
): Promise<Page<ListedShift>> {
  const rows = await selectShiftsNotOver(db, now)
    .where('userId', '=', userId)
    .$if(!withRunning, (shifts) => shifts.where('startsAt', '>', now))
    .$call(inWindow(windowOf(query), ['startsAt', 'id']))
    .execute();
  const isInExchange = await loadInExchange(db, rows, now);
  const page = toPage(rows, query.limit, 'startsAt');
  return mapPage(page, (shift) => ({ ...shift, inExchange: isInExchange(shift) }));
}

export async function setShiftOwner(db: Db, id: string, userId: string): Promise<void> {
  await db.updateTable('guardShifts').set({ userId }).where('id', '=', id).execute();
}
