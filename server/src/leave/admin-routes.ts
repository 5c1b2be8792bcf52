import {
  allowanceInput,
  carryLimit,
  carryLimitInput,
  leaveAllowance,
} from '@employee-leave/core/schemas/allowance';
import { yearInAddress } from '@employee-leave/core/schemas/fields';
import { leaveType, leaveTypeChanges, newLeaveType } from '@employee-leave/core/schemas/leave';
import { pageOf, pageQuery } from '@employee-leave/core/schemas/lists';
import { allowanceHolder, allowancesQuery } from '@employee-leave/core/schemas/people';
import { z } from 'zod';

import { idParams, type Api } from '../http/api';
import { findOwner } from '../people/users';
import { notFound } from '../refusal';
import type { Services } from '../services';
import { withAdminLock } from '../writes/locks';
import { listAllowances, readAllowance, setAllowance } from './allowances';
import { orgToday, orgTodayFor } from './balances';
import { readCarryLimit, setCarryLimit } from './carry-limits';
import { changeLeaveType, insertLeaveType, listLeaveTypes } from './leave-types';

const yearParams = z.object({ year: yearInAddress });
const allowanceParams = idParams.extend(yearParams.shape);

export function leaveAdminRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.get(
    '/admin/leave-types',
    { schema: { querystring: pageQuery, response: { 200: pageOf(leaveType) } } },
    ({ viewer, query }) => listLeaveTypes(db, viewer.orgId, 'all', query),
  );

  api.post(
    '/admin/leave-types',
    { schema: { body: newLeaveType, response: { 201: leaveType } } },
    async ({ viewer, body }, reply) => {
      const type = await withAdminLock(services, viewer, (locked) =>
        insertLeaveType(locked.db, viewer.orgId, body, locked.now),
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
    ({ viewer, query }) => listAllowances(db, orgTodayFor(viewer, clock()), query),
  );

  api.get(
    '/admin/users/:id/allowances/:year',
    { schema: { params: allowanceParams, response: { 200: leaveAllowance } } },
    async ({ viewer, params: { id, year } }) => {
      if (!(await findOwner(db, { id, orgId: viewer.orgId }))) notFound('user');
      return readAllowance(db, orgTodayFor(viewer, clock()), { userId: id, year });
    },
  );

  api.put(
    '/admin/users/:id/allowances/:year',
    {
      schema: { params: allowanceParams, body: allowanceInput, response: { 200: leaveAllowance } },
    },
    ({ viewer, params: { id, year }, body }) =>
      withAdminLock(services, viewer, async (locked) => {
        if (!(await findOwner(locked.db, { id, orgId: viewer.orgId }))) notFound('user');
        await setAllowance(locked, { userId: id, year }, body);
        return readAllowance(locked.db, orgToday(locked), { userId: id, year });
      }),
  );

  api.get(
    '/admin/carry-limits/:year',
    { schema: { params: yearParams, response: { 200: carryLimit } } },
    ({ viewer, params }) => readCarryLimit(db, viewer.orgId, params.year),
  );

  api.put(
    '/admin/carry-limits/:year',
    { schema: { params: yearParams, body: carryLimitInput, response: { 200: carryLimit } } },
    ({ viewer, params, body }) =>
      withAdminLock(services, viewer, (locked) => setCarryLimit(locked, params.year, body)),
  );
}
