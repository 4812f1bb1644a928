import { Logger, type RunnerOptions, type Task } from 'graphile-worker';
import type { ServerDependencies } from '../dependencies';
import { unwrapQueryError } from '../models/database-errors';
import type { Job } from '../models/notifications/jobs';
import { sendCustomerEmail } from '../services/notifications/customer-email';
import {
  sendTeamEmail,
  sendTeamPush,
} from '../services/notifications/team-notification';
import { checkUnreadMessage } from '../services/notifications/unread-check';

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
  const taskList: Record<Job['task'], Task> = {
    send_customer_email: createTask(dependencies, sendCustomerEmail),
    send_team_email: createTask(dependencies, sendTeamEmail),
    send_team_push: createTask(dependencies, sendTeamPush),
    check_unread_message: createTask(dependencies, checkUnreadMessage),
  };
  return {
    pgPool: pool,
    taskList,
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

/** The queue logs and stores the error that a task throws. */
function createTask<Payload>(
  dependencies: ServerDependencies,
  runJob: (dependencies: ServerDependencies, payload: Payload) => Promise<void>,
): Task {
  return (payload) =>
    runJob(dependencies, payload as Payload).catch((error: Error) => {
      throw unwrapQueryError(error);
    });
}
