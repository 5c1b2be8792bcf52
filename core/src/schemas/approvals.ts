import { z } from 'zod';

import { optionalNote } from './fields';
import { guardExchange, shiftSlot } from './guard';
import { balance, leaveRequest, linkedPart } from './leave';
import { pageOf } from './lists';
import { person } from './people';

/** Approved leave of another of the approver's direct reports. */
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
  requester: person.extend({ phone: z.string().nullable() }),
  balance,
  teamOverlaps: z.array(teamOverlap),
};

export const leaveApproval = leaveRequest.extend({
  kind: z.literal('leave'),
  ...decisionContext,
  handover: person.nullable(),
  otherParts: z.array(linkedPart),
  shifts: z.array(shiftSlot).describe("The requester's guard shifts on these dates"),
});
export type LeaveApproval = z.infer<typeof leaveApproval>;

export const exchangeApproval = guardExchange.extend({
  kind: z.literal('exchange'),
  ...decisionContext,
});
export type ExchangeApproval = z.infer<typeof exchangeApproval>;

export const approval = z.discriminatedUnion('kind', [leaveApproval, exchangeApproval]);
export type Approval = z.infer<typeof approval>;

export const approvalPage = pageOf(approval).extend({ total: z.number() });
export type ApprovalPage = z.infer<typeof approvalPage>;

export const decision = z.strictObject({
  approve: z.boolean(),
  note: optionalNote('Note').nullish(),
});
export type Decision = z.infer<typeof decision>;
