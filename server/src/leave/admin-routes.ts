import {
  allowanceCopy,
  allowanceInput,
  copiedAllowances,
  leaveAllowance,
} from '@employee-leave/core/schemas/allowance';
import { yearInAddress } from '@employee-leave/core/schemas/fields';
import { leaveType, leaveTypeChanges, newLeaveType } from '@employee-leave/core/schemas/leave';
import { pageOf, pageQuery } from '@employee-leave/core/schemas/lists';
import { allowanceHolder, allowancesQuery } from '@employee-leave/core/schemas/people';

import { withAdminLock } from '../db/locks';
import { idParams, type Api } from '../http/api';
import { findOwner } from '../people/users';
import { notFound } from '../refusal';
import type { Services } from '../services';
import { copyAllowances, listAllowances, setAllowance } from './allowances';
import { changeLeaveType, insertLeaveType, listLeaveTypes } from './types';

export function leaveAdminRoutes(api: Api, services: Services): void {
  api.get(
    '/admin/leave-types',
    { schema: { querystring: pageQuery, response: { 200: pageOf(leaveType) } } },
    ({ viewer, query }) => listLeaveTypes(services.db, viewer.orgId, 'all', query),
  );

  api.post(
    '/admin/leave-types',
    { schema: { body: newLeaveType, response: { 201: leaveType } } },
    async ({ viewer, body }, reply) => {
      const type = await withAdminLock(services, viewer, ({ db, org, now }) =>
        insertLeaveType(db, org.id, body, now),
      );
      return reply.code(201).send(type);
    },
  );

  api.patch(
    '/admin/leave-types/:id',
    { schema: { params: idParams, body: leaveTypeChanges, response: { 200: leaveType } } },
    ({ viewer, params, body }) =>
      withAdminLock(services, viewer, (locked) => changeLeaveType(locked, params.id, body)),
  );

  api.get(
    '/admin/allowances',
    { schema: { querystring: allowancesQuery, response: { 200: pageOf(allowanceHolder) } } },
    ({ viewer, query }) => listAllowances(services.db, viewer.orgId, query),
  );

  api.put(
    '/admin/users/:id/allowances/:year',
    {
      schema: {
        params: idParams.extend({ year: yearInAddress }),
        body: allowanceInput,
        response: { 200: leaveAllowance },
      },
    },
    ({ viewer, params: { id, year }, body }) =>
      withAdminLock(services, viewer, async ({ db, org }) => {
        if (!(await findOwner(db, { id, orgId: org.id }))) notFound('user');
        const allowance = { ...body, userId: id, year };
        await setAllowance(db, allowance);
        return allowance;
      }),
  );

  api.post(
    '/admin/allowances/copy',
    { schema: { body: allowanceCopy, response: { 200: copiedAllowances } } },
    ({ viewer, body }) =>
      withAdminLock(services, viewer, async (locked) => ({
        created: await copyAllowances(locked, body.fromYear),
      })),
  );
}
