import { wholeYear, yearOf } from '@employee-leave/core/calendar-date';
import { pageOf } from '@employee-leave/core/schemas/lists';
import { holiday, holidaysQuery, organisation } from '@employee-leave/core/schemas/org';
import { dateInZone } from '@employee-leave/core/zoned-time';

import type { Api } from '../http/api';
import type { Services } from '../services';
import { listHolidays } from './holidays';
import { readOrganisation } from './organisations';

const LAST_YEAR = 9999;

export function orgRoutes(api: Api, { db, clock }: Services): void {
  api.get('/org', { schema: { response: { 200: organisation } } }, ({ viewer }) =>
    readOrganisation(db, viewer.orgId, clock()),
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
}
