import type { ExchangeStatus } from '@employee-leave/core/guard/status';

import type { Flag } from '../columns';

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
  /** Whether each of the two has seen how it ended. 0 while it is open. */
  seenByRequester: Flag;
  seenByColleague: Flag;
}

export interface GuardTables {
  guardShifts: GuardShiftRow;
  guardExchanges: GuardExchangeRow;
}
