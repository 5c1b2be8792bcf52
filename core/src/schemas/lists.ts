import { z } from 'zod';

export const MAX_PAGE_SIZE = 200;

const limitRule = `Limit must be a whole number from 1 to ${MAX_PAGE_SIZE}`;

export const pageQuery = z.object({
  cursor: z.string().max(4000, 'This cursor is not valid').optional(),
  limit: z.coerce
    .number(limitRule)
    .int(limitRule)
    .min(1, limitRule)
    .max(MAX_PAGE_SIZE, limitRule)
    .default(50),
});

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
