import type { RunnerOptions } from 'graphile-worker';
import type { ServerDependencies } from '../dependencies';
import { createTaskList } from '../services/notifications/tasks';
import { createRunnerLogger } from './runner-log';

const CONCURRENT_JOB_COUNT = 4;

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
    logger: createRunnerLogger(logger),
    // Without batching nothing awaits the write of a job's result, so its failure would end the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
