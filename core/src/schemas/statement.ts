import { z } from 'zod';

import { allowanceChange, leaveAllowance } from './allowance';
import { balance, leaveRequest } from './leave';

/** A balance with all that lies behind it. */
export const balanceStatement = balance.extend({
  taken: z.number().describe('The used days up to and including today'),
  booked: z.number().describe('The used days after today'),
  available: z.number(),
  entitledFromYear: leaveAllowance.shape.entitledFromYear,
  carriedIsTyped: z.boolean(),
  carryOut: z
    .object({
      limit: z.number(),
      carries: z.number(),
      lapses: z.number(),
      yearEnded: z.boolean(),
      isTyped: z.boolean().describe("Whether an admin typed next year's carried days"),
    })
    .describe('What went into the next year or, until the year has ended, what would'),
  requests: z.array(leaveRequest).describe("The year's Pending and Approved annual leave"),
  changes: z.array(allowanceChange),
});
export type BalanceStatement = z.infer<typeof balanceStatement>;
