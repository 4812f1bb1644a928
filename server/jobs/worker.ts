import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '@dayline/core';
import type { ServerDependencies } from '../dependencies';
import { removeExpiredCredentials } from '../services/accounts/expiry';
import { describeError } from '../services/errors';
import { limitRetryDelays } from '../services/notifications/job-recovery';
import {
  createJobDependencies,
  createTaskLists,
} from '../services/notifications/tasks';
import { createHeartbeatSender, HEARTBEAT_INTERVAL_MS } from './heartbeat';
import { JobRunner } from './runner';

const RESTART_DELAY_MS = 1000;
const CLEANUP_INTERVAL_MS = MINUTES_PER_HOUR * MS_PER_MINUTE;

export interface JobWorker {
  /** Resolves when the jobs in progress have finished. */
  stop(): Promise<void>;
}

export async function startJobWorker(
  serverDependencies: ServerDependencies,
): Promise<JobWorker> {
  const dependencies = createJobDependencies(serverDependencies);
  const stopController = new AbortController();
  const exit = runWorker(dependencies, stopController.signal);
  return {
    stop() {
      stopController.abort();
      return exit;
    },
  };
}

async function runWorker(
  dependencies: ServerDependencies,
  signal: AbortSignal,
): Promise<void> {
  const { pool, logger } = dependencies;
  const stopRequest = once(signal, 'abort');
  const sendHeartbeat = createHeartbeatSender(dependencies);
  const runners = createTaskLists(dependencies).map(
    (taskList) => new JobRunner(dependencies, taskList),
  );

  async function repeatUntilStopped(
    name: string,
    delayMs: number,
    work: () => Promise<void>,
  ): Promise<void> {
    while (!signal.aborted) {
      await work().catch((error: Error) =>
        logger.error({ reason: describeError(error) }, `${name} failed`),
      );
      await setTimeout(delayMs, null, { signal }).catch(() => null);
    }
  }

  await Promise.all([
    ...runners.map((runner) =>
      repeatUntilStopped('job runner', RESTART_DELAY_MS, () =>
        runner.runJobs(stopRequest),
      ),
    ),
    repeatUntilStopped('job heartbeat', HEARTBEAT_INTERVAL_MS, () =>
      sendHeartbeat(runners.flatMap(({ workerPool }) => workerPool?.id ?? [])),
    ),
    repeatUntilStopped('job rescheduling', MS_PER_MINUTE, () =>
      limitRetryDelays(dependencies),
    ),
    repeatUntilStopped('credential cleanup', CLEANUP_INTERVAL_MS, () =>
      removeExpiredCredentials(dependencies),
    ),
  ]);
  await pool.end();
}
