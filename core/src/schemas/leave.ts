import { z } from 'zod';

import { leaveStatuses } from '../leave/status';
import { calendarDate, id, requiredLine, requiredNote, yearInAddress } from './fields';
import { pageOf, pageQuery } from './lists';
import { person } from './people';

export const leaveType = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  deductsAnnual: z.boolean(),
  active: z.boolean(),
});
export type LeaveType = z.infer<typeof leaveType>;

const leaveTypeDetails = z.strictObject({
  name: requiredLine('Name'),
  deductsAnnual: z.boolean(),
  active: z.boolean(),
});
export const newLeaveType = leaveTypeDetails.extend({ active: z.boolean().default(true) });
export type NewLeaveType = z.infer<typeof newLeaveType>;
export const leaveTypeChanges = leaveTypeDetails.partial();

export const balance = z.object({
  year: z.number(),
  entitledDays: z.number(),
  carriedDays: z.number(),
  used: z.number(),
  remaining: z.number(),
  reserved: z.number(),
  counts: z.object({ pending: z.number(), approved: z.number(), rejected: z.number() }),
});
export type Balance = z.infer<typeof balance>;

export const balanceQuery = z.object({ year: yearInAddress.optional(), userId: id().optional() });

export const leaveRequest = z.object({
  id: z.string(),
  userId: z.string(),
  leaveTypeId: z.string(),
  leaveTypeName: z.string(),
  deductsAnnual: z.boolean(),
  startDate: z.string(),
  endDate: z.string(),
  halfDay: z.boolean(),
  days: z.number(),
  reason: z.string(),
  handoverUserId: z.string().nullable(),
  status: z.enum(leaveStatuses),
  approverId: z.string().nullable(),
  decisionNote: z.string().nullable(),
  submittedAt: z.string(),
  decidedAt: z.string().nullable(),
});
export type LeaveRequest = z.infer<typeof leaveRequest>;

export const timelineEvent = z.object({
  kind: z.enum(['submitted', 'approved', 'rejected', 'cancelled', 'recounted']),
  at: z.string(),
  actorName: z.string(),
  note: z.string().nullable().describe("The approver's note, or what caused a recount"),
});
export type TimelineEvent = z.infer<typeof timelineEvent>;

export const linkedPart = leaveRequest.pick({
  id: true,
  startDate: true,
  endDate: true,
  days: true,
  status: true,
});
export type LinkedPart = z.infer<typeof linkedPart>;

export const leaveRequestDetail = leaveRequest.extend({
  handover: person.nullable(),
  timeline: z.array(timelineEvent),
  otherParts: z.array(linkedPart).describe('The rest of a request that was split at New Year'),
});
export type LeaveRequestDetail = z.infer<typeof leaveRequestDetail>;

export const newLeaveRequest = z.strictObject({
  leaveTypeId: id('Choose a leave type'),
  startDate: calendarDate('Start date'),
  endDate: calendarDate('End date'),
  halfDay: z.boolean().default(false),
  reason: requiredNote('Reason'),
  handoverUserId: id('Choose a colleague from the list').nullable().default(null),
});
export type NewLeaveRequest = z.infer<typeof newLeaveRequest>;

export const submittedLeave = z.object({ items: z.array(leaveRequest) });
export type SubmittedLeave = z.infer<typeof submittedLeave>;

export const leaveRequestsQuery = pageQuery.extend({
  status: z.enum(leaveStatuses, `Status must be one of ${leaveStatuses.join(', ')}`).optional(),
  year: yearInAddress.optional(),
  userId: id().optional(),
});

export const leaveRequestPage = pageOf(leaveRequest).extend({ total: z.number() });
export type LeaveRequestPage = z.infer<typeof leaveRequestPage>;
