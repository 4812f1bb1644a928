/** The queue is graphile-worker's. A payload holds no address or message, so each job reads the current ones. */
import type { Booking, ChatSide } from '@dayline/core';
import { count, sql } from 'drizzle-orm';
import type { MessagePhotoKey } from '../chat/message-photos';
import type { Database } from '../database';
import { definePreparedQuery, hideFromPlanner } from '../prepared-query';
import type { BookingVersion } from './booking-snapshot';

/** Over 4 days, at the longest delay between attempts. */
const MAX_ATTEMPT_COUNT = 1500;

/** Holds the change itself, since the booking can change again before the job runs. */
export interface ChangeTopic {
  type: 'change';
  /** Null if the booking is new to the recipient. */
  before: Pick<Booking, 'status' | 'startAt'> | null;
  after: BookingVersion;
  /** What the booking had, if the change gave it to another staff member. */
  replaced?: Pick<Booking, 'staffName' | 'serviceName'>;
}

/** The bookings that one action gave to or took from `staffId`, as they were before it. */
export interface HandoverTopic {
  type: 'assignment' | 'unassignment';
  staffId: string;
  actorId: string;
  actorSide: ChatSide;
  bookings: Pick<Booking, 'id' | 'startAt' | 'serviceName' | 'staffName'>[];
}

/** One action on a whole class of `staffId`, which can have no bookings. */
export interface ClassTopic extends Pick<
  Booking,
  'staffId' | 'startAt' | 'serviceName'
> {
  type: 'class';
  outcome: 'completed' | 'cancelled';
  reason?: string;
  actorId: string;
  bookingCount: number;
}

interface TeamChangeTopic extends ChangeTopic {
  actorId: string;
  actorSide: ChatSide;
}

/** The messages up to `lastMessageAt` that are unread when the job runs. */
export interface MessagesTopic {
  type: 'unread_messages';
  conversationId: string;
  lastMessageAt: string;
}

export type CustomerTopic =
  ChangeTopic | { type: 'reminder'; startAt: string } | MessagesTopic;

export type TeamBookingTopic =
  | TeamChangeTopic
  | { type: 'review'; reviewId: string }
  | { type: 'message'; messageId: string }
  | MessagesTopic;

export type ScheduleTopic = HandoverTopic | ClassTopic;

/** The team is told about one booking, or about one member's schedule. */
export type TeamSubject =
  | { bookingId: string; topic: TeamBookingTopic }
  | { shopId: string; topic: ScheduleTopic };

export interface CustomerEmailPayload {
  userId: string;
  bookingId: string;
  topic: CustomerTopic;
}

export type TeamEmailPayload = TeamSubject & { userId: string };

export type TeamPushPayload = TeamEmailPayload & { sessionTokenHash: string };

export interface UnreadCheckPayload {
  conversationId: string;
  senderId: string | null;
  recipientSide: ChatSide;
  createdAt: string;
}

interface PayloadByTask {
  send_customer_email: CustomerEmailPayload;
  send_team_email: TeamEmailPayload;
  send_team_push: TeamPushPayload;
  check_unread_message: UnreadCheckPayload;
  remove_unsent_photo: MessagePhotoKey;
}

interface TaskJob<Task extends keyof PayloadByTask> {
  task: Task;
  payload: PayloadByTask[Task];
  /** Relative, since the server's clock need not be PostgreSQL's. */
  delayMs?: number;
  /** The job replaces a waiting one that has the same key. */
  key?: string;
}

export type Job =
  | TaskJob<'send_customer_email'>
  | TaskJob<'send_team_email'>
  | TaskJob<'send_team_push'>
  | TaskJob<'check_unread_message'>
  | TaskJob<'remove_unsent_photo'>;

const getInsertQuery = definePreparedQuery((database) =>
  database
    .select({ jobCount: count() })
    .from(
      // A job_spec is (identifier, payload, queue_name, run_at, max_attempts, job_key, priority, flags).
      sql`graphile_worker.add_jobs(array(
        select (
          task, payload, null, now() + "delayMs" * interval '1 millisecond', ${MAX_ATTEMPT_COUNT}, key, null,
          array[coalesce(payload->>'bookingId', payload->>'conversationId', payload->>'shopId')]
        )::graphile_worker.job_spec
        from json_to_recordset(${sql.placeholder('jobs')})
          as (task text, payload json, "delayMs" bigint, key text)
      ))`,
    )
    .prepare('insert_jobs'),
);

export async function insertJobs(
  database: Database,
  jobs: Job[],
): Promise<void> {
  if (jobs.length === 0) return;
  await getInsertQuery(database).execute({ jobs: JSON.stringify(jobs) });
}

const getDeleteAboutQuery = definePreparedQuery((database) => {
  const ids = hideFromPlanner('ids', 'text[]');
  return database
    .select({ jobCount: count() })
    .from(
      sql`graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where flags ?| ${ids} or split_part(key, ':', 2) = any(${ids})
      ))`,
    )
    .prepare('delete_jobs_about');
});

/**
 * Deletes the waiting jobs of the bookings and conversations with `ids`. The
 * queue's public view omits the payload, so each job has that id as a flag.
 * A reminder that was queued without one has it in its key.
 */
export async function deleteJobsAbout(
  database: Database,
  ids: string[],
): Promise<void> {
  await getDeleteAboutQuery(database).execute({ ids });
}
