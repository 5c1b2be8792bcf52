import { approval, approvalPage, decision } from '@employee-leave/core/schemas/approvals';
import { guardExchange } from '@employee-leave/core/schemas/guard';
import { leaveRequestDetail } from '@employee-leave/core/schemas/leave';
import { pageQuery } from '@employee-leave/core/schemas/lists';
import { z } from 'zod';

import { withOrgLock } from '../db/locks';
import { decideExchange } from '../guard/swaps';
import { idParams, type Api } from '../http/api';
import { decideLeave } from '../leave/decide';
import { findRequest } from '../leave/requests';
import { instant, type Services } from '../services';
import { listInbox, readApproval } from './inbox';

const decided = z.union([leaveRequestDetail, guardExchange]);

export function approvalRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.get(
    '/approvals',
    { schema: { querystring: pageQuery, response: { 200: approvalPage } } },
    ({ viewer, query }) => listInbox(db, viewer, instant(clock()), query),
  );

  api.get(
    '/approvals/:id',
    { schema: { params: idParams, response: { 200: approval } } },
    ({ viewer, params }) => readApproval(db, viewer, instant(clock()), params.id),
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
