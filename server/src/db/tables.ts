import type { CountryCode } from '@employee-leave/core/countries';
import type { ExchangeStatus } from '@employee-leave/core/guard/status';
import type { LeaveStatus } from '@employee-leave/core/leave/status';
import type { Role } from '@employee-leave/core/permissions';
import type { Generated, Kysely, Selectable } from 'kysely';

import type { Flag } from './columns';

interface OrganisationTable {
  id: string;
  name: string;
  weekendDays: string;
  timeZone: string;
  country: CountryCode;
  /** No shift was ever longer, which bounds the search for those that are running. */
  longestShiftHours: Generated<number>;
  createdAt: string;
}

export type OrganisationRow = Selectable<OrganisationTable>;

export interface UserRow {
  id: string;
  orgId: string;
  email: string;
  fullName: string;
  employeeNo: string;
  department: string;
  position: string;
  phone: string | null;
  photoId: string | null;
  role: Role;
  superiorId: string | null;
  active: Flag;
  createdAt: string;
  sortName: string;
  searchText: string;
  /** The employee number without its letter case. */
  numberKey: string;
  passwordHash: string | null;
  codeHash: string | null;
  codeExpiresAt: string | null;
}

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
  year: number;
  startDate: string;
  endDate: string;
  halfDay: Flag;
  halves: number;
  /** The weekend that it was filed under, which a recount uses. */
  weekendDays: string;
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

export interface RecountRow {
  id: string;
  requestId: string;
  /** The request's status at the time, which places the recount before or after the decision. */
  status: LeaveStatus;
  actorId: string;
  at: string;
  note: string;
}

export interface GuardShiftRow {
  id: string;
  orgId: string;
  userId: string;
  startsAt: string;
  endsAt: string;
  post: string;
  /** A deleted shift keeps its row, so that past exchanges stay readable. */
  deletedAt: string | null;
}

export interface GuardExchangeRow {
  id: string;
  requesterId: string;
  requesterShiftId: string;
  colleagueId: string;
  colleagueShiftId: string;
  note: string | null;
  /** An open status holds only until `lapsesAt`. Nothing is written when that time passes. */
  status: ExchangeStatus;
  lapsesAt: string;
  approverId: string | null;
  decisionNote: string | null;
  createdAt: string;
  decidedAt: string | null;
}

export interface Tables {
  migrations: { version: number };
  locks: { name: 'accounts' };
  organisations: OrganisationTable;
  setupCodes: { codeHash: string; firstOnly: Flag; expiresAt: string };
  users: UserRow;
  sessions: { tokenHash: string; userId: string; lastUsedAt: string };
  signInFailures: { subjectHash: string; at: string };
  photos: { id: string; userId: string; small: Buffer; large: Buffer };
  holidays: { id: string; orgId: string; date: string; name: string };
  leaveTypes: LeaveTypeRow;
  allowances: { userId: string; year: number; entitledHalves: number; carriedHalves: number };
  leaveRequests: LeaveRequestRow;
  recounts: RecountRow;
  guardShifts: GuardShiftRow;
  guardExchanges: GuardExchangeRow;
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
