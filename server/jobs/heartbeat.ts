import type { ServerDependencies } from '../dependencies';
import {
  HEARTBEAT_TIMEOUT_MS,
  recordHeartbeats,
  resumeAbandonedJobs,
} from '../services/notifications/job-recovery';

export const HEARTBEAT_INTERVAL_MS = 2000;

/** An outage of PostgreSQL expires every heartbeat, so the other processes get this many intervals to renew theirs. */
const GRACE_INTERVAL_COUNT = HEARTBEAT_TIMEOUT_MS / HEARTBEAT_INTERVAL_MS;

/** Returns a function that reports its pools as running, and resumes the jobs of pools that are not. */
export function createHeartbeatSender(
  dependencies: ServerDependencies,
): (workerPoolIds: string[]) => Promise<void> {
  let remainingGraceCount = 0;

  return async (workerPoolIds) => {
    try {
      await recordHeartbeats(dependencies, workerPoolIds);
      if (remainingGraceCount > 0) remainingGraceCount -= 1;
      else await resumeAbandonedJobs(dependencies);
    } catch (error) {
      remainingGraceCount = GRACE_INTERVAL_COUNT;
      throw error;
    }
  };
}
