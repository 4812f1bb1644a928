import { MINUTES_PER_HOUR, type Formatter } from '@dayline/core';
import type { ComparedInsights } from '../period/use-period-insights';
import {
  compareRates,
  compareTotals,
  formatRate,
  type Change,
  type Direction,
} from './changes';

interface ComparedValue {
  /** Null for a rate whose divisor is 0. */
  value: string | null;
  previousValue: string | null;
  change: Change | null;
}

export interface KeyFigure extends ComparedValue {
  label: string;
  definition: string;
  /** The counts from which `value` is computed. */
  breakdown: string;
}

export function listKeyFigures(
  { current, previous }: ComparedInsights,
  formatter: Formatter,
): KeyFigure[] {
  function describeRate(
    key: 'filledRate' | 'returningRate' | 'noShowRate',
    favorableDirection: Direction,
  ): ComparedValue {
    const rate = current[key];
    // A period with no booking has a `filledRate` of 0, which is no baseline.
    const previousRate = previous.bookingCount > 0 ? previous[key] : null;
    return {
      value: rate === null ? null : formatRate(rate, formatter),
      previousValue:
        previousRate === null ? null : formatRate(previousRate, formatter),
      change: compareRates(rate, previousRate, favorableDirection),
    };
  }

  function describeFraction(part: number, total: number, noun: string): string {
    return `${formatter.formatNumber(part)} of ${formatter.formatLargeCount(total, noun)}`;
  }

  const { bookingCount, completedCount, noShowCount } = current;
  return [
    {
      label: 'Bookings',
      definition:
        'Every booking that has started and was not cancelled or declined.',
      breakdown: `${formatter.formatNumber(completedCount)} completed`,
      value: formatter.formatNumber(bookingCount),
      previousValue: formatter.formatNumber(previous.bookingCount),
      change: compareTotals(bookingCount, previous.bookingCount, formatter),
    },
    {
      label: 'Time filled',
      definition:
        "How much of your team's time was booked, going by their current working hours. Clean-up time counts, and no-shows don't.",
      breakdown: describeFraction(
        toHours(current.filledMin),
        toHours(current.workingMin),
        'hour',
      ),
      ...describeRate('filledRate', 'up'),
    },
    {
      label: 'Returning',
      definition:
        'How many of the customers who came in had also visited on an earlier day. Only visits marked completed in Dayline count.',
      breakdown: describeFraction(
        current.returningCount,
        current.customerCount,
        'customer',
      ),
      ...describeRate('returningRate', 'up'),
    },
    {
      label: 'No-shows',
      definition:
        "How often a customer didn't come, out of the bookings you marked completed or no-show. Lower is better.",
      breakdown: describeFraction(
        noShowCount,
        noShowCount + completedCount,
        'booking',
      ),
      ...describeRate('noShowRate', 'down'),
    },
  ];
}

/** Rounds to one decimal. */
function toHours(durationMin: number): number {
  return Math.round((10 * durationMin) / MINUTES_PER_HOUR) / 10;
}
