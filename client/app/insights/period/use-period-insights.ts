import type { Insights } from '@dayline/core';
import { useInsights } from '@/hooks/data/customers/insights';
import { combineQueries, type Loadable } from '@/hooks/data/loadable';
import { getComparisonQuery, getPeriodQuery, type Period } from './periods';

export interface ComparedInsights {
  current: Insights;
  previous: Insights;
}

export function usePeriodInsights(
  period: Period,
  today: string,
): Loadable<ComparedInsights> {
  return combineQueries({
    current: useInsights(getPeriodQuery(period, today)),
    previous: useInsights(getComparisonQuery(period, today)),
  });
}
