import { z } from 'zod';
import { definePublicRoute, type Route } from '../http/route';
import { checkHealth } from '../services/health';

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that PostgreSQL answers',
    response: z.object({ status: z.literal('ok') }),
    handle: checkHealth,
  }),
];
