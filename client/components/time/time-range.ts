import { MINUTES_PER_DAY, type MinuteRange } from '@dayline/core';

export interface TimeRangeLabels {
  openTime: string;
  closeTime: string;
}

/** Converts a picked `minuteOfDay` to the value of `field`: midnight as `closeMin` is the end of the day. */
export function toRangeTime(
  field: keyof MinuteRange,
  minuteOfDay: number,
): number {
  return field === 'closeMin' && minuteOfDay === 0
    ? MINUTES_PER_DAY
    : minuteOfDay;
}
