import { addDays } from '@employee-leave/core/calendar-date';
import type { GuardExchange, GuardShift } from '@employee-leave/core/schemas/guard';
import { instantOf } from '@employee-leave/core/zoned-time';
import type { Page } from '@playwright/test';

import type { Member } from '../../scripts/lib/organisation';
import type { TestOrg } from './organisation';

/** 06:00 to 14:00 on the organisation's clock, or 22:00 to 06:00. */
export function addShift(org: TestOrg, guard: Member, date: string, post: string, night = false) {
  const at = (days: number, time: string) =>
    instantOf({ date: addDays(date, days), time }, org.timeZone);
  return org.admin.api.post<GuardShift>('/admin/guard-shifts', {
    userId: guard.id,
    post,
    startsAt: night ? at(0, '22:00') : at(0, '06:00'),
    endsAt: night ? at(1, '06:00') : at(0, '14:00'),
  });
}

/** Monday night at the main gate for the requester, and Wednesday at the quay for the colleague. */
export async function addShiftPair(org: TestOrg, requester: Member, colleague: Member, week = 0) {
  const { day } = org.week(week);
  const given = await addShift(org, requester, day(0), 'Main gate', true);
  const taken = await addShift(org, colleague, day(2), 'North quay');
  const ask = () =>
    requester.api.post<GuardExchange>('/guard-exchanges', {
      requesterShiftId: given.id,
      colleagueShiftId: taken.id,
    });
  return { given, taken, ask };
}

/** The page's own files still load, as a phone has them on board; the server's answers do not. */
export async function cutOffServer(page: Page) {
  const isCall = (url: URL) => !/^\/app\b/.test(url.pathname);
  await page.route(isCall, (route) => route.abort());
  return () => page.unroute(isCall);
}
