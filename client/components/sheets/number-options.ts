import type { Option } from './option-sheet';

/** Lists `presets` in ascending order, with `storedValue`, which the API allows between two of them. */
export function listNumberOptions(
  presets: number[],
  storedValue: number,
  formatLabel: (value: number) => string,
): Option<number>[] {
  return [...new Set([...presets, storedValue])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatLabel(value) }));
}
