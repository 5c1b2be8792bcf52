import { z } from 'zod';

import { leaveStatuses } from '../leave/status';
import {
  calendarDate,
  id,
  optionalNote,
  requiredLine,
  requiredNote,
  yearInAddress,
} from './fields';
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
  givenBack: z.boolean().describe('Whether every date has been given back'),
  givenBackDays: z.number(),
  givenBackDates: z.array(z.object({ startDate: z.string(), endDate: z.string() })),
  recordedById: z.string().nullable().describe('Who entered it, unless the owner did'),
  unseen: z.boolean().describe("Whether it is the caller's own, with news not yet opened"),
});
export type LeaveRequest = z.infer<typeof leaveRequest>;

export const timelineEvent = z.object({
  kind: z.enum([
    'submitted',
    'recorded',
    'approved',
    'rejected',
    'cancelled',
    'recounted',
    'given_back',
  ]),
  at: z.string(),
  actorName: z.string(),
  note: z.string().nullable().describe("The actor's note, or what caused a recount"),
  summary: z.string().nullable().describe('The dates and days that were given back'),
});
export type TimelineEvent = z.infer<typeof timelineEvent>;

export const linkedPart = leaveRequest.pick({
  id: true,
  startDate: true,
  endDate: true,
  days: true,
  status: true,
  givenBack: true,
});
export type LinkedPart = z.infer<typeof linkedPart>;

const superiorName = z
  .string()
  .nullable()
  .describe("The owner's superior, if there is an active one");

export const leaveRequestDetail = leaveRequest.extend({
  ownerName: z.string(),
  superiorName,
  canGiveBack: z.boolean(),
  chargedDates: z.array(z.string()).describe('The dates that make up its days'),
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
  userId: id().optional().describe('Records the leave for a report or, as an admin, for anyone'),
});
export type NewLeaveRequest = z.infer<typeof newLeaveRequest>;

export const giveBack = z.strictObject({
  startDate: calendarDate('Start date'),
  endDate: calendarDate('End date'),
  note: optionalNote('Note').nullish().describe('Without one, the answer is note_required'),
});
export type GiveBack = z.infer<typeof giveBack>;

export const submittedLeave = z.object({ items: z.array(leaveRequest) });
export type SubmittedLeave = z.infer<typeof submittedLeave>;

export const leaveRequestsQuery = pageQuery.extend({
  status: z.enum(leaveStatuses, `Status must be one of ${leaveStatuses.join(', ')}`).optional(),
  year: yearInAddress.optional(),
  userId: id().optional(),
});

export const leaveRequestPage = pageOf(leaveRequest).extend({ total: z.number() });
export type LeaveRequestPage = z.infer<typeof leaveRequestPage>;

export const leaveSummary = leaveRequest
  .pick({
    id: true,
    leaveTypeName: true,
    startDate: true,
    endDate: true,
    halfDay: true,
    days: true,
    status: true,
    givenBack: true,
    givenBackDays: true,
    givenBackDates: true,
    decidedAt: true,
    recordedById: true,
    unseen: true,
  })
  .extend({ deciderName: z.string().nullable().describe('Who decided it, or who will') });
export type LeaveSummary = z.infer<typeof leaveSummary>;

export const leaveOverview = z.object({
  comingUp: z.array(leaveSummary).describe('The next few Pending or Approved requests'),
  unseen: z.array(leaveSummary).describe('The latest few with news not yet opened'),
  unseenCount: z.number(),
});
export type LeaveOverview = z.infer<typeof leaveOverview>;
