import { yearOf, type CalendarDate } from '@employee-leave/core/calendar-date';
import type { Viewer } from '@employee-leave/core/permissions';
import type { Page } from '@employee-leave/core/schemas/lists';
import type { Department, Report } from '@employee-leave/core/schemas/team';

import { inWindow, mapPage, toPage, windowOf, type PageQuery } from '../db/keyset';
import type { Db } from '../db/tables';
import { loadBalances } from '../leave/balances';
import { personColumns, toPerson } from '../people/directory';
import { matching } from '../people/search';

/** The viewer's direct reports by name, deactivated ones included, with this year's balance. */
export async function listReports(
  db: Db,
  viewer: Viewer,
  today: CalendarDate,
  query: PageQuery & { q?: string },
): Promise<Page<Report>> {
  const rows = await db
    .selectFrom('users')
    .select(personColumns)
    .select(['sortName', 'active'])
    .where('superiorId', '=', viewer.id)
    .where(matching(query.q, { text: 'searchText' }))
    .$call(inWindow(windowOf(query), ['sortName', 'id']))
    .execute();
  const page = toPage(rows, query.limit, 'sortName');
  const year = yearOf(today);
  const userIds = page.items.map(({ id }) => id);
  const balanceOf = await loadBalances(db, { orgId: viewer.orgId, today, userIds, years: [year] });
  return mapPage(page, (row) => ({
    ...toPerson(row),
    active: row.active === 1,
    balance: balanceOf(row.id, year),
  }));
}

/** Each department that someone is in, once. */
export async function listDepartments(
  db: Db,
  orgId: string,
  query: PageQuery,
): Promise<Page<Department>> {
  const { afterKey, limit } = windowOf(query);
  const rows = await db
    .selectFrom('users')
    // A cursor needs an id, and any member's will do.
    .select(({ fn }) => ['department as name', fn.min('id').as('id')])
    .where('orgId', '=', orgId)
    .where('department', '>', afterKey)
    .groupBy('department')
    .orderBy('department')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, 'name');
}
