import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { run, type WorkerEvents } from 'graphile-worker';
import type { ServerDependencies } from '../dependencies';
import { resumeInterruptedJobs } from '../services/notifications/tasks';
import { createRunnerOptions } from './runner-options';

const RESTART_DELAY_MS = 1000;

export interface JobWorker {
  /** Resolves when the jobs in progress have finished. */
  stop(): Promise<void>;
}

export async function startJobWorker(
  dependencies: ServerDependencies,
): Promise<JobWorker> {
  const stopController = new AbortController();
  const supervision = superviseRunner(dependencies, stopController.signal);
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}

/**
 * A runner exits when it cannot record a job's result, as in an outage of
 * PostgreSQL. That job would then stay locked for 4 hours.
 */
async function superviseRunner(
  dependencies: ServerDependencies,
  signal: AbortSignal,
): Promise<void> {
  const stopRequest = once(signal, 'abort');
  let workerPoolId: string | undefined;

  async function runUntilExit(): Promise<void> {
    if (workerPoolId) await resumeInterruptedJobs(dependencies, workerPoolId);
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => {
      workerPoolId = workerPool.id;
    });
    const runner = await run({ ...createRunnerOptions(dependencies), events });
    await Promise.race([runner.promise, stopRequest]);
    if (signal.aborted)
      await Promise.allSettled([runner.stop(), runner.promise]);
  }

  while (!signal.aborted) {
    await runUntilExit().catch((error: Error) => {
      dependencies.logger.error({ reason: error.message }, 'job runner failed');
    });
    await setTimeout(RESTART_DELAY_MS, null, { signal }).catch(() => null);
  }
}
