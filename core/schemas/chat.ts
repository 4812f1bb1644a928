import { z } from 'zod';
import { bookingSchema } from './booking';
import {
  clientIdSchema,
  idSchema,
  instantSchema,
  timestampSchema,
} from './fields';
import { pageQuerySchema } from './list';
import { photoSchema, uploadPhotoSchema } from './shop/photo';
import { reportRule } from './validation';

/** The team is one side: a message that one member has read is read for all of them. */
export const CHAT_SIDES = ['customer', 'shop'] as const;
export type ChatSide = (typeof CHAT_SIDES)[number];

export const messagePhotoSchema = photoSchema
  .omit({ caption: true, sortOrder: true })
  .extend({ kind: z.literal('message'), targetId: idSchema });
export type MessagePhoto = z.infer<typeof messagePhotoSchema>;

/** The text fields of a multipart upload to the shop's photo route. */
export const uploadMessagePhotoSchema = z.object({
  clientId: clientIdSchema.optional(),
  kind: z.literal('message'),
  /** The conversation. */
  targetId: idSchema,
});
export type UploadMessagePhotoRequest = z.infer<
  typeof uploadMessagePhotoSchema
>;

/** The shop's photo route takes gallery photos and chat images. */
export const uploadAnyPhotoSchema = z.discriminatedUnion('kind', [
  uploadPhotoSchema,
  uploadMessagePhotoSchema,
]);

export const anyPhotoSchema = z.discriminatedUnion('kind', [
  photoSchema,
  messagePhotoSchema,
]);

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  clientId: z.string(),
  /** Null once the sender's account is deleted. */
  senderId: idSchema.nullable(),
  senderSide: z.enum(CHAT_SIDES),
  /** The team member's name when they sent it; null for the customer. */
  senderName: z.string().nullable(),
  /** Empty for a photo alone. */
  text: z.string(),
  photo: messagePhotoSchema.nullable(),
  /** Strictly increases within a conversation, in commit order. */
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** Wider than `timestampSchema`, since a client that has seen no message can send the epoch. */
const messageBoundSchema = instantSchema.refine((timestamp) => {
  const year = new Date(timestamp).getUTCFullYear();
  return 1 <= year && year <= 9999;
}, reportRule('supported_year'));

/** With neither bound, selects the latest page. `cursor` continues in the same direction. */
export const messageQuerySchema = pageQuerySchema.extend({
  before: messageBoundSchema.optional(),
  after: messageBoundSchema.optional(),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const messagePageSchema = z.object({
  /** Oldest first. */
  items: z.array(messageSchema),
  nextCursor: z.string().nullable(),
  /** Each side has read the messages whose `createdAt` is at most this. */
  readAtBySide: z.object({
    customer: timestampSchema.nullable(),
    shop: timestampSchema.nullable(),
  }),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

/** A conversation as the team sees it. */
export const conversationSchema = z.object({
  id: idSchema,
  shopId: idSchema,
  bookingId: idSchema,
  /** Null, and closed to new messages, once that account is deleted or the booking has another email. */
  customerId: idSchema.nullable(),
  booking: bookingSchema.pick({
    customerName: true,
    serviceName: true,
    staffName: true,
    startAt: true,
    status: true,
  }),
  lastMessage: messageSchema.nullable(),
  /** The customer's messages that the team has not read. */
  unreadCount: z.int(),
});
export type Conversation = z.infer<typeof conversationSchema>;
