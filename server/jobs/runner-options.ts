import type { RunnerOptions, TaskList } from 'graphile-worker';
import type { ServerDependencies } from '../dependencies';
import { createRunnerLogger } from './runner-log';

const CONCURRENT_JOB_COUNT = 4;

export function createRunnerOptions(
  { pool, logger }: ServerDependencies,
  taskList: TaskList,
): RunnerOptions {
  return {
    pgPool: pool,
    taskList,
    parsedCronItems: [],
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: createRunnerLogger(logger),
    // Without batching nothing awaits the write of a job's result, so its failure would end the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
