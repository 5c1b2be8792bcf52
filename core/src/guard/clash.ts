import { rangesOverlap, type DateRange } from '../calendar-date';
import type { LeaveStatus } from '../leave/status';
import { datesOfSpan, type TimeSpan } from '../zoned-time';

export type Leave = DateRange & { status: LeaveStatus; halfDay: boolean };

/** What someone already has, leaving out any shift that they are giving away. */
export interface Commitments {
  shifts: readonly TimeSpan[];
  /** Without the dates that were given back. */
  leave: readonly Leave[];
}

export type Clash = 'shift' | 'leave';

/** Shifts that only touch do not overlap. */
export function spansOverlap(a: TimeSpan, b: TimeSpan): boolean {
  return a.startsAt < b.endsAt && b.startsAt < a.endsAt;
}

/** Whether approved full-day leave falls on a date that the shift touches. */
export function isDuringLeave(shift: TimeSpan, leave: readonly Leave[], timeZone: string): boolean {
  const away = leave.filter(({ status, halfDay }) => status === 'Approved' && !halfDay);
  if (away.length === 0) return false;
  const dates = datesOfSpan(shift, timeZone);
  return away.some((range) => rangesOverlap(range, dates));
}

/** What keeps someone from taking a shift. */
export function findClash(shift: TimeSpan, held: Commitments, timeZone: string): Clash | undefined {
  if (held.shifts.some((other) => spansOverlap(shift, other))) return 'shift';
  return isDuringLeave(shift, held.leave, timeZone) ? 'leave' : undefined;
}
