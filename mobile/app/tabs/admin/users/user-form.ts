import type { Role } from '@employee-leave/core/permissions';
import { invitation, type User } from '@employee-leave/core/schemas/people';
import { z } from 'zod';

import { inWeekOrder } from '@/components/form/WeekdaysField';

import { changedFields } from '../changed-fields';
import { daysOrEmpty } from '../components/DaysField';

export interface UserValues {
  fullName: string;
  email: string;
  employeeNo: string;
  department: string;
  position: string;
  role: Role;
  /** "" is nobody. */
  superiorId: string;
  weekendDays: number[] | null;
  worksHolidays: boolean;
}

export interface InviteValues extends UserValues {
  entitledDays: string;
  laterYearsDays: string;
}

const userForm = invitation
  .omit({ entitledDays: true, laterYearsDays: true })
  .extend({ superiorId: z.string().transform((id) => id || null) });

/** Turns the form into what it changed. */
export const editForm = (opened: UserValues) =>
  userForm.transform((details) =>
    changedFields({ ...opened, superiorId: opened.superiorId || null }, details),
  );

const daysIfGiven = daysOrEmpty.transform((days) => days ?? undefined);

export const inviteForm = userForm.extend({
  entitledDays: daysIfGiven,
  laterYearsDays: daysIfGiven,
});

/** A deactivated superior counts as none, and stays on record unless another is chosen. */
export function valuesOf(user: User): UserValues {
  const { fullName, email, employeeNo, department, position, role, worksHolidays } = user;
  return {
    ...{ fullName, email, employeeNo, department, position, role, worksHolidays },
    superiorId: user.approver?.id ?? '',
    weekendDays: user.weekendDays && inWeekOrder(user.weekendDays),
  };
}

const nobodyYet = { fullName: '', email: '', employeeNo: '', role: 'employee' } as const;

export const firstInvitation: InviteValues = {
  ...nobodyYet,
  department: '',
  position: '',
  superiorId: '',
  weekendDays: null,
  worksHolidays: false,
  entitledDays: '',
  laterYearsDays: '',
};

/** Keeps what a team has in common. The role starts afresh, so that nobody is an admin by oversight. */
export const nextInvitation = (last: InviteValues): InviteValues => ({ ...last, ...nobodyYet });
