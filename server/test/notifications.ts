import { runOnce } from 'graphile-worker';
import { onTestFinished, vi } from 'vitest';
import { createRunnerOptions } from '../jobs/runner-options';
import { createTaskLists } from '../services/notifications/tasks';
import { readBody } from './client';
import { startPushGateway } from './push-gateway';
import {
  advanceClock,
  dependencies,
  executeSql,
  sentEmails,
} from './test-server';

export const CUSTOMER_EMAIL = 'ava@example.com';

/** Moves the server's clock, and brings each job closer by as much. */
async function advanceJobClock(durationMs) {
  advanceClock(durationMs);
  await executeSql(
    `select graphile_worker.reschedule_jobs(
       array[id], run_at => run_at - $1 * interval '1 millisecond'
     ) from graphile_worker.jobs`,
    [durationMs],
  );
}

export function listJobs() {
  return executeSql('select * from graphile_worker.jobs order by id');
}

/** Runs the jobs that are due after `elapsedMs`, and returns the emails that they sent. */
export async function runJobs(elapsedMs = 0, { concurrency = 1 } = {}) {
  await advanceJobClock(elapsedMs);
  const previousCount = sentEmails.length;
  for (const taskList of createTaskLists(dependencies)) {
    await runOnce({
      ...createRunnerOptions(dependencies, taskList),
      concurrency,
    });
  }
  return sentEmails.slice(previousCount);
}

/** Runs the jobs that are due at `timestamp`, and returns the emails that they sent. */
export function runJobsAt(timestamp) {
  return runJobs(Date.parse(timestamp) - dependencies.clock.getNowMs());
}

export function listAddresses(emails) {
  return emails.map(({ to }) => to).sort();
}

export function findEmailTo(emails, { user }) {
  return emails.find(({ to }) => to === user.email);
}

/** Makes each email to `address` fail with `error`, until the returned spy is restored. */
export function failEmailsTo(address, error = new Error('SMTP is down')) {
  const { sendEmail } = dependencies.mailer;
  return vi
    .spyOn(dependencies.mailer, 'sendEmail')
    .mockImplementation((email) =>
      email.to === address ? Promise.reject(error) : sendEmail(email),
    );
}

/** Registers a device for the session of the shop client `member`. */
export function registerDevice(member, token, platform = 'ios') {
  return readBody(member.account.post('/devices', { token, platform }));
}

/** Gives the server a stand-in push gateway during the current test. */
export async function enablePush() {
  const standIn = await startPushGateway();
  dependencies.pushGateway = standIn.pushGateway;
  onTestFinished(() => {
    dependencies.pushGateway = null;
  });
  return standIn;
}
