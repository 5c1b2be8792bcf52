import { pageOf, pageQuery } from '@employee-leave/core/schemas/lists';
import { peopleQuery } from '@employee-leave/core/schemas/people';
import {
  department,
  report,
  teamCalendar,
  teamLeave,
  teamLeaveQuery,
  teamQuery,
} from '@employee-leave/core/schemas/team';
import { dateInZone } from '@employee-leave/core/zoned-time';
import { Readable } from 'node:stream';
import { z } from 'zod';

import type { Api } from '../http/api';
import type { Services } from '../services';
import { countAway } from './calendar';
import { leaveCsv } from './csv';
import { listTeamLeave } from './leave-list';
import { listDepartments, listReports } from './people';
import { selectionFor } from './walk';

export function teamRoutes(api: Api, { db, clock }: Services): void {
  const todayFor = ({ timeZone }: { timeZone: string }) => dateInZone(clock(), timeZone);

  api.get(
    '/team/leave',
    { schema: { querystring: teamLeaveQuery, response: { 200: pageOf(teamLeave) } } },
    ({ viewer, query }) => listTeamLeave(db, selectionFor(viewer, query), todayFor(viewer), query),
  );

  api.get(
    '/team/calendar',
    { schema: { querystring: teamQuery, response: { 200: teamCalendar } } },
    ({ viewer, query }) => countAway(db, selectionFor(viewer, query), todayFor(viewer)),
  );

  api.get(
    '/team/leave.csv',
    {
      schema: {
        querystring: teamQuery,
        response: { 200: { content: { 'text/csv': { schema: z.instanceof(Readable) } } } },
      },
    },
    async ({ viewer, query }, reply) => {
      const file = Readable.from(leaveCsv(db, selectionFor(viewer, query)), { objectMode: false });
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="leave-${query.from}-${query.to}.csv"`)
        .send(file);
    },
  );

  api.get(
    '/team/people',
    { schema: { querystring: peopleQuery, response: { 200: pageOf(report) } } },
    ({ viewer, query }) => listReports(db, viewer, todayFor(viewer), query),
  );

  api.get(
    '/admin/departments',
    { schema: { querystring: pageQuery, response: { 200: pageOf(department) } } },
    ({ viewer, query }) => listDepartments(db, viewer.orgId, query),
  );
}
