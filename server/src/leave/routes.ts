import { yearOf } from '@employee-leave/core/calendar-date';
import {
  balance,
  balanceQuery,
  leaveRequestDetail,
  leaveRequestPage,
  leaveRequestsQuery,
  leaveType,
  newLeaveRequest,
  submittedLeave,
} from '@employee-leave/core/schemas/leave';
import { pageOf, pageQuery } from '@employee-leave/core/schemas/lists';
import { dateInZone } from '@employee-leave/core/zoned-time';
import { z } from 'zod';

import { withOrgLock } from '../db/locks';
import { idParams, type Api } from '../http/api';
import { mayReadRecordsOf } from '../people/users';
import { notFound } from '../refusal';
import type { Services } from '../services';
import { readBalance } from './balances';
import { cancelLeave, readableBy } from './decide';
import { toDetail } from './detail';
import { findRequest, listHistory } from './requests';
import { submitLeave } from './submit';
import { listLeaveTypes } from './types';

const submitHeaders = z.looseObject({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{0,255}$/, 'The Idempotency-Key can have at most 255 plain characters')
    .optional()
    .describe('Makes a retry return the stored request instead of storing another'),
});

export function leaveRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.get(
    '/leave-types',
    { schema: { querystring: pageQuery, response: { 200: pageOf(leaveType) } } },
    ({ viewer, query }) => listLeaveTypes(db, viewer.orgId, 'active', query),
  );

  api.get(
    '/balance',
    { schema: { querystring: balanceQuery, response: { 200: balance } } },
    async ({ viewer, query: { userId = viewer.id, year } }) => {
      if (!(await mayReadRecordsOf(db, viewer, userId))) notFound('balance');
      return readBalance(db, userId, year ?? yearOf(dateInZone(clock(), viewer.timeZone)));
    },
  );

  api.get(
    '/leave-requests',
    { schema: { querystring: leaveRequestsQuery, response: { 200: leaveRequestPage } } },
    async ({ viewer, query }) => {
      const { userId = viewer.id } = query;
      if (await mayReadRecordsOf(db, viewer, userId)) return listHistory(db, userId, query);
      return { items: [], nextCursor: null, total: 0 };
    },
  );

  api.get(
    '/leave-requests/:id',
    { schema: { params: idParams, response: { 200: leaveRequestDetail } } },
    async ({ viewer, params }) =>
      toDetail(db, readableBy(viewer, await findRequest(db, params.id)).request),
  );

  api.post(
    '/leave-requests',
    {
      schema: { headers: submitHeaders, body: newLeaveRequest, response: { 201: submittedLeave } },
    },
    async ({ viewer, body, headers }, reply) => {
      const key = headers['idempotency-key'] || null;
      const items = await withOrgLock(services, viewer, (locked) => submitLeave(locked, body, key));
      return reply.code(201).send({ items });
    },
  );

  api.post(
    '/leave-requests/:id/cancel',
    { schema: { params: idParams, response: { 200: leaveRequestDetail } } },
    ({ viewer, params }) =>
      withOrgLock(services, viewer, (locked) => cancelLeave(locked, params.id)),
  );
}
