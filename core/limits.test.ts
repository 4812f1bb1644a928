import { describe, expect, it } from 'vitest';
import { updateUserSchema } from './schemas/account';
import {
  bookingQuerySchema,
  changeStatusSchema,
  createBookingSchema,
  updateBookingSchema,
} from './schemas/booking';
import { updateBookingSettingsSchema } from './schemas/shop/booking-settings';
import { createDayOffSchema } from './schemas/calendar/day-off';
import { hoursRangeSchema } from './schemas/calendar/hours';
import { pageQuerySchema } from './schemas/list';
import { uploadPhotoSchema } from './schemas/shop/photo';
import { createServiceSchema } from './schemas/shop/service';
import { createShopSchema } from './schemas/shop/shop';
import { slotQuerySchema } from './schemas/calendar/slot';
import { createStaffMemberSchema } from './schemas/shop/staff';
import { listIssues } from './test/schema-fixtures';

describe.each([
  ['service', 'priceMinor', 0, 2_147_483_647, createServiceSchema],
  ['service', 'durationMin', 5, 480, createServiceSchema],
  ['service', 'capacity', 1, 50, createServiceSchema],
  ['service', 'bufferMin', 0, 120, createServiceSchema],
  ['booking', 'partySize', 1, 50, createBookingSchema],
  ['slot query', 'partySize', 1, 50, slotQuerySchema],
  ['hours', 'weekday', 0, 6, hoursRangeSchema],
  ['hours', 'openMin', 0, 1439, hoursRangeSchema],
  ['hours', 'closeMin', 1, 1440, hoursRangeSchema],
  ['settings', 'leadTimeMin', 0, 10_080, updateBookingSettingsSchema],
  ['settings', 'advanceDays', 1, 365, updateBookingSettingsSchema],
  ['settings', 'cancelCutoffHours', 0, 168, updateBookingSettingsSchema],
  ['page query', 'limit', 1, 200, pageQuerySchema],
])('the %s integer %s, %i to %i', (_name, field, min, max, objectSchema) => {
  const schema = objectSchema.shape[field];

  it.each([min, max])('accepts %d', (value) => {
    expect(schema.parse(value)).toBe(value);
  });

  it.each([
    [min - 1, 'too_small'],
    [max + 1, 'too_big'],
    [min + 0.5, 'invalid_type'],
  ])('refuses %d as %s', (value, expected) => {
    expect(listIssues(schema, value)).toContain(expected);
  });
});

describe.each([
  ['user', 'displayName', 1, 80, updateUserSchema],
  ['shop', 'name', 2, 80, createShopSchema],
  ['shop', 'description', 0, 2000, createShopSchema],
  ['shop', 'addressText', 0, 200, createShopSchema],
  ['shop', 'phone', 0, 32, createShopSchema],
  ['service', 'name', 1, 80, createServiceSchema],
  ['service', 'description', 0, 2000, createServiceSchema],
  ['staff', 'displayName', 1, 80, createStaffMemberSchema],
  ['staff', 'title', 0, 80, createStaffMemberSchema],
  ['staff', 'bio', 0, 2000, createStaffMemberSchema],
  ['day off', 'label', 0, 80, createDayOffSchema],
  ['photo', 'caption', 0, 200, uploadPhotoSchema],
  ['settings', 'notePrompt', 0, 200, updateBookingSettingsSchema],
  ['booking', 'clientId', 1, 100, createBookingSchema],
  ['booking', 'customerName', 0, 80, createBookingSchema],
  ['booking edit', 'customerName', 1, 80, updateBookingSchema],
  ['booking', 'note', 0, 2000, createBookingSchema],
  ['status change', 'reason', 0, 2000, changeStatusSchema],
  ['booking query', 'q', 0, 200, bookingQuerySchema],
])('the %s text %s, %i to %i long', (_name, field, min, max, objectSchema) => {
  const schema = objectSchema.shape[field];

  it('accepts the lengths at the bounds and none past them', () => {
    const acceptedLengths = [min - 1, min, max, max + 1].filter(
      (length) => length >= 0 && schema.safeParse('7'.repeat(length)).success,
    );

    expect(acceptedLengths).toEqual([min, max]);
  });
});
