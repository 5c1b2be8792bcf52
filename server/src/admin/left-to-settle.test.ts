import { expect, test } from 'vitest';

import { approve, cancel, startTeam } from '../testing/organisation';
import { ok } from '../testing/server';

const nothing = {
  pendingRequests: 0,
  firstPendingYear: null,
  futureApprovedDays: 0,
  firstApprovedYear: null,
  shifts: 0,
  reports: 0,
};

test('what is left of someone counts only what is open or still to come', async () => {
  const { server, admin, superior, employee, colleague, sick, change, file, addShift } =
    await startTeam();
  const left = ({ id }) => admin.read(`/admin/users/${id}/left-to-settle`);
  expect(await left(employee)).toEqual(nothing);

  await addShift(employee, '2027-03-01T14:00:00.000Z');
  const running = await file(employee, '2027-03-02', '2027-03-09');
  const halfDay = { leaveTypeId: sick.id, halfDay: true };
  await ok(approve(superior, running));
  await ok(approve(superior, await file(employee, '2027-04-01', '2027-04-01', halfDay)));
  await file(employee, '2028-01-03');
  await ok(cancel(employee, await file(employee, '2027-05-04')));
  await ok(approve(superior, await file(colleague, '2027-05-04')));
  await addShift(employee, '2027-03-20T06:00:00.000Z');
  const backEarly = { startDate: '2027-03-09', endDate: '2027-03-09', note: 'Back early' };
  await ok(superior.post(`/leave-requests/${running.id}/give-back`, backEarly));

  server.setTime('2027-03-03T12:00:00.000Z');
  await ok(change(employee, { active: false }));
  // Thursday, Friday and Monday, and the half day.
  expect(await left(employee)).toEqual({
    ...nothing,
    pendingRequests: 1,
    firstPendingYear: 2028,
    firstApprovedYear: 2027,
    futureApprovedDays: 3.5,
    shifts: 1,
  });
  expect(await left(superior)).toEqual({ ...nothing, reports: 1 });
});
