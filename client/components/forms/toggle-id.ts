/** Keeps the order of `options`, so that toggling twice leaves a form unchanged. */
export function toggleId(
  selectedIds: string[],
  toggledId: string,
  options: { id: string }[],
): string[] {
  const newIds = selectedIds.includes(toggledId)
    ? selectedIds.filter((id) => id !== toggledId)
    : [...selectedIds, toggledId];
  const allIds = options.map(({ id }) => id);
  return newIds.sort(
    (first, second) => allIds.indexOf(first) - allIds.indexOf(second),
  );
}
