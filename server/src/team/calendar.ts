import { datesIn, type CalendarDate } from '@employee-leave/core/calendar-date';
import type { TeamCalendar, TeamDay } from '@employee-leave/core/schemas/team';

import type { Db } from '../db/tables';
import { findHolidays } from '../org/holidays';
import { placesAway, walkLeave, type Selection } from './walk';

/** One entry a date, however many people there are. Nobody has two requests on one date. */
export async function countAway(
  db: Db,
  selection: Selection,
  today: CalendarDate,
): Promise<TeamCalendar> {
  const { range, viewer } = selection;
  const holidays = await findHolidays(db, { ...range, orgId: viewer.orgId });
  const holidayOn = new Map(holidays.map(({ date, name }) => [date, name]));
  const days = datesIn(range).map((date): TeamDay => {
    return { date, approved: 0, pending: 0, holiday: holidayOn.get(date) ?? null };
  });

  for await (const batch of walkLeave(db, selection)) {
    for (const leave of batch) {
      for (const place of placesAway(leave, range, today)) {
        const day = days[place];
        if (day) day[leave.status === 'Approved' ? 'approved' : 'pending'] += 1;
      }
    }
  }
  return { days };
}
