import {
  computeInsights,
  getDateInterval,
  type Insights,
  type InsightsQuery,
} from '@dayline/core';
import {
  selectBookedStaff,
  selectPricedBookings,
  selectServiceNames,
  selectVisitSpans,
} from '../models/insights';
import type { ShopContext } from './context';
import { requireShopCalendar } from './lookups';

export async function getInsights(
  context: ShopContext,
  { from, to }: InsightsQuery,
): Promise<Insights> {
  const { database, shop } = context;
  const { timezone } = shop;
  const range = {
    startsFromMs: getDateInterval(from, timezone).startMs,
    startsBeforeMs: getDateInterval(to, timezone).endMs,
  };
  const [bookings, visitSpans] = await Promise.all([
    selectPricedBookings(database, shop.id, range),
    selectVisitSpans(database, shop.id, range),
  ]);
  const { hours, daysOff } = await requireShopCalendar(context, from);
  return computeInsights({
    from,
    to,
    schedule: { timezone, hours, daysOff },
    bookings,
    visitSpans,
    services: await selectServiceNames(database, shop.id),
    staff: await selectBookedStaff(database, shop.id),
  });
}
