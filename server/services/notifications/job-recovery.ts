/** graphile-worker itself frees a locked job only after 4 hours, and waits up to 6 hours between attempts. */
import { MS_PER_MINUTE } from '@dayline/core';
import type { ServerDependencies } from '../../dependencies';
import { withTransaction } from '../../models/database';
import {
  deleteExpiredHeartbeats,
  deleteJobs,
  selectDeadWorkerPoolIds,
  unlockJobs,
  updateRetryTimes,
  upsertHeartbeats,
} from '../../models/notifications/job-recovery';

/** Covers a heartbeat interval and the longest shutdown, during which a process sends none. */
export const HEARTBEAT_TIMEOUT_MS = 10_000;

const MAX_RETRY_DELAY_MS = 4 * MS_PER_MINUTE;

export interface WorkerPoolState {
  id: string;
  /** An outage of PostgreSQL can have kept the pool from recording these. */
  succeededJobIds: string[];
}

export function recordHeartbeats(
  { database }: ServerDependencies,
  workerPoolIds: string[],
): Promise<void> {
  return upsertHeartbeats(database, workerPoolIds);
}

/** Unlocks the jobs of each process that was killed, lost power or is cut off from PostgreSQL. */
export async function resumeAbandonedJobs({
  database,
  logger,
}: ServerDependencies): Promise<void> {
  await deleteExpiredHeartbeats(database, HEARTBEAT_TIMEOUT_MS);
  const workerPoolIds = await selectDeadWorkerPoolIds(
    database,
    HEARTBEAT_TIMEOUT_MS,
  );
  for (const workerPoolId of workerPoolIds) {
    const jobIds = await unlockJobs(database, workerPoolId);
    logger.warn({ workerPoolId, jobIds }, 'abandoned jobs unlocked');
  }
}

/** Unlocks the jobs that `workerPool` still holds, and deletes those that succeeded. */
export function releaseWorkerPool(
  { pool }: ServerDependencies,
  workerPool: WorkerPoolState,
): Promise<void> {
  return withTransaction(pool, async (database) => {
    const jobIds = await unlockJobs(database, workerPool.id);
    await deleteJobs(
      database,
      jobIds.filter((jobId) => workerPool.succeededJobIds.includes(jobId)),
    );
  });
}

export function limitRetryDelays({
  database,
}: ServerDependencies): Promise<void> {
  return updateRetryTimes(database, MAX_RETRY_DELAY_MS);
}
