/** A row's date and time, whichever of its two cells holds them. Empty where it has none. */
export interface StartText {
  dateText: string;
  timeText: string;
}

/** Longer text is no date or time, and would make the patterns slow. */
const MAX_CELL_LENGTH = 100;

/** "14:30", "T14:30", "2 pm", or a "14.30" that is not part of "31.01.27". */
const TIME_START =
  /(?:(?<=\d)t|(?<!\d))\d\d?:\d\d|(?<![\d.])\d\d?(?:\s?[ap]\.?m\b|[.h]\d\d(?![\d.]))/i;

/** A spreadsheet can write it after a date that has no time. */
const MIDNIGHT = /^t?(?:0?0:00[:0.]*|12:00[:0]*\s?am)$/i;

export function getStartText(dateCell: string, timeCell: string): StartText {
  const dateParts = splitAtTime(dateCell) ?? {
    dateText: normalizeCell(dateCell),
    timeText: '',
  };
  const timeParts = splitAtTime(timeCell) ?? {
    dateText: '',
    timeText: normalizeCell(timeCell),
  };
  return {
    dateText: dateParts.dateText || timeParts.dateText,
    timeText: timeParts.timeText || dateParts.timeText.replace(MIDNIGHT, ''),
  };
}

/** Returns null unless `cell` has both a date and, after it, a time. */
function splitAtTime(cell: string): StartText | null {
  const text = normalizeCell(cell);
  const timeIndex = text.search(TIME_START);
  const dateText = text.slice(0, Math.max(timeIndex, 0)).trim();
  // The "10-" of "10-11am" is no date.
  if (dateText.replace(/\D/g, '').length < 3) return null;
  return { dateText, timeText: text.slice(timeIndex) };
}

function normalizeCell(cell: string): string {
  return cell
    .slice(0, MAX_CELL_LENGTH)
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '');
}
