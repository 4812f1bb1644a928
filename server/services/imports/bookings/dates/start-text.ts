import { expandSerialNumber } from './serial-number';

/** A row's date and time, whichever of its two cells holds them. Empty where it has none. */
export interface StartText {
  dateText: string;
  timeText: string;
}

/** Longer text is no date or time, and would make the patterns slow. */
const MAX_CELL_LENGTH = 100;

/** "14:30", "T14:30", "2 pm", "2-2:45 pm", or a "14.30" that is not part of "31.01.27". */
const TIME_START =
  /(?:(?<=\d)t|(?<!\d))\d\d?:\d\d|(?<![\d.])\d\d?(?:\s?[ap]\.?m\b|[.h]\d\d(?![\d.]))|^\d\d?\s?(?:\p{Pd}|to)\s?[\d:.]+\s?[ap]\.?m/iu;

/** A spreadsheet can write it after a date that has no time. */
const MIDNIGHT = /^t?(?:0?0:00[:0.]*|12:00[:0]*\s?am)$/i;

export function getStartText(dateCell: string, timeCell: string): StartText {
  const dateText = normalizeCell(dateCell);
  const timeText = normalizeCell(timeCell);
  const dateParts = splitAtTime(dateText) ?? { dateText, timeText: '' };
  const timeParts = splitAtTime(timeText) ?? { dateText: '', timeText };
  return {
    dateText: dateParts.dateText || timeParts.dateText,
    timeText: timeParts.timeText || dateParts.timeText.replace(MIDNIGHT, ''),
  };
}

/** Returns null unless `text` has both a date and, after it, a time. */
function splitAtTime(text: string): StartText | null {
  const timeIndex = text.search(TIME_START);
  if (timeIndex <= 0) return null;
  return {
    dateText: text.slice(0, timeIndex).trim(),
    timeText: text.slice(timeIndex),
  };
}

function normalizeCell(cell: string): string {
  return expandSerialNumber(
    cell
      .slice(0, MAX_CELL_LENGTH)
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, ''),
  );
}
