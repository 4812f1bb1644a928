/**
 * Puts the items that `ids` names in that order, at the indexes that they
 * already hold. The others stay, so reordering part of a list, or a list that
 * has grown meanwhile, moves nothing else.
 */
export function applyOrder<Item extends { id: string }>(
  items: Item[],
  ids: string[],
): Item[] {
  const orderedItems = ids.flatMap((id) =>
    items.filter((item) => item.id === id),
  );
  return items.map((item) =>
    ids.includes(item.id) ? (orderedItems.shift() ?? item) : item,
  );
}
