import { createId } from '../ids';

/** The signed-in member's feed is `shop.calendarFeed`, which is undefined while it is off. */
export const calendarFeedRoutes = {
  'GET /shops/:id/calendar-feed': ({ shop }) => ({
    createdAt: shop.calendarFeed?.createdAt ?? null,
  }),

  'POST /shops/:id/calendar-feed': ({ server, shop }) => {
    shop.calendarFeed = {
      createdAt: server.getTimestamp(),
      url: `https://dayline.example/calendar-feeds/${createId()}/schedule.ics`,
    };
    return shop.calendarFeed;
  },

  'DELETE /shops/:id/calendar-feed': ({ shop }) => {
    shop.calendarFeed = undefined;
  },
};
