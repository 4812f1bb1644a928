import {
  getWeek,
  type CustomerBooking,
  type SlotDatesQuery,
  type SlotDay,
} from '@dayline/core';
import {
  useFirstFreeDate,
  useSlots,
  type SlotSource,
} from '@/hooks/data/slots';
import { useNow } from '@/hooks/use-now';
import {
  getBookableDates,
  isSelectableDate,
  type BookableDates,
} from './bookable-dates';

export interface SlotSelection {
  /** Null for the first date that has a free time. */
  date: string | null;
  startAt: string | null;
}

export interface SlotPickerState extends BookableDates {
  source: SlotSource;
  timezone: string;
  /** Null until the first free date is known. */
  date: string | null;
  week: SlotDatesQuery;
  /** Empty until the slots of `week` have loaded. */
  weekDays: SlotDay[];
  /** Whether the service has fixed class times. False until the slots of `week` have loaded. */
  isTimetabled: boolean;
  dayQuery: {
    data: SlotDay | undefined;
    error: Error | null;
    refetch: () => Promise<unknown>;
  };
  /** Null unless the loaded slots offer the selected start. */
  startAt: string | null;
  /** The seats left at `startAt`. */
  seatCount: number | null;
  /** The teacher at `startAt`, for a service with fixed class times. */
  teacherName: string | null;
  /** Whether a start is selected that the loaded slots do not offer. */
  isStartLost: boolean;
}

/** Loads what `SlotPicker` shows for `selection`. */
export function useSlotPicker(
  source: SlotSource,
  {
    shop: { timezone },
    bookingSettings,
  }: Pick<CustomerBooking, 'shop' | 'bookingSettings'>,
  selection: SlotSelection,
): SlotPickerState {
  const { nowMs } = useNow(timezone);
  const dates = getBookableDates({ ...bookingSettings, nowMs }, timezone);
  const { today, lastDate } = dates;

  const hasDate =
    selection.date !== null && isSelectableDate(selection.date, dates);
  const freeDateQuery = useFirstFreeDate(
    source,
    { from: today, to: lastDate },
    { enabled: !hasDate },
  );
  const defaultDate =
    freeDateQuery.data === undefined ? null : (freeDateQuery.data ?? today);
  const date = hasDate ? selection.date : defaultDate;

  const week = getWeek(date ?? today, today);
  const weekQuery = useSlots(source, week);
  const weekDays = weekQuery.data?.days ?? [];
  const day = weekDays.find((weekDay) => weekDay.date === date);
  const slot = day?.slots.find(({ startAt }) => startAt === selection.startAt);
  const { error, refetch } = date ? weekQuery : freeDateQuery;

  return {
    ...dates,
    source,
    timezone,
    date,
    week,
    weekDays,
    isTimetabled: weekDays.some(({ hasClass }) => hasClass !== undefined),
    dayQuery: { data: day, error, refetch },
    startAt: slot?.startAt ?? null,
    seatCount: slot?.availableSeats ?? null,
    teacherName: slot?.teacherName ?? null,
    isStartLost: Boolean(selection.startAt && day && !slot),
  };
}
