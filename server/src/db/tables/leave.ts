import type { StoredAllowance, StoredCarryLimit } from '@employee-leave/core/leave/ledger';
import type { LeaveStatus } from '@employee-leave/core/leave/status';
import type { AllowanceChange } from '@employee-leave/core/schemas/allowance';

import type { Flag } from '../columns';

export interface LeaveTypeRow {
  id: string;
  orgId: string;
  name: string;
  deductsAnnual: Flag;
  active: Flag;
  createdAt: string;
}

export interface LeaveRequestRow {
  id: string;
  userId: string;
  leaveTypeId: string;
  /** Its type's, which cannot change once a request uses the type. */
  deductsAnnual: Flag;
  year: number;
  startDate: string;
  endDate: string;
  halfDay: Flag;
  /** Its days, in tenths. */
  tenths: number;
  /** What each of its dates costs: see core's day-marks. */
  dayMarks: string;
  /** The week that it was counted under, which a holiday's recount uses again. */
  weekendDays: string;
  worksHolidays: Flag;
  /** Whether every date has been given back. */
  givenBack: Flag;
  givenBackTenths: number;
  /** Whether it has been decided, given back or recorded since its owner last opened it. */
  unseen: Flag;
  recordedById: string | null;
  reason: string;
  handoverUserId: string | null;
  status: LeaveStatus;
  approverId: string | null;
  decisionNote: string | null;
  submittedAt: string;
  decidedAt: string | null;
  /** Shared by the parts of a request that was split at New Year. */
  splitId: string | null;
  idempotencyKey: string | null;
  bodyHash: string | null;
}

export interface LeaveEventRow {
  /** One recount has the same id on all the requests that it changed. */
  id: string;
  requestId: string;
  kind: 'recounted' | 'given_back';
  /** The request's status at the time, which places the event before or after the decision. */
  status: LeaveStatus;
  actorId: string;
  at: string;
  note: string;
  summary: string | null;
}

export interface AllowanceChangeRow {
  id: string;
  orgId: string;
  /** Null for a change to the organisation's carry limit. */
  userId: string | null;
  year: number;
  field: AllowanceChange['field'];
  fromTenths: number | null;
  toTenths: number | null;
  note: string | null;
  actorId: string;
  at: string;
}

export interface LeaveTables {
  leaveTypes: LeaveTypeRow;
  allowances: StoredAllowance & { userId: string };
  carryLimits: StoredCarryLimit & { orgId: string };
  allowanceChanges: AllowanceChangeRow;
  leaveRequests: LeaveRequestRow;
  leaveEvents: LeaveEventRow;
}
