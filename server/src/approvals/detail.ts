import { canDecideFor } from '@employee-leave/core/permissions';
import {
  LISTED_IN_ITEM,
  overlapStatuses,
  type ApprovalDetail,
  type OverlapStatus,
  type TeamOverlap,
} from '@employee-leave/core/schemas/approvals';
import type { Page } from '@employee-leave/core/schemas/lists';

import type { Session } from '../auth/sessions';
import { toPage, windowOf, type PageQuery } from '../db/keyset';
import type { Db } from '../db/tables';
import { findExchange } from '../guard/exchanges';
import { findRequest } from '../leave/requests';
import { loadDirectory } from '../people/directory';
import { findOwner } from '../people/users';
import { notFound } from '../refusal';
import { exchangeEntry, leaveEntry, subjectOf, toApprovals, type InboxEntry } from './context';
import { loadOverlaps, toOverlap, type OverlapRow, type Subject } from './overlaps';

/** An item in any status, for the requester's current superior alone. */
async function requireEntry(db: Db, approver: Session, id: string): Promise<InboxEntry> {
  const leave = await findRequest(db, id);
  if (leave && canDecideFor(approver, leave.owner)) return leaveEntry(leave.request);
  const exchange = (await findExchange(db, { id })) ?? notFound('request');
  const owner = await findOwner(db, { id: exchange.requesterId, orgId: approver.orgId });
  return owner && canDecideFor(approver, owner) ? exchangeEntry(exchange) : notFound('request');
}

async function findOverlaps(db: Db, approver: Session, subject: Subject, status: OverlapStatus) {
  return (await loadOverlaps(db, approver.id, status, [subject]))(subject);
}

async function withNames(db: Db, subject: Subject, rows: OverlapRow[]): Promise<TeamOverlap[]> {
  const userIds = rows.map(({ userId }) => userId);
  const people = await loadDirectory(db, userIds);
  return rows.map((row) => toOverlap(row, subject, people));
}

export async function readApproval(
  db: Db,
  approver: Session,
  now: string,
  id: string,
): Promise<ApprovalDetail> {
  const entry = await requireEntry(db, approver, id);
  const [item = notFound('request')] = await toApprovals(db, approver, now, [entry], Infinity);
  const handoverId = 'request' in entry ? entry.request.handoverUserId : null;
  const subject = subjectOf(entry, approver.timeZone);
  const overlaps = {
    Approved: handoverId ? await findOverlaps(db, approver, subject, 'Approved') : [],
    Pending: await findOverlaps(db, approver, subject, 'Pending'),
  };
  const hasHandover = (status: OverlapStatus) =>
    overlaps[status].some(({ userId }) => userId === handoverId);
  return {
    ...item,
    pendingOverlaps: await withNames(db, subject, overlaps.Pending.slice(0, LISTED_IN_ITEM)),
    pendingOverlapCount: overlaps.Pending.length,
    handoverLeave: overlapStatuses.find(hasHandover) ?? null,
  };
}

export async function listOverlaps(
  db: Db,
  approver: Session,
  id: string,
  query: PageQuery & { status: OverlapStatus },
): Promise<Page<TeamOverlap>> {
  const { afterKey, afterId, limit } = windowOf(query);
  const subject = subjectOf(await requireEntry(db, approver, id), approver.timeZone);
  const all = await findOverlaps(db, approver, subject, query.status);
  const rest = all.filter((row) => row.startDate + row.id > afterKey + afterId);
  const { items, nextCursor } = toPage(rest, limit, 'startDate');
  return { items: await withNames(db, subject, items), nextCursor };
}
