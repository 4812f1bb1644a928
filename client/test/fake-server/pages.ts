/** Returns one page of `rows`. A cursor is the index of the page's first row. */
export function slicePage(rows, { cursor, limit }) {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: rows.slice(startIndex, endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
}
