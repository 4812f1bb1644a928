/** The defaults of the editor, and what its values would mean once saved. */
import {
  findDateHours,
  getShopRanges,
  getWorkingRanges,
  intersectRanges,
  MINUTES_PER_DAY,
  type DateHours,
  type HoursSchedule,
  type MinuteRange,
} from '@dayline/core';
import type { StoredHoursSchedule } from '@/hooks/data/schedule/hours';
import { isWithinRanges, proposeDay, selectWeek } from '../week/week-ranges';

export type DateHoursKey = Pick<DateHours, 'staffId' | 'date'>;

/** Returns the hours of `staffId`, or of the shop for null, without their own hours for `date` and without days off. */
export function getUsualRanges(
  schedule: HoursSchedule,
  { staffId, date }: DateHoursKey,
): MinuteRange[] {
  const usualSchedule = {
    ...omitDateHours(schedule, { staffId, date }),
    daysOff: [],
  };
  return staffId === null
    ? getShopRanges(usualSchedule, date)
    : getWorkingRanges(usualSchedule, staffId, date);
}

/** Proposes the stored hours, else the usual ones, else the shop's, else those of its first open weekday. */
export function proposeRanges(
  schedule: StoredHoursSchedule,
  key: DateHoursKey,
): MinuteRange[] {
  const candidates = [
    findDateHours(schedule.dateHours, key.staffId, key.date)?.ranges ?? [],
    getUsualRanges(schedule, key),
    getShopRanges(schedule, key.date),
  ];
  const ranges =
    candidates.find(({ length }) => length > 0) ??
    proposeDay(selectWeek(schedule.hours, null));
  return ranges.map(({ openMin, closeMin }) => ({ openMin, closeMin }));
}

/**
 * Proposes who of `staffIds` works all of the shop's hours on `date`: those who
 * usually work its whole day, so that nobody's part-time hours grow unasked. On
 * a closed weekday, those who follow the shop's week, or the only person there is.
 */
export function proposeWorkingStaffIds(
  schedule: HoursSchedule,
  staffIds: string[],
  date: string,
): string[] {
  const followsShop = (id: string): boolean =>
    !schedule.hours.some(({ staffId }) => staffId === id);
  const stored = findDateHours(schedule.dateHours, null, date);
  if (stored) {
    return staffIds.filter(
      (id) => stored.workingStaffIds?.includes(id) ?? followsShop(id),
    );
  }
  if (staffIds.length === 1) return staffIds;

  const shopRanges = getUsualRanges(schedule, { staffId: null, date });
  if (shopRanges.length === 0) return staffIds.filter(followsShop);
  return staffIds.filter((staffId) =>
    isWithinRanges(shopRanges, getUsualRanges(schedule, { staffId, date })),
  );
}

/** Returns `schedule` as if `draft` were saved and no day off closed the shop. */
export function applyDraft(
  schedule: HoursSchedule,
  draft: DateHours,
): HoursSchedule {
  return {
    ...schedule,
    dateHours: [...omitDateHours(schedule, draft).dateHours, draft],
    daysOff: schedule.daysOff.filter(({ staffId }) => staffId !== null),
  };
}

/** Lists the parts of the shop's hours on `date` in which none of `staffIds` works. */
export function listUnstaffedRanges(
  schedule: HoursSchedule,
  staffIds: string[],
  date: string,
): MinuteRange[] {
  return staffIds
    .flatMap((staffId) => getWorkingRanges(schedule, staffId, date))
    .reduce(subtractRange, getShopRanges(schedule, date));
}

function subtractRange(ranges: MinuteRange[], gap: MinuteRange): MinuteRange[] {
  return intersectRanges(ranges, [
    { openMin: 0, closeMin: gap.openMin },
    { openMin: gap.closeMin, closeMin: MINUTES_PER_DAY },
  ]);
}

function omitDateHours(
  schedule: HoursSchedule,
  { staffId, date }: DateHoursKey,
): HoursSchedule {
  const dateHours = schedule.dateHours.filter(
    (row) => row.staffId !== staffId || row.date !== date,
  );
  return { ...schedule, dateHours };
}
