/** Older Android phones know these timezones only by their former names, which every runtime still accepts. */
const FORMER_NAMES = new Map([
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

/** Returns the name to give `Intl` for `timezone`. */
export function toIntlTimezone(timezone: string): string {
  return FORMER_NAMES.get(timezone) ?? timezone;
}
