import { calendarFeedSchema, newCalendarFeedSchema } from '@dayline/core';
import {
  definePublicRoute,
  defineShopRoute,
  type Route,
} from '../../http/route';
import {
  createCalendarFeed,
  downloadCalendarFeed,
  getCalendarFeed,
  removeCalendarFeed,
} from '../../services/calendar-feed/feed';
import { CALENDAR_CONTENT_TYPE } from '../../services/results';

export const calendarFeedRoutes: Route[] = [
  defineShopRoute('staff', {
    method: 'get',
    path: '/calendar-feed',
    summary: "Tell since when the caller's calendar feed is on",
    response: calendarFeedSchema,
    handle: getCalendarFeed,
  }),
  defineShopRoute('staff', {
    method: 'post',
    path: '/calendar-feed',
    summary:
      "Create the secret URL of the caller's calendar feed, or replace it",
    response: newCalendarFeedSchema,
    isCreation: true,
    handle: createCalendarFeed,
  }),
  defineShopRoute('staff', {
    method: 'delete',
    path: '/calendar-feed',
    summary: "Turn off the caller's calendar feed",
    handle: removeCalendarFeed,
  }),
  definePublicRoute({
    method: 'get',
    path: '/calendar-feeds/:id/schedule.ics',
    summary: "Download a member's schedule with the token of their feed",
    fileType: CALENDAR_CONTENT_TYPE,
    isConditional: true,
    handle: (context, { id }) => downloadCalendarFeed(context, id),
  }),
];
