/** What the job worker calls. It logs and stores their errors, so none may quote a value. */
import type { Job as QueuedJob, Task, TaskList } from 'graphile-worker';
import type { ServerDependencies } from '../../dependencies';
import { openSecondaryPool } from '../../models/database';
import type { Job } from '../../models/notifications/jobs';
import { hashSecret } from '../access';
import { removeUnsentPhoto } from '../chat/unsent-photo';
import { redactError } from '../errors';
import { sendCustomerEmail } from './customer-email';
import type { JobContext } from './job-context';
import { sendTeamEmail, sendTeamPush } from './team-notification';
import { checkUnreadMessage } from './unread-check';

/** The runner of each task list holds one for LISTEN. */
const JOB_CONNECTION_COUNT = 4;

/** Gives jobs a pool of their own, which the caller ends, so that they and requests never wait for each other. */
export function createJobDependencies(
  dependencies: ServerDependencies,
): ServerDependencies {
  const { pool, logger } = dependencies;
  return {
    ...dependencies,
    ...openSecondaryPool(pool, logger, JOB_CONNECTION_COUNT),
  };
}

/** Each list gets a runner of its own, so that a hanging SMTP server delays no push, and the reverse. */
export function createTaskLists(dependencies: ServerDependencies): TaskList[] {
  const { send_team_push, ...otherTasks } = createTaskList(dependencies);
  return [{ send_team_push }, otherTasks];
}

function createTaskList(
  dependencies: ServerDependencies,
): Record<Job['task'], Task> {
  return {
    send_customer_email: createTask(dependencies, sendCustomerEmail),
    send_team_email: createTask(dependencies, sendTeamEmail),
    send_team_push: createTask(dependencies, sendTeamPush),
    check_unread_message: createTask(dependencies, checkUnreadMessage),
    remove_unsent_photo: createTask(dependencies, removeUnsentPhoto),
  };
}

function createTask<Payload>(
  dependencies: ServerDependencies,
  runJob: (context: JobContext, payload: Payload) => Promise<void>,
): Task {
  return async (payload, { job }) => {
    const context = { ...dependencies, jobHash: hashJob(job) };
    // The queue returns it untyped, but only `insertJobs` writes it.
    await runJob(context, payload as Payload).catch((error: Error) => {
      throw redactError(error);
    });
  };
}

/** The id is not enough: a restored backup reuses ids, and a replaced reminder keeps its own. */
function hashJob({ id, created_at, payload }: QueuedJob): string {
  return hashSecret(JSON.stringify([id, created_at, payload]));
}
