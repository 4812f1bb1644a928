import { z } from 'zod';
import { INTEGER_BOUNDS } from '../../limits';
import {
  convertEmptyToNull,
  createIntegerSchema,
  idSchema,
  lineSchema,
} from '../fields';

export const SLOT_STEPS_MIN = [5, 10, 15, 30, 60] as const;
export type SlotStepMin = (typeof SLOT_STEPS_MIN)[number];

export const CONFIRM_MODES = ['auto', 'manual'] as const;

export const bookingSettingsSchema = z.object({
  shopId: idSchema,
  leadTimeMin: createIntegerSchema(INTEGER_BOUNDS.leadTimeMin),
  advanceDays: createIntegerSchema(INTEGER_BOUNDS.advanceDays),
  // zod-to-openapi documents only the first value of a literal by itself.
  slotStepMin: z.literal(SLOT_STEPS_MIN).meta({ enum: [...SLOT_STEPS_MIN] }),
  confirmMode: z.enum(CONFIRM_MODES),
  cancelCutoffHours: createIntegerSchema(INTEGER_BOUNDS.cancelCutoffHours),
  notePrompt: z.string().nullable(),
});
export type BookingSettings = z.infer<typeof bookingSettingsSchema>;

export const updateBookingSettingsSchema = bookingSettingsSchema
  .omit({ shopId: true })
  .extend({ notePrompt: lineSchema.transform(convertEmptyToNull).nullable() })
  .partial();
export type UpdateBookingSettingsRequest = z.infer<
  typeof updateBookingSettingsSchema
>;

export const DEFAULT_BOOKING_SETTINGS: Omit<BookingSettings, 'shopId'> = {
  leadTimeMin: 60,
  advanceDays: 60,
  slotStepMin: 15,
  confirmMode: 'auto',
  cancelCutoffHours: 24,
  notePrompt: null,
};
