import { yearOf } from '@employee-leave/core/calendar-date';
import { noApprover } from '@employee-leave/core/decision';
import { checkLedgerToSubmit } from '@employee-leave/core/leave/balance';
import { markDays } from '@employee-leave/core/leave/day-marks';
import { toTenths } from '@employee-leave/core/leave/days';
import { checkOverlap } from '@employee-leave/core/leave/overlap';
import { planLeave } from '@employee-leave/core/leave/plan';
import { canDecideFor, canReadRecordsOf } from '@employee-leave/core/permissions';
import type { NewLeaveRequest, SubmittedLeave } from '@employee-leave/core/schemas/leave';
import { hash } from 'node:crypto';
import { v7 as newId } from 'uuid';

import { toFlag, toWorkWeek } from '../db/columns';
import { prepared } from '../db/prepared';
import type { UserRow } from '../db/tables';
import { holidayDates } from '../org/holidays';
import { findUserRow, isActiveMember } from '../people/users';
import { notFound, Refusal, refuse, refuseIf, valueOf } from '../refusal';
import type { Locked } from '../writes/locks';
import { wasSubmittedUnder, type WriteId } from '../writes/receipts';
import { orgToday, readLedger } from './balances';
import { findLeaveType } from './leave-types';
import { findLiveLeave, findSuperiorName, selectRequests, toLeaveRequest } from './requests';

/** Stored keys never expire, so an ordinary request must keep the hash that it has always had. */
function hashOf(input: NewLeaveRequest, recordedForId: string | undefined): string {
  const { leaveTypeId, startDate, endDate, halfDay, reason, handoverUserId } = input;
  const fields = { leaveTypeId, startDate, endDate, halfDay, reason, handoverUserId };
  return hash('sha256', JSON.stringify({ ...fields, userId: recordedForId }), 'base64url');
}

const findSentUnder = prepared((db, p: WriteId) =>
  selectRequests(db).select('r.bodyHash').where(wasSubmittedUnder(p)).orderBy('r.year'),
);

/** What the caller has already stored under this key, as it is now. */
async function findSentBefore({ db, actor }: Locked, key: string, bodyHash: string) {
  const earlier = await findSentUnder(db, { ownerId: actor.id, key });
  if (earlier.some((request) => request.bodyHash !== bodyHash)) {
    refuse('duplicate', 'This request was already sent with other details. Check your history');
  }
  return earlier;
}

async function checkHandover({ db, org }: Locked, owner: UserRow, handoverUserId: string | null) {
  if (handoverUserId === null) return;
  if (handoverUserId === owner.id || !(await isActiveMember(db, org.id, handoverUserId))) {
    refuse('invalid', 'Choose an active colleague for the handover', 'handoverUserId');
  }
}

/** Checks the leave against every rule, and gives the columns that count each year's part. */
async function planParts(locked: Locked, owner: UserRow, input: NewLeaveRequest) {
  const { db, org, actor } = locked;
  if (!owner.active) refuse('invalid', `${owner.fullName} is deactivated`, 'userId');
  const superiorName = await findSuperiorName(db, owner.id);
  if (superiorName === null) throw new Refusal(noApprover);
  await checkHandover(locked, owner, input.handoverUserId);
  const type = await findLeaveType(db, org.id, input.leaveTypeId);
  if (!type?.active) refuse('invalid', 'This leave type is not available', 'leaveTypeId');

  const week = {
    weekendDays: owner.weekendDays ?? org.weekendDays,
    worksHolidays: owner.worksHolidays,
  };
  const calendar = { ...toWorkWeek(week), holidays: await holidayDates(db, org.id, input) };
  const { deductsAnnual } = type;
  const { today } = orgToday(locked);
  const recorded = owner.id !== actor.id;
  const parts = valueOf(planLeave(input, { ...calendar, deductsAnnual, today, recorded }));

  const ownerName = recorded ? owner.fullName : undefined;
  const held = await findLiveLeave(db, { ...input, userIds: [owner.id] });
  refuseIf(checkOverlap(parts, held, { ownerName, superiorName }));
  if (deductsAnnual) {
    const years = [yearOf(today), ...parts.map(({ year }) => year)];
    const ledger = await readLedger(db, { orgId: org.id, today }, owner.id, years);
    refuseIf(checkLedgerToSubmit(parts, ledger, ownerName));
  }
  const counted = parts.map(({ days, ...part }) => ({
    ...part,
    ...week,
    tenths: toTenths(days),
    dayMarks: markDays(part, calendar),
  }));
  return { type, parts: counted };
}

/**
 * Stores one request for each year, earliest first, for the caller or for someone whose leave the
 * caller may record. A retry under the same key stores nothing.
 */
export async function submitLeave(
  locked: Locked,
  input: NewLeaveRequest,
  idempotencyKey: string | null,
): Promise<SubmittedLeave> {
  const { db, org, actor, now } = locked;
  const owner = await findUserRow(db, { id: input.userId ?? actor.id, orgId: org.id });
  if (!owner || !canReadRecordsOf(actor, owner)) notFound('user', 'userId');
  const recorded = owner.id !== actor.id;

  const bodyHash = hashOf(input, recorded ? owner.id : undefined);
  const earlier = idempotencyKey ? await findSentBefore(locked, idempotencyKey, bodyHash) : [];
  if (earlier.length > 0) return { items: earlier.map((row) => toLeaveRequest(row, actor.id)) };

  const { type, parts } = await planParts(locked, owner, input);
  const decision = canDecideFor(actor, owner)
    ? { status: 'Approved' as const, approverId: actor.id, decidedAt: now }
    : { status: 'Pending' as const, approverId: null, decidedAt: null };
  const splitId = parts.length > 1 ? newId() : null;
  const rows = parts.map((part) => ({
    ...part,
    ...decision,
    id: newId(),
    userId: owner.id,
    leaveTypeId: type.id,
    deductsAnnual: toFlag(type.deductsAnnual),
    halfDay: toFlag(input.halfDay),
    reason: input.reason,
    handoverUserId: input.handoverUserId,
    decisionNote: null,
    submittedAt: now,
    recordedById: recorded ? actor.id : null,
    givenBack: toFlag(false),
    givenBackTenths: 0,
    unseen: toFlag(recorded),
    splitId,
    idempotencyKey,
    bodyHash: idempotencyKey && bodyHash,
  }));
  await db.insertInto('leaveRequests').values(rows).execute();
  return {
    items: rows.map((row) => toLeaveRequest({ leaveTypeName: type.name, ...row }, actor.id)),
  };
}
