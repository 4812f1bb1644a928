import type { Route } from '../http/route';

export const conversationRoutes: Route[] = [];
