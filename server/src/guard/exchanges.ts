import { hasLapsed, LAPSED_REASON } from '@employee-leave/core/guard/exchange';
import { openExchangeStatuses } from '@employee-leave/core/guard/status';
import type {
  ExchangeBox,
  GuardExchange,
  GuardExchangePage,
} from '@employee-leave/core/schemas/guard';
import type { ExpressionBuilder } from 'kysely';

import { inWindow, mapPage, toPage, windowOf, type PageQuery, type PageWindow } from '../db/keyset';
import type { Locked } from '../db/locks';
import { prepared, preparedFirst } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { loadDirectory, type Directory } from '../people/persons';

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
      'taken.startsAt as takenStartsAt',
      'taken.endsAt as takenEndsAt',
      'taken.post as takenPost',
    ]);

export const findExchange = preparedFirst((db, p: { id: string }) =>
  selectExchanges(db).where('e.id', '=', p.id),
);

export type StoredExchange = NonNullable<Awaited<ReturnType<typeof findExchange>>>;

export const partiesTo = (exchange: StoredExchange) => [exchange.requesterId, exchange.colleagueId];

export function shiftsOf(row: StoredExchange) {
  return {
    requesterShift: {
      id: row.requesterShiftId,
      startsAt: row.givenStartsAt,
      endsAt: row.givenEndsAt,
      post: row.givenPost,
    },
    colleagueShift: {
      id: row.colleagueShiftId,
      startsAt: row.takenStartsAt,
      endsAt: row.takenEndsAt,
      post: row.takenPost,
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

type BoxParams = PageWindow & { userId: string };

const findBoxBy = (column: 'e.requesterId' | 'e.colleagueId') =>
  prepared((db, p: BoxParams) =>
    selectExchanges(db)
      .where(column, '=', p.userId)
      .$call(inWindow(p, ['e.createdAt', 'e.id'], 'desc')),
  );

const findBox = { sent: findBoxBy('e.requesterId'), received: findBoxBy('e.colleagueId') };

const countUnanswered = preparedFirst((db, p: { userId: string; now: string }) =>
  db
    .selectFrom('guardExchanges')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('colleagueId', '=', p.userId)
    .where('status', '=', 'AwaitingColleague')
    .where('lapsesAt', '>', p.now),
);

export async function listExchanges(
  db: Db,
  userId: string,
  now: string,
  query: PageQuery & { box: ExchangeBox },
): Promise<GuardExchangePage> {
  const rows = await findBox[query.box](db, { userId, ...windowOf(query, 'desc') });
  const people = await loadDirectory(db, rows.flatMap(partiesTo));
  return {
    ...mapPage(toPage(rows, query.limit, 'createdAt'), (row) => toExchange(row, people, now)),
    awaitingMyAnswer: (await countUnanswered(db, { userId, now }))?.count ?? 0,
  };
}

type Exchanges = ExpressionBuilder<Tables, 'guardExchanges'>;

const openAt = (now: string) => (eb: Exchanges) =>
  eb('status', 'in', openExchangeStatuses).and('lapsesAt', '>', now);

const withShift = (shiftId: string) => (eb: Exchanges) =>
  eb('requesterShiftId', '=', shiftId).or('colleagueShiftId', '=', shiftId);

export async function isInOpenExchange({ db, now }: Locked, shiftId: string): Promise<boolean> {
  const open = db.selectFrom('guardExchanges').select('id').where(openAt(now));
  return (await open.where(withShift(shiftId)).executeTakeFirst()) !== undefined;
}

const cancelOpen = ({ db, now }: Locked, reason: string) =>
  db
    .updateTable('guardExchanges')
    .set({ status: 'Cancelled', decisionNote: reason, decidedAt: now })
    .where(openAt(now));

export async function cancelExchangesOfShift(locked: Locked, shiftId: string): Promise<void> {
  await cancelOpen(locked, 'An administrator deleted one of the shifts')
    .where(withShift(shiftId))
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
