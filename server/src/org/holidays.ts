import type { CalendarDate, DateRange } from '@employee-leave/core/calendar-date';
import { formatDate } from '@employee-leave/core/format';
import type { Page } from '@employee-leave/core/schemas/lists';
import type { Holiday, NewHoliday } from '@employee-leave/core/schemas/org';
import { v7 as newId } from 'uuid';

import { inWindow, toPage, windowOf, type PageQuery } from '../db/keyset';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { notFound, refuse } from '../refusal';
import type { Locked } from '../writes/locks';

export type OrgDates = DateRange & { orgId: string };

const holidaysWithin = (db: Db, { orgId, startDate, endDate }: OrgDates) =>
  db
    .selectFrom('holidays')
    .where('orgId', '=', orgId)
    .where('date', '>=', startDate)
    .where('date', '<=', endDate);

export const findHolidays = prepared((db, p: OrgDates) =>
  holidaysWithin(db, p).select(['date', 'name']),
);

export async function holidayDates(
  db: Db,
  orgId: string,
  { startDate, endDate }: DateRange,
): Promise<Set<CalendarDate>> {
  const rows = await findHolidays(db, { orgId, startDate, endDate });
  return new Set(rows.map(({ date }) => date));
}

export async function listHolidays(
  db: Db,
  dates: OrgDates,
  query: PageQuery,
): Promise<Page<Holiday>> {
  const rows = await holidaysWithin(db, dates)
    .selectAll()
    .$call(inWindow(windowOf(query), ['date', 'id']))
    .execute();
  return toPage(rows, query.limit, 'date');
}

export async function insertHoliday({ db, org }: Locked, input: NewHoliday): Promise<Holiday> {
  const added = await db
    .insertInto('holidays')
    .values({ ...input, id: newId(), orgId: org.id })
    .onConflict((conflict) => conflict.columns(['orgId', 'date']).doNothing())
    .returningAll()
    .executeTakeFirst();
  return added ?? refuse('duplicate', `${formatDate(input.date)} is already a holiday`, 'date');
}

export async function deleteHoliday({ db, org }: Locked, id: string): Promise<Holiday> {
  const removed = await db
    .deleteFrom('holidays')
    .where('id', '=', id)
    .where('orgId', '=', org.id)
    .returningAll()
    .executeTakeFirst();
  return removed ?? notFound('holiday');
}
