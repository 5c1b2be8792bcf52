import { formatDateRange } from '@employee-leave/core/format';
import { findClash } from '@employee-leave/core/guard/clash';
import { canReadRecordsOf } from '@employee-leave/core/permissions';
import { datesOfSpan, type TimeSpan } from '@employee-leave/core/zoned-time';

import type { Locked } from '../db/locks';
import { findLiveLeave } from '../leave/requests';
import { findUserRow } from '../people/users';
import { notFound, refuse } from '../refusal';
import { findShiftsDuring } from './shifts';

interface Taking {
  userId: string;
  shift: TimeSpan;
  givenAwayId?: string;
  ignoreLeave?: boolean;
}

export async function refuseClash({ db, org, actor }: Locked, taking: Taking): Promise<void> {
  const { userId, shift, givenAwayId, ignoreLeave } = taking;
  const dates = datesOfSpan(shift, org.timeZone);
  const shifts = await findShiftsDuring(db, { ...shift, userIds: [userId] });
  const leave = ignoreLeave ? [] : await findLiveLeave(db, { ...dates, userId });
  const held = {
    shifts: shifts.filter(({ id }) => id !== givenAwayId),
    leave: leave.map((request) => ({ ...request, halfDay: request.halfDay === 1 })),
  };
  const clash = findClash(shift, held, org.timeZone);
  if (!clash) return;

  const user = (await findUserRow(db, { id: userId, orgId: org.id })) ?? notFound('user');
  const has = user.id === actor.id ? 'You have' : `${user.fullName} has`;
  const when = `the shift on ${formatDateRange(dates)}`;
  if (clash === 'shift') refuse('shift_clash', `${has} another shift during ${when}`);
  // Leave is named only to those who may read it.
  if (canReadRecordsOf(actor, user)) refuse('shift_clash', `${has} approved leave during ${when}`);
  refuse('shift_clash', `${user.fullName} is not available for ${when}`);
}
