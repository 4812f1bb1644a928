import {
  computeInsights,
  resolveInsightsRange,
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
  query: InsightsQuery,
): Promise<Insights> {
  const { database, shop, clock } = context;
  const { from, to } = query;
  const { timezone } = shop;
  const nowMs = clock.getNowMs();
  const range = resolveInsightsRange(query, timezone, nowMs);
  const [bookings, visitSpans] = await Promise.all([
    selectPricedBookings(database, shop.id, range),
    selectVisitSpans(database, shop.id, range),
  ]);
  const { schedule } = await requireShopCalendar(context, { from, to });
  return computeInsights({
    from,
    to,
    range,
    nowMs,
    schedule,
    bookings,
    visitSpans,
    services: await selectServiceNames(database, shop.id),
    staff: await selectBookedStaff(database, shop.id),
  });
}
