import type { Message } from '@dayline/core';
import { and, asc, desc, eq, gt, inArray, lt, lte, sql } from 'drizzle-orm';
import { getOptionalRow, type Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { messagePhotos, messages } from '../tables/chat';
import {
  messagePhotoColumns,
  toMessagePhoto,
  type StoredMessagePhoto,
} from './message-photos';

export type StoredMessage = Omit<Message, 'photo'>;

export interface MessageRow {
  message: StoredMessage;
  photo: StoredMessagePhoto | null;
}

interface MessageRange {
  order: 'asc' | 'desc';
  limit: number;
  /** An exclusive bound of `createdAt`, as is `before`. */
  after?: string;
  before?: string;
}

const messageColumns = {
  id: messages.id,
  conversationId: messages.conversationId,
  clientId: messages.clientId,
  senderId: messages.senderId,
  senderSide: messages.senderSide,
  senderName: messages.senderName,
  text: messages.text,
  createdAt: messages.createdAt,
};

export const messageRowColumns = {
  message: messageColumns,
  photo: messagePhotoColumns,
};

export function toMessage(
  { message, photo }: MessageRow,
  shopId: string,
): Message {
  return { ...message, photo: photo && toMessagePhoto(photo, shopId) };
}

export function insertMessages(
  database: Database,
  newMessages: (typeof messages.$inferInsert)[],
): Promise<StoredMessage[]> {
  return database
    .insert(messages)
    .values(newMessages)
    .returning(messageColumns);
}

export function selectMessages(
  database: Database,
  conversationId: string,
  { order, limit, after, before }: MessageRange,
): Promise<MessageRow[]> {
  const sortBy = order === 'asc' ? asc : desc;
  return database
    .select(messageRowColumns)
    .from(messages)
    .leftJoin(messagePhotos, eq(messagePhotos.id, messages.photoId))
    .where(
      and(
        eq(messages.conversationId, conversationId),
        after ? gt(messages.createdAt, after) : undefined,
        before ? lt(messages.createdAt, before) : undefined,
      ),
    )
    .orderBy(sortBy(messages.createdAt))
    .limit(limit);
}

const getMessageQuery = definePreparedQuery((database) =>
  database
    .select(messageRowColumns)
    .from(messages)
    .leftJoin(messagePhotos, eq(messagePhotos.id, messages.photoId))
    .where(eq(messages.id, sql.placeholder('messageId')))
    .prepare('find_message'),
);

export function findMessage(
  database: Database,
  messageId: string,
): Promise<MessageRow | undefined> {
  return getMessageQuery(database).execute({ messageId }).then(getOptionalRow);
}

const getMessageIdQuery = definePreparedQuery((database) =>
  database
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        eq(messages.senderId, sql.placeholder('senderId')),
        eq(messages.conversationId, sql.placeholder('conversationId')),
        eq(messages.clientId, sql.placeholder('clientId')),
      ),
    )
    .prepare('find_message_id_by_client_id'),
);

export async function findMessageIdByClientId(
  database: Database,
  key: Pick<Message, 'senderId' | 'conversationId' | 'clientId'>,
): Promise<string | undefined> {
  const rows = await getMessageIdQuery(database).execute(key);
  return getOptionalRow(rows)?.id;
}

/** Selects those of `conversationIds` that hold the message of `senderId` with `clientId`. */
export async function selectConversationIdsByClientId(
  database: Database,
  conversationIds: string[],
  { senderId, clientId }: { senderId: string; clientId: string },
): Promise<string[]> {
  const rows = await database
    .select({ conversationId: messages.conversationId })
    .from(messages)
    .where(
      and(
        eq(messages.senderId, senderId),
        inArray(messages.conversationId, conversationIds),
        eq(messages.clientId, clientId),
      ),
    );
  return rows.map(({ conversationId }) => conversationId);
}

/** Finds the last message whose `createdAt` is at most `maxCreatedAt`. */
export function findLastMessage(
  database: Database,
  conversationId: string,
  maxCreatedAt: string,
): Promise<Pick<Message, 'id' | 'createdAt'> | undefined> {
  return database
    .select({ id: messages.id, createdAt: messages.createdAt })
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        lte(messages.createdAt, maxCreatedAt),
      ),
    )
    .orderBy(desc(messages.createdAt))
    .limit(1)
    .then(getOptionalRow);
}
