import { Formatter } from '@dayline/core';
import { useMemo } from 'react';

/** Formats in the browser's locale and a shop's `timezone`. */
export function useFormatter(timezone: string): Formatter {
  return useMemo(
    () =>
      new Formatter({
        locale: navigator.language,
        uses24HourClock: null,
        timezone,
      }),
    [timezone],
  );
}
