import { z } from 'zod';

import { roles } from '../permissions';
import { allowanceDays, leaveAllowance } from './allowance';
import { email, id, identifier, optionalLine, requiredLine, yearInAddress } from './fields';
import { pageQuery } from './lists';

/** All that a colleague may see of someone. */
export const person = z.object({
  id: z.string(),
  fullName: z.string(),
  employeeNo: z.string(),
  department: z.string(),
  position: z.string(),
  photoUrl: z.string().nullable(),
});
export type Person = z.infer<typeof person>;

export const user = person.extend({
  orgId: z.string(),
  authId: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  role: z.enum(roles),
  superiorId: z.string().nullable(),
  active: z.boolean(),
  createdAt: z.string(),
  needsPassword: z.boolean(),
  approver: person.nullable().describe('The superior, unless there is none or they are inactive'),
  hasReports: z.boolean().describe('Whether anyone, active or not, has this user as superior'),
});
export type User = z.infer<typeof user>;

export const fullName = requiredLine('Name');

export const MAX_PHOTO_BYTES = 2_097_152;

export const profileChanges = z.strictObject({
  fullName: fullName.optional(),
  phone: optionalLine('Phone').nullable().optional(),
});
export type ProfileChanges = z.infer<typeof profileChanges>;

export const peopleQuery = pageQuery.extend({ q: optionalLine('Search').optional() });

export const usersQuery = peopleQuery.extend({
  only: z.enum(['active', 'approvers']).optional().describe('Approvers may be chosen as superior'),
});

const userDetails = z.strictObject({
  email,
  fullName,
  employeeNo: identifier('Employee number'),
  department: optionalLine('Department'),
  position: optionalLine('Position'),
  role: z.enum(roles, 'Role must be employee, superior or admin'),
  superiorId: id('Choose a superior from the list').nullable().optional(),
});

export const invitation = userDetails.extend({ entitledDays: allowanceDays.optional() });
export type Invitation = z.infer<typeof invitation>;

export const userChanges = userDetails.extend({ active: z.boolean() }).partial();
export type UserChanges = z.infer<typeof userChanges>;

export const issuedCode = z.object({ code: z.string() });
export type IssuedCode = z.infer<typeof issuedCode>;

export const invitedUser = issuedCode.extend({ user });
export type InvitedUser = z.infer<typeof invitedUser>;

export const allowancesQuery = peopleQuery.extend({ year: yearInAddress });

export const allowanceHolder = person.extend({
  allowance: leaveAllowance.pick({ entitledDays: true, carriedDays: true }).nullable(),
});
export type AllowanceHolder = z.infer<typeof allowanceHolder>;
