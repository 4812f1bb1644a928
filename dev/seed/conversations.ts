import { MS_PER_MINUTE, toTimestamp, type ChatSide } from '@dayline/core';
import type { PhotoStorage } from '@dayline/server/adapters/photo-storage';
import {
  getOnlyRow,
  type Database,
} from '@dayline/server/models/database/index';
import {
  conversations,
  messagePhotos,
  messages,
} from '@dayline/server/models/tables/chat';
import { writePhotoFiles } from '@dayline/server/services/photos/files';
import { eq } from 'drizzle-orm';
import type { BookingRow } from './bookings/booking-rows';
import { CONVERSATIONS, type ConversationScript } from './conversation-data';
import { encodeArtwork } from './photos';
import type { Salon } from './salon';

export async function insertMessages(
  database: Database,
  photoStorage: PhotoStorage,
  { team, nowMs }: Salon,
  bookingRows: BookingRow[],
): Promise<void> {
  for (const script of CONVERSATIONS) {
    const booking = bookingRows.find(
      ({ customerName }) => customerName === script.customerName,
    );
    const teamMember = team.find(({ staffId }) => staffId === booking?.staffId);
    if (!booking || !teamMember) {
      throw new Error(`${script.customerName} has no booking`);
    }

    const { id: conversationId } = await database
      .update(conversations)
      .set(summarizeScript(script, nowMs))
      .where(eq(conversations.bookingId, booking.id))
      .returning()
      .then(getOnlyRow);

    for (const [index, message] of script.messages.entries()) {
      const [minutesAgo, side, content] = message;
      const row = {
        conversationId,
        createdAt: getPastTimestamp(nowMs, minutesAgo),
      };
      const isText = typeof content === 'string';
      await database.insert(messages).values({
        ...row,
        text: isText ? content : '',
        photoId: isText
          ? null
          : await insertMessagePhoto(
              database,
              photoStorage,
              row,
              content.fileName,
            ),
        clientId: String(index),
        senderSide: side,
        senderId: side === 'shop' ? teamMember.actorId : booking.customerId,
        senderName: side === 'shop' ? teamMember.name : null,
      });
    }
  }
}

function summarizeScript(
  script: ConversationScript,
  nowMs: number,
): Partial<typeof conversations.$inferInsert> {
  const timestamps = script.messages.map(([minutesAgo]) =>
    getPastTimestamp(nowMs, minutesAgo),
  );
  const [, lastSenderSide] = script.messages.at(-1) ?? [];
  const countUnread = (side: ChatSide): number =>
    side === lastSenderSide ? 0 : script.unreadCount;
  return {
    lastMessageAt: timestamps.at(-1),
    customerUnreadCount: countUnread('customer'),
    customerReadAt: timestamps.at(-1 - countUnread('customer')),
    shopUnreadCount: countUnread('shop'),
    shopReadAt: timestamps.at(-1 - countUnread('shop')),
  };
}

/** Returns the id of the photo. */
async function insertMessagePhoto(
  database: Database,
  photoStorage: PhotoStorage,
  row: { conversationId: string; createdAt: string },
  fileName: string,
): Promise<string> {
  const image = await encodeArtwork(fileName);
  const objectKey = await writePhotoFiles(photoStorage, image);
  const { id } = await database
    .insert(messagePhotos)
    .values({ ...row, objectKey, width: image.width, height: image.height })
    .returning()
    .then(getOnlyRow);
  return id;
}

function getPastTimestamp(nowMs: number, minutesAgo: number): string {
  return toTimestamp(nowMs - minutesAgo * MS_PER_MINUTE);
}
