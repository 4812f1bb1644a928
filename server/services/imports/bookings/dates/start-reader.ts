import {
  getUtcMidnightMs,
  isInGap,
  MAX_DATE,
  MIN_DATE,
  MS_PER_MINUTE,
  resolveZonedDay,
  toInstantMs,
  type DateOrder,
} from '@dayline/core';
import { getText, RowError, visitInBatches, type ImportRow } from '../../rows';
import type { FileDate } from './date-order';
import { parseDateText } from './date-text';
import { getStartText, type StartText } from './start-text';
import { parseTimeText, type TimeReading } from './time-text';

/** Each distinct date and time of a file, parsed once, since date-fns is slow and rows repeat them. */
export interface ParsedStarts {
  dateByText: Map<string, FileDate>;
  timeByText: Map<string, TimeReading | null>;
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
    if (!timeByText.has(timeText)) {
      timeByText.set(timeText, parseTimeText(timeText));
    }
  });
  return { dateByText, timeByText };
}

/** Returns the instant at which `row` starts, or skips the row. */
export function readStartMs(
  row: ImportRow,
  { dateByText, timeByText, dateOrder, timezone }: StartOptions,
): number {
  const { dateText, timeText } = readStartText(row);
  if (!dateText) throw new RowError('missing_value', 'date');
  const date = dateByText.get(dateText)?.readings[dateOrder];
  if (!date || date < MIN_DATE || date > MAX_DATE) {
    throw new RowError('invalid_value', 'date', dateText);
  }
  if (!timeText) throw new RowError('missing_value', 'time');
  const time = timeByText.get(timeText);
  const startMs = time ? toStartMs(date, time, timezone) : null;
  if (startMs === null) throw new RowError('invalid_value', 'time', timeText);
  return startMs;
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
