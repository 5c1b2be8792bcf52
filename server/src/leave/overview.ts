import type { CalendarDate } from '@employee-leave/core/calendar-date';
import { heldRanges } from '@employee-leave/core/leave/day-marks';
import { liveLeaveStatuses } from '@employee-leave/core/leave/status';
import type { LeaveOverview, LeaveSummary } from '@employee-leave/core/schemas/leave';
import { sql } from 'kysely';

import type { Db } from '../db/tables';
import { loadDirectory } from '../people/directory';
import { refuse } from '../refusal';
import type { Locked } from '../writes/locks';
import {
  findReadable,
  findSuperiorName,
  selectRequests,
  toLeaveRequest,
  type StoredRequest,
} from './requests';

const MOST_SHOWN = 3;

/** What Home shows of the user's own leave. */
export async function readOverview(
  db: Db,
  userId: string,
  today: CalendarDate,
): Promise<LeaveOverview> {
  const own = selectRequests(db).where('r.userId', '=', userId);
  const unfinished = await own
    .where('r.status', 'in', liveLeaveStatuses)
    .where('r.endDate', '>=', today)
    .execute();
  const comingUp = unfinished
    .flatMap((request) => {
      const next = heldRanges(request).find(({ endDate }) => endDate >= today);
      return next ? { ...request, nextDate: next.startDate } : [];
    })
    .sort((a, b) => (a.nextDate < b.nextDate ? -1 : 1))
    .slice(0, MOST_SHOWN);
  const unseen = await own
    .select(sql<number>`count(*) over ()`.as('total'))
    .where('r.unseen', '=', sql.lit(1))
    .orderBy((eb) => eb.fn.coalesce('r.decidedAt', 'r.submittedAt'), 'desc')
    .orderBy('r.id', 'desc')
    .limit(MOST_SHOWN)
    .execute();

  const superiorName = await findSuperiorName(db, userId);
  const approverIds = [...comingUp, ...unseen].map(({ approverId }) => approverId);
  const people = await loadDirectory(db, approverIds);
  const summarise = (request: StoredRequest): LeaveSummary => ({
    ...toLeaveRequest(request, userId),
    deciderName: request.approverId ? people.person(request.approverId).fullName : superiorName,
  });
  return {
    comingUp: comingUp.map(summarise),
    unseen: unseen.map(summarise),
    unseenCount: unseen[0]?.total ?? 0,
  };
}

export async function markSeen({ db, actor }: Locked, id: string): Promise<void> {
  const { owner } = await findReadable(db, actor, id);
  if (owner.id !== actor.id) refuse('forbidden', 'Only its owner can mark a request as seen');
  await db.updateTable('leaveRequests').set({ unseen: 0 }).where('id', '=', id).execute();
}
