import { pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';

/** When the process of each graphile-worker pool last reported that it is running. */
export const workerHeartbeats = pgTable('worker_heartbeats', {
  workerPoolId: text().primaryKey(),
  updatedAt: isoTimestamp().notNull(),
});
