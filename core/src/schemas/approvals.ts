import { z } from 'zod';

import { optionalNote } from './fields';
import { guardExchange, shiftSlot } from './guard';
import { balance, leaveRequest, linkedPart } from './leave';
import { pageOf, pageQuery } from './lists';
import { person } from './people';

/** How many overlaps and shifts an item names. The rest are counted, and read page by page. */
export const LISTED_IN_ITEM = 3;

export const overlapStatuses = ['Approved', 'Pending'] as const;
export type OverlapStatus = (typeof overlapStatuses)[number];

export const overlapsQuery = pageQuery.extend({
  status: z.enum(overlapStatuses, 'Status must be Approved or Pending').default('Approved'),
});

/** Leave of another of the approver's active direct reports. */
export const teamOverlap = z.object({
  id: z.string(),
  userId: z.string(),
  fullName: z.string(),
  employeeNo: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  halfDay: z.boolean(),
});
export type TeamOverlap = z.infer<typeof teamOverlap>;

const decisionContext = {
  requester: person.extend({ phone: z.string().nullable(), active: z.boolean() }),
  balance,
  teamOverlaps: z
    .array(teamOverlap)
    .describe("The first three of the team's approved requests on these dates"),
  teamOverlapCount: z.number(),
};

export const leaveApproval = leaveRequest.extend({
  kind: z.literal('leave'),
  ...decisionContext,
  handover: person.nullable(),
  otherParts: z.array(linkedPart),
  shifts: z
    .array(shiftSlot)
    .describe("The requester's guard shifts on these dates; in a list, the first three"),
  shiftCount: z.number(),
});

export const exchangeApproval = guardExchange.extend({
  kind: z.literal('exchange'),
  ...decisionContext,
});
export type ExchangeApproval = z.infer<typeof exchangeApproval>;

export const approval = z.discriminatedUnion('kind', [leaveApproval, exchangeApproval]);
export type Approval = z.infer<typeof approval>;

const detailOnly = {
  pendingOverlaps: z
    .array(teamOverlap)
    .describe("The first three of the team's pending requests on these dates"),
  pendingOverlapCount: z.number(),
  handoverLeave: z
    .enum(overlapStatuses)
    .nullable()
    .describe('Whether the handover colleague is among the approved or the pending overlaps'),
};

export const approvalDetail = z.discriminatedUnion('kind', [
  leaveApproval.extend(detailOnly),
  exchangeApproval.extend(detailOnly),
]);
export type ApprovalDetail = z.infer<typeof approvalDetail>;

export const waitingCount = z.object({ total: z.number() });
export type WaitingCount = z.infer<typeof waitingCount>;

export const approvalPage = pageOf(approval).extend(waitingCount.shape);
export type ApprovalPage = z.infer<typeof approvalPage>;

export const decision = z.strictObject({
  approve: z.boolean(),
  note: optionalNote('Note').nullish(),
});
export type Decision = z.infer<typeof decision>;
