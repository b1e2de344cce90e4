import { z } from 'zod';
import { nextCursorSchema, pageQuerySchema, searchSchema } from '../schemas/fields';

export const searchQuerySchema = pageQuerySchema.extend({ search: searchSchema.optional() });

/** The query of a list whose items can be deactivated. */
export const directoryQuerySchema = searchQuerySchema.extend({ status: z.enum(['active', 'inactive']).optional() });
export type DirectoryQuery = z.infer<typeof directoryQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: typeof nextCursorSchema }> {
  return z.object({ items: z.array(itemSchema), nextCursor: nextCursorSchema });
}
