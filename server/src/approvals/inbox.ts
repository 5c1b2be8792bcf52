import { canDecideFor } from '@employee-leave/core/permissions';
import type { Approval, ApprovalPage } from '@employee-leave/core/schemas/approvals';
import { sql } from 'kysely';

import type { Session } from '../auth/sessions';
import { inWindow, toPage, windowOf, type PageQuery, type PageWindow } from '../db/keyset';
import { prepared, preparedFirst } from '../db/prepared';
import type { Db } from '../db/tables';
import { findExchange, selectExchanges, type StoredExchange } from '../guard/exchanges';
import { findRequest, selectRequests, type StoredRequest } from '../leave/requests';
import { findOwner } from '../people/users';
import { notFound } from '../refusal';
import { toApprovals, type InboxEntry } from './context';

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
  const leave = count
    .innerJoin('leaveRequests as r', 'r.userId', 'u.id')
    .where(isWaitingLeave(p))
    // Always true, but it leads SQLite to the small index of waiting requests.
    .where('r.submittedAt', '>', '');
  const swaps = count
    .innerJoin('guardExchanges as e', 'e.requesterId', 'u.id')
    .where(isWaitingExchange(p));
  return db.selectNoFrom(sql<number>`${leave} + ${swaps}`.as('total'));
});

const leaveEntry = (request: StoredRequest) => ({
  id: request.id,
  at: request.submittedAt,
  request,
});

const exchangeEntry = (exchange: StoredExchange) => ({
  id: exchange.id,
  at: exchange.createdAt,
  exchange,
});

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
  const total = isWhole ? items.length : ((await countWaiting(db, inbox))?.total ?? 0);
  return { items: await toApprovals(db, approver, now, items), nextCursor, total };
}

async function findEntry(db: Db, approver: Session, id: string): Promise<InboxEntry | undefined> {
  const leave = await findRequest(db, id);
  if (leave) return canDecideFor(approver, leave.owner) ? leaveEntry(leave.request) : undefined;
  const exchange = await findExchange(db, { id });
  if (!exchange) return undefined;
  const owner = await findOwner(db, { id: exchange.requesterId, orgId: approver.orgId });
  return owner && canDecideFor(approver, owner) ? exchangeEntry(exchange) : undefined;
}

/** An item in any status, for the requester's current superior alone. */
export async function readApproval(
  db: Db,
  approver: Session,
  now: string,
  id: string,
): Promise<Approval> {
  const entry = await findEntry(db, approver, id);
  const [item] = await toApprovals(db, approver, now, entry ? [entry] : []);
  return item ?? notFound('request');
}
