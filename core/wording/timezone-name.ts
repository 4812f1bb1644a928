/** By timezone, since constructing one is slow. */
const nameFormats = new Map<string, Intl.DateTimeFormat>();

/** Returns a name such as "Pacific Time". For the server and the site: Hermes does not document `longGeneric`. */
export function formatTimezoneName(
  timezone: string,
  instantMs: number,
): string {
  const format =
    nameFormats.get(timezone) ??
    new Intl.DateTimeFormat('en', {
      timeZone: timezone,
      timeZoneName: 'longGeneric',
    });
  nameFormats.set(timezone, format);
  const parts = format.formatToParts(instantMs);
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timezone;
}
