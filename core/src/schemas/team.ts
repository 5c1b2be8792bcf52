import { z } from 'zod';

import { addDays } from '../calendar-date';
import { calendarDate, optionalLine } from './fields';
import { balance, leaveRequest } from './leave';
import { pageQuery } from './lists';
import { person } from './people';

export const MAX_RANGE_DAYS = 366;

export const teamScopes = ['team', 'org'] as const;
export type TeamScope = (typeof teamScopes)[number];

const dayInRange = (label: string) =>
  calendarDate(label).refine(
    (date) => date >= '1900' && date < '9998',
    `${label} must be in the years 1900 to 9997`,
  );

/** Whose leave, on which dates. */
export const teamQuery = z
  .object({
    from: dayInRange('The first date'),
    to: dayInRange('The last date'),
    scope: z
      .enum(teamScopes, 'Scope must be team or org')
      .default('team')
      .describe("The caller's direct reports, or for an admin the whole organisation"),
    department: optionalLine('Department').optional(),
  })
  .superRefine(
    ({ from, to }, context) => {
      const refuse = (message: string) =>
        context.addIssue({ code: 'custom', path: ['to'], message });
      if (to < from) refuse('The last date cannot be before the first');
      else if (to >= addDays(from, MAX_RANGE_DAYS)) {
        refuse(`A range can have at most ${MAX_RANGE_DAYS} days`);
      }
    },
    { when: ({ issues }) => issues.length === 0 },
  );
export type TeamQuery = z.infer<typeof teamQuery>;

export const teamLeaveQuery = teamQuery.safeExtend({
  ...pageQuery.shape,
  only: z
    .enum(['away'])
    .optional()
    .describe('Leaves out requests that keep nobody from work on these dates'),
});
export type TeamLeaveQuery = z.infer<typeof teamLeaveQuery>;

export const teamMember = person.extend({ active: z.boolean() });
export type TeamMember = z.infer<typeof teamMember>;

/** A request without its reason and notes. */
export const teamLeave = leaveRequest
  .pick({
    id: true,
    userId: true,
    leaveTypeId: true,
    leaveTypeName: true,
    startDate: true,
    endDate: true,
    halfDay: true,
    days: true,
    status: true,
  })
  .extend({
    daysInRange: z.number().describe('Its working days from `from` to `to`'),
    user: teamMember,
  });
export type TeamLeave = z.infer<typeof teamLeave>;

export const teamDay = z.object({
  date: z.string(),
  approved: z.number().describe('People away on approved leave'),
  pending: z.number().describe('People who would be away if their request were approved'),
  holiday: z.string().nullable().describe("The holiday's name"),
});
export type TeamDay = z.infer<typeof teamDay>;

export const teamCalendar = z.object({ days: z.array(teamDay) });
export type TeamCalendar = z.infer<typeof teamCalendar>;

export const report = teamMember.extend({ balance });
export type Report = z.infer<typeof report>;

export const department = z.object({ name: z.string() });
export type Department = z.infer<typeof department>;
