import type { Route } from '../http/route';

export const insightsRoutes: Route[] = [];
