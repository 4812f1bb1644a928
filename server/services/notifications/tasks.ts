/** What the job worker calls. It logs their errors, so none may quote a query's parameters. */
import type { ServerDependencies } from '../../dependencies';
import { unlockJobs, type Job } from '../../models/notifications/jobs';
import { removeUnsentPhoto } from '../chat/unsent-photo';
import { redactError } from '../errors';
import { sendCustomerEmail } from './customer-email';
import { sendTeamEmail, sendTeamPush } from './team-notification';
import { checkUnreadMessage } from './unread-check';

type Task = (payload: unknown) => Promise<void>;

export function createTaskList(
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

export function resumeInterruptedJobs(
  { database }: ServerDependencies,
  workerPoolId: string,
): Promise<void> {
  return unlockJobs(database, workerPoolId).catch(throwRedactedError);
}

function createTask<Payload>(
  dependencies: ServerDependencies,
  runJob: (dependencies: ServerDependencies, payload: Payload) => Promise<void>,
): Task {
  return (payload) =>
    runJob(dependencies, payload as Payload).catch(throwRedactedError);
}

function throwRedactedError(error: Error): never {
  throw redactError(error);
}
