import {
  toTimestamp,
  type Message,
  type SendMessageRequest,
} from '@dayline/core';
import {
  updateLastMessageAt,
  type ConversationState,
} from '../../models/chat/conversation-state';
import {
  findMessagePhoto,
  type StoredMessagePhoto,
} from '../../models/chat/message-photos';
import {
  findMessageIdByClientId,
  insertMessage,
  toMessage,
} from '../../models/chat/messages';
import { publishLiveEvent } from '../../models/live-events';
import { findStaffMember } from '../../models/staff';
import { createNotFoundError } from '../lookups';
import { enqueueMessageNotifications } from '../notifications/enqueue';
import {
  requireOpenConversation,
  withConversationLock,
  type ChatContext,
  type Participant,
} from './participants';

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

async function createMessage(
  context: ChatContext,
  sender: Participant,
  { conversationId, clientId, text, photoId }: SendMessageRequest,
): Promise<Message> {
  const { database, user, clock } = context;
  const { conversation, side } = sender;
  requireOpenConversation(conversation);
  const photo = photoId
    ? await requireMessagePhoto(context, conversationId, photoId)
    : null;

  const createdAt = getNextCreatedAt(conversation, clock.getNowMs());
  const storedMessage = await insertMessage(database, {
    conversationId,
    clientId,
    senderId: user.id,
    senderSide: side,
    senderName: await getSenderName(context, sender),
    text,
    photoId,
    createdAt,
  });
  await updateLastMessageAt(database, conversationId, side, createdAt);
  const message = toMessage(
    { message: storedMessage, photo },
    conversation.shopId,
  );
  await enqueueMessageNotifications(context, message);
  return message;
}

async function requireMessagePhoto(
  { database }: ChatContext,
  conversationId: string,
  photoId: string,
): Promise<StoredMessagePhoto> {
  const photo = await findMessagePhoto(database, photoId);
  if (photo?.targetId !== conversationId) {
    throw createNotFoundError('Photo', photoId);
  }
  return photo;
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
  { membership }: Participant,
): Promise<string | null> {
  if (!membership) return null;
  const { shopId, staffId } = membership;
  const staffMember = staffId
    ? await findStaffMember(database, shopId, staffId)
    : undefined;
  return (staffMember ?? user).displayName || null;
}
