import type { List } from '@dayline/core';

/** Joins `pages`. An item that moved between two requests can be in both, and keeps its later entry. */
export function mergePages<Item extends { id: string }>(
  pages: List<Item>[],
): Item[] {
  const items = pages.flatMap((page) => page.items);
  const lastIndexById = new Map(items.map(({ id }, index) => [id, index]));
  return items.filter(({ id }, index) => lastIndexById.get(id) === index);
}
