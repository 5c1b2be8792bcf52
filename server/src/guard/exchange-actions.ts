import { checkDecisionNote, noApprover } from '@employee-leave/core/decision';
import { lapseTime, nextExchangeStatus } from '@employee-leave/core/guard/exchange';
import { canDecideFor } from '@employee-leave/core/permissions';
import type { Decision } from '@employee-leave/core/schemas/approvals';
import type {
  GuardExchange,
  GuardShift,
  NewGuardExchange,
} from '@employee-leave/core/schemas/guard';
import { v7 as newId } from 'uuid';

import type { GuardExchangeRow } from '../db/tables';
import { loadDirectory } from '../people/directory';
import { findOwner, isActiveMember, mayReadRecordsOf } from '../people/users';
import { notFound, Refusal, refuse, refuseIf, valueOf } from '../refusal';
import type { Locked } from '../writes/locks';
import { refuseClash } from './clashes';
import {
  findExchange,
  loadInExchange,
  partiesTo,
  toExchange,
  type StoredExchange,
} from './exchanges';
import { markSeen } from './exchange-lists';
import { findShift, setShiftOwner } from './shifts';

async function readExchange({ db, now }: Locked, id: string): Promise<GuardExchange> {
  const row = (await findExchange(db, { id })) ?? notFound('exchange');
  return toExchange(row, await loadDirectory(db, partiesTo(row)), now);
}

async function updateExchange(locked: Locked, id: string, changes: Partial<GuardExchangeRow>) {
  await locked.db.updateTable('guardExchanges').set(changes).where('id', '=', id).execute();
  // Whoever ends an exchange knows how it ended.
  await markSeen(locked, [id]);
  return readExchange(locked, id);
}

/** An exchange is a record of both its parties. */
async function findReadable({ db, actor }: Locked, id: string): Promise<StoredExchange> {
  const exchange = (await findExchange(db, { id })) ?? notFound('request');
  for (const userId of partiesTo(exchange)) {
    if (await mayReadRecordsOf(db, actor, userId)) return exchange;
  }
  notFound('request');
}

async function refuseClashes(
  locked: Locked,
  [given, taken]: [GuardShift, GuardShift],
  { ignoreColleagueLeave = false } = {},
): Promise<void> {
  await refuseClash(locked, { userId: given.userId, shifts: [taken], givenAwayId: given.id });
  await refuseClash(locked, {
    userId: taken.userId,
    shifts: [given],
    givenAwayId: taken.id,
    ignoreLeave: ignoreColleagueLeave,
  });
}

/** Rosters and leave may have changed since the exchange was asked for. */
async function recheck(locked: Locked, exchange: StoredExchange): Promise<void> {
  const { db, org } = locked;
  const given = await findShift(db, { id: exchange.requesterShiftId, orgId: org.id });
  const taken = await findShift(db, { id: exchange.colleagueShiftId, orgId: org.id });
  if (given?.userId !== exchange.requesterId || taken?.userId !== exchange.colleagueId) {
    refuse('shift_clash', 'One of these shifts now belongs to someone else');
  }
  await refuseClashes(locked, [given, taken]);
}

async function requireFree(locked: Locked, shift: GuardShift, field: string): Promise<void> {
  if (shift.startsAt <= locked.now)
    refuse('shift_started', 'This shift has already started', field);
  const isInExchange = await loadInExchange(locked.db, [shift], locked.now);
  if (isInExchange(shift)) {
    refuse('shift_in_exchange', 'This shift is already part of an open exchange', field);
  }
}

export async function requestExchange(
  locked: Locked,
  { requesterShiftId, colleagueShiftId, note }: NewGuardExchange,
): Promise<GuardExchange> {
  const { db, org, actor, now } = locked;
  const given = await findShift(db, { id: requesterShiftId, orgId: org.id });
  if (!given) notFound('shift', 'requesterShiftId');
  if (given.userId !== actor.id) {
    refuse('forbidden', 'You can only offer a shift of your own', 'requesterShiftId');
  }
  const taken = await findShift(db, { id: colleagueShiftId, orgId: org.id });
  if (!taken || !(await isActiveMember(db, org.id, taken.userId))) {
    notFound('shift', 'colleagueShiftId');
  }
  if (taken.userId === actor.id) {
    refuse('invalid', "Choose a colleague's shift, not one of your own", 'colleagueShiftId');
  }
  if (!(await isActiveMember(db, org.id, actor.superiorId))) throw new Refusal(noApprover);
  await requireFree(locked, given, 'requesterShiftId');
  await requireFree(locked, taken, 'colleagueShiftId');
  // Otherwise asking would be a way to find out when a colleague is away.
  await refuseClashes(locked, [given, taken], { ignoreColleagueLeave: true });

  const id = newId();
  await db
    .insertInto('guardExchanges')
    .values({
      id,
      requesterId: actor.id,
      requesterShiftId,
      colleagueId: taken.userId,
      colleagueShiftId,
      note: note || null,
      status: 'AwaitingColleague',
      lapsesAt: lapseTime(given, taken),
      createdAt: now,
      seenByRequester: 0,
      seenByColleague: 0,
    })
    .execute();
  return readExchange(locked, id);
}

export async function answerExchange(locked: Locked, id: string, accept: boolean) {
  const { actor, now } = locked;
  const exchange = await findReadable(locked, id);
  if (exchange.colleagueId !== actor.id) {
    refuse('forbidden', 'Only the colleague who was asked can answer this exchange');
  }
  const status = valueOf(nextExchangeStatus(exchange, accept ? 'accept' : 'decline', now));
  if (accept) await recheck(locked, exchange);
  return updateExchange(locked, id, { status, decidedAt: accept ? null : now });
}

export async function cancelExchange(locked: Locked, id: string): Promise<GuardExchange> {
  const { actor, now } = locked;
  const exchange = await findReadable(locked, id);
  if (exchange.requesterId !== actor.id) {
    refuse('forbidden', 'Only the requester can cancel an exchange');
  }
  const status = valueOf(nextExchangeStatus(exchange, 'cancel', now));
  return updateExchange(locked, id, { status, decidedAt: now });
}

export async function decideExchange(locked: Locked, id: string, decision: Decision) {
  const { db, org, actor, now } = locked;
  const exchange = await findReadable(locked, id);
  const requester = await findOwner(db, { id: exchange.requesterId, orgId: org.id });
  if (!requester || !canDecideFor(actor, requester)) {
    refuse('forbidden', "Only the requester's superior can decide this exchange");
  }
  const status = valueOf(
    nextExchangeStatus(exchange, decision.approve ? 'approve' : 'reject', now),
  );
  refuseIf(checkDecisionNote(decision));
  if (decision.approve) {
    await recheck(locked, exchange);
    await setShiftOwner(db, exchange.requesterShiftId, exchange.colleagueId);
    await setShiftOwner(db, exchange.colleagueShiftId, exchange.requesterId);
  }
  const decisionNote = decision.note || null;
  return updateExchange(locked, id, { status, approverId: actor.id, decisionNote, decidedAt: now });
}
