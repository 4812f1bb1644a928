/** Turns the output of graphile-worker into lines of the server's log. */
import { Logger as RunnerLogger, type Job } from 'graphile-worker';
import type { Logger } from 'pino';
import { redactError } from '../services/errors';

/** graphile-worker logs every completed job at `info`. */
const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

export function createRunnerLogger(logger: Logger): RunnerLogger {
  return new RunnerLogger(() => (level, message, meta) => {
    // `meta` is untyped. That of a failed job has the job and its error.
    if (meta?.failure) logJobFailure(logger, meta.job as Job, meta.error);
    else logger[LOG_LEVELS[level]]({ reason: message }, 'job runner');
  });
}

/** graphile-worker prints some errors of a database outage itself, and has no option against it. */
export function redirectConsoleErrors(logger: Logger): void {
  function logError(...values: unknown[]): void {
    const { stack } = redactError(values.at(-1));
    logger.error({ stack }, 'console error');
  }
  console.error = logError;
  console.trace = logError;
}

function logJobFailure(logger: Logger, job: Job, error: unknown): void {
  const fields = {
    jobId: job.id,
    task: job.task_identifier,
    attemptCount: job.attempts,
    stack: redactError(error).stack,
  };
  if (job.attempts < job.max_attempts) logger.warn(fields, 'job failed');
  else logger.error(fields, 'job failed permanently');
}
