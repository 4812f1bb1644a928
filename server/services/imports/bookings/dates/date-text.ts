import type { DateOrder } from '@dayline/core';
import { formatISO } from 'date-fns/formatISO';
import { parseByPattern, type TextFormat } from './text-format';

/** What a text means in each order, as `YYYY-MM-DD`. Null where it is no date in that order. */
export type DateReadings = Record<DateOrder, string | null>;

/** Weekdays, and short words such as the "st" and "of" in "1st of May". */
const IGNORED_WORD = /^(?:\p{L}{1,2}$|the$|sun|mon|tue|wed|thu|fri|sat)/u;

const UNAMBIGUOUS_FORMATS: TextFormat[] = [
  { pattern: /^\d{4} \d+ \d+$/, format: 'yyyy M d' },
  { pattern: /^\d{8}$/, format: 'yyyyMMdd' },
  { pattern: /^\d{4} [a-z]{3,} \d+$/, format: 'yyyy MMMM d' },
  { pattern: /^\d+ [a-z]{3,} \d{4}$/, format: 'd MMMM yyyy' },
  { pattern: /^\d+ [a-z]{3,} \d{2}$/, format: 'd MMMM yy' },
  { pattern: /^[a-z]{3,} \d+ \d{4}$/, format: 'MMMM d yyyy' },
  { pattern: /^[a-z]{3,} \d+ \d{2}$/, format: 'MMMM d yy' },
];

const DAY_FIRST_FORMATS: TextFormat[] = [
  { pattern: /^\d+ \d+ \d{4}$/, format: 'd M yyyy' },
  { pattern: /^\d+ \d+ \d{2}$/, format: 'd M yy' },
];

const MONTH_FIRST_FORMATS: TextFormat[] = [
  { pattern: /^\d+ \d+ \d{4}$/, format: 'M d yyyy' },
  { pattern: /^\d+ \d+ \d{2}$/, format: 'M d yy' },
];

/** A date with no year has no reading. */
export function parseDateText(text: string): DateReadings {
  const normalizedText = normalizeDate(text);
  const date = parseDate(normalizedText, UNAMBIGUOUS_FORMATS);
  return {
    day_first: date ?? parseDate(normalizedText, DAY_FIRST_FORMATS),
    month_first: date ?? parseDate(normalizedText, MONTH_FIRST_FORMATS),
  };
}

/** "Wednesday, Sept. 1st, 2027" becomes "sep 1 2027". */
function normalizeDate(text: string): string {
  const words = text.toLowerCase().match(/\d+|\p{L}+/gu) ?? [];
  return words
    .filter((word) => !IGNORED_WORD.test(word))
    .map((word) => (word === 'sept' ? 'sep' : word))
    .join(' ');
}

function parseDate(text: string, formats: TextFormat[]): string | null {
  const date = parseByPattern(text, formats);
  return date && formatISO(date, { representation: 'date' });
}
