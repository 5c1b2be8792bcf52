import { z } from 'zod';

export const idempotencyKey = z
  .string()
  .regex(/^[ -~]{0,255}$/, 'The Idempotency-Key can have at most 255 plain characters');

export const writeToSettle = z.strictObject({
  key: idempotencyKey.min(1, 'Give the Idempotency-Key of the write'),
});

export const settlement = z.object({
  saved: z.boolean(),
  answer: z
    .unknown()
    .optional()
    .describe('What the write answered, if it was saved and answered anything'),
});

export interface Settlement<Answer> {
  saved: boolean;
  answer?: Answer;
}
