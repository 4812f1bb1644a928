import type { ReadMessagesRequest } from '@dayline/core';
import { updateReadAt } from '../../models/chat/conversation-state';
import { findLastMessage } from '../../models/chat/messages';
import { publishLiveEvent } from '../../models/live-events';
import { withConversationLock, type ChatContext } from './participants';

/** Advances the side's read position to the last message at or before `readAt`, so it never covers a future one. */
export function markMessagesRead(
  context: ChatContext,
  request: ReadMessagesRequest,
): Promise<void> {
  return withConversationLock(context, request, async (context, reader) => {
    const { database, user } = context;
    const { conversation, side } = reader;
    const { readAt } = request;
    const message = await findLastMessage(database, conversation.id, readAt);
    const previousReadAt = conversation.readAtBySide[side] ?? '';
    if (!message || message.createdAt <= previousReadAt) return;

    await updateReadAt(database, conversation.id, side, message.createdAt);
    await publishLiveEvent(database, {
      type: 'message.read',
      conversationId: conversation.id,
      messageId: message.id,
      userId: user.id,
      side,
    });
  });
}
