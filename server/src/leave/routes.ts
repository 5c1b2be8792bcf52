import { yearOf } from '@employee-leave/core/calendar-date';
import {
  balance,
  balanceQuery,
  giveBack,
  leaveOverview,
  leaveRequestDetail,
  leaveRequestPage,
  leaveRequestsQuery,
  leaveType,
  newLeaveRequest,
  submittedLeave,
} from '@employee-leave/core/schemas/leave';
import { pageOf, pageQuery } from '@employee-leave/core/schemas/lists';
import { balanceStatement } from '@employee-leave/core/schemas/statement';

import type { Session } from '../auth/sessions';
import { idParams, noContent, type Api } from '../http/api';
import { mayReadRecordsOf } from '../people/users';
import { notFound } from '../refusal';
import type { Services } from '../services';
import { withOrgLock } from '../writes/locks';
import { orgTodayFor, readBalance } from './balances';
import { cancelLeave } from './decide';
import { toDetail } from './detail';
import { giveDaysBack } from './give-back';
import { listLeaveTypes } from './leave-types';
import { markSeen, readOverview } from './overview';
import { findReadable, listHistory } from './requests';
import { readStatement } from './statement';
import { submitLeave } from './submit';

export function leaveRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  /** The viewer's own, for this year, unless the query names another that they may read. */
  async function balanceAskedFor(viewer: Session, query: { userId?: string; year?: number }) {
    const { userId = viewer.id } = query;
    if (!(await mayReadRecordsOf(db, viewer, userId))) notFound('balance');
    const org = orgTodayFor(viewer, clock());
    return { org, userId, year: query.year ?? yearOf(org.today) };
  }

  api.get(
    '/leave-types',
    { schema: { querystring: pageQuery, response: { 200: pageOf(leaveType) } } },
    ({ viewer, query }) => listLeaveTypes(db, viewer.orgId, 'active', query),
  );

  api.get(
    '/balance',
    { schema: { querystring: balanceQuery, response: { 200: balance } } },
    async ({ viewer, query }) => {
      const { org, userId, year } = await balanceAskedFor(viewer, query);
      return readBalance(db, org, userId, year);
    },
  );

  api.get(
    '/balance/statement',
    { schema: { querystring: balanceQuery, response: { 200: balanceStatement } } },
    async ({ viewer, query }) => {
      const { org, userId, year } = await balanceAskedFor(viewer, query);
      return readStatement(db, org, { userId, year, viewerId: viewer.id });
    },
  );

  api.get('/me/leave', { schema: { response: { 200: leaveOverview } } }, ({ viewer }) =>
    readOverview(db, viewer.id, orgTodayFor(viewer, clock()).today),
  );

  api.get(
    '/leave-requests',
    { schema: { querystring: leaveRequestsQuery, response: { 200: leaveRequestPage } } },
    async ({ viewer, query }) => {
      const { userId = viewer.id } = query;
      if (await mayReadRecordsOf(db, viewer, userId)) {
        return listHistory(db, viewer.id, { ...query, userId });
      }
      return { items: [], nextCursor: null, total: 0 };
    },
  );

  api.get(
    '/leave-requests/:id',
    { schema: { params: idParams, response: { 200: leaveRequestDetail } } },
    async ({ viewer, params }) => toDetail(db, viewer, await findReadable(db, viewer, params.id)),
  );

  api.post(
    '/leave-requests',
    {
      schema: { body: newLeaveRequest, response: { 201: submittedLeave } },
    },
    async ({ viewer, body }, reply) => {
      const key = viewer.write?.key ?? null;
      const sent = await withOrgLock(services, viewer, (locked) => submitLeave(locked, body, key), {
        answersRepeats: true,
      });
      return reply.code(201).send(sent);
    },
  );

  api.post(
    '/leave-requests/:id/cancel',
    { schema: { params: idParams, response: { 200: leaveRequestDetail } } },
    ({ viewer, params }) =>
      withOrgLock(services, viewer, (locked) => cancelLeave(locked, params.id)),
  );

  api.post(
    '/leave-requests/:id/give-back',
    { schema: { params: idParams, body: giveBack, response: { 200: leaveRequestDetail } } },
    ({ viewer, params, body }) =>
      withOrgLock(services, viewer, (locked) => giveDaysBack(locked, params.id, body)),
  );

  api.post(
    '/leave-requests/:id/seen',
    { schema: { params: idParams, response: noContent } },
    async ({ viewer, params }, reply) => {
      await withOrgLock(services, viewer, (locked) => markSeen(locked, params.id));
      return reply.code(204).send();
    },
  );
}
