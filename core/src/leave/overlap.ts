import { rangesOverlap, type DateRange } from '../calendar-date';
import { formatDateRange } from '../format';
import type { Problem } from '../problem';
import { liveLeaveStatuses, type LeaveStatus } from './status';

interface Names {
  /** Set when the leave is being recorded for someone else. */
  ownerName?: string;
  superiorName?: string | null;
}

function adviceOnApproved({ ownerName, superiorName }: Names): string {
  if (ownerName) return 'Give those days back first';
  return `Ask ${superiorName ?? 'an administrator'} to give those days back`;
}

/** Live requests overlap when they hold the same date, whatever their types and half days. */
export function checkOverlap(
  parts: readonly DateRange[],
  held: readonly (DateRange & { status: LeaveStatus })[],
  names: Names = {},
): Problem | undefined {
  const clash = held.find(
    (request) =>
      liveLeaveStatuses.includes(request.status) &&
      parts.some((part) => rangesOverlap(part, request)),
  );
  if (!clash) return undefined;
  const whose = names.ownerName ? `${names.ownerName}'s` : 'your';
  const fact = `These dates overlap ${whose} ${clash.status.toLowerCase()} request for ${formatDateRange(clash)}`;
  const message = clash.status === 'Approved' ? `${fact}. ${adviceOnApproved(names)}` : fact;
  return { code: 'overlap', message };
}
