const NO_BREAK_SPACE = '\u00A0';

/** Keeps a date, a time or a duration on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
