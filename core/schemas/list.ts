import { z } from 'zod';
import { DEFAULT_PAGE_SIZE, INTEGER_BOUNDS, LENGTH_BOUNDS } from '../limits';
import {
  createQueryIntegerSchema,
  createTextSchema,
  idListSchema,
} from './fields';

export interface List<Item> {
  items: Item[];
  /** Null on the last page, and for a list that has no pages. */
  nextCursor: string | null;
}

export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<List<Item>> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

/** Wraps a list that has no pages in the API's list format. */
export function toSinglePage<Item>(items: Item[]): List<Item> {
  return { items, nextCursor: null };
}

export const pageQuerySchema = z.object({
  cursor: createTextSchema(LENGTH_BOUNDS.cursor).optional(),
  limit: createQueryIntegerSchema(INTEGER_BOUNDS.pageSize).default(
    DEFAULT_PAGE_SIZE,
  ),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** `applyOrder` defines what `ids` does to a list. */
export const reorderSchema = z.object({ ids: idListSchema });
export type ReorderRequest = z.infer<typeof reorderSchema>;
