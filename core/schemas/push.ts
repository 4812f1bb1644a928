import { z } from 'zod';
import { LENGTH_BOUNDS } from '../limits';
import { createTextSchema, dateSchema, idSchema } from './fields';

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;

/** A phone's APNs or FCM token. It belongs to the session that registered it. */
export const deviceSchema = z.object({
  token: createTextSchema(LENGTH_BOUNDS.deviceToken),
  platform: z.enum(DEVICE_PLATFORMS),
});
export type Device = z.infer<typeof deviceSchema>;

/** The `data` of a push notification: what a tap opens. */
export const pushDataSchema = z.discriminatedUnion('subject', [
  z.object({
    subject: z.literal('booking'),
    shopId: idSchema,
    bookingId: idSchema,
  }),
  z.object({
    subject: z.literal('message'),
    shopId: idSchema,
    bookingId: idSchema,
    conversationId: idSchema,
  }),
  z.object({
    subject: z.literal('review'),
    shopId: idSchema,
    bookingId: idSchema,
  }),
  z.object({
    subject: z.literal('schedule'),
    shopId: idSchema,
    date: dateSchema,
  }),
]);
export type PushData = z.infer<typeof pushDataSchema>;
