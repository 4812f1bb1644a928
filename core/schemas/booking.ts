import { z } from 'zod';
import { BOOKING_STATUSES, requiresReason } from '../booking-status';
import { INTEGER_BOUNDS, LENGTH_BOUNDS } from '../limits';
import { CONFLICT_CAUSES } from '../scheduling/conflicts';
import {
  clientIdSchema,
  createIntegerSchema,
  createPrintableTextSchema,
  dateSchema,
  hasOrderedDates,
  idSchema,
  lineSchema,
  nameSchema,
  nullableEmailSchema,
  nullablePhoneSchema,
  paragraphSchema,
  queryBooleanSchema,
  timestampSchema,
} from './fields';
import { pageQuerySchema } from './list';
import { reportRule } from './validation';

export const BOOKING_SOURCES = ['customer', 'shop'] as const;

const bookingStatusSchema = z.enum(BOOKING_STATUSES);

export const bookingSchema = z.object({
  id: idSchema,
  shopId: idSchema,
  serviceId: idSchema,
  serviceName: z.string(),
  staffId: idSchema,
  staffName: z.string(),
  customerId: idSchema.nullable(),
  /** Null when `customerName` is empty. */
  customerProfileId: idSchema.nullable(),
  /** Empty for a walk-in, and once the customer is erased. */
  customerName: z.string(),
  /** The booking was entered with no name, and still has none. */
  isWalkIn: z.boolean(),
  customerPhone: z.string().nullable(),
  customerEmail: z.string().nullable(),
  startAt: timestampSchema,
  /** `startAt` plus `durationMin`; the buffer follows it. */
  endAt: timestampSchema,
  durationMin: z.int(),
  bufferMin: z.int(),
  partySize: z.int(),
  /** The total for the whole party. */
  priceMinor: z.int(),
  currency: z.string(),
  note: z.string(),
  status: bookingStatusSchema,
  statusReason: z.string().nullable(),
  source: z.enum(BOOKING_SOURCES),
  /** What `overrideHours` accepted when the booking got its start and staff member. */
  overriddenConflicts: z.array(z.enum(CONFLICT_CAUSES)),
  /** Null unless the booking has a `customerId`. */
  conversationId: idSchema.nullable(),
  updatedAt: timestampSchema,
});
export type Booking = z.infer<typeof bookingSchema>;

const bookingEventSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  /** Null for the creation; equal to `toStatus` for a reschedule. */
  fromStatus: bookingStatusSchema.nullable(),
  toStatus: bookingStatusSchema,
  /** Both null unless the event is a reschedule. */
  fromStartAt: timestampSchema.nullable(),
  toStartAt: timestampSchema.nullable(),
  /** Both null unless a reschedule changed the staff member. */
  fromStaffName: z.string().nullable(),
  toStaffName: z.string().nullable(),
  /** Null once the actor's account is deleted. */
  actorId: idSchema.nullable(),
  /** The actor's staff name in this shop, else their account name; null if they have neither. */
  actorName: z.string().nullable(),
  at: timestampSchema,
});
export type BookingEvent = z.infer<typeof bookingEventSchema>;

/** For the staff role, the counts cover their own bookings only. */
const customerSummarySchema = z.object({
  notes: z.string(),
  blocked: z.boolean(),
  /** The customer's completed bookings. */
  visitCount: z.int(),
  /** The customer's no-shows that started before this booking. */
  earlierNoShowCount: z.int(),
});
export type CustomerSummary = z.infer<typeof customerSummarySchema>;

export const bookingDetailSchema = bookingSchema.extend({
  /** Null when `customerProfileId` is. */
  customerSummary: customerSummarySchema.nullable(),
  /** Oldest first. */
  events: z.array(bookingEventSchema),
});
export type BookingDetail = z.infer<typeof bookingDetailSchema>;

export const bookingQuerySchema = pageQuerySchema
  .extend({
    status: z
      .string()
      .transform((text) => text.split(','))
      .pipe(z.array(bookingStatusSchema))
      .describe(
        `One or more of these, comma-separated: ${BOOKING_STATUSES.join(',')}`,
      )
      .optional(),
    staffId: idSchema.optional(),
    serviceId: idSchema.optional(),
    customerProfileId: idSchema.optional(),
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    /** `true` selects the pending and confirmed bookings that have not ended. */
    upcoming: queryBooleanSchema.optional(),
    /** `true` selects the bookings that have ended. */
    ended: queryBooleanSchema.optional(),
    /** Part of the customer's name or phone number. */
    q: lineSchema.optional(),
    /** The direction of `startAt`; ascending by default. */
    order: z.enum(['asc', 'desc']).optional(),
    /** `true` adds each booking's `events` and `customerSummary`. */
    includeEvents: queryBooleanSchema.optional(),
  })
  .refine(hasOrderedDates, reportRule('date_order', 'to'));
export type BookingQuery = z.infer<typeof bookingQuerySchema>;

export const bookingCustomerSchema = z.object({
  customerName: nameSchema,
  customerPhone: nullablePhoneSchema.optional(),
  customerEmail: nullableEmailSchema.optional(),
  note: paragraphSchema.optional(),
});
export type BookingCustomer = z.infer<typeof bookingCustomerSchema>;

export const newBookingSchema = bookingCustomerSchema.extend({
  clientId: clientIdSchema.optional(),
  /** If omitted, the customer's details find or create the profile. */
  customerProfileId: idSchema.optional(),
  serviceId: idSchema,
  /** Omitted for Anyone. */
  staffId: idSchema.optional(),
  startAt: timestampSchema,
  partySize: createIntegerSchema(INTEGER_BOUNDS.partySize).optional(),
});

/** Only the team can send these. */
const overridesSchema = z.object({
  /** Allows a start outside the booking window. */
  overrideWindow: z.boolean().optional(),
  /** Allows a start off the grid, outside the hours, on a day off or over a time block. */
  overrideHours: z.boolean().optional(),
});

/** A booking with no name has no profile, so nothing could erase its phone number or email address. */
export function hasRequiredName(
  booking: BookingCustomer & { customerProfileId?: string | null },
): boolean {
  const { customerName, customerPhone, customerEmail } = booking;
  const contact = customerPhone || customerEmail || booking.customerProfileId;
  return customerName !== '' || !contact;
}

/** Empty for a walk-in. */
const optionalNameSchema = createPrintableTextSchema({
  ...LENGTH_BOUNDS.name,
  min: 0,
});

export const walkInCustomerSchema = bookingCustomerSchema
  .extend({ customerName: optionalNameSchema })
  .refine(hasRequiredName, reportRule('name_required', 'customerName'));

export const createBookingSchema = newBookingSchema
  .extend({ ...overridesSchema.shape, customerName: optionalNameSchema })
  .refine(hasRequiredName, reportRule('name_required', 'customerName'));
export type CreateBookingRequest = z.infer<typeof createBookingSchema>;

export const updateBookingSchema = bookingCustomerSchema.partial();
export type UpdateBookingRequest = z.infer<typeof updateBookingSchema>;

export const changeStatusSchema = z
  .object({ status: bookingStatusSchema, reason: paragraphSchema.optional() })
  .refine(
    ({ status, reason }) => !requiresReason(status) || Boolean(reason),
    reportRule('reason_required', 'reason'),
  );
export type ChangeStatusRequest = z.infer<typeof changeStatusSchema>;

export const rescheduleSchema = z.object({
  startAt: timestampSchema,
  /** Omitted keeps the staff member; null is Anyone. */
  staffId: idSchema.nullish(),
  serviceId: idSchema.optional(),
  ...overridesSchema.shape,
});
export type RescheduleRequest = z.infer<typeof rescheduleSchema>;
