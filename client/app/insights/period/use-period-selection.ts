import { useState } from 'react';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useRuntime } from '@/hooks/use-runtime';
import { playSelectionHaptic } from '@/services/haptics';
import {
  getElapsedRange,
  getPeriod,
  isInProgress,
  shiftPeriod,
  type Period,
  type PeriodUnit,
} from './periods';
import { usePeriodInsights } from './use-period-insights';

const SKELETON_DELAY_MS = 400;

export interface PeriodSelection {
  /**
   * Follows the selection once its figures have loaded or `SKELETON_DELAY_MS`
   * has passed, so that a fast response shows no skeleton.
   */
  shownPeriod: Period;
  hasPrevious: boolean;
  hasNext: boolean;
  selectUnit: (unit: PeriodUnit) => void;
  selectPrevious: () => void;
  selectNext: () => void;
}

/** Starts on the current week, and steps between the shop's first booking and `today`. */
export function usePeriodSelection(today: string): PeriodSelection {
  const { firstWeekday } = useRuntime().locale;
  const [period, setPeriod] = useState(getPeriod('week', today, firstWeekday));
  const { data } = usePeriodInsights(period, today);

  const [shownPeriod, setShownPeriod] = useState(period);
  const hasTimedOut = useDebouncedValue(period, SKELETON_DELAY_MS) === period;
  if (shownPeriod !== period && (data || hasTimedOut)) setShownPeriod(period);

  // Kept in state, so that stepping also works from a period that has not loaded.
  const [firstBookingDate, setFirstBookingDate] = useState<string | null>(null);
  if (data && data.current.firstBookingDate !== firstBookingDate) {
    setFirstBookingDate(data.current.firstBookingDate);
  }

  function canStep(origin: Period, offset: -1 | 1): boolean {
    if (offset === 1) return !isInProgress(origin, today);
    return firstBookingDate !== null && firstBookingDate < origin.from;
  }

  function selectPeriod(nextPeriod: Period): void {
    playSelectionHaptic();
    setPeriod(nextPeriod);
  }

  function stepPeriod(offset: -1 | 1): void {
    // The controls reflect `shownPeriod`, so repeated presses could pass a bound.
    if (canStep(period, offset)) selectPeriod(shiftPeriod(period, offset));
  }

  const lastDate = getElapsedRange(period, today).to;
  return {
    shownPeriod,
    hasPrevious: canStep(shownPeriod, -1),
    hasNext: canStep(shownPeriod, 1),
    selectUnit: (unit) => selectPeriod(getPeriod(unit, lastDate, firstWeekday)),
    selectPrevious: () => stepPeriod(-1),
    selectNext: () => stepPeriod(1),
  };
}
