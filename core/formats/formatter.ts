import { getDecimalCount, toMajorUnits } from './money';
import {
  addDays,
  getUtcMidnightMs,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
} from '../time/calendar-date';
import { toWallClock } from '../time/wall-clock';

export interface FormatterOptions {
  /** The viewer's BCP 47 language tag. */
  locale: string;
  /** The viewer's clock setting; null follows `locale`. */
  uses24HourClock: boolean | null;
  /** The shop's timezone. */
  timezone: string;
}

/** The examples are for en-US. */
const DATE_STYLES = {
  /** Friday, January 8, 2027 */
  long: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  /** Friday, Jan 8 */
  heading: { weekday: 'long', month: 'short', day: 'numeric' },
  /** Fri, Jan 8 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Fri, Jan 8, 2027 */
  mediumWithYear: {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    year: 'numeric',
  },
  /** Jan 8 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 8, 2027 */
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Jan 2027 */
  shortMonth: { month: 'short', year: 'numeric' },
  /** J */
  narrowMonth: { month: 'narrow' },
  /** 2027 */
  year: { year: 'numeric' },
  /** Friday */
  weekday: { weekday: 'long' },
  /** Fri */
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

const REFERENCE_SUNDAY = '2023-01-01';

/** From the first digit to the last, in any script. */
const CLOCK_DIGITS = /\p{Nd}(.*\p{Nd})?/u;

/**
 * Words dates, times and money in the viewer's locale and the shop's timezone.
 * `Intl` only ever formats a wall-clock value as UTC; the conversion is
 * `toWallClock`'s. Formats are kept because constructing one is slow on Hermes.
 */
export class Formatter {
  private readonly options: FormatterOptions;
  private readonly timeFormat: Intl.DateTimeFormat;
  private readonly hourFormat: Intl.DateTimeFormat;
  private readonly ratingFormat: Intl.NumberFormat;
  private readonly numberFormat: Intl.NumberFormat;
  private readonly percentFormat: Intl.NumberFormat;
  private readonly dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  private readonly priceFormats = new Map<string, Intl.NumberFormat>();

  constructor(options: FormatterOptions) {
    this.options = options;
    const hourOptions: Intl.DateTimeFormatOptions = { hour: 'numeric' };
    if (options.uses24HourClock !== null) {
      hourOptions.hourCycle = options.uses24HourClock ? 'h23' : 'h12';
    }
    this.hourFormat = this.createFormat(hourOptions);
    this.timeFormat = this.createFormat({ ...hourOptions, minute: '2-digit' });
    this.ratingFormat = new Intl.NumberFormat(options.locale, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    });
    this.numberFormat = new Intl.NumberFormat(options.locale);
    this.percentFormat = new Intl.NumberFormat(options.locale, {
      style: 'percent',
    });
  }

  /** Returns the shop's date at `timestamp`. */
  getDate(timestamp: string): string {
    return toWallClock(Date.parse(timestamp), this.options.timezone).date;
  }

  formatDate(date: string, style: DateStyle): string {
    const format =
      this.dateFormats.get(style) ?? this.createFormat(DATE_STYLES[style]);
    this.dateFormats.set(style, format);
    return format.format(getUtcMidnightMs(date));
  }

  /** "Today", "Tomorrow", "Yesterday" or "Fri, Jan 8", with the year if it is not today's. */
  formatRelativeDate(date: string, today: string): string {
    if (date === today) return 'Today';
    if (date === addDays(today, 1)) return 'Tomorrow';
    if (date === addDays(today, -1)) return 'Yesterday';
    const style = isSameYear(date, today) ? 'medium' : 'mediumWithYear';
    return this.formatDate(date, style);
  }

  /** "Jan 18" or "Jan 18 – Jan 19", with years unless both dates are in today's. */
  formatDateRange(from: string, to: string, today: string): string {
    const dates = from === to ? [from] : [from, to];
    const style = dates.every((date) => isSameYear(date, today))
      ? 'short'
      : 'shortWithYear';
    return dates.map((date) => this.formatDate(date, style)).join(' – ');
  }

  /** Names `weekday`, where 0 is Sunday. */
  formatWeekday(weekday: number, style: 'weekday' | 'shortWeekday'): string {
    return this.formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
  }

  /** "9:30 AM" */
  formatMinuteOfDay(minuteOfDay: number): string {
    return this.timeFormat.format(minuteOfDay * MS_PER_MINUTE);
  }

  /** "9 AM" on a 12-hour clock, else "09:00". */
  formatHour(hour: number): string {
    const minuteOfDay = hour * MINUTES_PER_HOUR;
    const time = this.formatMinuteOfDay(minuteOfDay);
    if (splitDayPeriod(time).dayPeriod === '') return time;
    return this.hourFormat.format(minuteOfDay * MS_PER_MINUTE);
  }

  /** "9 AM", "9:30 AM" or, for the end of the day, "midnight". */
  formatShortTime(minuteOfDay: number): string {
    if (minuteOfDay === MINUTES_PER_DAY) return 'midnight';
    return minuteOfDay % MINUTES_PER_HOUR === 0
      ? this.formatHour(minuteOfDay / MINUTES_PER_HOUR)
      : this.formatMinuteOfDay(minuteOfDay);
  }

  /** "9:30 AM" */
  formatTime(timestamp: string): string {
    const wallClock = toWallClock(Date.parse(timestamp), this.options.timezone);
    return this.formatMinuteOfDay(wallClock.minuteOfDay);
  }

  /** "Today, 11:00 AM" or "Sat, Jan 16, 11:00 AM" */
  formatDateTime(timestamp: string, today: string): string {
    const date = this.formatRelativeDate(this.getDate(timestamp), today);
    return `${date}, ${this.formatTime(timestamp)}`;
  }

  /** "11:00 AM – 1:00 PM" */
  formatTimeRange(startAt: string, endAt: string): string {
    return `${this.formatTime(startAt)} – ${this.formatTime(endAt)}`;
  }

  /** "$55" or "$12.50" */
  formatPrice(priceMinor: number, currency: string): string {
    const amount = toMajorUnits(priceMinor, currency);
    const decimalCount = Number.isInteger(amount)
      ? 0
      : getDecimalCount(currency);
    const formatKey = `${currency}:${decimalCount}`;
    const format =
      this.priceFormats.get(formatKey) ??
      new Intl.NumberFormat(this.options.locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: decimalCount,
        maximumFractionDigits: decimalCount,
      });
    this.priceFormats.set(formatKey, format);
    return format.format(amount);
  }

  /** "$", or "CA$" where the viewer's own dollar is another. */
  getCurrencySymbol(currency: string): string {
    return this.formatPrice(0, currency)
      .replace(/\p{Nd}/u, '')
      .trim();
  }

  /** "4.8" or "5.0" */
  formatRating(average: number): string {
    // Hermes on iOS rounds half to even, and would write 4.25 as 4.2.
    return this.ratingFormat.format(Math.round(average * 10) / 10);
  }

  /** "1,250" */
  formatNumber(value: number): string {
    return this.numberFormat.format(value);
  }

  /** "1,250 bookings", for a count that can reach the thousands. */
  formatLargeCount(count: number, singular: string): string {
    return `${this.formatNumber(count)} ${singular}${count === 1 ? '' : 's'}`;
  }

  /** "74%" for a `rate` of 0.738. */
  formatPercent(rate: number): string {
    return this.percentFormat.format(rate);
  }

  private createFormat(
    options: Intl.DateTimeFormatOptions,
  ): Intl.DateTimeFormat {
    return new Intl.DateTimeFormat(this.options.locale, {
      ...options,
      // Day tiles and month grids are Gregorian in every locale. Hermes ignores this option.
      calendar: 'gregory',
      timeZone: 'UTC',
    });
  }
}

/** "45 min", "2 h" or "2 h 30 min" */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
  const minutes = durationMin % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "1 booking" or "3 bookings" */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export interface TimeParts {
  digits: string;
  /** "AM" or "PM" in the viewer's locale; empty on a 24-hour clock. */
  dayPeriod: string;
}

/** Splits a formatted time such as "9:30 AM", for layouts that set the parts apart. */
export function splitDayPeriod(formattedTime: string): TimeParts {
  const digits = CLOCK_DIGITS.exec(formattedTime)?.[0] ?? formattedTime;
  return { digits, dayPeriod: formattedTime.replace(digits, '').trim() };
}

export function isSameYear(firstDate: string, secondDate: string): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}
