import { findClash } from '@employee-leave/core/guard/clash';
import { nameDates } from '@employee-leave/core/guard/shift-plan';
import { canReadRecordsOf } from '@employee-leave/core/permissions';
import { datesOfSpan, wallTimeOf, type TimeSpan } from '@employee-leave/core/zoned-time';

import { findLiveLeave } from '../leave/requests';
import { findUserRow } from '../people/users';
import { notFound, refuse } from '../refusal';
import type { Locked } from '../writes/locks';
import { findShiftsDuring } from './shifts';

interface ShiftsToTake {
  userId: string;
  /** Soonest first. */
  shifts: TimeSpan[];
  /** The shift that the user gives away in the same exchange. */
  givenAwayId?: string;
  ignoreLeave?: boolean;
}

/** Refuses, naming the dates, if the user cannot take every one of these shifts. */
export async function refuseClash({ db, org, actor }: Locked, toTake: ShiftsToTake): Promise<void> {
  const { userId, shifts, givenAwayId, ignoreLeave } = toTake;
  const whole = shifts.reduce(({ startsAt }, { endsAt }) => ({ startsAt, endsAt }));
  const dates = datesOfSpan(whole, org.timeZone);
  const own = await findShiftsDuring(db, { ...whole, userIds: [userId] });
  const leave = ignoreLeave ? [] : await findLiveLeave(db, { ...dates, userIds: [userId] });
  const held = {
    shifts: own.filter(({ id }) => id !== givenAwayId),
    leave,
  };
  const clashing = { shift: [] as string[], leave: [] as string[] };
  for (const shift of shifts) {
    const clash = findClash(shift, held, org.timeZone);
    if (clash) clashing[clash].push(wallTimeOf(shift.startsAt, org.timeZone).date);
  }
  if (clashing.shift.length + clashing.leave.length === 0) return;

  const user = (await findUserRow(db, { id: userId, orgId: org.id })) ?? notFound('user');
  const has = user.id === actor.id ? 'You have' : `${user.fullName} has`;
  const reasons = {
    shift: `${has} another shift during`,
    // Leave is named only to those who may read it.
    leave: canReadRecordsOf(actor, user)
      ? `${has} approved leave during`
      : `${user.fullName} is not available for`,
  };
  const sentences = (['shift', 'leave'] as const)
    .filter((clash) => clashing[clash].length > 0)
    .map((clash) => {
      const noun = clashing[clash].length === 1 ? 'shift' : 'shifts';
      return `${reasons[clash]} the ${noun} on ${nameDates(clashing[clash])}`;
    });
  refuse('shift_clash', sentences.join('. '));
}
