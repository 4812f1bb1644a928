/** The `{ type, data }` frames of the socket. */
import { z } from 'zod';
import type { ErrorResponse } from '../errors';
import { CHAT_SIDES, type ChatSide, type Message } from './chat';
import {
  clientIdSchema,
  idSchema,
  paragraphSchema,
  timestampSchema,
} from './fields';
import { reportRule } from './validation';

const participantSchema = z.object({
  conversationId: idSchema,
  /** Defaults to the user's side; for a team member who is also the booking's customer, to `customer`. */
  side: z.enum(CHAT_SIDES).optional(),
});

const sendMessageSchema = participantSchema
  .extend({
    clientId: clientIdSchema,
    text: paragraphSchema.optional(),
    photoId: idSchema.optional(),
  })
  .refine(
    ({ text, photoId }) => text || photoId,
    reportRule('content_required', 'text'),
  );
export type SendMessageRequest = z.infer<typeof sendMessageSchema>;

const readMessagesSchema = participantSchema.extend({
  /** The `createdAt` of the last message that was read. */
  readAt: timestampSchema,
});
export type ReadMessagesRequest = z.infer<typeof readMessagesSchema>;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message.send'), data: sendMessageSchema }),
  z.object({ type: z.literal('message.read'), data: readMessagesSchema }),
  // A browser cannot send or see the protocol's own ping.
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export interface ReadReceipt {
  conversationId: string;
  readAt: string;
  userId: string;
  side: ChatSide;
}

export type ServerFrame =
  | { type: 'message.new'; data: Message }
  | { type: 'message.read'; data: ReadReceipt }
  | { type: 'booking.updated'; data: { shopId: string; bookingId: string } }
  | { type: 'schedule.updated'; data: { shopId: string } }
  | { type: 'error'; data: ErrorResponse & { clientId?: string } }
  | { type: 'pong' };
