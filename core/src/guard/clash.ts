import { rangesOverlap, type DateRange } from '../calendar-date';
import type { LeaveStatus } from '../leave/status';
import { datesOfSpan, type TimeSpan } from '../zoned-time';

/** What someone already has, leaving out any shift that they are giving away. */
export interface Commitments {
  shifts: readonly TimeSpan[];
  leave: readonly (DateRange & { status: LeaveStatus; halfDay: boolean })[];
}

export type Clash = 'shift' | 'leave';

/** Shifts that only touch do not overlap. */
export function spansOverlap(a: TimeSpan, b: TimeSpan): boolean {
  return a.startsAt < b.endsAt && b.startsAt < a.endsAt;
}

/** What keeps someone from taking a shift: another shift, or approved full-day leave. */
export function findClash(shift: TimeSpan, held: Commitments, timeZone: string): Clash | undefined {
  if (held.shifts.some((other) => spansOverlap(shift, other))) return 'shift';
  const dates = datesOfSpan(shift, timeZone);
  const onLeave = held.leave.some(
    (leave) => leave.status === 'Approved' && !leave.halfDay && rangesOverlap(leave, dates),
  );
  return onLeave ? 'leave' : undefined;
}
