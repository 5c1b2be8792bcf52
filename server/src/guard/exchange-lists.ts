import { openExchangeStatuses } from '@employee-leave/core/guard/status';
import {
  exchangeBoxes,
  type ExchangeBox,
  type GuardExchangePage,
} from '@employee-leave/core/schemas/guard';

import { inWindow, mapPage, toPage, windowOf, type PageQuery } from '../db/keyset';
import type { Db } from '../db/tables';
import { loadDirectory } from '../people/directory';
import type { Locked } from '../writes/locks';
import { openAt, partiesTo, selectExchanges, toExchange } from './exchanges';

const columnsOf = {
  sent: { owner: 'requesterId', seen: 'seenByRequester' },
  received: { owner: 'colleagueId', seen: 'seenByColleague' },
} as const;

/** How many exchanges wait for the user's answer, and how many have ended unseen. */
export async function countNews(db: Db, userId: string, now: string) {
  const counts = await db
    .selectFrom('guardExchanges')
    .where((eb) => eb('requesterId', '=', userId).or('colleagueId', '=', userId))
    .select((eb) => [
      eb.fn
        .countAll<number>()
        .filterWhere('colleagueId', '=', userId)
        .filterWhere('status', '=', 'AwaitingColleague')
        .filterWhere('lapsesAt', '>', now)
        .as('awaitingMyAnswer'),
      ...exchangeBoxes.map((box) =>
        eb.fn
          .countAll<number>()
          .filterWhere(columnsOf[box].owner, '=', userId)
          .filterWhere(columnsOf[box].seen, '=', 0)
          .filterWhere(eb.not(openAt(now)(eb)))
          .as(box),
      ),
    ])
    .executeTakeFirstOrThrow();
  const { awaitingMyAnswer, sent, received } = counts;
  return { awaitingMyAnswer, unseen: { sent, received } };
}

export async function listExchanges(
  db: Db,
  userId: string,
  now: string,
  query: PageQuery & { box: ExchangeBox },
): Promise<GuardExchangePage> {
  const { owner, seen } = columnsOf[query.box];
  const rows = await selectExchanges(db)
    .where(owner, '=', userId)
    .$call(inWindow(windowOf(query, 'desc'), ['e.createdAt', 'e.id'], 'desc'))
    .execute();
  const people = await loadDirectory(db, rows.flatMap(partiesTo));
  const page = mapPage(toPage(rows, query.limit, 'createdAt'), (row) => {
    const exchange = toExchange(row, people, now);
    return { ...exchange, unseen: !row[seen] && !openExchangeStatuses.includes(exchange.status) };
  });
  return { ...page, awaitingMyAnswer: (await countNews(db, userId, now)).awaitingMyAnswer };
}

/** Passes over exchanges that are still open, or are not the actor's. */
export async function markSeen({ db, actor, now }: Locked, ids: string[]): Promise<void> {
  for (const { owner, seen } of Object.values(columnsOf)) {
    await db
      .updateTable('guardExchanges')
      .set(seen, 1)
      .where('id', 'in', ids)
      .where(owner, '=', actor.id)
      .where((eb) => eb.not(openAt(now)(eb)))
      .execute();
  }
}
