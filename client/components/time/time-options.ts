import {
  formatCount,
  MINUTES_PER_HOUR,
  splitDayPeriod,
  type Formatter,
} from '@dayline/core';

const HOURS_PER_DAY = 24;
const HOURS_PER_PERIOD = 12;
const MINUTES_PER_PERIOD = HOURS_PER_PERIOD * MINUTES_PER_HOUR;
const MINUTE_STEP = 5;

/** Locales with more than two day periods call these hours morning and afternoon. */
const PERIOD_SAMPLE_HOURS = [9, 15];

export interface TimeOption {
  /** The time that results from choosing this option. */
  minuteOfDay: number;
  label: string;
  accessibilityLabel?: string;
}

/** Lists `minuteOfDay` before and after noon. Empty on a 24-hour clock. */
export function listPeriodOptions(
  formatter: Formatter,
  minuteOfDay: number,
): TimeOption[] {
  return listPeriodNames(formatter).map((label, index) => ({
    minuteOfDay:
      index * MINUTES_PER_PERIOD + (minuteOfDay % MINUTES_PER_PERIOD),
    label,
  }));
}

/** Lists `minuteOfDay` in each hour of its day period, or of the day on a 24-hour clock. */
export function listHourOptions(
  formatter: Formatter,
  minuteOfDay: number,
): TimeOption[] {
  const hasPeriods = listPeriodNames(formatter).length > 0;
  const options = Array.from({ length: HOURS_PER_DAY }, (_, hour) => ({
    minuteOfDay: hour * MINUTES_PER_HOUR + (minuteOfDay % MINUTES_PER_HOUR),
    label: hasPeriods
      ? String(hour % HOURS_PER_PERIOD || HOURS_PER_PERIOD)
      : padDigits(hour),
    accessibilityLabel: formatter.formatHour(hour),
  }));
  if (!hasPeriods) return options;
  return minuteOfDay < MINUTES_PER_PERIOD
    ? options.slice(0, HOURS_PER_PERIOD)
    : options.slice(HOURS_PER_PERIOD);
}

/** Lists the 5-minute steps of the hour that contains `minuteOfDay`. */
export function listMinuteOptions(minuteOfDay: number): TimeOption[] {
  const hourStartMin = minuteOfDay - (minuteOfDay % MINUTES_PER_HOUR);
  return Array.from({ length: MINUTES_PER_HOUR / MINUTE_STEP }, (_, index) => {
    const minute = index * MINUTE_STEP;
    return {
      minuteOfDay: hourStartMin + minute,
      label: `:${padDigits(minute)}`,
      accessibilityLabel: formatCount(minute, 'minute'),
    };
  });
}

function listPeriodNames(formatter: Formatter): string[] {
  return PERIOD_SAMPLE_HOURS.map(
    (hour) =>
      splitDayPeriod(formatter.formatMinuteOfDay(hour * MINUTES_PER_HOUR))
        .dayPeriod,
  ).filter((name) => name !== '');
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}
