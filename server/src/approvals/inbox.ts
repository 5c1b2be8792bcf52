import type { ApprovalPage } from '@employee-leave/core/schemas/approvals';
import { sql } from 'kysely';

import type { Session } from '../auth/sessions';
import { inWindow, toPage, windowOf, type PageQuery, type PageWindow } from '../db/keyset';
import { prepared, preparedFirst } from '../db/prepared';
import type { Db } from '../db/tables';
import { selectExchanges } from '../guard/exchanges';
import { selectRequests } from '../leave/requests';
import { exchangeEntry, leaveEntry, toApprovals, type InboxEntry } from './context';

interface Inbox {
  approverId: string;
  now: string;
}

const isWaitingLeave = (p: Inbox) =>
  sql<boolean>`u."superiorId" = ${p.approverId} and r.status = 'Pending'`;

const isWaitingExchange = (p: Inbox) =>
  sql<boolean>`u."superiorId" = ${p.approverId}
    and e.status = 'AwaitingApproval' and e."lapsesAt" > ${p.now}`;

const findWaitingLeave = prepared((db, p: Inbox & PageWindow) =>
  selectRequests(db)
    .innerJoin('users as u', 'u.id', 'r.userId')
    .where(isWaitingLeave(p))
    .$call(inWindow(p, ['r.submittedAt', 'r.id'])),
);

const findWaitingExchanges = prepared((db, p: Inbox & PageWindow) =>
  selectExchanges(db)
    .innerJoin('users as u', 'u.id', 'e.requesterId')
    .where(isWaitingExchange(p))
    .$call(inWindow(p, ['e.createdAt', 'e.id'])),
);

const countWaiting = preparedFirst((db, p: Inbox) => {
  const count = db.selectFrom('users as u').select(db.fn.countAll().as('count'));
  const leave = count.innerJoin('leaveRequests as r', 'r.userId', 'u.id').where(isWaitingLeave(p));
  const exchanges = count
    .innerJoin('guardExchanges as e', 'e.requesterId', 'u.id')
    .where(isWaitingExchange(p));
  return db.selectNoFrom(sql<number>`${leave} + ${exchanges}`.as('total'));
});

export const countInbox = async (db: Db, inbox: Inbox) =>
  (await countWaiting(db, inbox))?.total ?? 0;

/** Oldest first, in a number of queries that does not depend on the page's length. */
export async function listInbox(
  db: Db,
  approver: Session,
  now: string,
  query: PageQuery,
): Promise<ApprovalPage> {
  const inbox = { approverId: approver.id, now, ...windowOf(query) };
  const entries: InboxEntry[] = [
    ...(await findWaitingLeave(db, inbox)).map(leaveEntry),
    ...(await findWaitingExchanges(db, inbox)).map(exchangeEntry),
  ].sort((a, b) => ((a.at === b.at ? a.id < b.id : a.at < b.at) ? -1 : 1));

  const { items, nextCursor } = toPage(entries, query.limit, 'at');
  const isWhole = !query.cursor && !nextCursor;
  const total = isWhole ? items.length : await countInbox(db, inbox);
  return { items: await toApprovals(db, approver, now, items), nextCursor, total };
}
