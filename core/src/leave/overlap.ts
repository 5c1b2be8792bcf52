import { rangesOverlap, type DateRange } from '../calendar-date';
import { formatDateRange } from '../format';
import type { Problem } from '../problem';
import { liveLeaveStatuses, type LeaveStatus } from './status';

/** Live requests overlap when they share a date, whatever their types and half days. */
export function checkOverlap(
  parts: readonly DateRange[],
  ownRequests: readonly (DateRange & { status: LeaveStatus })[],
): Problem | undefined {
  const clash = ownRequests.find(
    (request) =>
      liveLeaveStatuses.includes(request.status) &&
      parts.some((part) => rangesOverlap(part, request)),
  );
  if (!clash) return undefined;
  const status = clash.status.toLowerCase();
  const message = `These dates overlap your ${status} request for ${formatDateRange(clash)}`;
  return { code: 'overlap', message };
}
