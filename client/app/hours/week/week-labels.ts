import {
  MINUTES_PER_DAY,
  type Formatter,
  type MinuteRange,
} from '@dayline/core';

/** The words that differ between a shop's week and a person's. */
export interface WeekLabels {
  openTime: string;
  closeTime: string;
  closedDay: string;
  applyToAll: string;
}

export const SHOP_WEEK_LABELS: WeekLabels = {
  openTime: 'Opens',
  closeTime: 'Closes',
  closedDay: 'Closed',
  applyToAll: 'Apply to all open days',
};

export const PERSONAL_WEEK_LABELS: WeekLabels = {
  openTime: 'Starts',
  closeTime: 'Ends',
  closedDay: 'Not working',
  applyToAll: 'Apply to all working days',
};

/** Names the end of the day, which a clock shows the same as its start. */
export function formatRangeTime(
  formatter: Formatter,
  minuteOfDay: number,
): string {
  return minuteOfDay === MINUTES_PER_DAY
    ? 'Midnight'
    : formatter.formatMinuteOfDay(minuteOfDay);
}

/** "9:00 AM – 6:00 PM" */
export function formatRange(formatter: Formatter, range: MinuteRange): string {
  return `${formatRangeTime(formatter, range.openMin)} – ${formatRangeTime(formatter, range.closeMin)}`;
}

export function formatRanges(
  formatter: Formatter,
  ranges: MinuteRange[],
): string {
  return ranges.map((range) => formatRange(formatter, range)).join(', ');
}
