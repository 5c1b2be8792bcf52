import { hasLapsed, LAPSED_REASON } from '@employee-leave/core/guard/exchange';
import { openExchangeStatuses } from '@employee-leave/core/guard/status';
import type { GuardExchange } from '@employee-leave/core/schemas/guard';
import type { ExpressionBuilder } from 'kysely';

import type { Db, Tables } from '../db/tables';
import type { Directory } from '../people/directory';
import type { Locked } from '../writes/locks';

export const selectExchanges = (db: Db) =>
  db
    .selectFrom('guardExchanges as e')
    .innerJoin('guardShifts as given', 'given.id', 'e.requesterShiftId')
    .innerJoin('guardShifts as taken', 'taken.id', 'e.colleagueShiftId')
    .selectAll('e')
    .select([
      'given.startsAt as givenStartsAt',
      'given.endsAt as givenEndsAt',
      'given.post as givenPost',
      'given.deletedAt as givenDeletedAt',
      'taken.startsAt as takenStartsAt',
      'taken.endsAt as takenEndsAt',
      'taken.post as takenPost',
      'taken.deletedAt as takenDeletedAt',
    ]);

export const findExchange = (db: Db, { id }: { id: string }) =>
  selectExchanges(db).where('e.id', '=', id).executeTakeFirst();

export type StoredExchange = NonNullable<Awaited<ReturnType<typeof findExchange>>>;

export const partiesTo = (exchange: StoredExchange) => [exchange.requesterId, exchange.colleagueId];

export function shiftsOf(row: StoredExchange) {
  return {
    requesterShift: {
      id: row.requesterShiftId,
      startsAt: row.givenStartsAt,
      endsAt: row.givenEndsAt,
      post: row.givenPost,
      removed: row.givenDeletedAt !== null,
    },
    colleagueShift: {
      id: row.colleagueShiftId,
      startsAt: row.takenStartsAt,
      endsAt: row.takenEndsAt,
      post: row.takenPost,
      removed: row.takenDeletedAt !== null,
    },
  };
}

export function toExchange(row: StoredExchange, people: Directory, now: string): GuardExchange {
  const exchange = {
    ...row,
    ...shiftsOf(row),
    requester: people.person(row.requesterId),
    colleague: people.person(row.colleagueId),
  };
  if (!hasLapsed(row, now)) return exchange;
  return { ...exchange, status: 'Cancelled', decisionNote: LAPSED_REASON, decidedAt: row.lapsesAt };
}

type Exchanges = ExpressionBuilder<Tables, 'guardExchanges'>;

export const openAt = (now: string) => (eb: Exchanges) =>
  eb('status', 'in', openExchangeStatuses).and('lapsesAt', '>', now);

const withShiftIn = (ids: string[]) => (eb: Exchanges) =>
  eb('requesterShiftId', 'in', ids).or('colleagueShiftId', 'in', ids);

/** Gives a test for whether one of these shifts is part of an open exchange. */
export async function loadInExchange(db: Db, shifts: { id: string }[], now: string) {
  const open =
    shifts.length === 0
      ? []
      : await db
          .selectFrom('guardExchanges')
          .select(['requesterShiftId', 'colleagueShiftId'])
          .where(withShiftIn(shifts.map(({ id }) => id)))
          .where(openAt(now))
          .execute();
  const held = new Set(open.flatMap((row) => [row.requesterShiftId, row.colleagueShiftId]));
  return (shift: { id: string }) => held.has(shift.id);
}

const cancelOpen = ({ db, now }: Locked, reason: string) =>
  db
    .updateTable('guardExchanges')
    .set({ status: 'Cancelled', decisionNote: reason, decidedAt: now })
    .where(openAt(now));

export async function cancelExchangesOfShift(locked: Locked, shiftId: string): Promise<void> {
  await cancelOpen(locked, 'An administrator deleted one of the shifts')
    .where(withShiftIn([shiftId]))
    .execute();
}

export async function cancelExchangesOfUser(
  locked: Locked,
  user: { id: string; fullName: string },
): Promise<void> {
  await cancelOpen(locked, `The account of ${user.fullName} was deactivated`)
    .where((eb) => eb('requesterId', '=', user.id).or('colleagueId', '=', user.id))
    .execute();
}
