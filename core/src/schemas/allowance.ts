import { z } from 'zod';

import { fromTenths, toTenths } from '../leave/days';
import { numberForm } from '../text';
import { optionalNote } from './fields';

const daysRule = 'Enter 0 to 366 days, in steps of 0.1';

export const allowanceDays = z
  .number({
    error: ({ input }) =>
      typeof input === 'string' ? 'Days must be a number, not text' : daysRule,
  })
  .refine((days) => days >= 0 && days <= 366 && fromTenths(toTenths(days)) === days, daysRule);

/** Days as people type them: "12,5", "12½" and "١٢٫٥" are all 12.5. */
export const typedAllowanceDays = z
  .string()
  .overwrite((typed) => numberForm(typed.replace(/\s?½/, '.5')).replace(/[,\u066b\u060c]/, '.'))
  // Three decimals could be a thousands group, so "1,000" is refused rather than read as 1.
  .regex(/^(\d+\.?|\d*\.\d{1,2})$/, daysRule)
  .transform(Number)
  .pipe(allowanceDays);

const changeNote = optionalNote('Note').nullish();

/** Only what is sent changes. */
export const allowanceInput = z.strictObject({
  entitledDays: allowanceDays.optional(),
  laterYearsDays: allowanceDays.nullish().describe('Null follows the entitled days again'),
  carriedDays: allowanceDays.nullish().describe('Null returns to the automatic figure'),
  note: changeNote,
});
export type AllowanceInput = z.infer<typeof allowanceInput>;

/** The figures in force, whether they were set for this year or follow from earlier ones. */
export const leaveAllowance = z.object({
  userId: z.string(),
  year: z.number(),
  entitledDays: z.number(),
  laterYearsDays: z.number(),
  carriedDays: z.number(),
  entitledFromYear: z.number().nullable().describe('The year whose allowance gives the days'),
  laterYearsIsSet: z.boolean(),
  carriedIsTyped: z.boolean(),
  automaticCarriedDays: z.number(),
  previousYearLeft: z.number().describe("Last year's remaining − reserved, not below 0"),
  carriedTooHigh: z.boolean().describe('Whether a typed figure exceeds previousYearLeft'),
  remaining: z.number(),
  reserved: z.number(),
});
export type LeaveAllowance = z.infer<typeof leaveAllowance>;

export const allowanceChange = z.object({
  id: z.string(),
  at: z.string(),
  actorName: z.string(),
  year: z.number(),
  field: z.enum(['entitledDays', 'laterYearsDays', 'carriedDays', 'carryLimit']),
  from: z.number().nullable().describe('Null is not set, or automatic'),
  to: z.number().nullable(),
  note: z.string().nullable(),
});
export type AllowanceChange = z.infer<typeof allowanceChange>;

export const carryLimitInput = z.strictObject({ days: allowanceDays, note: changeNote });
export type CarryLimitInput = z.infer<typeof carryLimitInput>;

export const carryLimit = z.object({
  year: z.number(),
  days: z.number(),
  fromYear: z.number().nullable().describe('The year for which this limit was set'),
  changes: z.array(allowanceChange),
});
export type CarryLimit = z.infer<typeof carryLimit>;
