import {
  MINUTES_PER_DAY,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '../time/calendar-date';

export interface BookingWindow {
  nowMs: number;
  leadTimeMin: number;
  advanceDays: number;
}

/** Where a start lies relative to the times that a customer may book. */
export type WindowPosition = 'past' | 'too_soon' | 'inside' | 'too_far';

export function getWindowPosition(
  startMs: number,
  { nowMs, leadTimeMin, advanceDays }: BookingWindow,
): WindowPosition {
  if (startMs < nowMs) return 'past';
  if (startMs < nowMs + leadTimeMin * MS_PER_MINUTE) return 'too_soon';
  if (startMs > nowMs + advanceDays * MS_PER_DAY) return 'too_far';
  return 'inside';
}

export function isOutsideWindow(
  startMs: number,
  bookingWindow: BookingWindow,
): boolean {
  return getWindowPosition(startMs, bookingWindow) !== 'inside';
}

/** Tells whether the lead time reaches the end of the window, so that customers can book nothing. */
export function isWindowEmpty({
  leadTimeMin,
  advanceDays,
}: Omit<BookingWindow, 'nowMs'>): boolean {
  return leadTimeMin >= advanceDays * MINUTES_PER_DAY;
}
