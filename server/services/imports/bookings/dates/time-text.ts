import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@dayline/core';
import { parseByPattern, type TextFormat } from './text-format';

export interface TimeReading {
  minuteOfDay: number;
  /** Null unless the text has a UTC offset. */
  offsetMin: number | null;
  /** Only a range has one. */
  durationMin?: number;
}

const SECONDS_PER_MINUTE = 60;
export const HALF_DAY_MIN = MINUTES_PER_DAY / 2;

const CLOCK_FORMATS: TextFormat[] = [
  { pattern: /^\d+:\d\d$/, format: 'H:mm' },
  { pattern: /^\d+:\d\d:\d\d$/, format: 'H:mm:ss' },
  { pattern: /^\d{4}$/, format: 'HHmm' },
  { pattern: /^\d+h$/, format: "H'h'" },
  { pattern: /^\d+[ap]m?$/, format: 'ha' },
  { pattern: /^\d+:\d\d[ap]m?$/, format: 'h:mma' },
  { pattern: /^\d+:\d\d:\d\d[ap]m?$/, format: 'h:mm:ssa' },
];

const UTC_SUFFIX = /(?:z|utc|gmt)$/;

/** A minus starts an offset only after seconds, an ISO time or "UTC", since "09:00-10:00" is a range. */
const OFFSET_SUFFIX =
  /(?:utc|gmt)?(\+|(?<=:\d\d:[\d.]+|^t[\d:]+|utc|gmt)-)(0?\d|1[0-4])(?::?([0-5]\d))?$/;

const RANGE_SEPARATOR = /\p{Pd}|to/u;

/** "2:30" or "2.30 to 3.15", but not "02:30". */
const SHORT_CLOCK_TIME = /^[1-9][:.](?:[\d:.\s\p{Pd}]|to)+$/iu;

/** Tells whether `text` can be a time of the 12-hour clock with its am or pm left out. */
export function mayLackDayPeriod(text: string): boolean {
  return SHORT_CLOCK_TIME.test(text);
}

export function shows24HourClock(text: string): boolean {
  return /^t?(?:1[3-9]|2[0-3])[:.h]/i.test(text);
}

/** Of a range, it returns the start. Seconds round to the nearest minute. */
export function parseTimeText(text: string): TimeReading | null {
  const compactText = text
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(UTC_SUFFIX, '+00');
  const [startText = '', endText] = compactText
    .replace(OFFSET_SUFFIX, '')
    .split(RANGE_SEPARATOR);
  const offsetMin = parseOffset(compactText);
  if (endText !== undefined) return parseRange(startText, endText, offsetMin);
  const minuteOfDay = parseClock(startText);
  return minuteOfDay === null ? null : { minuteOfDay, offsetMin };
}

/** Counts forward from one minute of the day to another, across midnight if need be. */
export function countMinutes(startMin: number, endMin: number): number {
  return (endMin - startMin + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

function parseOffset(text: string): number | null {
  const match = OFFSET_SUFFIX.exec(text);
  if (!match) return null;
  const [, sign, hours, minutes = '0'] = match;
  const offsetMin = Number(hours) * MINUTES_PER_HOUR + Number(minutes);
  return sign === '-' ? -offsetMin : offsetMin;
}

/**
 * A range lasts under 12 hours. That puts "1-2pm" after noon and "11-1pm"
 * before it, and refuses "14:30-05:00", whose second part may be an offset.
 */
function parseRange(
  startText: string,
  endText: string,
  offsetMin: number | null,
): TimeReading | null {
  const endMin = parseClock(endText);
  if (endMin === null) return null;

  const sharesDayPeriod = /[ap]/.test(endText) && !/[ap]/.test(startText);
  const candidates = sharesDayPeriod
    ? [`${startText}am`, `${startText}pm`]
    : [startText];
  for (const minuteOfDay of candidates.map(parseClock)) {
    if (minuteOfDay === null) continue;
    const durationMin = countMinutes(minuteOfDay, endMin);
    if (durationMin < HALF_DAY_MIN) {
      return { minuteOfDay, offsetMin, durationMin };
    }
  }
  return null;
}

function parseClock(text: string): number | null {
  const time = parseByPattern(normalizeClock(text), CLOCK_FORMATS);
  if (!time) return null;
  return (
    time.getHours() * MINUTES_PER_HOUR +
    time.getMinutes() +
    Math.round(time.getSeconds() / SECONDS_PER_MINUTE)
  );
}

/** "2.30p.m." becomes "2:30pm", "14h30" becomes "14:30", and "t14:30:00.000" becomes "14:30:00". */
function normalizeClock(text: string): string {
  return (
    text
      .replace(/^t|(?<=:\d\d:\d\d)[.,]\d+/g, '')
      // "0.38" stays, since it may be a rounded fraction of a day.
      .replace(/(?<=\d)(?<!^0)[.h](?=\d)/g, ':')
      .replace(/(?<=:\d\d)(?:h|hrs|uhr)$|(?<=[apm])\./g, '')
  );
}
