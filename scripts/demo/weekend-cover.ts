import { addDays } from '@employee-leave/core/calendar-date';
import { instantOf } from '@employee-leave/core/zoned-time';

import { comingWeek } from '../lib/dates';
import { decide, type Member, type NewOrg } from '../lib/organisation';
import type { Staff } from './staff';

/** Two guards on repeating shifts that come to need cover: one takes leave, the other leaves. */
export async function addWeekendCover(org: NewOrg, { sofia, owen, rosa }: Staff): Promise<void> {
  const tomorrow = addDays(org.today, 1);
  const at = (time: string) => instantOf({ date: tomorrow, time }, org.timeZone);
  const roster = ({ id }: Member, post: string, weekdays: number[]) =>
    org.admin.api.post('/admin/guard-shifts', {
      userId: id,
      post,
      startsAt: at('08:00'),
      endsAt: at('18:00'),
      repeat: { weekdays, until: comingWeek(org.today, 2).day(6) },
    });

  await roster(owen, 'Ferry terminal', [4, 5, 6, 0]);
  const fridayToSunday = { ...comingWeek(org.today, 1).days(4, 6), reason: "A friend's wedding" };
  await decide(sofia, await org.requestLeave(owen, fridayToSunday), true);
  await org.requestLeave(owen, { ...comingWeek(org.today, 2).days(5, 6), reason: 'Regatta' });

  await roster(rosa, 'Car park', [6]);
  await org.requestLeave(rosa, { ...comingWeek(org.today, 8).days(0, 4), reason: 'Road trip' });
  await org.admin.api.patch(`/admin/users/${rosa.id}`, { active: false });
}
