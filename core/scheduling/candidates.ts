/** The starts of a service on one date, before anyone's hours and bookings are considered. */
import type { StartTime } from '../schemas/shop/service';
import { getWeekday } from '../time/calendar-date';
import type { Interval } from '../time/interval';
import { isInGap, toInstantMs, type ZonedDay } from '../time/timezone';
import { getOccupiedInterval } from './capacity';
import { getShopRanges, type HoursSchedule } from './working-hours';

interface CandidateInput {
  schedule: HoursSchedule;
  slotStepMin: number;
  service: { durationMin: number; bufferMin: number; startTimes: StartTime[] };
}

/** A start, as the interval that a new booking would occupy. */
export interface Candidate extends Interval {
  /** Whose class starts then; null on the grid, which is everyone's. */
  teacherIds: string[] | null;
}

interface DayStart extends Pick<Candidate, 'teacherIds'> {
  startMin: number;
}

/** Lists the service's `startTimes` on `day` or, if it has none on any weekday, the shop's grid. Earliest first. */
export function listCandidates(
  input: CandidateInput,
  day: ZonedDay,
): Candidate[] {
  const { service } = input;
  const starts =
    service.startTimes.length > 0
      ? listClassStarts(service.startTimes, day.date)
      : listGridStarts(input, day.date);
  return starts
    .filter(({ startMin }) => !isInGap(day, startMin))
    .map(({ startMin, teacherIds }) => {
      const { startMs, endMs } = getOccupiedInterval(
        toInstantMs(day, startMin),
        service,
      );
      return { startMs, endMs, teacherIds };
    });
}

function listGridStarts(
  { schedule, slotStepMin }: CandidateInput,
  date: string,
): DayStart[] {
  const starts: DayStart[] = [];
  for (const { openMin, closeMin } of getShopRanges(schedule, date)) {
    for (let startMin = openMin; startMin < closeMin; startMin += slotStepMin) {
      starts.push({ startMin, teacherIds: null });
    }
  }
  return starts;
}

function listClassStarts(startTimes: StartTime[], date: string): DayStart[] {
  const weekday = getWeekday(date);
  const dayTimes = startTimes.filter((time) => time.weekday === weekday);
  return [...new Set(dayTimes.map(({ startMin }) => startMin))]
    .sort((first, second) => first - second)
    .map((startMin) => ({
      startMin,
      teacherIds: dayTimes
        .filter((time) => time.startMin === startMin)
        .map(({ staffId }) => staffId),
    }));
}
