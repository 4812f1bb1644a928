/** A booking as its customer sees and changes it. */
import { z } from 'zod';
import { bookingSchema, newBookingSchema, rescheduleSchema } from './booking';
import { pageQuerySchema } from './list';
import {
  publicBookingSettingsSchema,
  publicReviewSchema,
  publicShopSchema,
} from './shop/public-page';

export const customerBookingSchema = bookingSchema
  .pick({
    id: true,
    shopId: true,
    serviceId: true,
    serviceName: true,
    staffId: true,
    staffName: true,
    customerId: true,
    customerName: true,
    customerPhone: true,
    startAt: true,
    endAt: true,
    durationMin: true,
    partySize: true,
    priceMinor: true,
    currency: true,
    status: true,
    statusReason: true,
    source: true,
    conversationId: true,
    updatedAt: true,
  })
  .extend({
    /** Empty for source `shop`, whose note the team wrote for itself. */
    note: z.string(),
    shop: publicShopSchema.omit({ description: true }),
    bookingSettings: publicBookingSettingsSchema,
    /** The shop's messages that the customer has not read. */
    unreadCount: z.int(),
    /** The customer's own, also when the shop has hidden it. */
    review: publicReviewSchema.omit({ reviewerName: true }).nullable(),
  });
export type CustomerBooking = z.infer<typeof customerBookingSchema>;

export const customerBookingQuerySchema = pageQuerySchema.extend({
  /**
   * `upcoming` selects the pending and confirmed bookings that have not ended,
   * earliest first. `past` selects the others, and no value all, latest first.
   */
  period: z.enum(['upcoming', 'past']).optional(),
});
export type CustomerBookingQuery = z.infer<typeof customerBookingQuerySchema>;

export const createCustomerBookingSchema = newBookingSchema.pick({
  clientId: true,
  serviceId: true,
  staffId: true,
  startAt: true,
  customerName: true,
  customerPhone: true,
  partySize: true,
  note: true,
});
export type CreateCustomerBookingRequest = z.infer<
  typeof createCustomerBookingSchema
>;

export const customerRescheduleSchema = rescheduleSchema.pick({
  startAt: true,
});
export type CustomerRescheduleRequest = z.infer<
  typeof customerRescheduleSchema
>;
