import { toTimestamp, type SendMessageRequest } from '@dayline/core';
import {
  acquireConversationLocks,
  updateLastMessages,
  type ConversationState,
} from '../../models/chat/conversation-state';
import { findMessagePhoto } from '../../models/chat/message-photos';
import {
  findMessageIdByClientId,
  insertMessages,
  selectConversationIdsByClientId,
  type StoredMessage,
} from '../../models/chat/messages';
import { getOnlyRow } from '../../models/database';
import { publishLiveEvent, publishLiveEvents } from '../../models/live-events';
import { findStaffMember } from '../../models/staff';
import type { ShopContext } from '../context';
import { createNotFoundError } from '../lookups';
import { enqueueMessageNotifications } from '../notifications/enqueue';
import {
  requireOpenConversation,
  withConversationLock,
  type ChatContext,
  type Participant,
} from './participants';

type Sender = Pick<Participant, 'side' | 'membership'>;
type MessageContent = Pick<SendMessageRequest, 'clientId' | 'text' | 'photoId'>;

/** The sender's copy of the `message.new` event is the acknowledgement. */
export function sendMessage(
  context: ChatContext,
  request: SendMessageRequest,
): Promise<void> {
  return withConversationLock(context, request, async (context, sender) => {
    const { database, user } = context;
    const { conversationId, clientId } = request;
    const existingId = await findMessageIdByClientId(database, {
      senderId: user.id,
      conversationId,
      clientId,
    });
    const messageId =
      existingId ?? (await createMessage(context, sender, request)).id;
    await publishLiveEvent(database, {
      type: 'message.new',
      conversationId,
      messageId,
      isRepeat: existingId !== undefined,
    });
  });
}

/**
 * Sends `content` from the shop in each of `conversationIds` that does not hold it yet.
 * Call it under the shop's lock, with open conversations that the member may see.
 */
export async function broadcastMessage(
  context: ShopContext,
  conversationIds: string[],
  content: Omit<MessageContent, 'photoId'>,
): Promise<void> {
  const { database, user, membership } = context;
  const conversations = await acquireConversationLocks(
    database,
    conversationIds,
  );
  const repeatedIds = await selectConversationIdsByClientId(
    database,
    conversationIds,
    { senderId: user.id, clientId: content.clientId },
  );
  const recipients = conversations.filter(
    ({ id }) => !repeatedIds.includes(id),
  );
  if (recipients.length === 0) return;

  const sender: Sender = { side: 'shop', membership };
  const messages = await recordMessages(context, sender, recipients, content);
  await publishLiveEvents(
    database,
    messages.map(({ id: messageId, conversationId }) => ({
      type: 'message.new',
      conversationId,
      messageId,
      isRepeat: false,
    })),
  );
}

async function createMessage(
  context: ChatContext,
  sender: Participant,
  request: SendMessageRequest,
): Promise<StoredMessage> {
  const { conversation } = sender;
  requireOpenConversation(conversation);
  if (request.photoId) {
    await requireMessagePhoto(context, conversation.id, request.photoId);
  }
  return getOnlyRow(
    await recordMessages(context, sender, [conversation], request),
  );
}

/** Writes one message in each of `conversations`, which are locked, and queues its notifications. */
async function recordMessages(
  context: ChatContext,
  sender: Sender,
  conversations: ConversationState[],
  { clientId, text, photoId }: MessageContent,
): Promise<StoredMessage[]> {
  const { database, user, clock } = context;
  const senderName = await getSenderName(context, sender);
  const messages = await insertMessages(
    database,
    conversations.map((conversation) => ({
      conversationId: conversation.id,
      clientId,
      senderId: user.id,
      senderSide: sender.side,
      senderName,
      text,
      photoId,
      createdAt: getNextCreatedAt(conversation, clock.getNowMs()),
    })),
  );
  await updateLastMessages(
    database,
    messages.map(({ id }) => id),
  );
  await enqueueMessageNotifications(context, messages);
  return messages;
}

async function requireMessagePhoto(
  { database }: ChatContext,
  conversationId: string,
  photoId: string,
): Promise<void> {
  const photo = await findMessagePhoto(database, photoId);
  if (photo?.targetId !== conversationId) {
    throw createNotFoundError('Photo', photoId);
  }
}

/** Follows the last message even within one millisecond, or if this process's clock is behind. */
function getNextCreatedAt(
  { lastMessageAt }: ConversationState,
  nowMs: number,
): string {
  const earliestMs = lastMessageAt ? Date.parse(lastMessageAt) + 1 : nowMs;
  return toTimestamp(Math.max(nowMs, earliestMs));
}

async function getSenderName(
  { database, user }: ChatContext,
  { membership }: Sender,
): Promise<string | null> {
  if (!membership) return null;
  const { shopId, staffId } = membership;
  const staffMember = staffId
    ? await findStaffMember(database, shopId, staffId)
    : undefined;
  return (staffMember ?? user).displayName || null;
}
