import {
  findDayOff,
  formatDuration,
  formatRange,
  getShopRanges,
  getWorkingRanges,
  isWithinAnyInterval,
  listConflictCauses,
  listTimeBlocks,
  toTimestamp,
  type BookingWindow,
  type ConflictCause,
  type Formatter,
  type MinuteRange,
} from '@dayline/core';
import type { ShopSchedule } from '@/hooks/data/schedule/schedule';
import { joinWithAnd } from '@/services/join-with-and';
import {
  getOpenIntervals,
  getPlacedInterval,
  isOffered,
  type Placement,
  type PlacementRules,
} from './placement';
import { getWindowWarning } from './window-warning';

export interface Warning {
  title: string;
  message: string;
}

/** What the team has to accept to book `startAt`. */
export interface Exceptions {
  startAt: string;
  hoursWarnings: Warning[];
  isOutsideWindow: boolean;
}

type CauseDescriber = (
  placement: Placement,
  schedule: ShopSchedule,
  formatter: Formatter,
) => Warning;

const DESCRIBER_BY_CAUSE: Record<ConflictCause, CauseDescriber> = {
  day_off: describeDayOff,
  outside_hours: describeOutsideHours,
  time_block: describeTimeBlocks,
};

export function listWarnings(
  { startAt, hoursWarnings, isOutsideWindow }: Exceptions,
  bookingWindow: BookingWindow,
): Warning[] {
  return isOutsideWindow
    ? [...hoursWarnings, getWindowWarning(startAt, bookingWindow)]
    : hoursWarnings;
}

/** Words what `overrideHours` would accept for a `placement` that has no refusal. It is empty for an offered slot. */
export function listHoursWarnings(
  placement: Placement,
  rules: PlacementRules,
  formatter: Formatter,
): Warning[] {
  if (isOffered(placement, rules)) return [];
  const warnings = listConflictWarnings(placement, rules.schedule, formatter);
  return warnings.length > 0 ? warnings : [describeOffGrid(placement, rules)];
}

/** Words why the staff member does not work throughout `placement`. */
export function listConflictWarnings(
  placement: Placement,
  schedule: ShopSchedule,
  formatter: Formatter,
): Warning[] {
  return listConflictCauses(
    schedule,
    placement.staffMember.id,
    getPlacedInterval(placement),
  ).map((cause) => DESCRIBER_BY_CAUSE[cause](placement, schedule, formatter));
}

function describeOffGrid(
  { service, staffMember }: Placement,
  { settings }: PlacementRules,
): Warning {
  if (service.startTimes.length > 0) {
    return {
      title: "This isn't on the timetable",
      message: `${staffMember.displayName} doesn't usually teach ${service.name} at this time.`,
    };
  }
  return {
    title: "This isn't a usual start time",
    message: `Bookings usually start every ${formatDuration(settings.slotStepMin)}, so this may leave a short gap.`,
  };
}

function describeDayOff(
  { staffMember, startAt }: Placement,
  { daysOff }: ShopSchedule,
  formatter: Formatter,
): Warning {
  const date = formatter.getDate(startAt);
  const shopDayOff = findDayOff(daysOff, null, date);
  const dayOff = shopDayOff ?? findDayOff(daysOff, staffMember.id, date);
  return {
    title: shopDayOff
      ? 'The shop is closed for the day'
      : `${staffMember.displayName} has the day off`,
    message: dayOff?.label ?? '',
  };
}

function describeOutsideHours(
  placement: Placement,
  schedule: ShopSchedule,
  formatter: Formatter,
): Warning {
  const { staffMember, startAt } = placement;
  const { id: staffId, displayName } = staffMember;
  const date = formatter.getDate(startAt);
  // A day off has a warning of its own.
  const hours = { ...schedule, daysOff: [] };
  const shopRanges = getShopRanges(hours, date);
  const isShopOpen = isWithinAnyInterval(
    getPlacedInterval(placement),
    getOpenIntervals(hours, startAt),
  );

  function describeRanges(ranges: MinuteRange[]): string {
    const times = ranges.map((range) => formatRange(formatter, range));
    return `${joinWithAnd(times)}. ${describeEnd(placement, formatter)}`;
  }

  if (shopRanges.length === 0) {
    return {
      title: 'The shop is closed',
      message: 'It has no opening hours that day.',
    };
  }
  if (!isShopOpen) {
    return {
      title: 'This is outside opening hours',
      message: `The shop is open ${describeRanges(shopRanges)}`,
    };
  }
  const workingRanges = getWorkingRanges(hours, staffId, date);
  return {
    title: `This is outside ${displayName}'s hours`,
    message:
      workingRanges.length > 0
        ? `${displayName} works ${describeRanges(workingRanges)}`
        : `${displayName} is off all day.`,
  };
}

function describeEnd(placement: Placement, formatter: Formatter): string {
  const { endMs } = getPlacedInterval(placement);
  const time = formatter.formatTime(toTimestamp(endMs));
  return placement.terms.bufferMin > 0
    ? `With clean-up, this ends at ${time}.`
    : `This ends at ${time}.`;
}

function describeTimeBlocks(
  placement: Placement,
  { timeBlocks }: ShopSchedule,
  formatter: Formatter,
): Warning {
  const { id: staffId, displayName } = placement.staffMember;
  const interval = getPlacedInterval(placement);
  const blocks = listTimeBlocks(timeBlocks, staffId, interval);
  const names = blocks.map(({ label }) =>
    label ? `“${label}”` : 'blocked time',
  );
  const times = blocks.map(({ startAt, endAt }) =>
    formatter.formatTimeRange(startAt, endAt),
  );
  return {
    title: `This overlaps ${joinWithAnd([...new Set(names)])}`,
    message: `${displayName}'s time is blocked ${joinWithAnd(times)}.`,
  };
}
