import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';

/** Finds the record of an IANA name or of one of its aliases, such as Asia/Calcutta. */
export function findTimezoneRecord(timezone: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find(({ name }) => name === timezone) ??
    rawTimeZones.find(({ group }) => group.includes(timezone))
  );
}

/** Returns a name such as "Pacific Time". */
export function getTimezoneName(timezone: string): string {
  return findTimezoneRecord(timezone)?.alternativeName ?? timezone;
}

export function isSameTimezone(first: string, second: string): boolean {
  return (
    first === second ||
    (findTimezoneRecord(first)?.group.includes(second) ?? false)
  );
}
