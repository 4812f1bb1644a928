import { randomUUID } from 'node:crypto';
import {
  ApiError,
  CALENDAR_FEED_PAST_DAYS,
  getUtcMidnightMs,
  MAX_DATE,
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
import { CALENDAR_CONTENT_TYPE } from '../customer-bookings/read';
import { Creation, FileContent } from '../results';
import { withShopLock } from '../shop-lock';
import { listFeedEvents, type FeedEvent } from './events';
import { renderFeed } from './render';

/** The earliest are kept. */
const MAX_TIME_BLOCK_COUNT = 2000;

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
): Promise<FileContent> {
  const source = await findFeedSource(context.database, hashSecret(token));
  if (!source) {
    throw new ApiError('not_found', 'No calendar feed has the token in id');
  }
  const { shopId, shopName, staffId } = source;
  const events = staffId ? await loadEvents(context, shopId, staffId) : [];
  return new FileContent({
    content: Buffer.from(renderFeed(shopName, events)),
    contentType: CALENDAR_CONTENT_TYPE,
    cacheControl: 'no-store',
  });
}

async function loadEvents(
  { database, clock }: RequestContext,
  shopId: string,
  staffId: string,
): Promise<FeedEvent[]> {
  const nowMs = clock.getNowMs();
  const startMs = nowMs - CALENDAR_FEED_PAST_DAYS * MS_PER_DAY;
  const interval = { startMs, endMs: getUtcMidnightMs(MAX_DATE) };
  const bookings = await selectFeedBookings(
    database,
    staffId,
    toTimestamp(startMs),
  );
  const timeBlocks = await selectTimeBlocks(
    database,
    shopId,
    { staffIds: [staffId], interval },
    { limit: MAX_TIME_BLOCK_COUNT },
  );
  return listFeedEvents(bookings, timeBlocks, toTimestamp(nowMs));
}
