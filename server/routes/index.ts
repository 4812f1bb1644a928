import { z } from 'zod';
import { createOpenApiDocument } from '../http/openapi';
import { definePublicRoute, type Route } from '../http/route';
import { accessCodeRoutes } from './access-codes';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { bookingSettingsRoutes } from './booking-settings';
import { bookingRoutes } from './bookings';
import { calendarFeedRoutes } from './calendar-feed';
import { classRoutes } from './classes';
import { conversationRoutes } from './conversations';
import { customerBookingRoutes } from './customer-bookings';
import { customerRoutes } from './customers';
import { dayOffRoutes } from './days-off';
import { exportRoutes } from './exports';
import { healthRoutes } from './health';
import { hoursRoutes } from './hours';
import { importRoutes } from './imports';
import { insightsRoutes } from './insights';
import { inviteRoutes } from './invites';
import { membershipRoutes } from './memberships';
import { notificationRoutes } from './notifications';
import { photoRoutes } from './photos';
import { publicPageRoutes } from './public-page';
import { reassignmentRoutes } from './reassignments';
import { reviewRoutes } from './reviews';
import { serviceRoutes } from './services';
import { shopRoutes } from './shops';
import { slotRoutes } from './slots';
import { staffRoutes } from './staff';
import { timeBlockRoutes } from './time-blocks';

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
