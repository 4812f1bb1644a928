import { formatCount, type Formatter } from '@dayline/core';
import type { Tone } from '@/theme';

export interface Change {
  /** "↑ 4 pts" */
  text: string;
  /** "up 4 points" */
  accessibilityLabel: string;
  tone: Tone;
}

export type Direction = 'up' | 'down';

const ARROW_BY_DIRECTION: Record<Direction, string> = { up: '↑', down: '↓' };

const NO_CHANGE: Change = {
  text: 'No change',
  accessibilityLabel: 'no change',
  tone: 'neutral',
};

/** "74%", or "<1%" where rounding would hide a rate above 0. */
export function formatRate(rate: number, formatter: Formatter): string {
  const percentage = toPercentage(rate);
  if (percentage === 0 && rate > 0) return `<${formatter.formatPercent(0.01)}`;
  return formatter.formatPercent(percentage / 100);
}

/** Returns the change in percent, or null if `previous` is 0. */
export function compareTotals(
  current: number,
  previous: number,
  formatter: Formatter,
): Change | null {
  if (previous === 0) return null;
  if (current === previous) return NO_CHANGE;
  const direction = current > previous ? 'up' : 'down';
  const size = formatRate(Math.abs(current - previous) / previous, formatter);
  return {
    text: `${ARROW_BY_DIRECTION[direction]} ${size}`,
    accessibilityLabel: `${direction} ${size}`,
    tone: direction === 'up' ? 'primary' : 'danger',
  };
}

/** Returns the change in points between the rates as displayed, or null if either is null. */
export function compareRates(
  current: number | null,
  previous: number | null,
  favorableDirection: Direction,
): Change | null {
  if (current === null || previous === null) return null;
  const pointCount = Math.abs(toPercentage(current) - toPercentage(previous));
  if (pointCount === 0) return NO_CHANGE;
  const direction = current > previous ? 'up' : 'down';
  return {
    text: `${ARROW_BY_DIRECTION[direction]} ${formatCount(pointCount, 'pt')}`,
    accessibilityLabel: `${direction} ${formatCount(pointCount, 'point')}`,
    tone: direction === favorableDirection ? 'primary' : 'danger',
  };
}

function toPercentage(rate: number): number {
  return Math.round(rate * 100);
}
