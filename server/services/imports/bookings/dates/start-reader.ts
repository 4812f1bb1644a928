import {
  getUtcMidnightMs,
  isInGap,
  MAX_DATE,
  MIN_DATE,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  resolveZonedDay,
  toInstantMs,
  type DateOrder,
} from '@dayline/core';
import { getText, RowError, visitInBatches, type ImportRow } from '../../rows';
import type { FileDate } from './date-order';
import { parseDateText } from './date-text';
import { getStartText, type StartText } from './start-text';
import {
  countMinutes,
  HALF_DAY_MIN,
  mayLackDayPeriod,
  parseTimeText,
  shows24HourClock,
  type TimeReading,
} from './time-text';

/** Before these hours, a time such as "2:30" more likely means the afternoon. */
const FIRST_MORNING_HOUR = 8;
const FIRST_MORNING_HOUR_OF_24_HOUR_FILE = 5;

/** Each distinct date and time of a file, parsed once, since date-fns is slow and rows repeat them. */
export interface ParsedStarts {
  dateByText: Map<string, FileDate>;
  timeByText: Map<string, TimeReading | null>;
  /** An earlier start needs its am or pm. */
  firstMorningMin: number;
}

export interface StartOptions extends ParsedStarts {
  dateOrder: DateOrder;
  timezone: string;
}

export async function parseStarts(rows: ImportRow[]): Promise<ParsedStarts> {
  const dateByText: ParsedStarts['dateByText'] = new Map();
  const timeByText: ParsedStarts['timeByText'] = new Map();
  await visitInBatches(rows, (row) => {
    const { dateText, timeText } = readStartText(row);
    if (!dateByText.has(dateText)) {
      dateByText.set(dateText, {
        rowNumber: row.rowNumber,
        text: dateText,
        readings: parseDateText(dateText),
      });
    }
    for (const text of [timeText, readEndText(row)]) {
      if (!timeByText.has(text)) timeByText.set(text, parseTimeText(text));
    }
  });
  const firstMorningHour = [...timeByText.keys()].some(shows24HourClock)
    ? FIRST_MORNING_HOUR_OF_24_HOUR_FILE
    : FIRST_MORNING_HOUR;
  const firstMorningMin = firstMorningHour * MINUTES_PER_HOUR;
  return { dateByText, timeByText, firstMorningMin };
}

/** Returns the instant at which `row` starts, or skips the row. */
export function readStartMs(
  row: ImportRow,
  {
    dateByText,
    timeByText,
    firstMorningMin,
    dateOrder,
    timezone,
  }: StartOptions,
): number {
  const { dateText, timeText } = readStartText(row);
  if (!dateText) throw new RowError('missing_value', 'date');
  const date = dateByText.get(dateText)?.readings[dateOrder];
  if (!date || date < MIN_DATE || date > MAX_DATE) {
    throw new RowError('invalid_value', 'date', dateText);
  }
  if (!timeText) throw new RowError('missing_value', 'time');
  const time = timeByText.get(timeText);
  if (
    time &&
    time.minuteOfDay < firstMorningMin &&
    mayLackDayPeriod(timeText)
  ) {
    throw new RowError('ambiguous_time', 'time', timeText);
  }
  const startMs = time ? toStartMs(date, time, timezone) : null;
  if (startMs === null) throw new RowError('invalid_value', 'time', timeText);
  return startMs;
}

/** Returns the end of `row`, from its own column or a range. `durationMin` is null if `text` is no time. */
export function readEnd(
  row: ImportRow,
  { timeByText }: ParsedStarts,
): { text: string; durationMin: number | null } | null {
  const { timeText } = readStartText(row);
  const start = timeByText.get(timeText);
  const text = readEndText(row);
  if (!text) {
    const durationMin = start?.durationMin;
    return durationMin ? { text: timeText, durationMin } : null;
  }
  const end = timeByText.get(text);
  if (!start || !end) return { text, durationMin: null };
  const minuteCount = countMinutes(start.minuteOfDay, end.minuteOfDay);
  // From "11:30" to "1:00" is 90 minutes.
  const durationMin = mayLackDayPeriod(text)
    ? minuteCount % HALF_DAY_MIN
    : minuteCount;
  return { text, durationMin };
}

function readEndText(row: ImportRow): string {
  const cell = getText(row, 'endTime');
  return cell && getStartText('', cell).timeText;
}

function readStartText(row: ImportRow): StartText {
  return getStartText(getText(row, 'date'), getText(row, 'time'));
}

/** Returns null for a time in a daylight-saving gap. */
function toStartMs(
  date: string,
  { minuteOfDay, offsetMin }: TimeReading,
  timezone: string,
): number | null {
  if (offsetMin !== null) {
    return getUtcMidnightMs(date) + (minuteOfDay - offsetMin) * MS_PER_MINUTE;
  }
  const day = resolveZonedDay(date, timezone);
  return isInGap(day, minuteOfDay) ? null : toInstantMs(day, minuteOfDay);
}
