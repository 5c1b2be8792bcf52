import { randomBytes } from 'node:crypto';

import type { Invitation, InvitedUser } from '@employee-leave/core/schemas/people';

import { comingWeek } from '../../scripts/lib/dates';
import { createOrganisation } from '../../scripts/lib/organisation';
import type { RunningServer } from '../../scripts/lib/server';

export type TestOrg = Awaited<ReturnType<typeof createTestOrg>>;

/** An admin, a superior who reports to them, and that superior's employee, each with 12 days. */
export async function createTestOrg(server: RunningServer, timeZone: string) {
  // E-mails are unique on a server, which the tests of one worker share.
  const domain = `${randomBytes(4).toString('hex')}.example.org`;
  const org = await createOrganisation(
    server,
    { name: 'Harbour Security', timeZone, country: 'GB' },
    { fullName: 'Amara Okafor', email: `admin@${domain}` },
  );
  await org.setAllowance(org.admin, org.year, 12);
  await org.setAllowance(org.admin, org.year + 1, 12);

  let invited = 0;
  function invitation(details: Partial<Invitation>): Invitation {
    invited += 1;
    return {
      fullName: `Colleague ${invited}`,
      email: `person${invited}@${domain}`,
      employeeNo: `E-${100 + invited}`,
      department: 'Security',
      position: 'Guard',
      role: 'employee',
      entitledDays: 12,
      ...details,
    };
  }

  const superior = await org.enrol(
    invitation({
      fullName: 'Sofia Marin',
      position: 'Shift lead',
      role: 'superior',
      superiorId: org.admin.id,
    }),
  );
  const report = (details: Partial<Invitation>) =>
    invitation({ superiorId: superior.id, ...details });

  return {
    ...org,
    domain,
    superior,
    employee: await org.enrol(report({ fullName: 'Emil Novak' })),
    /** Another of the superior's employees, with a password, unless `details` say otherwise. */
    addPerson: (details: Partial<Invitation> = {}) => org.enrol(report(details)),
    /** The same, but stops at the one-time code. */
    invite: (details: Partial<Invitation> = {}) =>
      org.admin.api.post<InvitedUser>('/admin/users', report(details)),
    /** Monday to Friday of a coming week in `org.year`; 0 is the nearest. */
    week: (index = 0) => comingWeek(org.today, index),
  };
}
