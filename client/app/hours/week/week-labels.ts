import { formatRange, type Formatter, type MinuteRange } from '@dayline/core';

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

export function formatRanges(
  formatter: Formatter,
  ranges: MinuteRange[],
): string {
  return ranges.map((range) => formatRange(formatter, range)).join(', ');
}

/** "9 AM – 1 PM, 2 PM – 6:30 PM"; empty for no ranges. */
export function formatShortRanges(
  formatter: Formatter,
  ranges: MinuteRange[],
  separator = ', ',
): string {
  return ranges
    .map(
      ({ openMin, closeMin }) =>
        `${formatter.formatShortTime(openMin)} – ${formatter.formatShortTime(closeMin)}`,
    )
    .join(separator);
}
