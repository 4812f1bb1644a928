import type { BookingImportResult, DateOrder } from '@dayline/core';
import type { DateReadings } from './date-text';

type AmbiguousDate = NonNullable<BookingImportResult['ambiguousDate']>;

export interface FileDate {
  /** Of the first row that has `text`. */
  rowNumber: number;
  text: string;
  readings: DateReadings;
}

interface FileDateOrder {
  dateOrder: DateOrder;
  /** Unless it is null, the user must choose the order. */
  ambiguousDate: AmbiguousDate | null;
}

/** Finds the order that most of `dates` show. It settles those with two readings only if none shows the other order. */
export function resolveDateOrder(dates: FileDate[]): FileDateOrder {
  const dayFirstCount = dates.filter(
    ({ readings }) => readings.day_first && !readings.month_first,
  ).length;
  const monthFirstCount = dates.filter(
    ({ readings }) => readings.month_first && !readings.day_first,
  ).length;
  const showsOneOrder = (dayFirstCount === 0) !== (monthFirstCount === 0);
  return {
    dateOrder: dayFirstCount >= monthFirstCount ? 'day_first' : 'month_first',
    ambiguousDate: showsOneOrder ? null : findAmbiguousDate(dates),
  };
}

function findAmbiguousDate(dates: FileDate[]): AmbiguousDate | null {
  for (const { rowNumber, text, readings } of dates) {
    const { day_first: dayFirst, month_first: monthFirst } = readings;
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      return { rowNumber, text, dayFirst, monthFirst };
    }
  }
  return null;
}
