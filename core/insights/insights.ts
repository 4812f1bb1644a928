import { isActiveStatus } from '../booking-status';
import type { Insights, RankedRevenue } from '../schemas/customers/insights';
import {
  getUtcDate,
  getUtcMidnightMs,
  listDates,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '../time/calendar-date';
import { createWallClockConverter } from '../time/wall-clock-converter';
import { countBusyHours } from './busy-hours';
import { measureFilledTime } from './filled-time';
import type { InsightsInput, NamedEntity, PricedBooking } from './input';

type Revenue = Pick<Insights, 'revenueMinor' | 'completedCount'>;

const NO_REVENUE: Revenue = { revenueMinor: 0, completedCount: 0 };

export function computeInsights(input: InsightsInput): Insights {
  const { from, to, range, nowMs, schedule, services, staff, visitSpans } =
    input;
  const bookings = unmarkBookingsInProgress(input);
  const toWallClockMs = createWallClockConverter(schedule.timezone);
  const getMidnightMs = (instantMs: number): number =>
    Math.floor(toWallClockMs(instantMs) / MS_PER_DAY) * MS_PER_DAY;

  const visits = bookings.filter(({ status }) => status === 'completed');
  const noShows = bookings.filter(({ status }) => status === 'no_show');
  const unmarkedBookings = bookings.filter(
    (booking) =>
      isActiveStatus(booking.status) &&
      getEndMs(booking) <= (range.markedByMs ?? nowMs),
  );
  const returningSpans = visitSpans.filter(
    ([firstMs, lastMs]) => getMidnightMs(firstMs) < getMidnightMs(lastMs),
  );
  const { workingMin, filledMin } = measureFilledTime({ ...input, bookings });
  const revenueByMidnight = sumRevenue(visits, ({ startMs }) =>
    getMidnightMs(startMs),
  );
  const firstStartMs = Math.min(...staff.map((member) => member.firstStartMs));

  return {
    revenueMinor: visits.reduce((sum, { priceMinor }) => sum + priceMinor, 0),
    completedCount: visits.length,
    bookingCount: bookings.length,
    unmarkedCount: unmarkedBookings.length,
    noShowCount: noShows.length,
    noShowRate: getRate(noShows.length, noShows.length + visits.length),
    workingMin,
    filledMin,
    filledRate: getRate(filledMin, workingMin),
    customerCount: visitSpans.length,
    returningCount: returningSpans.length,
    returningRate: getRate(returningSpans.length, visitSpans.length),
    days: listDates(from, to).map((date) => ({
      date,
      ...(revenueByMidnight.get(getUtcMidnightMs(date)) ?? NO_REVENUE),
    })),
    services: rankByRevenue(
      services,
      sumRevenue(visits, ({ serviceId }) => serviceId),
    ),
    staff: rankByRevenue(
      staff,
      sumRevenue(visits, ({ staffId }) => staffId),
    ),
    busyHours: countBusyHours(bookings, toWallClockMs),
    firstBookingDate:
      staff.length > 0 ? getUtcDate(toWallClockMs(firstStartMs)) : null,
  };
}

function unmarkBookingsInProgress({
  bookings,
  range: { markedByMs = Infinity },
}: InsightsInput): PricedBooking[] {
  return bookings.map((booking) =>
    getEndMs(booking) > markedByMs
      ? { ...booking, status: 'confirmed' }
      : booking,
  );
}

function getEndMs({ startMs, durationMin }: PricedBooking): number {
  return startMs + durationMin * MS_PER_MINUTE;
}

function getRate(part: number, whole: number): number | null {
  return whole === 0 ? null : part / whole;
}

function sumRevenue<Key>(
  visits: PricedBooking[],
  getKey: (visit: PricedBooking) => Key,
): Map<Key, Revenue> {
  const revenueByKey = new Map<Key, Revenue>();
  for (const visit of visits) {
    const key = getKey(visit);
    const revenue = revenueByKey.get(key) ?? NO_REVENUE;
    revenueByKey.set(key, {
      revenueMinor: revenue.revenueMinor + visit.priceMinor,
      completedCount: revenue.completedCount + 1,
    });
  }
  return revenueByKey;
}

function rankByRevenue(
  entities: NamedEntity[],
  revenueById: Map<string, Revenue>,
): RankedRevenue[] {
  return entities
    .flatMap(({ id, name }) => {
      const revenue = revenueById.get(id);
      return revenue ? { id, name, ...revenue } : [];
    })
    .sort(
      (first, second) =>
        second.revenueMinor - first.revenueMinor ||
        second.completedCount - first.completedCount,
    );
}
