import {
  approvalDetail,
  overlapsQuery,
  teamOverlap,
  approvalPage,
  decision,
  waitingCount,
} from '@employee-leave/core/schemas/approvals';
import { guardExchange } from '@employee-leave/core/schemas/guard';
import { leaveRequestDetail } from '@employee-leave/core/schemas/leave';
import { pageOf, pageQuery } from '@employee-leave/core/schemas/lists';
import { z } from 'zod';

import { decideExchange } from '../guard/exchange-actions';
import { idParams, type Api } from '../http/api';
import { decideLeave } from '../leave/decide';
import { findRequest } from '../leave/requests';
import { instant, type Services } from '../services';
import { withOrgLock } from '../writes/locks';
import { listOverlaps, readApproval } from './detail';
import { countInbox, listInbox } from './inbox';

const decided = z.union([leaveRequestDetail, guardExchange]);

export function approvalRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.get(
    '/approvals',
    { schema: { querystring: pageQuery, response: { 200: approvalPage } } },
    ({ viewer, query }) => listInbox(db, viewer, instant(clock()), query),
  );

  api.get(
    '/approvals/count',
    { schema: { response: { 200: waitingCount } } },
    async ({ viewer }) => ({
      total: await countInbox(db, { approverId: viewer.id, now: instant(clock()) }),
    }),
  );

  api.get(
    '/approvals/:id',
    { schema: { params: idParams, response: { 200: approvalDetail } } },
    ({ viewer, params }) => readApproval(db, viewer, instant(clock()), params.id),
  );

  api.get(
    '/approvals/:id/overlaps',
    {
      schema: {
        params: idParams,
        querystring: overlapsQuery,
        response: { 200: pageOf(teamOverlap) },
      },
    },
    ({ viewer, params, query }) => listOverlaps(db, viewer, params.id, query),
  );

  api.post(
    '/approvals/:id/decision',
    { schema: { params: idParams, body: decision, response: { 200: decided } } },
    ({ viewer, params: { id }, body }) =>
      withOrgLock(services, viewer, async (locked) => {
        const leave = await findRequest(locked.db, id);
        return leave ? decideLeave(locked, leave, body) : decideExchange(locked, id, body);
      }),
  );
}
