import { readBody } from './client';

/** Follows `nextCursor` to the end of a list, and returns the ids of each page. */
export async function readPageIds(client, path, query) {
  const { items, nextCursor } = await readBody(client.get(path, query));
  const laterPages = nextCursor
    ? await readPageIds(client, path, { ...query, cursor: nextCursor })
    : [];
  return [items.map((item) => item.id), ...laterPages];
}
