import {
  holiday,
  newHoliday,
  organisation,
  organisationChanges,
} from '@employee-leave/core/schemas/org';

import { isSameWeekend, toWeekendDays } from '../db/columns';
import { idParams, noContent, type Api } from '../http/api';
import { recountAfterWeekChange, recountAfterHolidayChange } from '../leave/recount';
import { deleteHoliday, insertHoliday } from '../org/holidays';
import { changeOrganisation } from '../org/organisations';
import type { Services } from '../services';
import { withAdminLock } from '../writes/locks';

/** Changes to the organisation's calendar, which also change what its leave requests cost. */
export function organisationRoutes(api: Api, services: Services): void {
  api.patch(
    '/admin/org',
    { schema: { body: organisationChanges, response: { 200: organisation } } },
    ({ viewer, body }) =>
      withAdminLock(services, viewer, async (locked) => {
        const changed = await changeOrganisation(locked, body);
        if (!isSameWeekend(changed.weekendDays, toWeekendDays(locked.org.weekendDays))) {
          await recountAfterWeekChange(locked);
        }
        return changed;
      }),
  );

  api.post(
    '/admin/holidays',
    { schema: { body: newHoliday, response: { 201: holiday } } },
    async ({ viewer, body }, reply) => {
      const added = await withAdminLock(services, viewer, async (locked) => {
        const stored = await insertHoliday(locked, body);
        await recountAfterHolidayChange(locked, stored, 'added');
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
        recountAfterHolidayChange(locked, await deleteHoliday(locked, params.id), 'removed'),
      );
      return reply.code(204).send();
    },
  );
}
