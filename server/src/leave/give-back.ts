import { formatDateRange, formatDays } from '@employee-leave/core/format';
import { chargedDays } from '@employee-leave/core/leave/day-marks';
import { fromTenths, toTenths } from '@employee-leave/core/leave/days';
import { checkGiveBack, markGivenBack } from '@employee-leave/core/leave/give-back';
import { canManageLeaveOf } from '@employee-leave/core/permissions';
import type { GiveBack, LeaveRequestDetail } from '@employee-leave/core/schemas/leave';
import { v7 as newId } from 'uuid';

import { toFlag } from '../db/columns';
import { refuse, refuseIf } from '../refusal';
import type { Locked } from '../writes/locks';
import { toDetail } from './detail';
import { findReadable, toLeaveRequest } from './requests';

export async function giveDaysBack(
  { db, actor, now }: Locked,
  id: string,
  input: GiveBack,
): Promise<LeaveRequestDetail> {
  const { request, owner } = await findReadable(db, actor, id);
  if (!canManageLeaveOf(actor, owner)) {
    refuse('forbidden', 'Only your superior or another administrator can give your days back');
  }
  refuseIf(checkGiveBack(toLeaveRequest(request, actor.id), input));

  const { dayMarks, returned, isWhole } = markGivenBack(request, input);
  const { startDate, halfDay } = request;
  const tenths = toTenths(chargedDays({ startDate, dayMarks, halfDay: halfDay === 1 }));
  const returnedTenths = request.tenths - tenths;
  const changes = {
    dayMarks,
    tenths,
    givenBackTenths: request.givenBackTenths + returnedTenths,
    givenBack: toFlag(isWhole),
    unseen: toFlag(true),
  };
  await db.updateTable('leaveRequests').set(changes).where('id', '=', id).execute();

  const dates = returned.map((range) => formatDateRange(range)).join(' and ');
  await db
    .insertInto('leaveEvents')
    .values({
      id: newId(),
      requestId: id,
      kind: 'given_back',
      status: request.status,
      actorId: actor.id,
      at: now,
      note: input.note ?? '',
      summary: `${dates}, ${formatDays(fromTenths(returnedTenths))}`,
    })
    .execute();
  return toDetail(db, actor, { request: { ...request, ...changes }, owner });
}
