import { z } from 'zod';

import { searchForm } from '../text';
import { year } from './fields';

const daysRule = 'Enter 0 to 366 days, in steps of 0.5';

export const allowanceDays = z
  .number({
    error: ({ input }) =>
      typeof input === 'string' ? 'Days must be a number, not text' : daysRule,
  })
  .refine((days) => days >= 0 && days <= 366 && Number.isInteger(days * 2), daysRule);

/** Days as people type them: "12,5", "12½" and "١٢٫٥" are all 12.5. */
export const typedAllowanceDays = z
  .string()
  .overwrite((typed) => searchForm(typed.replace(/\s?½/, '.5')).replace(/[,\u066b\u060c]/, '.'))
  // Three decimals could be a thousands group, so "1,000" is refused rather than read as 1.
  .regex(/^(\d+\.?|\d*\.\d{1,2})$/, daysRule)
  .transform(Number)
  .pipe(allowanceDays);

export const allowanceInput = z.strictObject({
  entitledDays: allowanceDays,
  carriedDays: allowanceDays,
});
export type AllowanceInput = z.infer<typeof allowanceInput>;

export const leaveAllowance = z.object({
  userId: z.string(),
  year: z.number(),
  entitledDays: z.number(),
  carriedDays: z.number(),
});
export type LeaveAllowance = z.infer<typeof leaveAllowance>;

export const allowanceCopy = z.strictObject({
  fromYear: year,
});

export const copiedAllowances = z.object({ created: z.number() });
export type CopiedAllowances = z.infer<typeof copiedAllowances>;
