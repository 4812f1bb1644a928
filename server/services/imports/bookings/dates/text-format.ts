import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

/**
 * date-fns sets a time on this date in the process's timezone, and no timezone
 * has a transition on it. Two-digit years fall in 1970 to 2069.
 */
const REFERENCE_DATE = new Date(2020, 0, 20);

export interface TextFormat {
  /** Stricter than date-fns, whose `yyyy` also reads "27", as the year 27. */
  pattern: RegExp;
  format: string;
}

/** Parses `text` with the first of `formats` that matches. Only the local fields of the result have a meaning. */
export function parseByPattern(
  text: string,
  formats: TextFormat[],
): Date | null {
  const match = formats.find(({ pattern }) => pattern.test(text));
  if (!match) return null;
  const date = parse(text, match.format, REFERENCE_DATE);
  return isValid(date) ? date : null;
}
