import { addDays } from '@employee-leave/core/calendar-date';

import { answer, approve, offer, startTeam } from './organisation';
import { quarters, upload } from './photos';
import { ok } from './server';

export const photo = await quarters().jpeg().toBuffer();

/** Records that all belong to the owner, and one caller in each relation to them. */
export async function buildWorld(server, stranger) {
  const team = await startTeam({}, server);
  const { employee: owner, colleague, superior, admin, addShift } = team;
  const shifts = (day) =>
    Promise.all([owner, colleague].map((member) => addShift(member, `2027-04-${day}T08:00:00Z`)));
  const otherSuperior = await team.invite({ role: 'superior' });
  const sick = { leaveTypeId: team.sick.id };
  let weeks = 0;
  return {
    ...team,
    owner,
    callers: { nobody: server.nobody, owner, colleague, superior, otherSuperior, admin, stranger },
    request: await team.file(owner, '2027-03-08'),
    approved: await ok(approve(superior, await team.file(owner, '2027-05-03', '2027-06-28', sick))),
    /** Another of eight Mondays each time, for a call that several callers must each succeed in. */
    nextMonday: (first) => addDays(first, 7 * (weeks++ % 8)),
    holiday: await team.addHoliday('2027-12-25'),
    free: await shifts('01'),
    asked: await ok(offer(owner, ...(await shifts('02')))),
    accepted: await ok(answer(colleague, await ok(offer(owner, ...(await shifts('03')))))),
    photoUrl: (await ok(upload(owner, photo))).photoUrl,
  };
}
