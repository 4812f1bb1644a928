/** Keyset paging. A cursor encodes the sort key of the last item of a page. */
import {
  createFieldError,
  idSchema,
  timestampSchema,
  type List,
  type PageQuery,
} from '@dayline/core';
import { z } from 'zod';

interface PageSource<Item, SortKey> {
  sortKeySchema: z.ZodType<SortKey>;
  /** No part of the key may contain a space. */
  getSortKey(item: Item): string[];
  selectItems(page: { limit: number; after?: SortKey }): Promise<Item[]>;
}

/** The sort key of a list by time. */
export const timeSortKeySchema = z.tuple([timestampSchema, idSchema]);

export async function loadPage<Item, SortKey>(
  { cursor, limit }: PageQuery,
  { sortKeySchema, getSortKey, selectItems }: PageSource<Item, SortKey>,
): Promise<List<Item>> {
  const rows = await selectItems({
    // The extra row tells whether another page follows.
    limit: limit + 1,
    after: cursor ? decodeCursor(cursor, sortKeySchema) : undefined,
  });

  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem && rows.length > limit;
  return {
    items,
    nextCursor: hasNextPage ? encodeCursor(getSortKey(lastItem)) : null,
  };
}

function encodeCursor(sortKey: string[]): string {
  return Buffer.from(sortKey.join(' ')).toString('base64url');
}

export function decodeCursor<SortKey>(
  cursor: string,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey {
  const parts = Buffer.from(cursor, 'base64url').toString().split(' ');
  const result = sortKeySchema.safeParse(parts);
  if (!result.success) {
    throw createFieldError(
      'cursor',
      `cursor ${JSON.stringify(cursor)}: must be the nextCursor of a previous page`,
    );
  }
  return result.data;
}
