import { wholeYear, yearOf } from '@employee-leave/core/calendar-date';
import { formatDate, formatDays } from '@employee-leave/core/format';
import { chargedDays, markDays } from '@employee-leave/core/leave/day-marks';
import { fromTenths, toTenths } from '@employee-leave/core/leave/days';
import { allowedLeaveDates } from '@employee-leave/core/leave/plan';
import { liveLeaveStatuses } from '@employee-leave/core/leave/status';
import type { WorkCalendar } from '@employee-leave/core/leave/working-days';
import type { Holiday } from '@employee-leave/core/schemas/org';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';

import { toWorkWeek } from '../db/columns';
import { engineOf } from '../db/engine';
import type { Db, LeaveRequestRow } from '../db/tables';
import { holidayDates } from '../org/holidays';
import type { Locked } from '../writes/locks';
import { orgToday } from './balances';

const countedColumns = [
  'id',
  'status',
  'startDate',
  'endDate',
  'halfDay',
  'tenths',
  'dayMarks',
] as const;

/** A request as it is stored, with the week that it is to be counted under. */
type Countable = Pick<
  LeaveRequestRow,
  (typeof countedColumns)[number] | 'weekendDays' | 'worksHolidays'
>;

const liveRequests = ({ db, org }: Locked) =>
  db
    .selectFrom('users as u')
    .innerJoin('leaveRequests as r', 'r.userId', 'u.id')
    .select(countedColumns.map((column) => `r.${column}` as const))
    .where('u.orgId', '=', org.id)
    .where('r.status', 'in', liveLeaveStatuses);

/** What to store for a request, and the line for its timeline if its days change. */
function countAgain(request: Countable, holidays: WorkCalendar['holidays'], cause: string) {
  const { startDate } = request;
  const dayMarks = markDays(request, { ...toWorkWeek(request), holidays }, request.dayMarks);
  const days = chargedDays({ startDate, dayMarks, halfDay: request.halfDay === 1 });
  const before = fromTenths(request.tenths);
  const change = `Now ${formatDays(days)} instead of ${formatDays(before)}.`;
  return { dayMarks, tenths: toTenths(days), note: days === before ? null : `${cause}. ${change}` };
}

/** The rows as a table of JSON arrays named `value`, sent as one parameter however many they are. */
function asTable(db: Db, rows: (string | number)[][]) {
  const json = JSON.stringify(rows);
  return engineOf(db) === 'sqlite'
    ? sql`(select value from json_each(${json})) as given`
    : sql`jsonb_array_elements(${json}::jsonb) as given`;
}

async function recount(
  { db, actor, now }: Locked,
  requests: Countable[],
  holidays: WorkCalendar['holidays'],
  cause: string,
): Promise<void> {
  // Thousands of requests have few different dates and weeks between them.
  const countsByKey = new Map<string, ReturnType<typeof countAgain>>();
  const counts = [];
  const lines = [];
  for (const request of requests) {
    const { id, status, startDate, halfDay, weekendDays, worksHolidays } = request;
    const key = [
      startDate,
      request.dayMarks,
      request.tenths,
      halfDay,
      weekendDays,
      worksHolidays,
    ].join();
    const count = countsByKey.get(key) ?? countAgain(request, holidays, cause);
    countsByKey.set(key, count);
    const { dayMarks, tenths, note } = count;
    counts.push([id, dayMarks, tenths, weekendDays, worksHolidays]);
    if (note) lines.push([id, status, note]);
  }
  await sql`update "leaveRequests"
    set "dayMarks" = value ->> 1, tenths = cast(value ->> 2 as integer),
      "weekendDays" = value ->> 3, "worksHolidays" = cast(value ->> 4 as integer)
    from ${asTable(db, counts)} where id = value ->> 0`.execute(db);
  await sql`insert into "leaveEvents" ("requestId", status, note, id, kind, "actorId", at)
    select value ->> 0, value ->> 1, value ->> 2, ${newId()}, 'recounted', ${actor.id}, ${now}
    from ${asTable(db, lines)}`.execute(db);
}

/**
 * Counts again the live requests that cover a holiday, after it was added or removed. Each keeps
 * the week that it was last counted under.
 */
export async function recountAfterHolidayChange(
  locked: Locked,
  holiday: Holiday,
  change: 'added' | 'removed',
): Promise<void> {
  // A stored request never leaves its year.
  const year = yearOf(holiday.date);
  const holidays = await holidayDates(locked.db, locked.org.id, wholeYear(year));
  const requests = await liveRequests(locked)
    .select(['r.weekendDays', 'r.worksHolidays'])
    .where('r.endDate', '>=', holiday.date)
    .where('r.startDate', '<=', holiday.date)
    .execute();
  const cause = `Holiday ${change}: ${holiday.name}, ${formatDate(holiday.date)}`;
  await recount(locked, requests, holidays, cause);
}

/**
 * Counts the live requests that start after today under a week that was just stored: the user's
 * or, without `userId`, the organisation's.
 */
export async function recountAfterWeekChange(locked: Locked, userId?: string): Promise<void> {
  const { db, org } = locked;
  const { today } = orgToday(locked);
  const holidays = await holidayDates(db, org.id, allowedLeaveDates(today, true));
  const requests = await liveRequests(locked)
    .innerJoin('organisations as o', 'o.id', 'u.orgId')
    .select(({ fn }) => fn.coalesce('u.weekendDays', 'o.weekendDays').as('weekendDays'))
    .select('u.worksHolidays')
    .where((eb) => (userId ? eb('u.id', '=', userId) : eb('u.weekendDays', 'is', null)))
    .where('r.startDate', '>', today)
    .execute();
  const cause = userId ? 'Working week changed' : "The organisation's weekend changed";
  await recount(locked, requests, holidays, cause);
}
