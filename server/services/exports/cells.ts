/**
 * A spreadsheet runs a CSV cell that starts like a formula, and reads digits as
 * a number, which drops leading zeros and shortens 12 digits to `1.2E+11`.
 * A leading apostrophe keeps such a cell text. Text that already has some gets
 * one more, so that `unescapeCell` restores every text.
 */
const NEEDS_APOSTROPHE = /^'*(?:[=+\-@\t\r]|0\d+$|\d{12,}$)/;

export function escapeCell(text: string): string {
  return NEEDS_APOSTROPHE.test(text) ? `'${text}` : text;
}

export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && NEEDS_APOSTROPHE.test(cell)
    ? cell.slice(1)
    : cell;
}
