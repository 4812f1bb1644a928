import { z } from 'zod';
import { LENGTH_BOUNDS } from '../../limits';
import {
  clientIdSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../fields';

const requiredTextSchema = createTextSchema({
  ...LENGTH_BOUNDS.paragraph,
  min: 1,
});

/** A class has no row of its own: it is the bookings that share these fields. */
export const classKeySchema = z.object({
  serviceId: idSchema,
  staffId: idSchema,
  startAt: timestampSchema,
});
export type ClassKey = z.infer<typeof classKeySchema>;

export const cancelClassSchema = classKeySchema.extend({
  reason: requiredTextSchema,
  /** Unless false, a time block keeps the class from being booked again. */
  blockTime: z.boolean().optional(),
});
export type CancelClassRequest = z.infer<typeof cancelClassSchema>;

export const messageClassSchema = classKeySchema.extend({
  clientId: clientIdSchema,
  text: requiredTextSchema,
});
export type MessageClassRequest = z.infer<typeof messageClassSchema>;

export const classResultSchema = z.object({
  /** The bookings that the action applied to. */
  bookingIds: z.array(idSchema),
  /** Those of `bookingIds` that have no customer account, so that nobody was told. */
  unreachedBookingIds: z.array(idSchema),
});
export type ClassResult = z.infer<typeof classResultSchema>;
