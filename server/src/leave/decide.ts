import { yearOf } from '@employee-leave/core/calendar-date';
import { checkDecisionNote } from '@employee-leave/core/decision';
import { checkBalanceToApprove } from '@employee-leave/core/leave/balance';
import { nextLeaveStatus } from '@employee-leave/core/leave/status';
import { canDecideFor, canReadRecordsOf, type Viewer } from '@employee-leave/core/permissions';
import type { Decision } from '@employee-leave/core/schemas/approvals';
import type { LeaveRequestDetail } from '@employee-leave/core/schemas/leave';

import { toDays } from '../db/columns';
import type { Locked } from '../db/locks';
import { prepared } from '../db/prepared';
import { notFound, refuse, refuseIf, valueOf } from '../refusal';
import { readBalance } from './balances';
import { toDetail } from './detail';
import { findRequest, type FoundRequest, type StoredRequest } from './requests';

type Ending = Pick<StoredRequest, 'status' | 'approverId' | 'decisionNote'>;

const storeEnding = prepared((db, p: StoredRequest) =>
  db
    .updateTable('leaveRequests')
    .set({
      status: p.status,
      approverId: p.approverId,
      decisionNote: p.decisionNote,
      decidedAt: p.decidedAt,
    })
    .where('id', '=', p.id),
);

async function end({ db, now }: Locked, request: StoredRequest, ending: Ending) {
  const ended = { ...request, ...ending, decidedAt: now };
  await storeEnding(db, ended);
  return toDetail(db, ended);
}

export function readableBy(viewer: Viewer, found: FoundRequest | undefined): FoundRequest {
  return found && canReadRecordsOf(viewer, found.owner) ? found : notFound('request');
}

export async function cancelLeave(locked: Locked, id: string): Promise<LeaveRequestDetail> {
  const { db, actor } = locked;
  const { request } = readableBy(actor, await findRequest(db, id));
  if (request.userId !== actor.id) refuse('forbidden', 'Only the requester can cancel a request');
  const status = valueOf(nextLeaveStatus(request.status, 'cancel'));
  return end(locked, request, { status, approverId: null, decisionNote: null });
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
    const balance = await readBalance(db, owner.id, yearOf(request.startDate));
    refuseIf(checkBalanceToApprove(toDays(request.halves), balance));
  }
  return end(locked, request, {
    status,
    approverId: actor.id,
    decisionNote: decision.note || null,
  });
}
