import type { MessagePhoto, UploadMessagePhotoRequest } from '@dayline/core';
import { hasConversation } from '../../models/chat/conversation-state';
import {
  findMessagePhotoByClientId,
  insertMessagePhoto,
  toMessagePhoto,
  type NewMessagePhoto,
} from '../../models/chat/message-photos';
import { withTransaction } from '../../models/database';
import { acquireShopLock } from '../../models/shops';
import { requireMembership, requireUser } from '../access';
import type { RequestContext, UserContext } from '../context';
import { createNotFoundError } from '../lookups';
import { storeUpload } from '../photos/upload';
import { Creation } from '../results';
import { requireOpenConversation, requireParticipant } from './participants';

/** Admits the shop's members, and the customers who have a conversation with it. */
export async function requireUploadAccess(
  context: RequestContext,
): Promise<void> {
  const { database, user, shopId } = requireUser(context);
  if (shopId && (await hasConversation(database, shopId, user.id))) return;
  requireMembership(context, 'staff');
}

export async function uploadMessagePhoto(
  context: UserContext,
  request: UploadMessagePhotoRequest,
  file: Buffer,
): Promise<Creation<MessagePhoto>> {
  const conversationId = request.targetId;
  // Two participants can choose the same value.
  const clientId = request.clientId && `${context.user.id}:${request.clientId}`;
  const { conversation } = await requireParticipant(context, {
    conversationId,
  });
  if (conversation.shopId !== context.shopId) {
    throw createNotFoundError('Conversation', conversationId);
  }
  return storeUpload(context, file, (image) =>
    withTransaction(context.pool, async (database) => {
      // Deleting the shop lists the files to delete under this lock.
      await acquireShopLock(database, conversation.shopId);
      const newPhoto = { ...image, conversationId, clientId };
      return createMessagePhoto({ ...context, database }, newPhoto);
    }),
  );
}

async function createMessagePhoto(
  context: UserContext,
  newPhoto: NewMessagePhoto,
): Promise<Creation<MessagePhoto>> {
  const { database } = context;
  const { conversationId, clientId } = newPhoto;
  const { conversation } = await requireParticipant(context, {
    conversationId,
  });
  const { shopId } = conversation;
  const existing =
    clientId &&
    (await findMessagePhotoByClientId(database, conversationId, clientId));
  if (existing) {
    return new Creation(toMessagePhoto(existing, shopId), { isRepeat: true });
  }

  requireOpenConversation(conversation);
  const photo = await insertMessagePhoto(database, newPhoto);
  return new Creation(toMessagePhoto(photo, shopId));
}
