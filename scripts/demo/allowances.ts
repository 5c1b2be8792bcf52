import { mondayAfter, weekStarting } from '../lib/dates';
import type { Member, NewOrg } from '../lib/organisation';
import type { Staff } from './staff';

/** A year end with carried and lapsed days, a part-timer, and someone who joined mid-year. */
export async function addAllowances(org: NewOrg, staff: Staff): Promise<void> {
  const { admin, year } = org;
  const { sofia, emil, priya, jonas, wulan } = staff;
  const change = ({ id }: Member, inYear: number, figures: object) =>
    admin.api.put(`/admin/users/${id}/allowances/${inYear}`, figures);

  await admin.api.put(`/admin/carry-limits/${year}`, { days: 5, note: 'Staff handbook, part 4' });
  await change(admin, year, { entitledDays: 28 });
  await change(wulan, year, { entitledDays: 16.8, note: 'Three days a week from now on' });
  await change(jonas, year, { entitledDays: 12.5, laterYearsDays: 25, note: 'Joined mid-year' });

  // Each took 11 of last year's 20 days, so 5 are carried and the rest lapse.
  const summer = weekStarting(mondayAfter(`${year - 1}-07-01`)).days(0, 14);
  for (const guard of [emil, priya]) {
    await change(guard, year - 1, { entitledDays: 20 });
    await org.requestLeave(sofia, { ...summer, userId: guard.id, reason: 'Summer holiday' });
  }
  // More than last year left, which the Allowances screen flags.
  await change(priya, year, { carriedDays: 12, note: 'Agreed for her wedding' });
}
