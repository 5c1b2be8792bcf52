import { yearOf } from '@employee-leave/core/calendar-date';
import { checkDecisionNote } from '@employee-leave/core/decision';
import { checkBalanceToApprove } from '@employee-leave/core/leave/balance';
import { fromTenths } from '@employee-leave/core/leave/days';
import { nextLeaveStatus } from '@employee-leave/core/leave/status';
import { canDecideFor } from '@employee-leave/core/permissions';
import type { Decision } from '@employee-leave/core/schemas/approvals';
import type { LeaveRequestDetail } from '@employee-leave/core/schemas/leave';

import { refuse, refuseIf, valueOf } from '../refusal';
import type { Locked } from '../writes/locks';
import { orgToday, readBalance } from './balances';
import { toDetail } from './detail';
import { findReadable, readableBy, type FoundRequest, type StoredRequest } from './requests';

type FinalState = Pick<StoredRequest, 'status' | 'approverId' | 'decisionNote' | 'unseen'>;

async function storeFinalState(
  { db, actor, now }: Locked,
  { request, owner }: FoundRequest,
  finalState: FinalState,
) {
  const changes = { ...finalState, decidedAt: now };
  await db.updateTable('leaveRequests').set(changes).where('id', '=', request.id).execute();
  return toDetail(db, actor, { request: { ...request, ...changes }, owner });
}

export async function cancelLeave(locked: Locked, id: string): Promise<LeaveRequestDetail> {
  const { db, actor } = locked;
  const found = await findReadable(db, actor, id);
  if (found.owner.id !== actor.id) refuse('forbidden', 'Only the requester can cancel a request');
  const status = valueOf(nextLeaveStatus(found.request.status, 'cancel'));
  return storeFinalState(locked, found, {
    status,
    approverId: null,
    decisionNote: null,
    unseen: 0,
  });
}

export async function decideLeave(
  locked: Locked,
  found: FoundRequest,
  decision: Decision,
): Promise<LeaveRequestDetail> {
  const { db, actor } = locked;
  const { request, owner } = readableBy(actor, found);
  if (!canDecideFor(actor, owner)) {
    refuse('forbidden', "Only the requester's superior can decide this request");
  }
  const status = valueOf(nextLeaveStatus(request.status, decision.approve ? 'approve' : 'reject'));
  refuseIf(checkDecisionNote(decision));
  if (decision.approve && request.deductsAnnual) {
    const balance = await readBalance(db, orgToday(locked), owner.id, yearOf(request.startDate));
    refuseIf(checkBalanceToApprove(fromTenths(request.tenths), balance));
  }
  const decisionNote = decision.note || null;
  return storeFinalState(locked, found, { status, approverId: actor.id, decisionNote, unseen: 1 });
}
