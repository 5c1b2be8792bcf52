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

/** What a person's superior and the admins also see. */
export const personDetails = person.extend({
  phone: z.string().nullable(),
  active: z.boolean(),
  superiorId: z.string().nullable(),
  approver: person.nullable().describe('The superior, unless there is none or they are inactive'),
  weekendDays: z.array(z.number()).nullable().describe("Null means the organisation's weekend"),
  worksHolidays: z.boolean().describe('Whether holidays count as working days for this person'),
});
export type PersonDetails = z.infer<typeof personDetails>;

export const user = personDetails.extend({
  orgId: z.string(),
  authId: z.string(),
  email: z.string(),
  role: z.enum(roles),
  createdAt: z.string(),
  needsPassword: z.boolean(),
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

const weekdayRule = 'Weekend days are numbers from 0 (Sunday) to 6';
export const weekendDays = z
  .array(z.literal([0, 1, 2, 3, 4, 5, 6], weekdayRule), weekdayRule)
  .overwrite((days) => [...new Set(days)])
  .max(6, 'At least one day of the week must be a working day');

const userDetails = z.strictObject({
  email,
  fullName,
  employeeNo: identifier('Employee number'),
  department: optionalLine('Department'),
  position: optionalLine('Position'),
  role: z.enum(roles, 'Role must be employee, superior or admin'),
  superiorId: id('Choose a superior from the list').nullable().optional(),
  weekendDays: weekendDays.nullable().optional().describe("Null means the organisation's weekend"),
  worksHolidays: z.boolean('Works holidays must be true or false').nullable().optional(),
});

export const invitation = userDetails.extend({
  entitledDays: allowanceDays.optional().describe('For this year'),
  laterYearsDays: allowanceDays.optional().describe('From next year on, if not the same'),
});
export type Invitation = z.infer<typeof invitation>;

export const userChanges = userDetails.extend({ active: z.boolean() }).partial();
export type UserChanges = z.infer<typeof userChanges>;

export const reportsMove = z.strictObject({ superiorId: id('Choose their new superior') });
export type ReportsMove = z.infer<typeof reportsMove>;

export const movedReports = z.object({ moved: z.int().describe('Deactivated reports included') });
export type MovedReports = z.infer<typeof movedReports>;

/** What deactivating someone does not settle by itself. */
export const leftToSettle = z.object({
  pendingRequests: z.int(),
  firstPendingYear: z.int().nullable(),
  futureApprovedDays: z
    .number()
    .describe('Working days of approved leave after today, of any type'),
  firstApprovedYear: z.int().nullable().describe('The first year with such days'),
  shifts: z.int().describe('Running and upcoming'),
  reports: z.int().describe('Active direct reports'),
});
export type LeftToSettle = z.infer<typeof leftToSettle>;

export const issuedCode = z.object({ code: z.string() });
export type IssuedCode = z.infer<typeof issuedCode>;

export const invitedUser = issuedCode.extend({ user });
export type InvitedUser = z.infer<typeof invitedUser>;

export const allowancesQuery = peopleQuery.extend({ year: yearInAddress });

export const allowanceHolder = person.extend({
  allowance: leaveAllowance.nullable(),
});
export type AllowanceHolder = z.infer<typeof allowanceHolder>;
