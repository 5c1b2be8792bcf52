import {
  addedShifts,
  assignedShift,
  exchangeAnswer,
  exchangesQuery,
  guardDutySummary,
  guardExchange,
  guardExchangePage,
  listedShift,
  newGuardExchange,
  newGuardShift,
  rosterQuery,
  seenExchanges,
  shiftsQuery,
} from '@employee-leave/core/schemas/guard';
import { pageOf } from '@employee-leave/core/schemas/lists';

import { idParams, noContent, type Api } from '../http/api';
import { isActiveMember, mayReadRecordsOf } from '../people/users';
import { instant, type Services } from '../services';
import { withAdminLock, withOrgLock } from '../writes/locks';
import { answerExchange, cancelExchange, requestExchange } from './exchange-actions';
import { countNews, listExchanges, markSeen } from './exchange-lists';
import { assignShifts, deleteShift, listRoster } from './roster';
import { findNextShift, listShifts } from './shifts';

export function guardRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.get(
    '/guard-duty',
    { schema: { response: { 200: guardDutySummary } } },
    async ({ viewer }) => {
      const now = instant(clock());
      const nextShift = (await findNextShift(db, viewer.id, now)) ?? null;
      return { nextShift, ...(await countNews(db, viewer.id, now)) };
    },
  );

  api.get(
    '/guard-shifts',
    { schema: { querystring: shiftsQuery, response: { 200: pageOf(listedShift) } } },
    async ({ viewer, query }) => {
      const { userId = viewer.id } = query;
      const mayRead = await mayReadRecordsOf(db, viewer, userId);
      if (!mayRead && !(await isActiveMember(db, viewer.orgId, userId))) {
        return { items: [], nextCursor: null };
      }
      // Colleagues see only what could be exchanged, not where someone is on duty now.
      const withRunning = mayRead && query.include === 'running';
      return listShifts(db, { userId, withRunning, now: instant(clock()) }, query);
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
    '/guard-exchanges/seen',
    { schema: { body: seenExchanges, response: noContent } },
    async ({ viewer, body }, reply) => {
      await withOrgLock(services, viewer, (locked) => markSeen(locked, body.ids));
      return reply.code(204).send();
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
    { schema: { querystring: rosterQuery, response: { 200: pageOf(assignedShift) } } },
    ({ viewer, query }) =>
      listRoster(
        db,
        { orgId: viewer.orgId, timeZone: viewer.timeZone, now: instant(clock()) },
        query,
      ),
  );

  api.post(
    '/admin/guard-shifts',
    { schema: { body: newGuardShift, response: { 201: addedShifts } } },
    async ({ viewer, body }, reply) => {
      const shift = await withAdminLock(services, viewer, (locked) => assignShifts(locked, body));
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
