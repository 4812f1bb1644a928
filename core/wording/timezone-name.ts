/** Returns a name such as "Pacific Time". For the server and the site: Hermes does not document `longGeneric`. */
export function formatTimezoneName(
  timezone: string,
  instantMs: number,
): string {
  const parts = new Intl.DateTimeFormat('en', {
    timeZone: timezone,
    timeZoneName: 'longGeneric',
  }).formatToParts(instantMs);
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timezone;
}
