import { pageOf } from '@employee-leave/core/schemas/lists';
import {
  invitation,
  invitedUser,
  issuedCode,
  peopleQuery,
  person,
  user,
  userChanges,
  usersQuery,
} from '@employee-leave/core/schemas/people';

import { withAdminLock } from '../db/locks';
import { idParams, type Api } from '../http/api';
import type { Services } from '../services';
import { changeUser, inviteUser, reissueCode } from './administration';
import { listColleagues } from './persons';
import { listUsers, readUser } from './users';

export function peopleRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/colleagues',
    { schema: { querystring: peopleQuery, response: { 200: pageOf(person) } } },
    ({ viewer, query }) => listColleagues(db, viewer, query),
  );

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

  api.post(
    '/admin/users',
    { schema: { body: invitation, response: { 201: invitedUser } } },
    async ({ viewer, body }, reply) => {
      const invited = await withAdminLock(services, viewer, (locked) => inviteUser(locked, body));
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
    '/admin/users/:id/code',
    { schema: { params: idParams, response: { 201: issuedCode } } },
    async ({ viewer, params }, reply) => {
      const code = await withAdminLock(services, viewer, (locked) =>
        reissueCode(locked, params.id),
      );
      return reply.code(201).send({ code });
    },
  );
}
