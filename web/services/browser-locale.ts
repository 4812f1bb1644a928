const DEFAULT_LOCALE = 'en-US';

/** A browser can report a tag that `Intl` refuses, such as "en-US@posix" on Linux. */
export function getBrowserLocale(): string {
  try {
    return new Intl.Locale(navigator.language).toString();
  } catch {
    return DEFAULT_LOCALE;
  }
}
