import type { Route } from '../http/route';

export const notificationRoutes: Route[] = [];
