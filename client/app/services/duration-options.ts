import { DURATION_STEP_MIN, formatDuration, type Bounds } from '@dayline/core';
import { listNumberOptions } from '@/components/sheets/number-options';
import type { Option } from '@/components/sheets/option-sheet';

/** Lists each step within `bounds`, and `storedMin`. */
export function listDurationOptions(
  bounds: Bounds,
  storedMin: number = bounds.min,
): Option<number>[] {
  const durationsMin: number[] = [];
  for (
    let value = bounds.min;
    value <= bounds.max;
    value += DURATION_STEP_MIN
  ) {
    durationsMin.push(value);
  }
  return listNumberOptions(durationsMin, storedMin, (minutes) =>
    minutes === 0 ? 'None' : formatDuration(minutes),
  );
}
