import { EventEmitter, once } from 'node:events';
import type { Deployment } from '@dayline/dev/deployment';
import type { ServerProcess } from '@dayline/dev/server-process';
import {
  startSmtpInbox,
  type ReceivedEmail,
  type SmtpInbox,
} from '@dayline/dev/smtp-inbox';
import { expect, vi } from 'vitest';
import { createApi, type PublishedShop } from './shop';

/** For `vi.waitFor` in a hook, where `expect.poll` is not allowed. */
export const WAIT_OPTIONS = { timeout: 90_000, interval: 200 };

interface DueJob {
  task: string;
  lastError: string | null;
}

interface StalledInbox extends SmtpInbox {
  /** Replies to the emails so far, and to later ones at once. */
  resumeReplies(): void;
}

/** Starts an inbox that replies only to sign-in codes, so that each email job stays in progress. */
export async function startStalledInbox(): Promise<StalledInbox> {
  const events = new EventEmitter();
  const resumption = once(events, 'resume');
  const inbox = await startSmtpInbox(async (email) => {
    if (isNotification(email)) await resumption;
  });
  return { ...inbox, resumeReplies: () => events.emit('resume') };
}

/** Returns the emails that jobs sent to `inbox`. */
export function listNotifications(inbox: SmtpInbox): ReceivedEmail[] {
  return inbox.emails.filter(isNotification);
}

/** Returns the recipient of each notification, sorted. */
export function listRecipients(inbox: SmtpInbox): string[] {
  return listNotifications(inbox)
    .flatMap(({ recipients }) => recipients)
    .sort();
}

export async function waitForNotifications(
  inbox: SmtpInbox,
  minCount: number,
): Promise<void> {
  await vi.waitUntil(
    () => listNotifications(inbox).length >= minCount,
    WAIT_OPTIONS,
  );
}

/** Lists the unfinished jobs, without those scheduled for later, such as reminders. */
export async function listDueJobs({ database }: Deployment): Promise<DueJob[]> {
  const { rows } = await database.query<DueJob>(
    `select task_identifier as task, last_error as "lastError"
     from graphile_worker.jobs where attempts > 0 or run_at <= now()`,
  );
  return rows;
}

export function waitForDueJobs(deployment: Deployment): Promise<void> {
  return vi.waitFor(
    async () => expect(await listDueJobs(deployment)).toEqual([]),
    WAIT_OPTIONS,
  );
}

/** Makes each booking of a customer send one push. */
export function registerOwnerDevice(
  server: ServerProcess,
  { ownerToken }: PublishedShop,
): Promise<void> {
  const api = createApi(server, ownerToken);
  return api.registerDevice({ token: 'owner-phone', platform: 'ios' });
}

function isNotification({ subject }: ReceivedEmail): boolean {
  return !subject.endsWith('sign-in code');
}
