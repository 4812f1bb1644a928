import { getPhotoUrls, type MessagePhoto } from '@dayline/core';
import { and, eq, notExists } from 'drizzle-orm';
import { getOnlyRow, getOptionalRow, type Database } from '../database';
import { conversations, messagePhotos, messages } from '../tables/chat';

export type StoredMessagePhoto = Omit<
  MessagePhoto,
  'shopId' | 'kind' | 'url' | 'thumbnailUrl'
>;

export type NewMessagePhoto = typeof messagePhotos.$inferInsert;

export interface MessagePhotoKey {
  conversationId: string;
  photoId: string;
}

export const messagePhotoColumns = {
  id: messagePhotos.id,
  targetId: messagePhotos.conversationId,
  objectKey: messagePhotos.objectKey,
  width: messagePhotos.width,
  height: messagePhotos.height,
  createdAt: messagePhotos.createdAt,
};

export function toMessagePhoto(
  photo: StoredMessagePhoto,
  shopId: string,
): MessagePhoto {
  return { ...photo, shopId, kind: 'message', ...getPhotoUrls(photo.id) };
}

export function insertMessagePhoto(
  database: Database,
  photo: NewMessagePhoto,
): Promise<StoredMessagePhoto> {
  return database
    .insert(messagePhotos)
    .values(photo)
    .returning(messagePhotoColumns)
    .then(getOnlyRow);
}

/** Finds a photo of any conversation. The caller checks access against its `targetId`. */
export function findMessagePhoto(
  database: Database,
  photoId: string,
): Promise<StoredMessagePhoto | undefined> {
  return database
    .select(messagePhotoColumns)
    .from(messagePhotos)
    .where(eq(messagePhotos.id, photoId))
    .then(getOptionalRow);
}

export function findMessagePhotoByClientId(
  database: Database,
  conversationId: string,
  clientId: string,
): Promise<StoredMessagePhoto | undefined> {
  return database
    .select(messagePhotoColumns)
    .from(messagePhotos)
    .where(
      and(
        eq(messagePhotos.conversationId, conversationId),
        eq(messagePhotos.clientId, clientId),
      ),
    )
    .then(getOptionalRow);
}

export function selectMessagePhotos(
  database: Database,
  shopId: string,
): Promise<StoredMessagePhoto[]> {
  return database
    .select(messagePhotoColumns)
    .from(messagePhotos)
    .innerJoin(
      conversations,
      eq(conversations.id, messagePhotos.conversationId),
    )
    .where(eq(conversations.shopId, shopId));
}

/** Returns the deleted photo, or none if a message shows it. */
export function deleteUnsentPhoto(
  database: Database,
  { conversationId, photoId }: MessagePhotoKey,
): Promise<StoredMessagePhoto[]> {
  const photoMessages = database
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        eq(messages.photoId, photoId),
      ),
    );
  return database
    .delete(messagePhotos)
    .where(and(eq(messagePhotos.id, photoId), notExists(photoMessages)))
    .returning(messagePhotoColumns);
}
