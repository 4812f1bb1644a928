/** Returns `items` with `item` in place of the one with its id, or else at the end. */
export function upsertItem<Item extends { id: string }>(
  items: Item[],
  item: Item,
): Item[] {
  if (!items.some(({ id }) => id === item.id)) return [...items, item];
  return items.map((existing) => (existing.id === item.id ? item : existing));
}
