import { readTimeZone } from '@employee-leave/core/time-zones';

import { createOrganisation, type Member } from '../lib/organisation';
import type { RunningServer } from '../lib/server';
import { addAllowances } from './allowances';
import { addGuardDuty } from './guard-duty';
import { addLeave } from './leave';
import { addStaff } from './staff';
import { addWeekendCover } from './weekend-cover';

/** Fills a server through its HTTP API. Gives an employee, their superior and the admin. */
export async function createSample(server: RunningServer): Promise<Member[]> {
  const timeZone = readTimeZone(Intl.DateTimeFormat().resolvedOptions().timeZone ?? '') ?? 'UTC';
  const org = await createOrganisation(
    server,
    { name: 'Harbour Security', timeZone, country: 'GB' },
    { fullName: 'Amara Okafor', email: 'amara@example.org' },
  );
  const staff = await addStaff(org);
  await addAllowances(org, staff);
  await addLeave(org, staff);
  await addGuardDuty(org, staff);
  await addWeekendCover(org, staff);
  return [staff.emil, staff.sofia, org.admin];
}
