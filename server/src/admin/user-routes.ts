import { pageOf } from '@employee-leave/core/schemas/lists';
import {
  invitation,
  invitedUser,
  issuedCode,
  leftToSettle,
  movedReports,
  reportsMove,
  user,
  userChanges,
  usersQuery,
} from '@employee-leave/core/schemas/people';

import { idParams, type Api } from '../http/api';
import { listUsers, readUser } from '../people/users';
import type { Services } from '../services';
import { withAdminLock, type Locked } from '../writes/locks';
import { readLeftToSettle } from './left-to-settle';
import { changeUser, inviteUser, moveReports, reissueCode, reissueInvitation } from './users';

export function userRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/admin/users',
    { schema: { querystring: usersQuery, response: { 200: pageOf(user) } } },
    ({ viewer, query }) => listUsers(db, viewer.orgId, query),
  );

  api.get(
    '/admin/users/:id',
    { schema: { params: idParams, response: { 200: user } } },
    ({ viewer, params }) => readUser(db, { id: params.id, orgId: viewer.orgId }),
  );

  api.get(
    '/admin/users/:id/left-to-settle',
    { schema: { params: idParams, response: { 200: leftToSettle } } },
    ({ viewer, params }) => readLeftToSettle(services, viewer, params.id),
  );

  api.post(
    '/admin/users',
    { schema: { body: invitation, response: { 201: invitedUser } } },
    async ({ viewer, body }, reply) => {
      const invited = await withAdminLock(services, viewer, (locked) => inviteUser(locked, body), {
        issueAgain: (locked) => reissueInvitation(locked, body),
      });
      return reply.code(201).send(invited);
    },
  );

  api.patch(
    '/admin/users/:id',
    { schema: { params: idParams, body: userChanges, response: { 200: user } } },
    ({ viewer, params, body }) =>
      withAdminLock(services, viewer, (locked) => changeUser(locked, params.id, body)),
  );

  api.post(
    '/admin/users/:id/move-reports',
    { schema: { params: idParams, body: reportsMove, response: { 200: movedReports } } },
    ({ viewer, params, body }) =>
      withAdminLock(services, viewer, (locked) => moveReports(locked, params.id, body)),
  );

  api.post(
    '/admin/users/:id/code',
    { schema: { params: idParams, response: { 201: issuedCode } } },
    async ({ viewer, params }, reply) => {
      const issue = async (locked: Locked) => ({ code: await reissueCode(locked, params.id) });
      const issued = await withAdminLock(services, viewer, issue, { issueAgain: issue });
      return reply.code(201).send(issued);
    },
  );
}
