import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * A query's `structuralSharing` for a list of items with ids. The default
 * compares by index, so one inserted item would replace all that follow it.
 */
export function shareItemsById(previous: unknown, next: unknown): unknown {
  if (!Array.isArray(previous) || !Array.isArray(next)) return next;
  const previousById = new Map(previous.map((item) => [item.id, item]));
  const items = next.map((item) =>
    replaceEqualDeep(previousById.get(item.id), item),
  );
  const isUnchanged =
    items.length === previous.length &&
    items.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : items;
}
