import { noApprover } from '@employee-leave/core/decision';
import { checkBalanceToSubmit } from '@employee-leave/core/leave/balance';
import { checkOverlap } from '@employee-leave/core/leave/overlap';
import { planLeave, type LeavePart } from '@employee-leave/core/leave/plan';
import type { LeaveRequest, NewLeaveRequest } from '@employee-leave/core/schemas/leave';
import { dateInZone } from '@employee-leave/core/zoned-time';
import { v7 as newId } from 'uuid';

import { digest } from '../auth/secrets';
import { toFlag, toHalves, toWeekendDays } from '../db/columns';
import type { Locked } from '../db/locks';
import { prepared } from '../db/prepared';
import { holidayDates } from '../org/holidays';
import { isActiveMember } from '../people/users';
import { Refusal, refuse, refuseIf, valueOf } from '../refusal';
import { readBalance } from './balances';
import { findLiveLeave, selectRequests, toLeaveRequest } from './requests';
import { findLeaveType } from './types';

const findByKey = prepared((db, p: { userId: string; idempotencyKey: string }) =>
  selectRequests(db)
    .select('r.bodyHash')
    .where('r.userId', '=', p.userId)
    .where('r.idempotencyKey', '=', p.idempotencyKey),
);

async function checkPeople({ db, org, actor }: Locked, handoverUserId: string | null) {
  if (!(await isActiveMember(db, org.id, actor.superiorId))) throw new Refusal(noApprover);
  if (handoverUserId === null) return;
  if (handoverUserId === actor.id || !(await isActiveMember(db, org.id, handoverUserId))) {
    refuse('invalid', 'Choose an active colleague for the handover', 'handoverUserId');
  }
}

async function planParts(
  { db, org, actor, now }: Locked,
  input: NewLeaveRequest,
  deductsAnnual: boolean,
): Promise<LeavePart[]> {
  const parts = valueOf(
    planLeave(input, {
      deductsAnnual,
      today: dateInZone(Date.parse(now), org.timeZone),
      weekendDays: toWeekendDays(org.weekendDays),
      holidays: await holidayDates(db, org.id, input),
    }),
  );
  refuseIf(checkOverlap(parts, await findLiveLeave(db, { ...input, userId: actor.id })));
  if (deductsAnnual) {
    for (const part of parts) {
      refuseIf(checkBalanceToSubmit(part, await readBalance(db, actor.id, part.year)));
    }
  }
  return parts;
}

/** Stores one request for each year, earliest first. A retry under the same key stores nothing. */
export async function submitLeave(
  locked: Locked,
  input: NewLeaveRequest,
  idempotencyKey: string | null,
): Promise<LeaveRequest[]> {
  const { db, org, actor, now } = locked;
  // Parsing gave the fields the schema's order, so equal requests have equal hashes.
  const bodyHash = idempotencyKey && digest(JSON.stringify(input));
  const earlier = idempotencyKey ? await findByKey(db, { userId: actor.id, idempotencyKey }) : [];
  if (earlier.some((request) => request.bodyHash !== bodyHash)) {
    refuse('duplicate', 'This request was already sent with other details. Check your history');
  }
  if (earlier.length > 0) {
    return earlier.map(toLeaveRequest).sort((a, b) => (a.startDate < b.startDate ? -1 : 1));
  }

  await checkPeople(locked, input.handoverUserId);
  const type = await findLeaveType(db, org.id, input.leaveTypeId);
  if (!type?.active) refuse('invalid', 'This leave type is not available', 'leaveTypeId');
  const parts = await planParts(locked, input, type.deductsAnnual);

  const splitId = parts.length > 1 ? newId() : null;
  const rows = parts.map(({ year, startDate, endDate, days }) => ({
    id: newId(),
    userId: actor.id,
    leaveTypeId: type.id,
    year,
    startDate,
    endDate,
    halfDay: toFlag(input.halfDay),
    halves: toHalves(days),
    weekendDays: org.weekendDays,
    reason: input.reason,
    handoverUserId: input.handoverUserId,
    status: 'Pending' as const,
    approverId: null,
    decisionNote: null,
    submittedAt: now,
    decidedAt: null,
    splitId,
    idempotencyKey,
    bodyHash,
  }));
  await db.insertInto('leaveRequests').values(rows).execute();
  const typeColumns = { leaveTypeName: type.name, deductsAnnual: toFlag(type.deductsAnnual) };
  return rows.map((row) => toLeaveRequest({ ...row, ...typeColumns }));
}
