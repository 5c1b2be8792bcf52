import { addDays } from '@employee-leave/core/calendar-date';
import type { GuardExchange, GuardShift } from '@employee-leave/core/schemas/guard';
import { instantOf } from '@employee-leave/core/zoned-time';

import { decide, type Member, type NewOrg } from '../lib/organisation';
import type { Staff } from './staff';

const ROTA_DAYS = 12;

const watches = [
  { post: 'Main gate', from: '06:00', to: '14:00' },
  { post: 'Control room', from: '14:00', to: '22:00' },
  { post: 'Warehouse patrol', from: '22:00', to: '06:00' },
];

/** A rota from tomorrow on, and exchanges in every state. */
export async function addGuardDuty(org: NewOrg, staff: Staff): Promise<void> {
  const { sofia, emil, priya, tomas, leila, kwame, mei } = staff;
  const at = (day: number, time: string) =>
    instantOf({ date: addDays(org.today, day), time }, org.timeZone);

  // Two crews take alternate days, so a swap between the crews never clashes.
  const rota: GuardShift[] = [];
  for (let day = 1; day <= ROTA_DAYS; day += 1) {
    const crew = day % 2 === 1 ? [emil, priya, tomas] : [leila, kwame, mei];
    for (const [index, { post, from, to }] of watches.entries()) {
      const guard = crew[(index + Math.floor(day / 2)) % crew.length];
      const span = { startsAt: at(day, from), endsAt: at(to < from ? day + 1 : day, to) };
      rota.push(
        await org.admin.api.post('/admin/guard-shifts', { userId: guard?.id, post, ...span }),
      );
    }
  }

  /** Offers the requester's nth shift for the colleague's. */
  async function offer(requester: Member, colleague: Member, nth: number, note: string) {
    const shiftOf = ({ id }: Member) => rota.filter((shift) => shift.userId === id)[nth]?.id;
    const { id } = await requester.api.post<GuardExchange>('/guard-exchanges', {
      requesterShiftId: shiftOf(requester),
      colleagueShiftId: shiftOf(colleague),
      note,
    });
    return {
      cancel: () => requester.api.post(`/guard-exchanges/${id}/cancel`),
      answer: (accept: boolean) =>
        colleague.api.post<GuardExchange>(`/guard-exchanges/${id}/respond`, { accept }),
    };
  }

  await (await offer(emil, kwame, 1, 'My car is at the garage')).answer(false);
  await (await offer(priya, leila, 1, 'I may have visitors')).cancel();
  const approved = await offer(emil, mei, 2, "It is my daughter's school play");
  await decide(sofia, await approved.answer(true), true);
  const rejected = await offer(priya, kwame, 3, 'Concert tickets');
  await decide(sofia, await rejected.answer(true), false, 'A senior guard must be on that day');
  const undone = await (await offer(tomas, mei, 5, 'Football final')).answer(true);
  await decide(sofia, undone, true);
  await org.admin.api.delete(`/admin/guard-shifts/${undone.colleagueShiftId}`);
  await (await offer(tomas, leila, 3, 'I have a driving test')).answer(true);
  await offer(kwame, emil, 4, 'Could you take this one? I have a hospital appointment');
}
