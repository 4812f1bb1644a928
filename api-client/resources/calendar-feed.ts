import type { CalendarFeed, NewCalendarFeed } from '@dayline/core';
import type { HttpClient } from '../http-client';

export interface CalendarFeedApi {
  getCalendarFeed(shopId: string): Promise<CalendarFeed>;
  /** Ends the caller's previous URL. */
  createCalendarFeed(shopId: string): Promise<NewCalendarFeed>;
  deleteCalendarFeed(shopId: string): Promise<void>;
}

export function createCalendarFeedApi(http: HttpClient): CalendarFeedApi {
  return {
    getCalendarFeed: (shopId) => http.get(`/shops/${shopId}/calendar-feed`),
    createCalendarFeed: (shopId) => http.post(`/shops/${shopId}/calendar-feed`),
    deleteCalendarFeed: (shopId) =>
      http.delete(`/shops/${shopId}/calendar-feed`),
  };
}
