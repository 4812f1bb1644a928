import { Formatter } from '@dayline/core';
import { useMemo } from 'react';
import { getBrowserLocale } from '@/services/browser-locale';

/** Formats in the browser's locale and a shop's `timezone`. */
export function useFormatter(timezone: string): Formatter {
  return useMemo(
    () =>
      new Formatter({
        locale: getBrowserLocale(),
        uses24HourClock: null,
        timezone,
      }),
    [timezone],
  );
}
