import { wholeYear, yearOf } from '@employee-leave/core/calendar-date';
import { health, signedIn } from '@employee-leave/core/schemas/auth';
import { pageOf } from '@employee-leave/core/schemas/lists';
import {
  holiday,
  holidaysQuery,
  newHoliday,
  newOrganisation,
  organisation,
  organisationChanges,
} from '@employee-leave/core/schemas/org';
import { dateInZone } from '@employee-leave/core/zoned-time';

import { withAdminLock } from '../db/locks';
import { idParams, noContent, type Api } from '../http/api';
import { recountLeave } from '../leave/recount';
import type { Services } from '../services';
import { deleteHoliday, insertHoliday, listHolidays } from './holidays';
import { anyOrganisationExists, changeOrganisation, readOrganisation } from './organisations';
import { createOrganisation } from './setup';

const LAST_YEAR = 9999;

export function orgRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  // An organisation is never deleted, so once there is one the question needs no query.
  let setUp = false;
  api.get(
    '/health',
    { config: { public: true }, schema: { response: { 200: health } } },
    async () => {
      setUp ||= await anyOrganisationExists(db);
      return { ok: true as const, needsSetup: !setUp };
    },
  );

  api.post(
    '/orgs',
    { config: { public: true }, schema: { body: newOrganisation, response: { 201: signedIn } } },
    async ({ body }, reply) => reply.code(201).send(await createOrganisation(services, body)),
  );

  api.get('/org', { schema: { response: { 200: organisation } } }, ({ viewer }) =>
    readOrganisation(db, viewer.orgId, clock()),
  );

  api.patch(
    '/admin/org',
    { schema: { body: organisationChanges, response: { 200: organisation } } },
    ({ viewer, body }) =>
      withAdminLock(services, viewer, (locked) => changeOrganisation(locked, body)),
  );

  api.get(
    '/holidays',
    { schema: { querystring: holidaysQuery, response: { 200: pageOf(holiday) } } },
    ({ viewer: { orgId, timeZone }, query }) => {
      const { startDate } = wholeYear(query.year ?? yearOf(dateInZone(clock(), timeZone)) - 1);
      const { endDate } = wholeYear(query.year ?? LAST_YEAR);
      return listHolidays(db, { orgId, startDate, endDate }, query);
    },
  );

  api.post(
    '/admin/holidays',
    { schema: { body: newHoliday, response: { 201: holiday } } },
    async ({ viewer, body }, reply) => {
      const added = await withAdminLock(services, viewer, async (locked) => {
        const stored = await insertHoliday(locked, body);
        await recountLeave(locked, stored, 'added');
        return stored;
      });
      return reply.code(201).send(added);
    },
  );

  api.delete(
    '/admin/holidays/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ viewer, params }, reply) => {
      await withAdminLock(services, viewer, async (locked) =>
        recountLeave(locked, await deleteHoliday(locked, params.id), 'removed'),
      );
      return reply.code(204).send();
    },
  );
}
