import type { Route } from '../http/route';

export const customerBookingRoutes: Route[] = [];
