import { z } from 'zod';
import { timestampSchema } from '../fields';

/** How far back a feed reaches. */
export const CALENDAR_FEED_PAST_DAYS = 7;

export const calendarFeedSchema = z.object({
  /** When the present URL was created; null while the feed is off. */
  createdAt: timestampSchema.nullable(),
});
export type CalendarFeed = z.infer<typeof calendarFeedSchema>;

export const newCalendarFeedSchema = z.object({
  createdAt: timestampSchema,
  /** Only its hash is stored, so no other response has it. */
  url: z.string(),
});
export type NewCalendarFeed = z.infer<typeof newCalendarFeedSchema>;
