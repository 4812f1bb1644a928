import {
  isWindowEmpty,
  updateBookingSettingsSchema,
  type BookingSettings,
} from '@dayline/core';
import type { Control } from 'react-hook-form';

export type SettingsValues = Omit<BookingSettings, 'shopId'>;
export type SettingsControl = Control<SettingsValues, unknown, SettingsValues>;

/** Core's schema with every field. It also refuses an empty window, which `describeWindow` words. */
export const settingsFormSchema = updateBookingSettingsSchema
  .required()
  .refine((values) => !isWindowEmpty(values), { path: ['leadTimeMin'] });
