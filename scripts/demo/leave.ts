import { addDays, rangesOverlap, type DateRange } from '@employee-leave/core/calendar-date';
import type { LeaveRequestPage } from '@employee-leave/core/schemas/leave';

import { comingWeek, mondayAfter, weekStarting } from '../lib/dates';
import { decide, type Member, type NewOrg } from '../lib/organisation';
import type { Staff } from './staff';

const holidayNames = {
  '01-01': "New Year's Day",
  '05-01': 'Labour Day',
  '08-15': 'Harbour Day',
  '12-25': 'Christmas Day',
  '12-26': 'Boxing Day',
};

function holidaysFrom(firstYear: number) {
  return [firstYear, firstYear + 1, firstYear + 2].flatMap((year) =>
    Object.entries(holidayNames).map(([day, name]) => ({ date: `${year}-${day}`, name })),
  );
}

/**
 * Holidays, and requests in every status, some recorded and some given back. The guards' first two
 * weeks stay free for the rota.
 */
export async function addLeave(org: NewOrg, staff: Staff): Promise<void> {
  const holidays = holidaysFrom(org.year - 1);
  for (const holiday of holidays) await org.admin.api.post('/admin/holidays', holiday);

  // A short request on a holiday would have no working day.
  function weekWithoutHoliday(index: number, after = org.today) {
    const week = comingWeek(after);
    const free = !holidays.some(({ date }) =>
      rangesOverlap(week, { startDate: date, endDate: date }),
    );
    if (free && index === 0) return week;
    return weekWithoutHoliday(free ? index - 1 : index, week.startDate);
  }
  const week = weekWithoutHoliday;
  const earlier = weekStarting(mondayAfter(addDays(org.today, -21)));

  const { sofia, daniel, emil, priya, tomas, leila, kwame, mei, nia, jonas, wulan } = staff;
  const ask = (owner: Member, dates: DateRange, reason: string, more = {}) =>
    org.requestLeave(owner, { ...dates, reason, ...more });
  const sick = { leaveTypeId: org.leaveTypes.sick.id };
  const unpaid = { leaveTypeId: org.leaveTypes.unpaid.id };

  const giveBack = ({ id }: { id: string }, { startDate, endDate }: DateRange, note: string) =>
    sofia.api.post(`/leave-requests/${id}/give-back`, { startDate, endDate, note });
  const record = (by: Member, owner: Member, dates: DateRange, reason: string, more = {}) =>
    ask(by, dates, reason, { ...more, userId: owner.id });

  await decide(sofia, await ask(tomas, earlier.days(1, 3), 'Flu', sick), true, 'Get well soon');
  await record(org.admin, mei, earlier.days(1, 3), 'Phoned in sick', sick);

  const lastMonth = week(0, addDays(org.today, -42));
  const cutShort = await record(sofia, emil, lastMonth.days(0, 4), 'A week by the sea');
  await giveBack(cutShort, lastMonth.days(3, 4), 'Ill from Thursday, with a certificate');
  await record(sofia, emil, lastMonth.days(3, 4), 'Fell ill on holiday', sick);
  const movedTrip = await ask(emil, week(6).days(0, 1), 'City break');
  await decide(sofia, movedTrip, true);
  await giveBack(movedTrip, movedTrip, 'The trip was called off');

  const dropped = await ask(emil, week(2).days(4, 4), 'Long weekend');
  await emil.api.post(`/leave-requests/${dropped.id}/cancel`);
  const refused = await ask(emil, week(3).days(3, 4), 'Music festival');
  await decide(sofia, refused, false, 'The fire drill needs everyone on site on those days');
  await decide(sofia, await ask(emil, week(2).days(0, 2), 'Moving house'), true);
  // Emil has opened all of that, so only the next decision is marked as new.
  const history = await emil.api.get<LeaveRequestPage>('/leave-requests');
  for (const { id } of history.items) await emil.api.post(`/leave-requests/${id}/seen`);
  await decide(sofia, await ask(emil, week(3).days(1, 1), 'Dentist', { halfDay: true }), true);

  // Emil's request shows Sofia who else is away that week, his handover colleague among them.
  await decide(sofia, await ask(priya, week(4).days(2, 4), "My sister's wedding"), true);
  await ask(emil, week(4).days(0, 4), 'Family visit', { handoverUserId: tomas.id });
  await ask(tomas, week(4).days(3, 4), 'Fishing trip');
  await ask(leila, week(5).days(0, 1), 'Exam preparation', unpaid);
  await ask(kwame, week(6).days(0, 4), 'Holiday with the children');

  await decide(daniel, await ask(nia, week(0).days(0, 2), 'Walking in the Lakes'), true);
  const halfDay = await ask(wulan, week(0).days(1, 1), 'Optician', { halfDay: true });
  await decide(daniel, halfDay, true);
  await ask(jonas, week(1).days(3, 4), 'Graduation');
  await decide(org.admin, await ask(sofia, week(7).days(0, 4), 'Sailing course'), true);
  await ask(daniel, week(5).days(2, 4), 'Visiting my parents');
}
