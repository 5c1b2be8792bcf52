import type { Role } from '@employee-leave/core/permissions';
import type { Invitation } from '@employee-leave/core/schemas/people';

import type { Member, NewOrg } from '../lib/organisation';

export type Staff = Awaited<ReturnType<typeof addStaff>>;

/** A team of guards and a small office, each under a superior who reports to the admin. */
export async function addStaff(org: NewOrg) {
  let hired = 0;

  function team(department: string, superior: Member, role: Role = 'employee') {
    return async (fullName: string, position: string, more: Partial<Invitation> = {}) => {
      hired += 1;
      const member = await org.enrol({
        fullName,
        email: `${fullName.split(' ')[0]}@example.org`,
        employeeNo: `E-0${100 + hired * 7}`,
        department,
        position,
        role,
        superiorId: superior.id,
        entitledDays: role === 'superior' ? 25 : 20,
        ...more,
      });
      // London numbers that are reserved for fiction.
      await member.api.patch('/me', { phone: `020 7946 0${100 + hired}` });
      return member;
    };
  }

  const sofia = await team('Security', org.admin, 'superior')('Sofia Marin', 'Shift leader');
  const daniel = await team('Office', org.admin, 'superior')('Daniel Reyes', 'Office manager');
  const security = team('Security', sofia);
  const office = team('Office', daniel);
  const staff = {
    sofia,
    daniel,
    emil: await security('Emil Novak', 'Guard'),
    priya: await security('Priya Nair', 'Senior guard'),
    tomas: await security('Tomas Lindqvist', 'Guard'),
    leila: await security('Leila Haddad', 'Control room operator'),
    kwame: await security('Kwame Boateng', 'Guard'),
    mei: await security('Mei Tanaka', 'Guard'),
    nia: await office("Nia O'Dara", 'Payroll clerk'),
    jonas: await office('Jonas Müller', 'Rota planner'),
    wulan: await office('Wulandari', 'Receptionist'),
    owen: await security('Owen Pryce', 'Weekend guard', {
      weekendDays: [1, 2, 3],
      worksHolidays: true,
    }),
    rosa: await security('Rosa Ferreira', 'Guard'),
  };

  // The head of the organisation needs an approver too.
  await org.admin.api.patch(`/admin/users/${org.admin.id}`, {
    department: 'Management',
    position: 'Managing director',
    superiorId: daniel.id,
  });
  return staff;
}
