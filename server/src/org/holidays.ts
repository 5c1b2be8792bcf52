import type { CalendarDate, DateRange } from '@employee-leave/core/calendar-date';
import { formatDate } from '@employee-leave/core/format';
import type { Page } from '@employee-leave/core/schemas/lists';
import type { Holiday, NewHoliday } from '@employee-leave/core/schemas/org';
import { v7 as newId } from 'uuid';

import { inWindow, toPage, windowOf, type PageQuery, type PageWindow } from '../db/keyset';
import type { Locked } from '../db/locks';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { notFound, refuse } from '../refusal';

type OrgDates = DateRange & { orgId: string };

const holidaysWithin = (db: Db, p: OrgDates) =>
  db
    .selectFrom('holidays')
    .where('orgId', '=', p.orgId)
    .where('date', '>=', p.startDate)
    .where('date', '<=', p.endDate);

const findDates = prepared((db, p: OrgDates) => holidaysWithin(db, p).select('date'));

const findPage = prepared((db, p: OrgDates & PageWindow) =>
  holidaysWithin(db, p)
    .selectAll()
    .$call(inWindow(p, ['date', 'id'])),
);

export async function holidayDates(
  db: Db,
  orgId: string,
  { startDate, endDate }: DateRange,
): Promise<Set<CalendarDate>> {
  return new Set((await findDates(db, { orgId, startDate, endDate })).map(({ date }) => date));
}

export async function listHolidays(
  db: Db,
  dates: OrgDates,
  query: PageQuery,
): Promise<Page<Holiday>> {
  const rows = await findPage(db, { ...dates, ...windowOf(query) });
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
