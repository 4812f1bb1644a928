import { z } from 'zod';
import { INTEGER_BOUNDS, MAX_SLOT_RANGE_DAYS } from '../../limits';
import { countDates } from '../../time/calendar-date';
import {
  createQueryIntegerSchema,
  dateSchema,
  hasOrderedDates,
  idSchema,
  timestampSchema,
} from '../fields';
import { reportRule } from '../validation';

export const slotDatesQuerySchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(hasOrderedDates, reportRule('date_order', 'to'))
  .refine(
    ({ from, to }) => countDates(from, to) <= MAX_SLOT_RANGE_DAYS,
    reportRule('slot_range', 'to'),
  );
export type SlotDatesQuery = z.infer<typeof slotDatesQuerySchema>;

export const publicSlotQuerySchema = slotDatesQuerySchema.safeExtend({
  serviceId: idSchema,
  /** Omitted for Anyone. */
  staffId: idSchema.optional(),
  /** Defaults to the party size of `excludeBookingId`, or else 1. */
  partySize: createQueryIntegerSchema(INTEGER_BOUNDS.partySize).optional(),
});
export type PublicSlotQuery = z.infer<typeof publicSlotQuerySchema>;

export const slotQuerySchema = publicSlotQuerySchema.safeExtend({
  /** The booking that is being rescheduled: its time counts as free and its terms apply. */
  excludeBookingId: idSchema.optional(),
});
export type SlotQuery = z.infer<typeof slotQuerySchema>;

const slotSchema = z.object({
  startAt: timestampSchema,
  availableSeats: z.int(),
  outsideWindow: z.boolean(),
  /** Only for a service with `startTimes`: whom a booking at this start would get. */
  teacherName: z.string().optional(),
});
export type Slot = z.infer<typeof slotSchema>;

const slotDaySchema = z.object({
  date: dateSchema,
  closed: z.boolean(),
  /** Only for a service with `startTimes`: whether a class runs that day, full or not. */
  hasClass: z.boolean().optional(),
  slots: z.array(slotSchema),
});
export type SlotDay = z.infer<typeof slotDaySchema>;

export const slotListSchema = z.object({ days: z.array(slotDaySchema) });
export type SlotList = z.infer<typeof slotListSchema>;
