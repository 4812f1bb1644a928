import type { ServerDependencies } from '../../dependencies';
import {
  findConversationState,
  type ConversationState,
} from '../../models/chat/conversation-state';
import { withTransaction, type Database } from '../../models/database';
import {
  insertJobs,
  type Job,
  type MessagesTopic,
  type UnreadCheckPayload,
} from '../../models/notifications/jobs';
import { advanceEmailCursor } from '../../models/notifications/unread-messages';
import { listTeamRecipients } from './recipients';
import { createTeamEmailJobs } from './team-jobs';

/**
 * Enqueues emails if the message is unread and no earlier email covers it. They
 * cover all messages up to now, so the checks of the rest of a burst do nothing.
 */
export function checkUnreadMessage(
  { pool }: ServerDependencies,
  payload: UnreadCheckPayload,
): Promise<void> {
  const { conversationId, recipientSide, createdAt } = payload;
  return withTransaction(pool, async (database) => {
    const conversation = await findConversationState(database, conversationId);
    if (!conversation?.lastMessageAt) return;
    const { lastMessageAt, readAtBySide } = conversation;
    const readAt = readAtBySide[recipientSide];
    if (readAt !== null && readAt >= createdAt) return;
    if (!(await advanceEmailCursor(database, payload, lastMessageAt))) return;

    const topic: MessagesTopic = {
      type: 'unread_messages',
      conversationId,
      lastMessageAt,
    };
    const jobs = await createEmailJobs(database, conversation, payload, topic);
    await insertJobs(database, jobs);
  });
}

async function createEmailJobs(
  database: Database,
  conversation: ConversationState,
  { recipientSide, senderId }: UnreadCheckPayload,
  topic: MessagesTopic,
): Promise<Job[]> {
  const { bookingId, customerId: userId } = conversation;
  if (recipientSide === 'shop') {
    const recipients = await listTeamRecipients(
      database,
      conversation,
      senderId,
    );
    return createTeamEmailJobs({ recipients, bookingId, topic });
  }
  if (!userId || userId === senderId) return [];
  return [
    { task: 'send_customer_email', payload: { userId, bookingId, topic } },
  ];
}
