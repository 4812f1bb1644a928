import { formatTimezoneName } from '@dayline/core';

/** Names a shop's `timezone`. Returns null if the browser is in it. */
export function getForeignTimezoneName(timezone: string): string | null {
  const { timeZone: browserTimezone } = Intl.DateTimeFormat().resolvedOptions();
  return timezone === browserTimezone
    ? null
    : formatTimezoneName(timezone, Date.now());
}
