import { DURATION_STEP_MIN, formatDuration, type Bounds } from '@dayline/core';
import type { Option } from '@/components/sheets/option-sheet';

/** Lists each step within `bounds`, and `storedMin`, which the API allows between two steps. */
export function listDurationOptions(
  bounds: Bounds,
  storedMin: number = bounds.min,
): Option<number>[] {
  const durationsMin = new Set([storedMin]);
  for (
    let value = bounds.min;
    value <= bounds.max;
    value += DURATION_STEP_MIN
  ) {
    durationsMin.add(value);
  }
  return [...durationsMin]
    .sort((first, second) => first - second)
    .map((value) => ({
      value,
      label: value === 0 ? 'None' : formatDuration(value),
    }));
}
