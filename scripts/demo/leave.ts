import { addDays, rangesOverlap, type DateRange } from '@employee-leave/core/calendar-date';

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
  return [firstYear, firstYear + 1].flatMap((year) =>
    Object.entries(holidayNames).map(([day, name]) => ({ date: `${year}-${day}`, name })),
  );
}

/** Holidays, and requests in every status. The guards' first two weeks stay free for the rota. */
export async function addLeave(org: NewOrg, staff: Staff): Promise<void> {
  const holidays = holidaysFrom(org.year);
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

  const { sofia, daniel, emil, priya, tomas, leila, kwame, nia, jonas } = staff;
  const ask = (owner: Member, dates: DateRange, reason: string, more = {}) =>
    org.requestLeave(owner, { ...dates, reason, ...more });
  const sick = { leaveTypeId: org.leaveTypes.sick.id };
  const unpaid = { leaveTypeId: org.leaveTypes.unpaid.id };

  await decide(sofia, await ask(emil, earlier.days(1, 3), 'Flu', sick), true, 'Get well soon');
  const dropped = await ask(emil, week(2).days(4, 4), 'Long weekend');
  await emil.api.post(`/leave-requests/${dropped.id}/cancel`);
  const refused = await ask(emil, week(3).days(3, 4), 'Music festival');
  await decide(sofia, refused, false, 'The fire drill needs everyone on site on those days');
  await decide(sofia, await ask(emil, week(2).days(0, 2), 'Moving house'), true);
  await decide(sofia, await ask(emil, week(3).days(1, 1), 'Dentist', { halfDay: true }), true);

  // Sofia sees Priya's approved days when she opens Emil's request for the same week.
  await decide(sofia, await ask(priya, week(4).days(2, 4), "My sister's wedding"), true);
  await ask(emil, week(4).days(0, 4), 'Family visit', { handoverUserId: tomas.id });
  await ask(leila, week(5).days(0, 1), 'Exam preparation', unpaid);
  await ask(kwame, week(6).days(0, 4), 'Holiday with the children');

  await decide(daniel, await ask(nia, week(0).days(0, 2), 'Walking in the Lakes'), true);
  await ask(jonas, week(1).days(3, 4), 'Graduation');
  await decide(org.admin, await ask(sofia, week(7).days(0, 4), 'Sailing course'), true);
  await ask(daniel, week(5).days(2, 4), 'Visiting my parents');
}
