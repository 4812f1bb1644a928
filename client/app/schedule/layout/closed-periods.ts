import {
  findDayOff,
  getShopRanges,
  getWorkingRanges,
  MINUTES_PER_DAY,
  type Formatter,
  type Schedule,
} from '@dayline/core';
import type { ColumnStaff } from './columns';

interface ClosedPeriodInput {
  schedule: Schedule;
  member: ColumnStaff;
  date: string;
  formatter: Formatter;
}

/** Wall-clock minutes since midnight. */
interface ClosedPeriod {
  startMin: number;
  endMin: number;
  label: string;
}

const WHOLE_DAY = { startMin: 0, endMin: MINUTES_PER_DAY };

/** Lists the parts of `date` in which `member` does not work, earliest first. */
export function listClosedPeriods({
  schedule,
  member,
  date,
  formatter,
}: ClosedPeriodInput): ClosedPeriod[] {
  const lastShopRange = getShopRanges(schedule, date).at(-1);
  if (!lastShopRange) return [{ ...WHOLE_DAY, label: 'Closed' }];
  if (!member.active) return [{ ...WHOLE_DAY, label: 'Unavailable' }];

  const ranges = getWorkingRanges(schedule, member.id, date);
  const lastRange = ranges.at(-1);
  if (!lastRange) {
    const dayOff = findDayOff(schedule.daysOff, member.id, date);
    return [{ ...WHOLE_DAY, label: dayOff ? 'Day off' : 'Not working' }];
  }

  const periodsBeforeRanges = ranges.map(({ openMin }, index) => ({
    startMin: ranges[index - 1]?.closeMin ?? 0,
    endMin: openMin,
    label:
      index === 0 ? `Starts at ${formatter.formatShortTime(openMin)}` : 'Break',
  }));
  const lastPeriod = {
    startMin: lastRange.closeMin,
    endMin: MINUTES_PER_DAY,
    label:
      lastRange.closeMin < lastShopRange.closeMin
        ? `Off from ${formatter.formatShortTime(lastRange.closeMin)}`
        : 'Closed',
  };
  return [...periodsBeforeRanges, lastPeriod].filter(
    ({ startMin, endMin }) => startMin < endMin,
  );
}
