import { z } from 'zod';
import { createOpenApiDocument } from '../http/openapi';
import { definePublicRoute, type Route } from '../http/route';
import { accessCodeRoutes } from './shop/access-codes';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { bookingSettingsRoutes } from './shop/booking-settings';
import { bookingRoutes } from './schedule/bookings';
import { calendarFeedRoutes } from './schedule/calendar-feed';
import { classRoutes } from './schedule/classes';
import { conversationRoutes } from './conversations';
import { customerBookingRoutes } from './customer-bookings';
import { customerRoutes } from './customers/customers';
import { dayOffRoutes } from './schedule/days-off';
import { exportRoutes } from './customers/exports';
import { healthRoutes } from './health';
import { hoursRoutes } from './schedule/hours';
import { importRoutes } from './customers/imports';
import { insightsRoutes } from './customers/insights';
import { inviteRoutes } from './shop/invites';
import { membershipRoutes } from './shop/memberships';
import { notificationRoutes } from './notifications';
import { photoRoutes } from './shop/photos';
import { publicPageRoutes } from './public-page';
import { reassignmentRoutes } from './schedule/reassignments';
import { reviewRoutes } from './shop/reviews';
import { serviceRoutes } from './shop/services';
import { shopRoutes } from './shop/shops';
import { slotRoutes } from './schedule/slots';
import { staffRoutes } from './shop/staff';
import { timeBlockRoutes } from './schedule/time-blocks';

/** The whole API. The router serves it and the OpenAPI document describes it. */
export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...shopRoutes,
  ...serviceRoutes,
  ...staffRoutes,
  ...membershipRoutes,
  ...inviteRoutes,
  ...hoursRoutes,
  ...dayOffRoutes,
  ...timeBlockRoutes,
  ...bookingSettingsRoutes,
  ...slotRoutes,
  ...bookingRoutes,
  ...reassignmentRoutes,
  ...calendarFeedRoutes,
  ...classRoutes,
  ...customerRoutes,
  ...importRoutes,
  ...exportRoutes,
  ...insightsRoutes,
  ...photoRoutes,
  ...reviewRoutes,
  ...accessCodeRoutes,
  ...publicPageRoutes,
  ...customerBookingRoutes,
  ...conversationRoutes,
  ...notificationRoutes,
  definePublicRoute({
    method: 'get',
    path: '/openapi.json',
    summary: 'Get this OpenAPI document',
    response: z.looseObject({ openapi: z.string() }),
    handle: async () => ({ ...openApiDocument }),
  }),
];

const openApiDocument = createOpenApiDocument(routes);
