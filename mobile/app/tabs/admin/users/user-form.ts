import type { Role } from '@employee-leave/core/permissions';
import { typedAllowanceDays } from '@employee-leave/core/schemas/allowance';
import { invitation, type User } from '@employee-leave/core/schemas/people';
import { z } from 'zod';

export interface UserValues {
  fullName: string;
  email: string;
  employeeNo: string;
  department: string;
  position: string;
  role: Role;
  /** "" is nobody. */
  superiorId: string;
}

export const userForm = invitation
  .omit({ entitledDays: true })
  .extend({ superiorId: z.string().transform((id) => id || null) });

export const inviteForm = userForm.extend({
  entitledDays: z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(typedAllowanceDays.optional()),
});

/** A deactivated superior counts as none, and stays on record unless another is chosen. */
export function valuesOf(user?: User): UserValues {
  return {
    fullName: user?.fullName ?? '',
    email: user?.email ?? '',
    employeeNo: user?.employeeNo ?? '',
    department: user?.department ?? '',
    position: user?.position ?? '',
    role: user?.role ?? 'employee',
    superiorId: user?.approver?.id ?? '',
  };
}
