import {
  getUtcMidnightMs,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toTimestamp,
} from '@dayline/core';

/** A spreadsheet counts days from this date, and a time is a fraction of a day. */
const EPOCH_MS = getUtcMidnightMs('1899-12-30');
const SERIAL_NUMBER = /^(?:\d{5}(?:[.,]\d+)?|0[.,]\d+)$/;

const STEP_MS = 5 * MS_PER_MINUTE;
const MAX_ERROR_MS = 1000;

/**
 * Writes out a date or time cell that has lost its format: "46418.375" becomes
 * "2027-01-31 09:00", and "0.375" becomes "09:00". Any other `text` is returned as
 * it is, and so is a fraction off `STEP_MS`, such as the rounded "0.38".
 */
export function expandSerialNumber(text: string): string {
  if (!SERIAL_NUMBER.test(text)) return text;
  const exactMs = Number(text.replace(',', '.')) * MS_PER_DAY;
  const roundedMs = Math.round(exactMs / STEP_MS) * STEP_MS;
  if (Math.abs(exactMs - roundedMs) > MAX_ERROR_MS) return text;

  const timestamp = toTimestamp(EPOCH_MS + roundedMs);
  const time = timestamp.slice(11, 16);
  return exactMs < MS_PER_DAY ? time : `${timestamp.slice(0, 10)} ${time}`;
}
