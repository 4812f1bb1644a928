import type { Insights } from '@dayline/core';
import { useInsights } from '@/hooks/data/insights';
import { combineQueries, type Loadable } from '@/hooks/data/loadable';
import { getComparisonRange, getElapsedRange, type Period } from './periods';

export interface ComparedInsights {
  current: Insights;
  previous: Insights;
}

export function usePeriodInsights(
  period: Period,
  today: string,
): Loadable<ComparedInsights> {
  return combineQueries({
    current: useInsights(getElapsedRange(period, today)),
    previous: useInsights(getComparisonRange(period, today)),
  });
}
