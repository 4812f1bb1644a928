import { randomUUID } from 'node:crypto';
import {
  ApiError,
  CALENDAR_FEED_PAST_DAYS,
  getUtcDate,
  getUtcMidnightMs,
  INTEGER_BOUNDS,
  MS_PER_DAY,
  toTimestamp,
  type CalendarFeed,
  type NewCalendarFeed,
} from '@dayline/core';
import {
  deleteCalendarFeed,
  findCalendarFeed,
  findFeedSource,
  selectFeedBookings,
  upsertCalendarFeed,
} from '../../models/schedule/calendar-feeds';
import { selectTimeBlocks } from '../../models/schedule/time-blocks';
import { hashSecret } from '../access';
import type { RequestContext, ShopContext } from '../context';
import { CALENDAR_CONTENT_TYPE, ConditionalFile, Creation } from '../results';
import { withShopLock } from '../shop-lock';
import { hashJson, listFeedEvents, type FeedEvent } from './events';
import { renderFeed } from './render';

/** As far as any shop takes online bookings. */
const FUTURE_DAY_COUNT = INTEGER_BOUNDS.advanceDays.max;

/** The earliest are kept. Rendering blocks the process for about 0.25 ms per event. */
const MAX_EVENT_COUNT = 1000;

export async function getCalendarFeed({
  database,
  membership,
}: ShopContext): Promise<CalendarFeed> {
  const feed = await findCalendarFeed(database, membership.id);
  return feed ?? { createdAt: null };
}

export function createCalendarFeed(
  context: ShopContext,
): Promise<Creation<NewCalendarFeed>> {
  return withShopLock(
    context,
    async ({ database, membership, settings, clock }) => {
      const token = randomUUID();
      const createdAt = toTimestamp(clock.getNowMs());
      await upsertCalendarFeed(database, {
        membershipId: membership.id,
        tokenHash: hashSecret(token),
        createdAt,
      });
      const url = `${settings.publicUrl}/calendar-feeds/${token}/schedule.ics`;
      return new Creation({ createdAt, url });
    },
    'staff',
  );
}

export function removeCalendarFeed(context: ShopContext): Promise<void> {
  return withShopLock(
    context,
    ({ database, membership }) => deleteCalendarFeed(database, membership.id),
    'staff',
  );
}

export async function downloadCalendarFeed(
  context: RequestContext,
  token: string,
): Promise<ConditionalFile> {
  const source = await findFeedSource(context.database, hashSecret(token));
  if (!source) {
    throw new ApiError('not_found', 'No calendar feed has the token in id');
  }
  const { shopId, shopName, staffId } = source;
  const events = staffId ? await loadEvents(context, shopId, staffId) : [];
  return new ConditionalFile({
    version: hashJson([shopName, events]),
    contentType: CALENDAR_CONTENT_TYPE,
    render: () => renderFeed(shopName, events),
  });
}

async function loadEvents(
  { database, clock }: RequestContext,
  shopId: string,
  staffId: string,
): Promise<FeedEvent[]> {
  // Whole days, so that the passing of time changes a feed only once a day.
  const todayMs = getUtcMidnightMs(getUtcDate(clock.getNowMs()));
  const interval = {
    startMs: todayMs - CALENDAR_FEED_PAST_DAYS * MS_PER_DAY,
    endMs: todayMs + (FUTURE_DAY_COUNT + 1) * MS_PER_DAY,
  };
  const bookings = await selectFeedBookings(database, staffId, interval);
  const timeBlocks = await selectTimeBlocks(
    database,
    shopId,
    { staffIds: [staffId], interval },
    { limit: MAX_EVENT_COUNT },
  );
  return listFeedEvents(bookings, timeBlocks).slice(0, MAX_EVENT_COUNT);
}
