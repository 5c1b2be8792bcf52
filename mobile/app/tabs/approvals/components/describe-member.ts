import type { TeamMember } from '@employee-leave/core/schemas/team';

import { joinFacts } from '@/utils/names';

/** The line under a name. */
export function describeMember({ employeeNo, department, active }: TeamMember): string {
  return joinFacts(employeeNo, department, !active && 'Deactivated');
}
