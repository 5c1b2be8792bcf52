import type { Outcome } from '../problem';

export const leaveStatuses = ['Pending', 'Approved', 'Rejected', 'Cancelled'] as const;
export type LeaveStatus = (typeof leaveStatuses)[number];

/** The statuses that hold their dates. */
export const liveLeaveStatuses: readonly LeaveStatus[] = ['Pending', 'Approved'];

const statusAfter = { approve: 'Approved', reject: 'Rejected', cancel: 'Cancelled' } as const;
export type LeaveAction = keyof typeof statusAfter;

export function nextLeaveStatus(status: LeaveStatus, action: LeaveAction): Outcome<LeaveStatus> {
  if (status === 'Pending') return { value: statusAfter[action] };
  const message = `This request is already ${status.toLowerCase()}`;
  return { problem: { code: 'already_decided', message } };
}
