import { wholeYear, yearOf } from '@employee-leave/core/calendar-date';
import { formatDate, formatDays } from '@employee-leave/core/format';
import { liveLeaveStatuses } from '@employee-leave/core/leave/status';
import { countWorkingDays } from '@employee-leave/core/leave/working-days';
import type { Holiday } from '@employee-leave/core/schemas/org';
import { v7 as newId } from 'uuid';

import { toDays, toHalves, toWeekendDays } from '../db/columns';
import type { Locked } from '../db/locks';
import { prepared } from '../db/prepared';
import type { RecountRow } from '../db/tables';
import { holidayDates } from '../org/holidays';

const findCovering = prepared((db, p: Holiday) =>
  db
    .selectFrom('leaveRequests')
    .select(['id', 'status', 'startDate', 'endDate', 'halfDay', 'halves', 'weekendDays'])
    .where('userId', 'in', db.selectFrom('users').select('id').where('orgId', '=', p.orgId))
    .where('status', 'in', liveLeaveStatuses)
    .where('endDate', '>=', p.date)
    .where('startDate', '<=', p.date),
);

const storeHalves = prepared((db, p: { id: string; halves: number }) =>
  db.updateTable('leaveRequests').set({ halves: p.halves }).where('id', '=', p.id),
);

const storeRecount = prepared((db, { id, requestId, status, actorId, at, note }: RecountRow) =>
  db.insertInto('recounts').values({ id, requestId, status, actorId, at, note }),
);

/** Counts again the live requests that cover a holiday, after it was added or removed. */
export async function recountLeave(
  { db, org, actor, now }: Locked,
  holiday: Holiday,
  change: 'added' | 'removed',
): Promise<void> {
  // A stored request never leaves its year.
  const holidays = await holidayDates(db, org.id, wholeYear(yearOf(holiday.date)));
  const cause = `Holiday ${change}: ${holiday.name}, ${formatDate(holiday.date)}`;

  for (const request of await findCovering(db, holiday)) {
    const { id, status } = request;
    const before = toDays(request.halves);
    const days = countWorkingDays(
      { ...request, halfDay: request.halfDay === 1 },
      { holidays, weekendDays: toWeekendDays(request.weekendDays) },
    );
    if (days === before) continue;
    const note = `${cause}. Now ${formatDays(days)} instead of ${formatDays(before)}.`;
    await storeHalves(db, { id, halves: toHalves(days) });
    await storeRecount(db, {
      id: newId(),
      requestId: id,
      status,
      actorId: actor.id,
      at: now,
      note,
    });
  }
}
