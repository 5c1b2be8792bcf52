import {
  assignedShift,
  exchangeAnswer,
  exchangesQuery,
  guardExchange,
  guardExchangePage,
  guardShift,
  newGuardExchange,
  newGuardShift,
  shiftsQuery,
} from '@employee-leave/core/schemas/guard';
import { pageOf } from '@employee-leave/core/schemas/lists';

import { withAdminLock, withOrgLock } from '../db/locks';
import { idParams, noContent, type Api } from '../http/api';
import { isActiveMember, mayReadRecordsOf } from '../people/users';
import { instant, type Services } from '../services';
import { listExchanges } from './exchanges';
import { assignShift, deleteShift, listRoster } from './roster';
import { listUpcomingShifts } from './shifts';
import { answerExchange, cancelExchange, requestExchange } from './swaps';

export function guardRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.get(
    '/guard-shifts',
    { schema: { querystring: shiftsQuery, response: { 200: pageOf(guardShift) } } },
    async ({ viewer, query }) => {
      const { userId = viewer.id } = query;
      const visible =
        (await mayReadRecordsOf(db, viewer, userId)) ||
        (await isActiveMember(db, viewer.orgId, userId));
      if (!visible) return { items: [], nextCursor: null };
      return listUpcomingShifts(db, userId, instant(clock()), query);
    },
  );

  api.get(
    '/guard-exchanges',
    { schema: { querystring: exchangesQuery, response: { 200: guardExchangePage } } },
    ({ viewer, query }) => listExchanges(db, viewer.id, instant(clock()), query),
  );

  api.post(
    '/guard-exchanges',
    { schema: { body: newGuardExchange, response: { 201: guardExchange } } },
    async ({ viewer, body }, reply) => {
      const made = await withOrgLock(services, viewer, (locked) => requestExchange(locked, body));
      return reply.code(201).send(made);
    },
  );

  api.post(
    '/guard-exchanges/:id/respond',
    { schema: { params: idParams, body: exchangeAnswer, response: { 200: guardExchange } } },
    ({ viewer, params, body }) =>
      withOrgLock(services, viewer, (locked) => answerExchange(locked, params.id, body.accept)),
  );

  api.post(
    '/guard-exchanges/:id/cancel',
    { schema: { params: idParams, response: { 200: guardExchange } } },
    ({ viewer, params }) =>
      withOrgLock(services, viewer, (locked) => cancelExchange(locked, params.id)),
  );

  api.get(
    '/admin/guard-shifts',
    { schema: { querystring: shiftsQuery, response: { 200: pageOf(assignedShift) } } },
    ({ viewer, query }) => listRoster(db, viewer.orgId, instant(clock()), query),
  );

  api.post(
    '/admin/guard-shifts',
    { schema: { body: newGuardShift, response: { 201: assignedShift } } },
    async ({ viewer, body }, reply) => {
      const shift = await withAdminLock(services, viewer, (locked) => assignShift(locked, body));
      return reply.code(201).send(shift);
    },
  );

  api.delete(
    '/admin/guard-shifts/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ viewer, params }, reply) => {
      await withAdminLock(services, viewer, (locked) => deleteShift(locked, params.id));
      return reply.code(204).send();
    },
  );
}
