import { Logger, type RunnerOptions } from 'graphile-worker';
import type { ServerDependencies } from '../dependencies';
import { createTaskList } from '../services/notifications/tasks';

const CONCURRENT_JOB_COUNT = 4;

/** graphile-worker logs every completed job at `info`. */
const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

export function createRunnerOptions(
  dependencies: ServerDependencies,
): RunnerOptions {
  const { pool, logger } = dependencies;
  return {
    pgPool: pool,
    taskList: createTaskList(dependencies),
    parsedCronItems: [],
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => logger[LOG_LEVELS[level]](message),
    ),
    // Without batching nothing awaits the write of a job's result, so its failure would end the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
