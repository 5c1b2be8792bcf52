import type { GuardShift } from '@employee-leave/core/schemas/guard';
import type { Page } from '@employee-leave/core/schemas/lists';
import type { TimeSpan } from '@employee-leave/core/zoned-time';

import { inWindow, toPage, windowOf, type PageQuery, type PageWindow } from '../db/keyset';
import { isIn, prepared, preparedFirst } from '../db/prepared';
import type { Db } from '../db/tables';

export const selectShifts = (db: Db) =>
  db
    .selectFrom('guardShifts')
    .select(['id', 'orgId', 'userId', 'startsAt', 'endsAt', 'post'])
    .where('deletedAt', 'is', null);

export const findShift = preparedFirst((db, p: { id: string; orgId: string }) =>
  selectShifts(db).where('id', '=', p.id).where('orgId', '=', p.orgId),
);

export const findShiftsDuring = prepared((db, p: TimeSpan & { userIds: string[] }) =>
  selectShifts(db)
    .where(isIn(db, 'userId', p.userIds))
    .where('endsAt', '>', p.startsAt)
    .where('startsAt', '<', p.endsAt)
    .orderBy('startsAt'),
);

const findUpcoming = prepared((db, p: PageWindow & { userId: string; now: string }) =>
  selectShifts(db)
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

export async function setShiftOwner(db: Db, id: string, userId: string): Promise<void> {
  await db.updateTable('guardShifts').set({ userId }).where('id', '=', id).execute();
}
